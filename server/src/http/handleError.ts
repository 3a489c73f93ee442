import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorRequestHandler } from "express";
import { DatabaseError } from "pg";

import { ApiError } from "./ApiError";

const DATA_EXCEPTION_CLASS = "22";
/** pg-pool gives this error no code. */
const POOL_TIMEOUT_MESSAGE = "timeout exceeded when trying to connect";

/** Express and body-parser put the HTTP status on the errors that they raise. */
function getHttpStatus(error: unknown): number | undefined {
  return error instanceof Error &&
    "status" in error &&
    typeof error.status === "number"
    ? error.status
    : undefined;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // A retry cannot store a value that PostgreSQL rejects, so it must not be a 5xx.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (
    cause instanceof DatabaseError &&
    cause.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return new ApiError(
      "invalid_record",
      `a value cannot be stored: SQLSTATE ${cause.code}`,
    );
  }

  // A phone answers a 500 by splitting its batch, which adds to an overload; on a 503 it waits.
  if (cause instanceof Error && cause.message === POOL_TIMEOUT_MESSAGE) {
    return new ApiError(
      "database_unavailable",
      "no database connection became free in time",
      { cause },
    );
  }

  const status = getHttpStatus(error);
  if (status === 415) {
    return new ApiError(
      "unsupported_media_type",
      "the body must be JSON in UTF-8",
    );
  }
  if (status === 400) {
    return new ApiError(
      "invalid_request",
      "the URL or the JSON body is malformed",
    );
  }
  return new ApiError("internal_error", "the request failed unexpectedly", {
    cause,
  });
}

export const handleError: ErrorRequestHandler = (
  error: unknown,
  _request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, retryAfterSec, cause } = toApiError(error);
  // pino-http adds `err` to the request's log line.
  if (cause instanceof Error) response.err = cause;
  if (retryAfterSec !== undefined) {
    response.set("Retry-After", String(retryAfterSec));
  }
  response.status(status).json({ code, message });
};
