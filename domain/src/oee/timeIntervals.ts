import { MS_PER_MINUTE, sumValues } from "../records";

/** Includes `startMs` and excludes `endMs`. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** A null `end` is unbounded. */
export function toTimeInterval(instants: {
  start: string;
  end?: string | null;
}): TimeInterval {
  return {
    startMs: Date.parse(instants.start),
    endMs: instants.end ? Date.parse(instants.end) : Infinity,
  };
}

export function sumIntervalMinutes(intervals: readonly TimeInterval[]): number {
  const totalMs = sumValues(
    intervals.map(({ startMs, endMs }) => endMs - startMs),
  );
  return totalMs / MS_PER_MINUTE;
}

function hasDuration({ startMs, endMs }: TimeInterval): boolean {
  return endMs > startMs;
}

export function doIntervalsOverlap(
  left: TimeInterval,
  right: TimeInterval,
): boolean {
  return (
    Math.max(left.startMs, right.startMs) < Math.min(left.endMs, right.endMs)
  );
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(
  intervals: readonly TimeInterval[],
  bounds: TimeInterval,
): TimeInterval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(hasDuration);
}

/** Returns the parts of `intervals` that lie outside `removed`. */
export function subtractInterval(
  intervals: readonly TimeInterval[],
  removed: TimeInterval,
): TimeInterval[] {
  if (!hasDuration(removed)) return [...intervals];
  return [
    ...clipIntervals(intervals, { startMs: -Infinity, endMs: removed.startMs }),
    ...clipIntervals(intervals, { startMs: removed.endMs, endMs: Infinity }),
  ];
}
