import type { RootType } from "@/config/tools";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree, SiteRecord } from "@/types/records";

import { ConflictCard } from "./ConflictCard";
import { useOpenConflicts } from "./useOpenConflicts";

/** The open conflicts of a record. They are queried, because a tree omits deleted rows. */
export function ConflictNotice({ tree }: { tree: RecordTree<RootType> }) {
  const { isLocked } = useRecordAccess(tree);
  const conflicts = useOpenConflicts();
  const definition = getToolDefinition(tree.root.type);

  function getPartLabel(record: SiteRecord) {
    const descendants = record.deletedAt
      ? [...tree.descendants, record]
      : tree.descendants;
    return definition.getPartLabel?.({ ...tree, descendants }, record.id);
  }

  return conflicts
    .filter(({ root }) => root?.id === tree.root.id)
    .map((openConflict) => (
      <ConflictCard
        key={openConflict.conflict.id}
        openConflict={openConflict}
        isOnRecord
        isLocked={isLocked}
        partLabel={getPartLabel(openConflict.record)}
      />
    ));
}
