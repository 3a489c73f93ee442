import { BASELINE_SUBGROUP_COUNT } from "./constants";
import { evaluatePhase, type SpcPoint } from "./evaluatePhase";
import {
  type BoundedPhase,
  createPhaseIndexFinder,
  estimateControlLimits,
  listLimitPhases,
} from "./phases";
import {
  isMeasurementComplete,
  isSubgroupEstimable,
  sortSubgroups,
} from "./subgroups";
import type { LimitsEstimate, SpcCharacteristic, SpcSubgroup } from "./types";

type SpcStatus = "out_of_control" | "collecting_baseline" | "in_control";

export type EvaluatedPhase = BoundedPhase & {
  /** The frozen or the trial limits. Null while the baseline is incomplete. */
  estimate: LimitsEstimate | null;
  baselineCount: number;
};

export interface SpcSeries<Subgroup extends SpcSubgroup = SpcSubgroup> {
  /** Oldest first; the last one is current. */
  phases: EvaluatedPhase[];
  /** Oldest first. */
  points: SpcPoint<Subgroup>[];
  /** The points with an unacknowledged violation, oldest first. */
  alerts: SpcPoint<Subgroup>[];
  /** Not plotted, because they do not fit the chart type or the subgroup size. */
  incompleteSubgroups: Subgroup[];
  status: SpcStatus;
}

function groupByPhase<Subgroup extends SpcSubgroup>(
  phases: BoundedPhase[],
  subgroups: Subgroup[],
): Subgroup[][] {
  const findPhaseIndex = createPhaseIndexFinder(phases);
  const groups = phases.map((): Subgroup[] => []);
  for (const subgroup of sortSubgroups(subgroups)) {
    groups[findPhaseIndex(subgroup)]?.push(subgroup);
  }
  return groups;
}

/** Trial limits rest on the first subgroups only, so that a later outlier cannot widen them. */
function resolvePhase(
  characteristic: SpcCharacteristic,
  phase: BoundedPhase,
  subgroups: SpcSubgroup[],
): EvaluatedPhase {
  if (phase.frozen) {
    const baselineCount = phase.frozen.baseline.subgroupCount;
    return { ...phase, estimate: phase.frozen, baselineCount };
  }
  const baseline = subgroups
    .filter((subgroup) => isSubgroupEstimable(characteristic, subgroup))
    .slice(0, BASELINE_SUBGROUP_COUNT);
  const estimate = estimateControlLimits(characteristic, baseline);
  return { ...phase, estimate, baselineCount: baseline.length };
}

export function getSeriesStatus(
  phases: EvaluatedPhase[],
  alertCount: number,
): SpcStatus {
  if (alertCount > 0) return "out_of_control";
  return phases.at(-1)?.estimate ? "in_control" : "collecting_baseline";
}

/**
 * Evaluates `subgroups`, in any order. To evaluate a window of a longer series,
 * include `RULE_LOOK_BACK_COUNT` earlier subgroups, discard their points, and
 * pass the first subgroups of each trial phase as `baselineSubgroups`.
 */
export function evaluateSpcSeries<Subgroup extends SpcSubgroup>(
  characteristic: SpcCharacteristic,
  subgroups: Subgroup[],
  baselineSubgroups?: SpcSubgroup[],
): SpcSeries<Subgroup> {
  const isComplete = ({ data }: Subgroup) =>
    isMeasurementComplete(characteristic, data);
  const boundedPhases = listLimitPhases(characteristic);
  const groups = groupByPhase(boundedPhases, subgroups.filter(isComplete));
  const baselineGroups = baselineSubgroups
    ? groupByPhase(boundedPhases, baselineSubgroups)
    : groups;
  const phases = boundedPhases.map((phase, index) =>
    resolvePhase(characteristic, phase, baselineGroups[index] ?? []),
  );
  const points = phases.flatMap(({ id, estimate }, index) =>
    evaluatePhase(
      characteristic,
      id,
      estimate?.limits ?? null,
      groups[index] ?? [],
    ),
  );
  const alerts = points.filter(({ hasOpenAlert }) => hasOpenAlert);
  return {
    phases,
    points,
    alerts,
    incompleteSubgroups: subgroups.filter((subgroup) => !isComplete(subgroup)),
    status: getSeriesStatus(phases, alerts.length),
  };
}
