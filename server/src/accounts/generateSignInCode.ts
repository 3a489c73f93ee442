import { randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@taktwell/domain";

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}
