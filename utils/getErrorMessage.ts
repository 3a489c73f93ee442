import { DomainError } from "@taktwell/domain";

const MESSAGES_BY_CODE: Record<string, string> = {
  forbidden: "Your role in this site does not allow this.",
  server_unreachable:
    "The server cannot be reached. Check your connection and try again.",
  request_timeout: "The server is taking too long. Try again in a moment.",
  unexpected_response:
    "Something other than Taktwell answered. Check the Wi-Fi sign-in and the server address.",
  rate_limited: "Too many tries. Wait 15 minutes, then try again.",
  unauthenticated: "Sign in again to do this.",
  mail_unavailable: "The server cannot send e-mail right now. Try again later.",
  invalid_code: "That code is wrong or has expired.",
  invalid_credentials: "The e-mail or the password is wrong.",
  wrong_password: "That is not your current password.",
  invalid_invite: "That invite code is wrong, used or expired.",
  invite_email_mismatch:
    "This invite is for another e-mail address. Sign in with that one.",
  already_member: "That account is already a member of this site.",
  last_owner: "A site needs an owner. Make someone else an owner first.",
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
