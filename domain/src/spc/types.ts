import type { SPC_CHART_TYPES } from "./constants";

export type SpcChartType = (typeof SPC_CHART_TYPES)[number];
export type AttributeChartType = Extract<SpcChartType, "p" | "c" | "u">;

export interface Limits {
  lcl: number;
  cl: number;
  ucl: number;
}

/**
 * On an individuals chart, `xbar` is the reading and `r` the moving range. An
 * attribute chart has only a centre line: its limits follow each sample's size.
 */
export type PhaseLimits =
  | {
      xbarLcl: number;
      xbarCl: number;
      xbarUcl: number;
      rLcl: number;
      rCl: number;
      rUcl: number;
    }
  | { centerLine: number };

/** The subgroups that an estimate rests on. */
export type SubgroupSpan = {
  firstTakenAt: string;
  lastTakenAt: string;
  subgroupCount: number;
};

export type LimitsEstimate = { limits: PhaseLimits; baseline: SubgroupSpan };

/** An item of `frozenLimits`. It lasts until the next phase starts. */
export type LimitPhase = {
  id: string;
  /** Inclusive. Null for the phase that starts with the first subgroup. */
  startsAt: string | null;
  /** Null while the phase has trial limits. */
  frozen: (LimitsEstimate & { frozenAt: string }) | null;
};

export interface SpcCharacteristic {
  /** Defaults to `xbar_r`. */
  chartType?: SpcChartType;
  subgroupSize: number;
  lsl?: number | null;
  usl?: number | null;
  frozenLimits?: LimitPhase[] | null;
}

export interface SpcMeasurement {
  /** Empty on an attribute chart. */
  values: number[];
  defectCount?: number | null;
  sampleSize?: number | null;
}

export interface SpcSubgroup {
  id: string;
  data: SpcMeasurement & {
    takenAt: string;
    exclusionReason?: string | null;
    acknowledgement?: { violationKeys: string[] } | null;
  };
}
