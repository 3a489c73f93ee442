import type { WriteRejectionCode } from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";

type ApiErrorCode = ApiSchemas["ApiError"]["code"];
type FileErrorCode = ApiErrorCode | "file_too_large" | "file_missing";

const VIEWER_MESSAGE = "Your role in this site is view only.";
const ERASED_MESSAGE = "The record was erased from the trash.";
const TOO_LARGE_MESSAGE = "The record is too large.";
const IMMUTABLE_MESSAGE = "This cannot be changed once it is saved.";

const FILE_MESSAGES: Record<string, string> = {
  file_too_large: "The file is too large. The limit is 15 MB.",
  payload_too_large: "The file is larger than the server accepts.",
  unsupported_media_type: "Only JPEG, PNG and PDF files are accepted.",
  file_missing: "The file is no longer on this phone.",
  forbidden: VIEWER_MESSAGE,
  record_erased: ERASED_MESSAGE,
  record_immutable: "The server holds another version of this file.",
} satisfies Partial<Record<FileErrorCode, string>>;

/** Every rule that rejects a write needs a message; an API error that rejects a whole batch may have one. */
const REJECTION_MESSAGES: Record<string, string> = {
  forbidden: VIEWER_MESSAGE,
  signer_mismatch: "The signature was made under another account.",
  not_approver: "Only the named approver can decide this.",
  signed_record: "Only an owner can delete a signed record.",
  lock_owner_mismatch:
    "Each person records their own lock and steps. Only an owner can remove another person's lock.",
  record_erased: ERASED_MESSAGE,
  invalid_record: "The record has a value that the server does not accept.",
  limit_exceeded: TOO_LARGE_MESSAGE,
  immutable_field: IMMUTABLE_MESSAGE,
  hash_mismatch: "The signature does not match what was signed. Sign again.",
  record_immutable: IMMUTABLE_MESSAGE,
  lockout_active:
    "A lockout must be released or cancelled before it or its procedure is deleted.",
  site_removed: "You were no longer a member of this site.",
  payload_too_large: TOO_LARGE_MESSAGE,
} satisfies Record<WriteRejectionCode, string> &
  Partial<Record<ApiErrorCode, string>>;

export function getFileErrorMessage(
  code: string,
  fallbackMessage = "The server did not accept the file.",
): string {
  return FILE_MESSAGES[code] ?? fallbackMessage;
}

export function getRejectionMessage(code: string): string {
  return REJECTION_MESSAGES[code] ?? "The server did not accept it.";
}
