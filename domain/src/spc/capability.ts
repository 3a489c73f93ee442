import {
  BASELINE_SUBGROUP_COUNT,
  MAX_ESTIMATE_SUBGROUP_COUNT,
} from "./constants";
import type { SpcPoint } from "./evaluatePhase";
import { calculateIndividualsLimits, calculateXbarRLimits } from "./limits";
import { getCurrentLimitPhase } from "./phases";
import { compareStatistics, getMean, getStandardDeviation } from "./statistics";
import {
  getSpcChartType,
  getSpecificationBreach,
  getSubgroupSpan,
  isAttributeChart,
} from "./subgroups";
import type { SpcCharacteristic } from "./types";

interface CapabilityInput {
  values: number[];
  /** The within-subgroup estimate, R-bar / d2. */
  sigma: number;
  lsl?: number | null;
  usl?: number | null;
}

function calculateIndices({
  values,
  sigma,
  lsl = null,
  usl = null,
}: CapabilityInput) {
  const hasVariation = values.length > 0 && compareStatistics(sigma, 0) > 0;
  const mean = getMean(values);
  const lower =
    hasVariation && lsl !== null ? (mean - lsl) / (3 * sigma) : null;
  const upper =
    hasVariation && usl !== null ? (usl - mean) / (3 * sigma) : null;
  if (lower === null || upper === null) {
    return { lower, upper, potential: null, actual: null };
  }
  return {
    lower,
    upper,
    potential: (lower + upper) / 2,
    actual: Math.min(lower, upper),
  };
}

/** An index is null when a limit that it needs is missing or its sigma is 0. */
export function calculateCapability(input: CapabilityInput) {
  const within = calculateIndices(input);
  const overall = calculateIndices({
    ...input,
    sigma: getStandardDeviation(input.values),
  });
  return {
    cp: within.potential,
    cpk: within.actual,
    cpl: within.lower,
    cpu: within.upper,
    pp: overall.potential,
    ppk: overall.actual,
    ppl: overall.lower,
    ppu: overall.upper,
  };
}

/** The newest points that are not excluded, from the current phase and its baseline. */
export function selectCurrentPoints<Point extends SpcPoint>(
  characteristic: SpcCharacteristic,
  points: Point[],
): Point[] {
  const { id, frozen } = getCurrentLimitPhase(characteristic);
  const baselineStartMs = frozen
    ? Date.parse(frozen.baseline.firstTakenAt)
    : Infinity;
  return points
    .filter(({ isExcluded }) => !isExcluded)
    .slice(-MAX_ESTIMATE_SUBGROUP_COUNT)
    .filter(
      ({ phaseId, subgroup }) =>
        phaseId === id || Date.parse(subgroup.data.takenAt) >= baselineStartMs,
    );
}

export type CapabilityStudy = NonNullable<ReturnType<typeof assessCapability>>;

/** `points` must end with the newest. Returns null for counts and for too few subgroups. */
export function assessCapability(
  characteristic: SpcCharacteristic,
  points: SpcPoint[],
) {
  const chartType = getSpcChartType(characteristic);
  const currentPoints = selectCurrentPoints(characteristic, points);
  const subgroups = currentPoints.map(({ subgroup }) => subgroup);
  const span = getSubgroupSpan(subgroups);
  if (
    isAttributeChart(chartType) ||
    !span ||
    subgroups.length < BASELINE_SUBGROUP_COUNT
  ) {
    return null;
  }
  const readings = subgroups.map(({ data }) => data.values);
  const values = readings.flat();
  const { sigma } =
    chartType === "individuals"
      ? calculateIndividualsLimits(values)
      : calculateXbarRLimits(readings);
  const { lsl, usl } = characteristic;
  return {
    indices: calculateCapability({ values, sigma, lsl, usl }),
    span,
    values,
    mean: getMean(values),
    sigma,
    overallSigma: getStandardDeviation(values),
    outOfSpecificationCount: values.filter((value) =>
      getSpecificationBreach(value, characteristic),
    ).length,
    isStable: currentPoints.every(({ violations }) => violations.length === 0),
  };
}
