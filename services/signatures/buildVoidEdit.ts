import type { RecordEdit } from "@/services/database/applyEdit";
import type { SiteRecord } from "@/types/records";

/** Returns the edit that voids `signature` permanently. `id` is the new record's. */
export function buildVoidEdit(
  signature: SiteRecord<"signature">,
  id: string,
): RecordEdit {
  return {
    kind: "create",
    record: {
      type: "signature_void",
      id,
      parentId: signature.parentId,
      data: { signatureId: signature.id },
    },
  };
}
