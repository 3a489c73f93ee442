import { compareStatistics } from "./statistics";
import type { Limits } from "./types";

export type SpcRule = "beyond_limits" | "run_of_8" | "trend_of_6";

export interface RuleViolation {
  index: number;
  rule: SpcRule;
  /** Above the limit or the centre line, or rising. */
  isHigh: boolean;
}

const RUN_POINT_COUNT = 8;
const TREND_STEP_COUNT = 5;

/** How many earlier points the rules need to judge one point. */
export const RULE_LOOK_BACK_COUNT = RUN_POINT_COUNT - 1;

/** How many points, ending with the flagged one, make up each violation. */
export const RULE_POINT_COUNTS: Record<SpcRule, number> = {
  beyond_limits: 1,
  run_of_8: RUN_POINT_COUNT,
  trend_of_6: TREND_STEP_COUNT + 1,
};

/** A streak is a signed length: 3 is three in a row upward. A sign of 0 ends it. */
function extendStreak(streak: number, sign: number): number {
  return Math.sign(streak) === sign ? streak + sign : sign;
}

/** Flags the point that completes a run or a trend, and each later point of it. */
export function findRuleViolations(
  points: { value: number; limits: Limits }[],
): RuleViolation[] {
  const violations: RuleViolation[] = [];
  let run = 0;
  let trend = 0;
  points.forEach(({ value, limits }, index) => {
    const previousValue = points[index - 1]?.value ?? value;
    run = extendStreak(run, compareStatistics(value, limits.cl));
    trend = extendStreak(trend, compareStatistics(value, previousValue));

    const isAbove = compareStatistics(value, limits.ucl) > 0;
    if (isAbove || compareStatistics(value, limits.lcl) < 0) {
      violations.push({ index, rule: "beyond_limits", isHigh: isAbove });
    }
    if (Math.abs(run) >= RUN_POINT_COUNT) {
      violations.push({ index, rule: "run_of_8", isHigh: run > 0 });
    }
    if (Math.abs(trend) >= TREND_STEP_COUNT) {
      violations.push({ index, rule: "trend_of_6", isHigh: trend > 0 });
    }
  });
  return violations;
}
