import { z } from "zod";

/** Every error code of the API, with its HTTP status. */
const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_credentials: 401,
  forbidden: 403,
  signer_mismatch: 403,
  not_approver: 403,
  signed_record: 403,
  wrong_password: 403,
  invite_email_mismatch: 403,
  not_found: 404,
  site_removed: 404,
  invalid_invite: 404,
  already_member: 409,
  id_in_use: 409,
  last_owner: 409,
  cursor_reset: 409,
  record_erased: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_record: 422,
  limit_exceeded: 422,
  immutable_field: 422,
  hash_mismatch: 422,
  record_immutable: 422,
  account_required: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  assistant_unavailable: 503,
  database_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE)),
    message: z.string(),
  })
  .meta({ id: "ApiError" });

/** The app maps `code` to the user's words; `message` is for developers. */
export class ApiError extends Error {
  readonly status: number;
  readonly retryAfterSec: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSec?: number } = {},
  ) {
    super(message, options);
    this.name = "ApiError";
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSec = options.retryAfterSec;
  }
}
