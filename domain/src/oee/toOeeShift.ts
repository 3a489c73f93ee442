import type { OeeShift, ShiftStop } from "./shifts";

interface DowntimeRecord {
  id: string;
  data: Pick<ShiftStop, "start" | "reason" | "note"> & { end?: string | null };
}

interface ShiftLogRecord {
  id: string;
  parentId: string | null;
  data: Pick<
    OeeShift,
    "start" | "end" | "plannedMin" | "totalCount" | "goodCount"
  > & {
    product?: string;
    idealCycleSec?: number;
    state: string;
  };
}

export function toShiftStop({ id, data }: DowntimeRecord): ShiftStop {
  const { start, end = null, reason, note } = data;
  return { id, start, end, reason, note };
}

export function toOeeShift(
  { id, parentId, data }: ShiftLogRecord,
  stops: DowntimeRecord[],
  machine: { data: { idealCycleSec: number } } | undefined,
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
