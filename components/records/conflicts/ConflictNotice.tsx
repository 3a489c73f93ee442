import type { RootType } from "@/config/tools";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import { getToolDefinition } from "@/services/tools";
import { useListOpenConflictsQuery } from "@/store/syncApi";
import type { RecordTree } from "@/types/records";

import { ConflictCard } from "./ConflictCard";

/** The open conflicts of a record. They are queried, because a tree omits deleted rows. */
export function ConflictNotice({ tree }: { tree: RecordTree<RootType> }) {
  const { site } = useSite();
  const { isLocked } = useRecordAccess(tree);
  const { currentData: conflicts = [] } = useListOpenConflictsQuery(site.id, {
    skip: !site.isShared,
  });
  const definition = getToolDefinition(tree.root.type);

  return conflicts
    .filter(({ root }) => root?.id === tree.root.id)
    .map((openConflict) => (
      <ConflictCard
        key={openConflict.conflict.id}
        openConflict={openConflict}
        isOnRecord
        isLocked={isLocked}
        partLabel={definition.getPartLabel?.(tree, openConflict.record.id)}
      />
    ));
}
