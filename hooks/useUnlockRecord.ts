import { isSectionCovered } from "@taktwell/domain";

import type { RootType } from "@/config/tools";
import { buildVoidEdit } from "@/services/signatures/buildVoidEdit";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";

import { useConfirmation } from "./useConfirmation";
import { useRecordAccess } from "./useRecordAccess";
import { useRecordWriter } from "./useRecordWriter";
import { useServices } from "./useServices";

/**
 * Returns `unlockRecord`, which asks and then voids the signatures that cover
 * `section` (all of them, without one). It resolves to true once editing is allowed.
 */
export function useUnlockRecord(tree: RecordTree<RootType>) {
  const requestConfirmation = useConfirmation();
  const { writeEdits } = useRecordWriter();
  const { hashing } = useServices();
  const { validSignatures } = useRecordAccess(tree).signatureStatus;

  return async (section?: string): Promise<boolean> => {
    const signatures = validSignatures.filter((signature) =>
      isSectionCovered(signature, section),
    );
    if (signatures.length === 0) return true;
    if (getToolDefinition(tree.root.type).hasOwnSigningFlow) return false;

    const names = [...new Set(signatures.map(({ data }) => data.name))];
    const revision = Math.max(...signatures.map(({ data }) => data.revision));
    const isConfirmed = await requestConfirmation({
      title: "Edit a signed record?",
      message: `This starts revision ${revision + 1} and voids the ${signatures.length > 1 ? "signatures" : "signature"} of ${names.join(" and ")}. The signed revision stays viewable.`,
      confirmLabel: "Void and edit",
      isDestructive: true,
    });
    return (
      isConfirmed &&
      writeEdits(
        signatures.map((signature) =>
          buildVoidEdit(signature, hashing.createUuid()),
        ),
      )
    );
  };
}
