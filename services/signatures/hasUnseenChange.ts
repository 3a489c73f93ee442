import { isJsonEqual } from "@taktwell/domain";

import type { RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree, SiteRecord } from "@/types/records";

function listTreeRecords(tree: RecordTree): SiteRecord[] {
  return [
    tree.root,
    ...tree.descendants,
    ...tree.linkedTrees.flatMap(listTreeRecords),
  ];
}

/**
 * Says whether another member changed the signed content since `seenTree`.
 * An edit by `memberId` was seen: autosave can store it after the pad has opened.
 */
export function hasUnseenChange(
  seenTree: RecordTree<RootType>,
  currentTree: RecordTree<RootType>,
  sections: string[] | null,
  memberId: string,
): boolean {
  const definition = getToolDefinition(currentTree.root.type);
  const isContentEqual = isJsonEqual(
    definition.getSignedContent?.(seenTree, sections),
    definition.getSignedContent?.(currentTree, sections),
  );
  if (isContentEqual) return false;

  const seenDataById = new Map(
    listTreeRecords(seenTree).map(({ id, data }) => [id, data]),
  );
  const currentRecords = listTreeRecords(currentTree);
  const remainingRecords = currentRecords.filter(({ id }) =>
    seenDataById.has(id),
  );
  return (
    remainingRecords.length < seenDataById.size ||
    currentRecords.some(
      ({ id, data, updatedBy }) =>
        updatedBy !== memberId && !isJsonEqual(data, seenDataById.get(id)),
    )
  );
}
