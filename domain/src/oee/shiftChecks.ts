import { measureStops, sumStopMinutes } from "./measureShifts";
import {
  countMinutesBetween,
  FORM_RESOLUTION_MIN,
  MAX_SHIFT_HOURS,
  type ShiftSchedule,
  type ShiftStop,
} from "./shifts";
import {
  clipIntervals,
  sumIntervalMinutes,
  toTimeInterval,
} from "./timeIntervals";
import { MS_PER_HOUR } from "../records";

export function isGoodCountValid(counts: {
  totalCount: number;
  goodCount: number;
}): boolean {
  return counts.goodCount <= counts.totalCount;
}

export function isShiftLengthValid(shift: {
  start: string;
  end: string;
}): boolean {
  const { startMs, endMs } = toTimeInterval(shift);
  return endMs >= startMs && endMs - startMs <= MAX_SHIFT_HOURS * MS_PER_HOUR;
}

/** Rounds up, because a form shows whole minutes and a live shift has seconds. */
export function getMaxPlannedMin(shift: {
  start: string;
  end: string;
}): number {
  return Math.ceil(countMinutesBetween(shift.start, shift.end));
}

/** Returns the finished downtime when it exceeds the planned time, otherwise null. */
export function findExcessDowntimeMin(
  schedule: ShiftSchedule,
  stops: readonly ShiftStop[],
): number | null {
  const finishedStops = stops.filter(({ end }) => end !== null);
  const downtimeMin = sumStopMinutes(
    measureStops(finishedStops, [toTimeInterval(schedule)]),
  );
  return downtimeMin > schedule.plannedMin ? downtimeMin : null;
}

export function findOverlappingShift<Shift extends ShiftSchedule>(
  schedule: ShiftSchedule,
  otherShifts: readonly Shift[],
): Shift | undefined {
  const bounds = toTimeInterval(schedule);
  return otherShifts.find((shift) => {
    const sharedIntervals = clipIntervals([toTimeInterval(shift)], bounds);
    return sumIntervalMinutes(sharedIntervals) >= FORM_RESOLUTION_MIN;
  });
}

export function isStopWithinShift(
  stop: Pick<ShiftStop, "start" | "end">,
  shift: { start: string; end: string },
): boolean {
  return (
    countMinutesBetween(stop.start, shift.start) < FORM_RESOLUTION_MIN &&
    countMinutesBetween(shift.end, stop.end ?? stop.start) < FORM_RESOLUTION_MIN
  );
}
