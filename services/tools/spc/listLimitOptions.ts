import {
  BASELINE_SUBGROUP_COUNT,
  estimateControlLimits,
  type EvaluatedPhase,
  isJsonEqual,
  type LimitsEstimate,
  selectCurrentPoints,
} from "@taktwell/domain";

import type { Characteristic, SubgroupPoint } from "./types";

interface LimitOption {
  label: string;
  estimate: LimitsEstimate;
}

/** The distinct estimates that the limits can be frozen at now. */
export function listLimitOptions(
  { data }: Characteristic,
  phase: EvaluatedPhase,
  recentPoints: SubgroupPoint[],
): LimitOption[] {
  const subgroups = selectCurrentPoints(data, recentPoints).map(
    ({ subgroup }) => subgroup,
  );
  const verb = phase.frozen ? "Refreeze" : "Freeze";
  const counts = new Set([BASELINE_SUBGROUP_COUNT, subgroups.length]);
  const recentOptions = [...counts].flatMap((count) => {
    const estimate = estimateControlLimits(data, subgroups.slice(-count));
    return estimate && !isJsonEqual(estimate.limits, phase.estimate?.limits)
      ? { label: `${verb} on the latest ${count}`, estimate }
      : [];
  });
  return phase.estimate && !phase.frozen
    ? [
        { label: "Freeze the trial limits", estimate: phase.estimate },
        ...recentOptions,
      ]
    : recentOptions;
}
