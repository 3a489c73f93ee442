import type { OeePeriod, OeeResult } from "@taktwell/domain";

import type { RecordData } from "@/types/records";

import {
  formatDate,
  formatShortDate,
  formatTime,
  getInstantDate,
} from "../dates";
import { formatNumber, formatPercent } from "../numbers";
import { joinDetails } from "../text";

const HOUR_FORMAT_THRESHOLD_MIN = 600;

/** "40 s", "32 min" or "12.5 h". Values in one list share `totalMin`, which decides on hours. */
export function formatMinutes(minutes: number, totalMin = minutes): string {
  if (totalMin >= HOUR_FORMAT_THRESHOLD_MIN)
    return `${formatNumber(minutes / 60, 1)} h`;
  return minutes > 0 && minutes < 1
    ? `${formatNumber(minutes * 60, 0)} s`
    : `${formatNumber(minutes, 0)} min`;
}

/** "1:42:07" */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSec = Math.max(0, Math.floor(elapsedMs / 1000));
  const padDigits = (value: number) => String(value % 60).padStart(2, "0");
  return `${Math.floor(totalSec / 3600)}:${padDigits(Math.floor(totalSec / 60))}:${padDigits(totalSec)}`;
}

/** "06:00 to 14:00", or "Since 06:00" without an end. */
export function formatTimeRange(
  { start, end }: { start: string; end: string | null },
  timeZone: string,
): string {
  return end
    ? `${formatTime(start, timeZone)} to ${formatTime(end, timeZone)}`
    : `Since ${formatTime(start, timeZone)}`;
}

/** "10 Jan · 06:00 to 14:00" */
export function formatDatedTimeRange(
  times: { start: string; end: string | null },
  timeZone: string,
): string {
  return joinDetails(
    formatShortDate(getInstantDate(times.start, timeZone)),
    formatTimeRange(times, timeZone),
  );
}

export function formatPeriod({ fromDate, toDate }: OeePeriod): string {
  return fromDate === toDate
    ? formatDate(toDate)
    : `${formatDate(fromDate)} to ${formatDate(toDate)}`;
}

export function formatCycle(idealCycleSec: number): string {
  return `${formatNumber(idealCycleSec)} s a part`;
}

export function formatTarget(target: number): string {
  return `target ${formatNumber(Math.round(target * 1000) / 10)}%`;
}

export function listOeeFactors(result: OeeResult) {
  return [
    { label: "Availability", ratio: result.availability },
    { label: "Performance", ratio: result.performance },
    { label: "Quality", ratio: result.quality },
  ];
}

/** Returns what a reader must know before trusting `result`. */
export function listOeeWarnings(result: OeeResult, hasOverlap = false) {
  return [
    result.isPerformanceCapped && {
      title: "Performance is capped at 100%",
      message: `The counts of a shift give ${formatPercent(result.uncappedPerformance)}. Check its ideal cycle and counts.`,
    },
    result.isDowntimeClamped && {
      title: "More downtime than planned time",
      message:
        "Run time is taken as 0. Check the shift's stops and planned minutes.",
    },
    hasOverlap && {
      title: "Some shifts overlap",
      message:
        "The shared time is counted once. Open them to choose which to keep.",
    },
  ].filter((warning) => warning !== false);
}

/** "Machining · 30 s · target 75%" */
export function formatMachineDetails({
  area,
  idealCycleSec,
  oeeTarget,
}: RecordData<"machine">): string {
  return joinDetails(
    area,
    `${formatNumber(idealCycleSec)} s`,
    !!oeeTarget && formatTarget(oeeTarget),
  );
}
