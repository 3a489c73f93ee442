import {
  BASELINE_SUBGROUP_COUNT,
  type EvaluatedPhase,
  getSpcChartType,
  type SpcChartType,
  type SpcViolation,
  type SubgroupSpan,
} from "@taktwell/domain";

import { SPC_CHARTS } from "@/config/tools/spc";
import type { RecordData } from "@/types/records";
import { formatDate, formatShortDate, getInstantDate } from "@/utils/dates";
import { formatCount, formatNumberInput, joinUnit } from "@/utils/numbers";

type CharacteristicData = RecordData<"characteristic">;

export function getChartConfig(characteristic: CharacteristicData) {
  return SPC_CHARTS[getSpcChartType(characteristic)];
}

function describeViolation(
  chartType: SpcChartType,
  { chart, rule, isHigh }: SpcViolation,
): string {
  const name = SPC_CHARTS[chartType][chart]?.name;
  switch (rule) {
    case "beyond_limits":
      return `${name} is ${isHigh ? "above the upper" : "below the lower"} control limit.`;
    case "run_of_8":
      return `${name} is ${isHigh ? "above" : "below"} the centre line for 8 points in a row.`;
    case "trend_of_6":
      return `${name} is ${isHigh ? "rising" : "falling"} for 6 points in a row.`;
  }
}

export function describeViolations(
  chartType: SpcChartType,
  violations: SpcViolation[],
): string {
  return violations
    .map((violation) => describeViolation(chartType, violation))
    .join(" ");
}

export function describeBaselineProgress(baselineCount: number): string {
  return `Collecting baseline (${baselineCount}/${BASELINE_SUBGROUP_COUNT})`;
}

export function describePhaseState(
  phase: EvaluatedPhase,
  timeZone: string,
): string {
  if (phase.frozen) {
    return `Limits frozen ${formatShortDate(getInstantDate(phase.frozen.frozenAt, timeZone))}`;
  }
  return phase.estimate ? "Trial limits" : "No limits yet";
}

/** "20 subgroups, 4 Jan 2027 to 8 Jan 2027" */
export function describeSpan(
  characteristic: CharacteristicData,
  { firstTakenAt, lastTakenAt, subgroupCount }: SubgroupSpan,
  timeZone: string,
): string {
  const dates = new Set(
    [firstTakenAt, lastTakenAt].map((instant) =>
      formatDate(getInstantDate(instant, timeZone)),
    ),
  );
  const countText = formatCount(
    subgroupCount,
    getChartConfig(characteristic).entryNoun,
  );
  return `${countText}, ${[...dates].join(" to ")}`;
}

/** Returns null without a specification limit. */
export function describeSpecification({
  lsl = null,
  usl = null,
  unit,
}: CharacteristicData): string | null {
  const [lower, upper] = [formatNumberInput(lsl), formatNumberInput(usl)];
  if (lower && upper) return joinUnit(`${lower} to ${upper}`, unit);
  if (lower) return `${joinUnit(lower, unit)} or more`;
  return upper ? `${joinUnit(upper, unit)} or less` : null;
}

export function explainZeroWidthLimits(
  characteristic: CharacteristicData,
): string {
  return getChartConfig(characteristic).dispersion
    ? "Every range in the baseline is 0, so the limits lie on the centre line and capability cannot be worked out. The gauge is probably too coarse: read one more decimal."
    : "The baseline has no defects, so the limits lie at 0 and any defect raises an alert. Larger samples give useful limits.";
}
