import { DomainError } from "../records";

export const SPC_CHART_TYPES = [
  "xbar_r",
  "individuals",
  "p",
  "c",
  "u",
] as const;

export const MIN_SUBGROUP_SIZE = 2;
export const MAX_SUBGROUP_SIZE = 10;
/** Bounds readings, counts and specification limits, so that every sum stays finite. */
export const MAX_SPC_MAGNITUDE = 1e12;

/** The subgroups that control limits need. */
export const BASELINE_SUBGROUP_COUNT = 20;
/** The most subgroups that frozen limits or capability rest on. */
export const MAX_ESTIMATE_SUBGROUP_COUNT = 100;

/** Mean (d2) and standard deviation (d3) of the range of n standard normal values. */
const RANGE_MOMENTS: Record<number, { d2: number; d3: number }> = {
  2: { d2: 1.128, d3: 0.852502 },
  3: { d2: 1.693, d3: 0.888368 },
  4: { d2: 2.059, d3: 0.879808 },
  5: { d2: 2.326, d3: 0.864082 },
  6: { d2: 2.534, d3: 0.84804 },
  7: { d2: 2.704, d3: 0.833205 },
  8: { d2: 2.847, d3: 0.819831 },
  9: { d2: 2.97, d3: 0.807834 },
  10: { d2: 3.078, d3: 0.797051 },
};

/** Returns the Shewhart table columns d2, A2, D3 and D4; the last three are not rounded. */
export function getControlChartConstants(subgroupSize: number) {
  const moments = RANGE_MOMENTS[subgroupSize];
  if (!moments) {
    throw new DomainError(
      "subgroup_size_out_of_range",
      `subgroupSize must be an integer from ${MIN_SUBGROUP_SIZE} to ${MAX_SUBGROUP_SIZE}, received ${subgroupSize}`,
    );
  }
  const { d2, d3 } = moments;
  return {
    d2,
    a2: 3 / (d2 * Math.sqrt(subgroupSize)),
    rangeLowerD3: Math.max(0, 1 - (3 * d3) / d2),
    rangeUpperD4: 1 + (3 * d3) / d2,
  };
}
