import type { EightDStatus } from "../eight-d";
import type { FixProofStatus } from "./assessFixProof";

/** A closed 8D shows as recurred once its chart has a violation since the fix. */
export function applyRecurrence(
  status: EightDStatus,
  proofStatus: FixProofStatus | null | undefined,
): EightDStatus | "recurred" {
  const hasViolation = proofStatus === "recurred" || proofStatus === "failed";
  return status === "closed" && hasViolation ? "recurred" : status;
}
