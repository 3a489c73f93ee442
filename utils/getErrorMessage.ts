import { DomainError } from "@taktwell/domain";

const MESSAGES_BY_CODE: Record<string, string> = {
  forbidden: "Your role in this site does not allow this.",
  not_found: "This no longer exists.",
  record_too_large: "This record is over 1 MB. Shorten it or split it in two.",
};

/** Turns an error into the user's words. */
export function getErrorMessage(
  error: unknown,
  fallbackMessage: string,
): string {
  const message =
    error instanceof DomainError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? fallbackMessage;
}
