import { getAttributeSampleLimits } from "./limits";
import { findRuleViolations, type SpcRule } from "./rules";
import { getRange } from "./statistics";
import {
  getPlottedValue,
  getSpcChartType,
  getSpecificationBreach,
  isAttributeChart,
  isSubgroupExcluded,
} from "./subgroups";
import type {
  Limits,
  PhaseLimits,
  SpcCharacteristic,
  SpcChartType,
  SpcSubgroup,
} from "./types";

/** `location` is the X-bar, individuals, p, c or u chart; `dispersion` the R or MR chart. */
export type SpcChartName = "location" | "dispersion";

export interface SpcViolation {
  chart: SpcChartName;
  rule: SpcRule;
  isHigh: boolean;
}

export interface SpcStatistic {
  value: number;
  /** Null while the phase collects its baseline. */
  limits: Limits | null;
}

export interface SpcPoint<Subgroup extends SpcSubgroup = SpcSubgroup> {
  subgroup: Subgroup;
  phaseId: string;
  location: SpcStatistic;
  /** Null on an attribute chart, and for the first individual reading of a phase. */
  dispersion: SpcStatistic | null;
  violations: SpcViolation[];
  /** True while a violation is not covered by the subgroup's acknowledgement. */
  hasOpenAlert: boolean;
  isExcluded: boolean;
  isOutOfSpecification: boolean;
}

/** An acknowledgement lists these keys, so a different violation raises a new alert. */
export function getViolationKey({ chart, rule, isHigh }: SpcViolation): string {
  return `${chart}:${rule}:${isHigh ? "high" : "low"}`;
}

export function getChartLimits(
  chartType: SpcChartType,
  limits: PhaseLimits | null,
  sampleSize: number,
): Record<SpcChartName, Limits | null> {
  if (limits && "rCl" in limits) {
    return {
      location: { lcl: limits.xbarLcl, cl: limits.xbarCl, ucl: limits.xbarUcl },
      dispersion: { lcl: limits.rLcl, cl: limits.rCl, ucl: limits.rUcl },
    };
  }
  const location =
    limits && isAttributeChart(chartType)
      ? getAttributeSampleLimits(chartType, limits.centerLine, sampleSize)
      : null;
  return { location, dispersion: null };
}

function getDispersion(
  chartType: SpcChartType,
  { data }: SpcSubgroup,
  previous: SpcSubgroup | undefined,
): number | null {
  if (chartType === "xbar_r") return getRange(data.values);
  if (chartType !== "individuals" || !previous) return null;
  return getRange([...previous.data.values, ...data.values]);
}

function addViolations(
  points: SpcPoint[],
  chart: SpcChartName,
  hasRunRules: boolean,
): void {
  const evaluatedPoints = points.flatMap((point) => {
    const statistic = point[chart];
    return statistic?.limits
      ? { point, value: statistic.value, limits: statistic.limits }
      : [];
  });
  for (const { index, rule, isHigh } of findRuleViolations(evaluatedPoints)) {
    const point = evaluatedPoints[index]?.point;
    if (!point || (!hasRunRules && rule !== "beyond_limits")) continue;
    const violation = { chart, rule, isHigh };
    const acknowledgedKeys = point.subgroup.data.acknowledgement?.violationKeys;
    point.violations.push(violation);
    point.hasOpenAlert ||= !acknowledgedKeys?.includes(
      getViolationKey(violation),
    );
  }
}

/** `subgroups` must be complete, sorted and consecutive. No run continues from another phase. */
export function evaluatePhase<Subgroup extends SpcSubgroup>(
  characteristic: SpcCharacteristic,
  phaseId: string,
  phaseLimits: PhaseLimits | null,
  subgroups: Subgroup[],
): SpcPoint<Subgroup>[] {
  const chartType = getSpcChartType(characteristic);
  const points = subgroups.map((subgroup, index): SpcPoint<Subgroup> => {
    const { data } = subgroup;
    const limits = getChartLimits(chartType, phaseLimits, data.sampleSize ?? 1);
    const dispersion = getDispersion(chartType, subgroup, subgroups[index - 1]);
    return {
      subgroup,
      phaseId,
      location: {
        value: getPlottedValue(chartType, data),
        limits: limits.location,
      },
      dispersion:
        dispersion === null
          ? null
          : { value: dispersion, limits: limits.dispersion },
      violations: [],
      hasOpenAlert: false,
      isExcluded: isSubgroupExcluded(subgroup),
      isOutOfSpecification: data.values.some((value) =>
        getSpecificationBreach(value, characteristic),
      ),
    };
  });
  addViolations(points, "location", true);
  // Neighbouring moving ranges share a reading, so runs among them are no signal.
  addViolations(points, "dispersion", chartType === "xbar_r");
  return points;
}
