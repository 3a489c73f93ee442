import { calculateOee, listDowntimeLosses, type MeasuredShift } from "../oee";
import {
  formatDecimal,
  formatQuantity,
  formatRatio,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

const MIN_TREND_SHIFT_COUNT = 6;
const MIN_OEE_CHANGE = 0.03;
const MIN_REPEATED_BREAKDOWN_COUNT = 3;

const LOSSES = {
  breakdown: {
    name: "breakdowns",
    nextStep: "Run a root cause analysis on the longest breakdown.",
  },
  setup: {
    name: "setup",
    nextStep: "Time a changeover, and move work to before the machine stops.",
  },
  material: {
    name: "waiting for material",
    nextStep: "Stage the next job’s material at the machine.",
  },
  minor_stop: {
    name: "minor stops",
    nextStep: "Watch one shift and tally where the minor stops happen.",
  },
  other: {
    name: "other stops",
    nextStep: "Read the notes of the stops under “Other” and group them.",
  },
  unnamed: {
    name: "stops without a reason",
    nextStep: "Give every stop a reason.",
  },
  speed: {
    name: "slow running",
    nextStep: "Time the real cycle and compare it with the ideal one.",
  },
  scrap: {
    name: "scrap",
    nextStep: "Sort the scrap by defect and tackle the commonest.",
  },
};

/** One machine or one shift. Both lists are earliest first. */
export interface OeeSubject extends AssistantSubject {
  target: number | null;
  shifts: MeasuredShift[];
  /** For a single shift, this includes the machine's earlier ones. */
  trendShifts: MeasuredShift[];
}

function findMissingShifts({ shifts }: OeeSubject): RuleResult {
  return calculateOee(shifts).oee === null
    ? reportInsufficientData("No planned time is logged, so there is no OEE.")
    : [];
}

function findLargestLoss({ shifts }: OeeSubject): RuleResult {
  const result = calculateOee(shifts);
  const quality = result.quality ?? 0;
  // `yieldRatio` is the share of a regained minute that becomes good parts.
  const [loss] = [
    ...listDowntimeLosses(shifts).map(({ reason, durationMin }) => ({
      ...LOSSES[reason ?? "unnamed"],
      durationMin: Math.min(durationMin, result.downtimeMin),
      yieldRatio: (result.performance ?? 0) * quality,
    })),
    { ...LOSSES.speed, durationMin: result.speedLossMin, yieldRatio: quality },
    { ...LOSSES.scrap, durationMin: result.scrapLossMin, yieldRatio: 1 },
  ].sort((left, right) => right.durationMin - left.durationMin);
  if (!result.oee || !loss || loss.durationMin < 1) return [];
  const gain = ((loss.durationMin / 2) * loss.yieldRatio) / result.plannedMin;
  return {
    rule: "oee_largest_loss",
    severity: "medium",
    text: `The largest loss is ${loss.name}: ${formatDecimal(loss.durationMin, 0)} min in ${formatQuantity(shifts.length, "shift")}. Halving it would add ${formatQuantity(gain * 100, "point")} to an OEE of ${formatRatio(result.oee)}.`,
    nextStep: loss.nextStep,
  };
}

function findMissingOutput({ shifts }: OeeSubject): RuleResult {
  return calculateOee(shifts).oee === 0
    ? reportInsufficientData(
        "No good parts are counted yet, so the losses cannot be ranked.",
      )
    : [];
}

function assessOeeTrend({ trendShifts }: OeeSubject): RuleResult {
  // The counts of a running shift lag behind its time, which would read as a fall.
  const shifts = trendShifts.filter(({ shift }) => shift.isClosed);
  const earlierCount = Math.floor(shifts.length / 2);
  const earlier = calculateOee(shifts.slice(0, earlierCount)).oee;
  const later = calculateOee(shifts.slice(earlierCount)).oee;
  if (
    shifts.length < MIN_TREND_SHIFT_COUNT ||
    earlier === null ||
    later === null
  ) {
    return reportInsufficientData(
      `A trend needs ${MIN_TREND_SHIFT_COUNT} closed shifts with planned time. The machine has ${formatQuantity(shifts.length, "closed shift")}.`,
    );
  }
  const change = `${formatRatio(earlier)} over ${earlierCount} shifts, then ${formatRatio(later)} over the next ${shifts.length - earlierCount}.`;
  if (earlier - later >= MIN_OEE_CHANGE) {
    return {
      rule: "oee_falling",
      severity: "high",
      text: `OEE is falling: ${change}`,
      nextStep:
        "Compare the losses of the recent shifts with the earlier ones.",
    };
  }
  return later - earlier >= MIN_OEE_CHANGE
    ? { rule: "oee_rising", severity: "info", text: `OEE is rising: ${change}` }
    : {
        rule: "oee_steady",
        severity: "info",
        text: `OEE is steady: ${change}`,
      };
}

function findMissedTarget({ shifts, target }: OeeSubject): RuleResult {
  const { oee } = calculateOee(shifts);
  if (oee === null || target === null || oee >= target) return [];
  return {
    rule: "oee_below_target",
    severity: "medium",
    text: `OEE is ${formatRatio(oee)} over ${formatQuantity(shifts.length, "shift")}, against a target of ${formatRatio(target)}.`,
    nextStep:
      "Check that the production plan holds at the OEE actually reached.",
  };
}

function findRepeatedBreakdowns({ shifts }: OeeSubject): RuleResult {
  const loss = listDowntimeLosses(shifts).find(
    ({ reason }) => reason === "breakdown",
  );
  if (!loss || loss.stops.length < MIN_REPEATED_BREAKDOWN_COUNT) return [];
  return {
    rule: "oee_repeated_breakdowns",
    severity: "high",
    text: `${loss.stops.length} breakdowns cost ${formatDecimal(loss.durationMin, 0)} min, ${formatRatio(loss.share)} of all downtime.`,
    nextStep:
      "Review the breakdowns with maintenance and plan preventive work.",
  };
}

function findCappedPerformance({ shifts }: OeeSubject): RuleResult {
  const { uncappedPerformance } = calculateOee(shifts);
  if (uncappedPerformance === null) return [];
  return {
    rule: "oee_performance_capped",
    severity: "medium",
    text: `A shift works out at ${formatRatio(uncappedPerformance)} performance, so a speed loss may be hidden.`,
    nextStep: "Check the ideal cycle time and the part counts.",
  };
}

export const OEE_FINDING_RULES: FindingRules<OeeSubject> = {
  suggestions: [findLargestLoss, findMissingOutput, findMissingShifts],
  trend: [assessOeeTrend],
  risk: [
    findRepeatedBreakdowns,
    findMissedTarget,
    findCappedPerformance,
    findMissingShifts,
  ],
};
