import {
  type DowntimeReason,
  type MeasuredShift,
  sumStopMinutes,
} from "../oee";

export interface LossPerShift {
  /** Rounded to one decimal, because it is stored as a Kaizen's value. */
  minPerShift: number;
  shiftCount: number;
}

/** Averages over every shift, including those without such a stop. Null without shifts. */
export function measureLossPerShift(
  shifts: readonly MeasuredShift[],
  reason: DowntimeReason | null,
): LossPerShift | null {
  if (shifts.length === 0) return null;
  const totalMin = sumStopMinutes(
    shifts
      .flatMap(({ stops }) => stops)
      .filter(({ stop }) => stop.reason === reason),
  );
  return {
    minPerShift: Math.round((totalMin / shifts.length) * 10) / 10,
    shiftCount: shifts.length,
  };
}
