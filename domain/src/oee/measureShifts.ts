import { sumValues } from "../records";
import type { OeeInput } from "./calculateOee";
import {
  FORM_RESOLUTION_MIN,
  getElapsedInterval,
  type OeeShift,
  type ShiftStop,
} from "./shifts";
import {
  clipIntervals,
  doIntervalsOverlap,
  subtractInterval,
  sumIntervalMinutes,
  type TimeInterval,
  toTimeInterval,
} from "./timeIntervals";

export interface MeasuredStop {
  stop: ShiftStop;
  /** The time that is charged to this stop and to no other. */
  intervals: TimeInterval[];
  durationMin: number;
}

export interface MeasuredShift extends OeeInput {
  shift: OeeShift;
  /** Earliest first. */
  stops: MeasuredStop[];
  /** True when part of its time is counted under another shift. */
  isOverlapped: boolean;
}

function compareByStart(
  left: { id: string; start: string },
  right: { id: string; start: string },
): number {
  const differenceMs = Date.parse(left.start) - Date.parse(right.start);
  return differenceMs || (left.id < right.id ? -1 : 1);
}

/** Clips `stops` to `bounds`. Time that several stops share is charged to the earliest. */
export function measureStops(
  stops: readonly ShiftStop[],
  bounds: readonly TimeInterval[],
): MeasuredStop[] {
  let remainingIntervals = bounds;
  return [...stops].sort(compareByStart).map((stop) => {
    const stopInterval = toTimeInterval(stop);
    const intervals = clipIntervals(remainingIntervals, stopInterval);
    remainingIntervals = subtractInterval(remainingIntervals, stopInterval);
    return { stop, intervals, durationMin: sumIntervalMinutes(intervals) };
  });
}

export function sumStopMinutes(stops: readonly MeasuredStop[]): number {
  return sumValues(stops.map(({ durationMin }) => durationMin));
}

/**
 * Measures a shift up to `nowMs`. Time within `excludedIntervals` is left out,
 * together with the same share of the planned time and the counts.
 */
export function measureShift(
  shift: OeeShift,
  nowMs: number,
  excludedIntervals: readonly TimeInterval[] = [],
): MeasuredShift {
  const elapsedInterval = getElapsedInterval(shift, nowMs);
  const elapsedMin = sumIntervalMinutes([elapsedInterval]);
  const overlaps = excludedIntervals.filter((interval) =>
    doIntervalsOverlap(interval, elapsedInterval),
  );
  const countedIntervals = overlaps.reduce(subtractInterval, [elapsedInterval]);
  const countedMin = sumIntervalMinutes(countedIntervals);
  const countedShare = elapsedMin > 0 ? countedMin / elapsedMin : 1;
  const plannedMin = shift.isClosed
    ? shift.plannedMin
    : Math.min(shift.plannedMin, elapsedMin);
  const stops = measureStops(shift.stops, countedIntervals);
  return {
    shift,
    stops,
    isOverlapped: elapsedMin - countedMin >= FORM_RESOLUTION_MIN,
    plannedMin: plannedMin * countedShare,
    downtimeMin: sumStopMinutes(stops),
    idealCycleSec: shift.idealCycleSec,
    totalCount: shift.totalCount * countedShare,
    goodCount: Math.min(shift.goodCount, shift.totalCount) * countedShare,
  };
}

/**
 * Measures shifts, earliest first, so that no minute of a machine counts twice.
 * Shared time goes to the shift with more parts, as the log that is being kept.
 */
export function measureShifts(
  shifts: readonly OeeShift[],
  nowMs: number,
): MeasuredShift[] {
  const intervalsByMachineId = new Map<string, TimeInterval[]>();
  return [...shifts]
    .sort(
      (left, right) =>
        right.totalCount - left.totalCount || compareByStart(left, right),
    )
    .map((shift) => {
      const countedIntervals = intervalsByMachineId.get(shift.machineId) ?? [];
      const measuredShift = measureShift(shift, nowMs, countedIntervals);
      countedIntervals.push(getElapsedInterval(shift, nowMs));
      intervalsByMachineId.set(shift.machineId, countedIntervals);
      return measuredShift;
    })
    .sort((left, right) => compareByStart(left.shift, right.shift));
}
