import { type OeeShift, toOeeShift } from "@taktwell/domain";

import type { RecordTree, SiteRecord } from "@/types/records";
import { findLinkedTree, listDescendants } from "@/utils/recordTree";

/** Undefined while the machine has not synced, or after it was deleted. */
export function findShiftMachine(
  tree: RecordTree<"shift_log">,
): SiteRecord<"machine"> | undefined {
  return findLinkedTree(tree, "machine", tree.root.parentId)?.root;
}

export function readShiftTree(tree: RecordTree<"shift_log">): OeeShift {
  return toOeeShift(
    tree.root,
    listDescendants(tree, "downtime"),
    findShiftMachine(tree),
  );
}
