export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;

const INVITE_LINK_PREFIX = "taktwell://join?code=";

export function buildInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Accepts a code in any case, with spaces or hyphens, or a whole invite link. */
export function normalizeInviteCode(text: string): string {
  return text
    .replace(INVITE_LINK_PREFIX, "")
    .replace(/[\s-]/g, "")
    .toUpperCase();
}
