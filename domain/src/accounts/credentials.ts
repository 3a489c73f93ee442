const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

// The HTML standard's e-mail syntax, with a dot required in the domain. It
// excludes commas, quotes and line breaks, so a match is exactly one recipient.
const EMAIL_PATTERN =
  /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return (
    normalizedEmail.length <= MAX_EMAIL_LENGTH &&
    EMAIL_PATTERN.test(normalizedEmail)
  );
}

/** Keeps the digits of a typed or pasted code, such as `123 456`. */
export function normalizeSignInCode(code: string): string {
  return code.replace(/\D/g, "");
}
