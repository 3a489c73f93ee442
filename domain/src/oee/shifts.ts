import { type TimeInterval, toTimeInterval } from "./timeIntervals";
import { MS_PER_MINUTE } from "../records";

export const DOWNTIME_REASONS = [
  "breakdown",
  "setup",
  "material",
  "minor_stop",
  "other",
] as const;
export type DowntimeReason = (typeof DOWNTIME_REASONS)[number];

export const SHIFT_STATES = ["running", "stopped", "closed"] as const;
export type ShiftState = (typeof SHIFT_STATES)[number];

export const MAX_SHIFT_HOURS = 48;
/** Forms show whole minutes and live instants have seconds, so a smaller difference is no error. */
export const FORM_RESOLUTION_MIN = 1;

export interface ShiftStop {
  id: string;
  start: string;
  /** Null while the machine is stopped. */
  end: string | null;
  /** Null until the operator names it. */
  reason: DowntimeReason | null;
  note: string;
}

export interface ShiftSchedule {
  start: string;
  /** The scheduled end until the shift is closed. */
  end: string;
  plannedMin: number;
}

export interface OeeShift extends ShiftSchedule {
  id: string;
  machineId: string;
  product: string;
  idealCycleSec: number;
  totalCount: number;
  goodCount: number;
  isClosed: boolean;
  stops: ShiftStop[];
}

export function getShiftState(
  shift: Pick<OeeShift, "isClosed" | "stops">,
): ShiftState {
  if (shift.isClosed) return "closed";
  return shift.stops.some(({ end }) => end === null) ? "stopped" : "running";
}

export function countMinutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE;
}

export function addMinutesToInstant(instant: string, minutes: number): string {
  const timeMs = Date.parse(instant) + Math.round(minutes * MS_PER_MINUTE);
  return new Date(timeMs).toISOString();
}

/** Returns the part of a shift that has passed at `nowMs`; all of a closed shift. */
export function getElapsedInterval(
  shift: Pick<OeeShift, "start" | "end" | "isClosed">,
  nowMs: number,
): TimeInterval {
  const { startMs, endMs } = toTimeInterval(shift);
  const elapsedEndMs = shift.isClosed ? endMs : Math.min(endMs, nowMs);
  return { startMs, endMs: Math.max(startMs, elapsedEndMs) };
}

/** Returns the time at which the machine last stopped or started to run. */
export function getStateStartMs(
  shift: Pick<OeeShift, "start" | "stops">,
): number {
  const intervals = shift.stops.map(toTimeInterval);
  const openStartsMs = intervals
    .filter(({ endMs }) => endMs === Infinity)
    .map(({ startMs }) => startMs);
  return openStartsMs.length > 0
    ? Math.min(...openStartsMs)
    : Math.max(Date.parse(shift.start), ...intervals.map(({ endMs }) => endMs));
}
