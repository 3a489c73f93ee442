import { calculateOee, type OeeResult } from "./calculateOee";
import {
  type MeasuredShift,
  type MeasuredStop,
  measureShifts,
  sumStopMinutes,
} from "./measureShifts";
import { DOWNTIME_REASONS, type DowntimeReason, type OeeShift } from "./shifts";
import { addDays, countDaysBetween, getSiteDate } from "../records";

export const MAX_OEE_PERIOD_DAYS = 366;

/** Dates in the site's time zone, both inclusive. */
export interface OeePeriod {
  fromDate: string;
  toDate: string;
}

interface OeeMachine {
  id: string;
  name: string;
  oeeTarget: number | null;
}

export interface DowntimeLoss {
  reason: DowntimeReason | null;
  durationMin: number;
  /** Of all downtime. */
  share: number;
  /** Includes the larger losses. */
  cumulativeShare: number;
  /** Longest first. */
  stops: (MeasuredStop & { shift: OeeShift })[];
}

export interface OeeAnalysis {
  period: OeePeriod;
  result: OeeResult;
  target: number | null;
  shifts: MeasuredShift[];
  losses: DowntimeLoss[];
  /** Every date of the period; one without a shift has a null `oee`. */
  days: { date: string; result: OeeResult }[];
  /** The machines that have a shift in the period. */
  machines: { machine: OeeMachine; result: OeeResult }[];
}

/** Returns the Pareto of downtime by reason, largest first. */
export function listDowntimeLosses(
  shifts: readonly MeasuredShift[],
): DowntimeLoss[] {
  const allStops = shifts
    .flatMap(({ shift, stops }) => stops.map((stop) => ({ ...stop, shift })))
    .filter(({ durationMin }) => durationMin > 0)
    .sort((left, right) => right.durationMin - left.durationMin);
  const totalMin = sumStopMinutes(allStops);
  let cumulativeMin = 0;
  return [...DOWNTIME_REASONS, null]
    .map((reason) => {
      const stops = allStops.filter(({ stop }) => stop.reason === reason);
      return { reason, stops, durationMin: sumStopMinutes(stops) };
    })
    .filter(({ stops }) => stops.length > 0)
    .sort((left, right) => right.durationMin - left.durationMin)
    .map((loss) => {
      cumulativeMin += loss.durationMin;
      return {
        ...loss,
        share: loss.durationMin / totalMin,
        cumulativeShare: cumulativeMin / totalMin,
      };
    });
}

/** Weights the targets by planned time, as OEE itself is weighted. */
function combineTargets(machines: OeeAnalysis["machines"]): number | null {
  let plannedMin = 0;
  let targetMin = 0;
  for (const { machine, result } of machines) {
    if (machine.oeeTarget === null) continue;
    plannedMin += result.plannedMin;
    targetMin += result.plannedMin * machine.oeeTarget;
  }
  return plannedMin > 0 ? targetMin / plannedMin : null;
}

export function getTrailingPeriod(toDate: string, dayCount: number): OeePeriod {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

export interface OeeSource {
  machines: readonly OeeMachine[];
  /** Should include the shifts next to the period, which may overlap its own. */
  shifts: readonly OeeShift[];
}

/** A shift belongs to the date on which it starts in `timeZone`. */
export function analyzeOeePeriod(
  source: OeeSource,
  period: OeePeriod,
  { timeZone, nowMs }: { timeZone: string; nowMs: number },
): OeeAnalysis {
  const dayCount = countDaysBetween(period.fromDate, period.toDate) + 1;
  const shiftsByDate = new Map<string, MeasuredShift[]>(
    Array.from({ length: dayCount }, (_, dayIndex) => [
      addDays(period.fromDate, dayIndex),
      [],
    ]),
  );
  for (const measuredShift of measureShifts(source.shifts, nowMs)) {
    const date = getSiteDate(Date.parse(measuredShift.shift.start), timeZone);
    shiftsByDate.get(date)?.push(measuredShift);
  }
  const shifts = [...shiftsByDate.values()].flat();
  const machines = source.machines.flatMap((machine) => {
    const ownShifts = shifts.filter(
      ({ shift }) => shift.machineId === machine.id,
    );
    return ownShifts.length > 0
      ? { machine, result: calculateOee(ownShifts) }
      : [];
  });

  return {
    period,
    result: calculateOee(shifts),
    target: combineTargets(machines),
    shifts,
    losses: listDowntimeLosses(shifts),
    days: [...shiftsByDate].map(([date, dayShifts]) => ({
      date,
      result: calculateOee(dayShifts),
    })),
    machines,
  };
}
