import { MAX_SIGNATURE_BYTES } from "../records";
import { LOTO_RULES } from "./lotoRules";
import { checkApprovalWrite, checkSignatureWrite } from "./signatureRules";
import type { TypeRules } from "./types";

/** Types that are not listed, including those of a later release, have no extra rules. */
const RULES_BY_TYPE = new Map<string, TypeRules>([
  ["approval", { checkChange: checkApprovalWrite }],
  // A whole-record conflict holds two versions of a record.
  ["conflict", { isBookkeeping: true, maxBytes: MAX_SIGNATURE_BYTES }],
  [
    "signature",
    {
      isImmutable: true,
      maxBytes: MAX_SIGNATURE_BYTES,
      maxTextLength: MAX_SIGNATURE_BYTES,
      checkChange: checkSignatureWrite,
    },
  ],
  ["signature_void", { isImmutable: true }],
  ...LOTO_RULES,
]);

export function getTypeRules(type: string): TypeRules {
  return RULES_BY_TYPE.get(type) ?? {};
}
