import {
  getProcedureReviewDate,
  isLockoutActive,
  listUnlinkedSourceIds,
  type LockoutState,
} from "../loto";
import { countDaysBetween, getSiteDate, MS_PER_HOUR } from "../records";
import { formatQuantity, reportInsufficientData } from "./findingText";
import type {
  AssistantSubject,
  FindingContext,
  FindingRules,
  RuleResult,
} from "./types";

const MIN_TREND_RUN_COUNT = 3;
const LONG_LOCKOUT_HOURS = 24;

export interface LockoutSummary {
  startedAt: string;
  state: Pick<LockoutState, "state" | "lockConflict">;
  forcedRemovalCount: number;
  wasApproved: boolean;
}

/**
 * A procedure with its lockouts, or one lockout with its procedure. A next step
 * refers the matter to an authorised person and never says how to isolate.
 */
export interface LotoSubject extends AssistantSubject {
  procedure: {
    createdAt: string;
    data: {
      energySources: { id: string }[];
      steps: { requiresPhoto: boolean; energySourceId?: string | null }[];
    };
  };
  signatures: Parameters<typeof getProcedureReviewDate>[1];
  runs: LockoutSummary[];
  /** For a single lockout, this includes the others of its procedure. */
  trendRuns: LockoutSummary[];
}

function findUnlinkedSources({ procedure: { data } }: LotoSubject): RuleResult {
  if (data.energySources.length === 0) {
    return reportInsufficientData("The procedure lists no energy sources yet.");
  }
  const unlinkedCount = listUnlinkedSourceIds(data).length;
  if (unlinkedCount === 0) return [];
  return {
    rule: "loto_unlinked_sources",
    severity: "high",
    text: `No step is linked to ${unlinkedCount} of ${formatQuantity(data.energySources.length, "energy source")}.`,
    nextStep:
      "Have an authorised person check that the procedure covers every energy source.",
  };
}

function findMissingPhotos({ procedure: { data } }: LotoSubject): RuleResult {
  const steps = data.steps.filter(({ energySourceId }) => energySourceId);
  const stepCount = steps.filter(({ requiresPhoto }) => !requiresPhoto).length;
  if (stepCount === 0) return [];
  return {
    rule: "loto_no_photo",
    severity: "medium",
    text: `No photo is required at ${stepCount} of ${formatQuantity(steps.length, "step")} with an energy source.`,
    nextStep:
      "Ask the procedure’s owner whether each isolation should need a photo.",
  };
}

function assessLockoutHistory({ trendRuns }: LotoSubject): RuleResult {
  const lockouts = formatQuantity(trendRuns.length, "lockout");
  if (trendRuns.length < MIN_TREND_RUN_COUNT) {
    return reportInsufficientData(
      `A trend needs ${MIN_TREND_RUN_COUNT} lockouts, and the procedure has ${lockouts}.`,
    );
  }
  const irregularCount = trendRuns.filter(
    ({ state, forcedRemovalCount }) =>
      state.state === "cancelled" || forcedRemovalCount > 0,
  ).length;
  const text = `${irregularCount} of ${lockouts} had a cancellation or a lock removed by someone else.`;
  return irregularCount < 2
    ? { rule: "loto_regular_history", severity: "info", text }
    : {
        rule: "loto_irregular_history",
        severity: "medium",
        text,
        nextStep:
          "Go through the irregular lockouts with the maintenance team.",
      };
}

function findOverdueReview(
  { procedure, signatures }: LotoSubject,
  { nowMs, timeZone }: FindingContext,
): RuleResult {
  const overdueDayCount = countDaysBetween(
    getProcedureReviewDate(procedure, signatures, timeZone),
    getSiteDate(nowMs, timeZone),
  );
  if (overdueDayCount <= 0) return [];
  return {
    rule: "loto_review_overdue",
    severity: "high",
    text: `The procedure’s yearly review is ${formatQuantity(overdueDayCount, "day")} overdue.`,
    nextStep: "Have an authorised person review the procedure at the machine.",
  };
}

function findLockConflicts({ runs }: LotoSubject): RuleResult {
  return runs.flatMap(({ state: { lockConflict } }) =>
    lockConflict
      ? {
          rule: "loto_lock_conflict",
          severity: "high" as const,
          text: `Energy was being restored with ${formatQuantity(lockConflict.locks.length, "personal lock")} still on.`,
          nextStep: "Call the person in charge of the lockout now.",
        }
      : [],
  );
}

function findLongLockouts(
  { runs }: LotoSubject,
  { nowMs }: FindingContext,
): RuleResult {
  return runs
    .filter(({ state }) => isLockoutActive(state.state))
    .map(({ startedAt }) =>
      Math.floor((nowMs - Date.parse(startedAt)) / MS_PER_HOUR),
    )
    .filter((hourCount) => hourCount >= LONG_LOCKOUT_HOURS)
    .map((hourCount) => ({
      rule: "loto_long_lockout",
      severity: "medium",
      text: `A lockout has been active for ${formatQuantity(hourCount, "hour")}, across shift changes.`,
      nextStep:
        "Ask the person in charge of the lockout to confirm its handover.",
    }));
}

function findUnapprovedUse({ runs }: LotoSubject): RuleResult {
  const runCount = runs.filter(({ wasApproved }) => !wasApproved).length;
  if (runCount === 0) return [];
  return {
    rule: "loto_unapproved_use",
    severity: "high",
    text: `${runCount} of ${formatQuantity(runs.length, "lockout")} followed a revision that nobody had approved.`,
    nextStep:
      "Have an authorised person review the procedure before its next use.",
  };
}

export const LOTO_FINDING_RULES: FindingRules<LotoSubject> = {
  suggestions: [findUnlinkedSources, findMissingPhotos],
  trend: [assessLockoutHistory],
  risk: [
    findLockConflicts,
    findOverdueReview,
    findUnapprovedUse,
    findLongLockouts,
  ],
};
