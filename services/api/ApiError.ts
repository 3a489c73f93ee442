import { DomainError, isJsonObject } from "@taktwell/domain";
import { AxiosError, isAxiosError } from "axios";

const ERROR_CODE = /^[a-z]+(_[a-z]+)*$/;

/**
 * A failed request. If the Taktwell server did not give the answer, `code` is
 * `server_unreachable`, `request_timeout` or `unexpected_response`.
 */
export class ApiError extends DomainError {
  constructor(
    code: string,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null,
    /** False for no answer and for that of a proxy or a Wi-Fi portal. */
    readonly isFromServer: boolean,
  ) {
    super(code, message);
    this.name = "ApiError";
  }
}

export function createUnexpectedResponseError(status: number): ApiError {
  return new ApiError(
    "unexpected_response",
    `the body of a response with status ${status} does not match the API`,
    status,
    false,
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The error body of a download arrives as bytes. */
function decodeBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer) && !ArrayBuffer.isView(body)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** Classifies any failure of a request by whether the Taktwell server answered. */
export function classifyFailure(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError("server_unreachable", String(error), null, false);
  }
  if (!error.response) {
    const isTimeout =
      error.code === AxiosError.ECONNABORTED ||
      error.code === AxiosError.ETIMEDOUT;
    const code = isTimeout ? "request_timeout" : "server_unreachable";
    return new ApiError(code, error.message, null, false);
  }
  const { status, data } = error.response;
  const body = decodeBody(data);
  return isJsonObject(body) &&
    typeof body.code === "string" &&
    typeof body.message === "string" &&
    ERROR_CODE.test(body.code)
    ? new ApiError(body.code, body.message, status, true)
    : createUnexpectedResponseError(status);
}
