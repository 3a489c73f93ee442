import { BASELINE_SUBGROUP_COUNT } from "./constants";
import {
  calculateAttributeCenterLine,
  calculateIndividualsLimits,
  calculateXbarRLimits,
} from "./limits";
import {
  getSpcChartType,
  getSubgroupSpan,
  isAttributeChart,
} from "./subgroups";
import type {
  LimitPhase,
  Limits,
  LimitsEstimate,
  PhaseLimits,
  SpcCharacteristic,
  SpcChartType,
  SpcSubgroup,
} from "./types";

/** The trial phase of a characteristic whose limits were never frozen. It is not stored. */
const INITIAL_PHASE: LimitPhase = {
  id: "initial",
  startsAt: null,
  frozen: null,
};

export type BoundedPhase = LimitPhase & {
  /** Exclusive. Null for the current phase. */
  endsAt: string | null;
};

function getStartMs({ startsAt }: LimitPhase): number {
  return startsAt === null ? Number.MIN_SAFE_INTEGER : Date.parse(startsAt);
}

/** Oldest first. Of phases that start together, the one that is later in the list applies. */
export function listLimitPhases(
  characteristic: SpcCharacteristic,
): BoundedPhase[] {
  const phasesByStartMs = new Map(
    [INITIAL_PHASE, ...(characteristic.frozenLimits ?? [])].map((phase) => [
      getStartMs(phase),
      phase,
    ]),
  );
  return [...phasesByStartMs.values()]
    .sort((left, right) => getStartMs(left) - getStartMs(right))
    .map((phase, index, phases) => ({
      ...phase,
      endsAt: phases[index + 1]?.startsAt ?? null,
    }));
}

export function getCurrentLimitPhase(
  characteristic: SpcCharacteristic,
): LimitPhase {
  return listLimitPhases(characteristic).at(-1) ?? INITIAL_PHASE;
}

/** Returns a function that finds the position in `phases` of the phase of a subgroup. */
export function createPhaseIndexFinder(phases: LimitPhase[]) {
  const startTimesMs = phases.map(getStartMs);
  return ({ data }: SpcSubgroup): number => {
    const timeMs = Date.parse(data.takenAt);
    return startTimesMs.filter((startMs) => startMs <= timeMs).length - 1;
  };
}

function toPhaseLimits(location: Limits, dispersion: Limits): PhaseLimits {
  return {
    xbarLcl: location.lcl,
    xbarCl: location.cl,
    xbarUcl: location.ucl,
    rLcl: dispersion.lcl,
    rCl: dispersion.cl,
    rUcl: dispersion.ucl,
  };
}

function calculatePhaseLimits(
  chartType: SpcChartType,
  subgroups: SpcSubgroup[],
): PhaseLimits {
  if (isAttributeChart(chartType)) {
    const samples = subgroups.map(({ data }) => ({
      defectCount: data.defectCount ?? null,
      sampleSize: data.sampleSize ?? 1,
    }));
    return { centerLine: calculateAttributeCenterLine(chartType, samples) };
  }
  const readings = subgroups.map(({ data }) => data.values);
  if (chartType === "individuals") {
    const { individuals, movingRange } = calculateIndividualsLimits(
      readings.flat(),
    );
    return toPhaseLimits(individuals, movingRange);
  }
  const { xbar, range } = calculateXbarRLimits(readings);
  return toPhaseLimits(xbar, range);
}

/** `subgroups` must be estimable and sorted. Returns null when they are too few. */
export function estimateControlLimits(
  characteristic: SpcCharacteristic,
  subgroups: SpcSubgroup[],
): LimitsEstimate | null {
  const baseline = getSubgroupSpan(subgroups);
  if (!baseline || subgroups.length < BASELINE_SUBGROUP_COUNT) return null;
  const chartType = getSpcChartType(characteristic);
  return { limits: calculatePhaseLimits(chartType, subgroups), baseline };
}

/** True when the baseline has no variation, so the limits lie on the centre line. */
export function hasZeroWidthLimits(limits: PhaseLimits): boolean {
  return ("centerLine" in limits ? limits.centerLine : limits.rCl) === 0;
}

interface PhaseChange {
  /** Used if the change adds a phase. */
  id: string;
  nowMs: number;
  /** Of the newest subgroup, which another phone's clock may have dated after `nowMs`. */
  lastTakenAt: string | null;
  /** Null unfreezes. */
  estimate: LimitsEstimate | null;
}

/**
 * Returns the next `frozenLimits`. Freezing a trial phase fixes that phase's
 * limits. Any change to frozen limits starts a phase after the newest subgroup.
 */
export function changeLimitPhases(
  characteristic: SpcCharacteristic,
  { id, nowMs, lastTakenAt, estimate }: PhaseChange,
): LimitPhase[] {
  const storedPhases = characteristic.frozenLimits ?? [];
  const currentPhase = getCurrentLimitPhase(characteristic);
  const frozen = estimate && {
    ...estimate,
    frozenAt: new Date(nowMs).toISOString(),
  };
  if (currentPhase.frozen) {
    const startMs = Math.max(
      nowMs,
      getStartMs(currentPhase) + 1,
      lastTakenAt === null ? nowMs : Date.parse(lastTakenAt) + 1,
    );
    return [
      ...storedPhases,
      { id, startsAt: new Date(startMs).toISOString(), frozen },
    ];
  }
  if (currentPhase.id === INITIAL_PHASE.id) {
    return [...storedPhases, { id, startsAt: null, frozen }];
  }
  return storedPhases.map((phase) =>
    phase.id === currentPhase.id ? { ...phase, frozen } : phase,
  );
}
