import type { SpcChartName, SpcPoint } from "@taktwell/domain";

import { formatCount } from "@/utils/numbers";

import type { SpcFormatter } from "./createSpcFormatter";

/** The chart's text alternative. */
export function describeControlChart(
  title: string,
  chart: SpcChartName,
  points: SpcPoint[],
  { formatStatistic }: SpcFormatter,
): string {
  const limits = points.at(-1)?.[chart]?.limits;
  const violationCount = points.filter(({ violations }) =>
    violations.some((violation) => violation.chart === chart),
  ).length;
  const limitsText = limits
    ? `limits ${formatStatistic(limits.lcl)} to ${formatStatistic(limits.ucl)}`
    : "no limits";
  return `${title}: ${formatCount(points.length, "point")}, ${limitsText}, ${violationCount} out of control`;
}
