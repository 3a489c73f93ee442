import { useState } from "react";

import { AddRow } from "@/components/ui/AddRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import type { RecordTree, SiteRecord } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

import { ActionDetailSheet } from "./ActionDetailSheet";
import { ActionRow } from "./ActionRow";
import { ActionSheet } from "./ActionSheet";

interface ActionListProps {
  tree: RecordTree;
  /** The root or one of its descendants. Defaults to the root. */
  parentId?: string;
  fieldKey?: string;
  /** True where a valid signature covers the actions. They can still be finished. */
  isLocked?: boolean;
}

/** The actions of a record, or of one part of it. */
export function ActionList({
  tree,
  parentId = tree.root.id,
  fieldKey,
  isLocked = false,
}: ActionListProps) {
  const { canEdit } = useSite();
  const [editedAction, setEditedAction] = useState<
    SiteRecord<"action"> | "new" | null
  >(null);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const part = { parentId, fieldKey };
  const actions = listPartChildren(tree, "action", part);
  const viewedAction = actions.find(({ id }) => id === viewedId);
  const isEditable = canEdit && !isLocked;

  return (
    <>
      <RowGroup>
        {actions.map((action) => (
          <ActionRow
            key={action.id}
            action={action}
            onPress={() =>
              isEditable ? setEditedAction(action) : setViewedId(action.id)
            }
          />
        ))}
        {isEditable && (
          <AddRow label="Add action" onPress={() => setEditedAction("new")} />
        )}
        {!isEditable && actions.length === 0 && (
          <Text color="textSecondary" className="p-4">
            No actions
          </Text>
        )}
      </RowGroup>
      {viewedAction && (
        <ActionDetailSheet
          action={viewedAction}
          onClose={() => setViewedId(null)}
        />
      )}
      {editedAction && (
        <ActionSheet
          part={part}
          action={editedAction === "new" ? undefined : editedAction}
          onClose={() => setEditedAction(null)}
        />
      )}
    </>
  );
}
