import type { JsonObject } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

import { sortById } from "./signedContent";

/** Returns the signed form of the root's actions under `fieldKey`. Their completion is not signed. */
export function getSignedActions(
  tree: RecordTree,
  fieldKey: string,
): JsonObject[] {
  const actions = listPartChildren(tree, "action", {
    parentId: tree.root.id,
    fieldKey,
  });
  return sortById(actions).map(({ id, data }) => ({
    id,
    text: data.text,
    ownerId: data.ownerId ?? null,
    due: data.due ?? null,
  }));
}
