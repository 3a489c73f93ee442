import {
  assessCapability,
  type CapabilityStudy,
  evaluateSpcSeries,
  getSpcChartType,
  isAttributeChart,
  isSubgroupEstimable,
  type SpcCharacteristic,
  type SpcPoint,
  type SpcSubgroup,
  type SpcViolation,
} from "../spc";

export const DEFAULT_PROOF_TARGET_COUNT = 25;
export const MAX_PROOF_TARGET_COUNT = 200;
export const PROOF_BEFORE_POINT_COUNT = 25;

export type FixProofStatus = "pending" | "proved" | "failed" | "recurred";

export interface FixProofPlan {
  /** A subgroup taken at this instant counts as after the fix. */
  fixedAt: string;
  targetCount: number;
}

export interface FixProof<Subgroup extends SpcSubgroup = SpcSubgroup> {
  status: FixProofStatus;
  /** Consecutive clean subgroups since the fix, at most `targetCount`. */
  cleanCount: number;
  /** The subgroup that reached the target. */
  provingPoint: SpcPoint<Subgroup> | null;
  /** The first violation since the fix. */
  violatingPoint: SpcPoint<Subgroup> | null;
  /** True while subgroups since the fix do not count, because their phase has no limits yet. */
  isAwaitingLimits: boolean;
  /** The last points before the fix, oldest first. */
  beforePoints: SpcPoint<Subgroup>[];
  /** Every point since the fix, oldest first. */
  afterPoints: SpcPoint<Subgroup>[];
  beforeCapability: CapabilityStudy | null;
  afterCapability: CapabilityStudy | null;
}

/** Less variation and fewer defects break the chart's rules too, but are what a fix is for. */
function isImprovement(
  characteristic: SpcCharacteristic,
  { chart, isHigh }: SpcViolation,
): boolean {
  return (
    !isHigh &&
    (chart === "dispersion" ||
      isAttributeChart(getSpcChartType(characteristic)))
  );
}

/**
 * Judges a fix by the subgroups taken since it. Those are evaluated against the
 * chart's limits but as a series of their own, so that no run, trend or moving
 * range reaches back before the fix. An excluded subgroup never counts as clean.
 * Its violation still fails the proof, but is no recurrence once the fix is proved.
 */
export function assessFixProof<Subgroup extends SpcSubgroup>(
  characteristic: SpcCharacteristic,
  subgroups: Subgroup[],
  { fixedAt, targetCount }: FixProofPlan,
): FixProof<Subgroup> {
  const baselineSubgroups = subgroups.filter((subgroup) =>
    isSubgroupEstimable(characteristic, subgroup),
  );
  const evaluatePoints = (isIncluded: (subgroup: Subgroup) => boolean) =>
    evaluateSpcSeries(
      characteristic,
      subgroups.filter(isIncluded),
      baselineSubgroups,
    ).points;
  const isAfterFix = ({ data }: Subgroup) =>
    Date.parse(data.takenAt) >= Date.parse(fixedAt);
  const beforePoints = evaluatePoints(
    (subgroup) => !isAfterFix(subgroup),
  ).slice(-PROOF_BEFORE_POINT_COUNT);
  const afterPoints = evaluatePoints(isAfterFix).map((point) => ({
    ...point,
    violations: point.violations.filter(
      (violation) => !isImprovement(characteristic, violation),
    ),
  }));

  const cleanPoints: SpcPoint<Subgroup>[] = [];
  let violatingPoint: SpcPoint<Subgroup> | null = null;
  for (const point of afterPoints) {
    const isProved = cleanPoints.length >= targetCount;
    if (point.violations.length > 0 && !(isProved && point.isExcluded)) {
      violatingPoint = point;
      break;
    }
    if (point.location.limits && !point.isExcluded) cleanPoints.push(point);
  }
  const provingPoint = cleanPoints[targetCount - 1] ?? null;

  function deriveStatus(): FixProofStatus {
    if (provingPoint) return violatingPoint ? "recurred" : "proved";
    return violatingPoint ? "failed" : "pending";
  }

  return {
    status: deriveStatus(),
    cleanCount: Math.min(cleanPoints.length, targetCount),
    provingPoint,
    violatingPoint,
    isAwaitingLimits: afterPoints.at(-1)?.location.limits === null,
    beforePoints,
    afterPoints,
    beforeCapability: assessPointsCapability(characteristic, beforePoints),
    afterCapability: assessPointsCapability(characteristic, afterPoints),
  };
}

/** Ignores limit phases, because each side of the fix is one population. */
function assessPointsCapability(
  characteristic: SpcCharacteristic,
  points: SpcPoint[],
): CapabilityStudy | null {
  const phaseId = "proof";
  return assessCapability(
    {
      ...characteristic,
      frozenLimits: [{ id: phaseId, startsAt: null, frozen: null }],
    },
    points.map((point) => ({ ...point, phaseId })),
  );
}
