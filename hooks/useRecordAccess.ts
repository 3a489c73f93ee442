import { isSectionCovered } from "@taktwell/domain";
import { useMemo } from "react";

import type { RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import type { RecordTree } from "@/types/records";

import { useSite } from "./useSite";

/** Says whether the content of a record, or of one of its sections, may be edited. */
export function useRecordAccess(tree: RecordTree<RootType>, section?: string) {
  const { canEdit } = useSite();
  const signatureStatus = useMemo(
    () => getSignatureStatus(tree, getToolDefinition(tree.root.type)),
    [tree],
  );
  const isLocked = signatureStatus.validSignatures.some((signature) =>
    isSectionCovered(signature, section),
  );
  return { signatureStatus, isLocked, isEditable: canEdit && !isLocked };
}
