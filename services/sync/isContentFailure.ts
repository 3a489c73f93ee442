import type { ApiError } from "@/services/api/ApiError";

// A filtering proxy refuses a body with 403; the server's own 403 is about the caller.
const CONTENT_FAILURE_STATUSES = [400, 403, 413, 415, 422, 500];

/** True if the request's content may be the cause, rather than the network or the session. */
export function isContentFailure({ status }: ApiError): boolean {
  return status !== null && CONTENT_FAILURE_STATUSES.includes(status);
}
