import type { OeeShift, ShiftStop } from "@taktwell/domain";

import type { RecordTree, SiteRecord } from "@/types/records";
import { findLinkedTree, listDescendants } from "@/utils/recordTree";

export function toShiftStop({ id, data }: SiteRecord<"downtime">): ShiftStop {
  const { start, end = null, reason, note } = data;
  return { id, start, end, reason, note };
}

export function toOeeShift(
  { id, parentId, data }: SiteRecord<"shift_log">,
  stops: SiteRecord<"downtime">[],
  machine: SiteRecord<"machine"> | undefined,
): OeeShift {
  return {
    id,
    machineId: parentId ?? "",
    start: data.start,
    end: data.end,
    plannedMin: data.plannedMin,
    product: data.product ?? "",
    idealCycleSec: data.idealCycleSec ?? machine?.data.idealCycleSec ?? 0,
    totalCount: data.totalCount,
    goodCount: data.goodCount,
    isClosed: data.state === "closed",
    stops: stops.map(toShiftStop),
  };
}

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
