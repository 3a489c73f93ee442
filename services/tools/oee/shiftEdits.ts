import {
  planShiftClosure,
  planShiftRemainder,
  type ShiftStop,
} from "@taktwell/domain";

import type { RecordEdit } from "@/services/database/writeRecords";
import type { RecordData, RecordTree, SiteRecord } from "@/types/records";
import type { ShiftFields } from "@/utils/oee/shiftSchemas";
import { listDescendants } from "@/utils/recordTree";

import { readShiftTree } from "./readShiftTree";

type Counts = Pick<RecordData<"shift_log">, "totalCount" | "goodCount">;

export function listOpenStops(
  tree: RecordTree<"shift_log">,
): SiteRecord<"downtime">[] {
  return listDescendants(tree, "downtime").filter(({ data }) => !data.end);
}

/** Closes every open stop, because two phones may each have opened one. */
export function buildRunEdits(
  tree: RecordTree<"shift_log">,
  nowMs: number,
): RecordEdit[] {
  return listOpenStops(tree).map(({ id, data }) => {
    // A stop from a phone whose clock is ahead may start after nowMs.
    const end = new Date(Math.max(nowMs, Date.parse(data.start))).toISOString();
    return { kind: "update", id, seenData: data, editedData: { ...data, end } };
  });
}

export function buildClosureEdits(
  tree: RecordTree<"shift_log">,
  counts: Counts,
  nowMs: number,
): RecordEdit[] {
  const { id, data } = tree.root;
  const schedule = planShiftClosure(readShiftTree(tree), nowMs);
  return [
    ...buildRunEdits(tree, Date.parse(schedule.end)),
    {
      kind: "update",
      id,
      seenData: data,
      editedData: { ...data, ...schedule, ...counts, state: "closed" },
    },
  ];
}

interface ProductChange {
  /** The final counts of the log that ends. */
  counts: Counts;
  nextShiftId: string;
  nextProduct: { product: string; idealCycleSec: number };
  nowMs: number;
  createUuid(): string;
}

/** Closes the log and starts the next. A stop in progress continues in the next log. */
export function buildProductChangeEdits(
  tree: RecordTree<"shift_log">,
  { counts, nextShiftId, nextProduct, nowMs, createUuid }: ProductChange,
): RecordEdit[] {
  const shift = readShiftTree(tree);
  const schedule = planShiftRemainder(shift, planShiftClosure(shift, nowMs));
  const continuedStops = listOpenStops(tree).map(({ data }): RecordEdit => ({
    kind: "create",
    record: {
      type: "downtime",
      id: createUuid(),
      parentId: nextShiftId,
      data: { ...data, start: schedule.start },
    },
  }));
  return [
    ...buildClosureEdits(tree, counts, nowMs),
    {
      kind: "create",
      record: {
        type: "shift_log",
        id: nextShiftId,
        parentId: tree.root.parentId,
        data: {
          ...schedule,
          ...nextProduct,
          totalCount: 0,
          goodCount: 0,
          state: "running",
        },
      },
    },
    ...continuedStops,
  ];
}

interface LoggedShift {
  id: string;
  machineId: string;
  fields: ShiftFields;
  stops: ShiftStop[];
}

export function buildLoggedShiftEdits({
  id,
  machineId,
  fields,
  stops,
}: LoggedShift): RecordEdit[] {
  return [
    {
      kind: "create",
      record: {
        type: "shift_log",
        id,
        parentId: machineId,
        data: { ...fields, state: "closed" },
      },
    },
    ...stops.map(({ id: stopId, ...data }): RecordEdit => ({
      kind: "create",
      record: { type: "downtime", id: stopId, parentId: id, data },
    })),
  ];
}
