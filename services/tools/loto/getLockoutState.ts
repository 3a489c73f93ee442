import { deriveLockoutState, type LockoutState } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

export type RunTree = RecordTree<"loto_run">;

/** Omits the photos of the run's actions. */
export function listEvidencePhotos(tree: RunTree) {
  return listDescendants(tree, "attachment").filter(
    ({ parentId }) => parentId === tree.root.id,
  );
}

export function getLockoutState(tree: RunTree): LockoutState {
  return deriveLockoutState(
    tree.root.data,
    listDescendants(tree, "loto_event"),
    listEvidencePhotos(tree),
    listDescendants(tree, "signature"),
  );
}

/** Returns the records that the server must hold for other phones to derive the same state. */
export function listStateRecords(tree: RunTree) {
  return [
    ...listDescendants(tree, "loto_event"),
    ...listDescendants(tree, "signature"),
  ];
}
