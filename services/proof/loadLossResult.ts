import {
  type LossPerShift,
  measureLossPerShift,
  measureShifts,
  MS_PER_DAY,
} from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import { loadShiftsInWindow } from "@/services/tools/oee/loadShifts";
import type { RecordData } from "@/types/records";
import { formatCount, formatNumber } from "@/utils/numbers";

export type KaizenLoss = NonNullable<RecordData<"kaizen">["loss"]>;

export const LOSS_UNIT = "min/shift";
const AFTER_DAY_COUNT = 90;

/** Measures the loss in the closed shifts that started in the 90 days from `changedAt`. */
export async function loadLossResult(
  records: RecordReader,
  { machineId, reason, changedAt }: KaizenLoss,
): Promise<LossPerShift | null> {
  const startMs = Date.parse(changedAt);
  const endMs = startMs + AFTER_DAY_COUNT * MS_PER_DAY;
  const shifts = await loadShiftsInWindow(records, {
    machineId: machineId ?? undefined,
    start: changedAt,
    end: new Date(endMs).toISOString(),
  });
  const laterShifts = shifts.filter(
    ({ isClosed, start }) => isClosed && Date.parse(start) >= startMs,
  );
  return measureLossPerShift(measureShifts(laterShifts, endMs), reason);
}

export function describeLossResult(result: LossPerShift | null): string {
  return result
    ? `${formatNumber(result.minPerShift)} ${LOSS_UNIT} in ${formatCount(result.shiftCount, "closed shift")} since the change`
    : "No shift has been closed since the change";
}
