import type { JsonObject } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

/** Signed lists are sorted by id, so that every device hashes the same order. */
export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/**
 * Returns the signed form of the attachments of `parentIds`. Pass the root and
 * the descendants that are content; a photo of a finished action is not.
 */
export function getSignedAttachments(
  tree: RecordTree,
  parentIds: string[],
  fieldKeys: string[] | null = null,
): JsonObject[] {
  const signedParentIds = new Set<string | null>(parentIds);
  return sortById(listDescendants(tree, "attachment"))
    .filter(({ parentId }) => signedParentIds.has(parentId))
    .filter(({ data }) => !fieldKeys || fieldKeys.includes(data.fieldKey ?? ""))
    .map(({ id, data }) => ({
      id,
      fieldKey: data.fieldKey ?? null,
      contentHash: data.contentHash,
      caption: data.caption ?? "",
    }));
}
