import { MS_PER_HOUR } from "../../records";
import { changeLimitPhases, estimateControlLimits } from "../phases";
import type { LimitsEstimate, SpcCharacteristic, SpcSubgroup } from "../types";

export const CHARACTERISTIC: SpcCharacteristic = {
  subgroupSize: 5,
  lsl: 7,
  usl: 13,
};
export const STABLE_READINGS = [9, 10, 11, 10, 10];
export const OUTLIER_READINGS = [7.2, 11.2, 15.2, 11.2, 11.2];
export const HIGH_READINGS = [11, 12, 13, 12, 12];

export function buildSubgroup(
  hour: number,
  values: number[],
  data: Partial<SpcSubgroup["data"]> = {},
): SpcSubgroup {
  return {
    id: `hour-${hour}`,
    data: {
      takenAt: new Date(hour * MS_PER_HOUR).toISOString(),
      values,
      ...data,
    },
  };
}

export function buildSubgroups(
  firstHour: number,
  count: number,
  values: number[],
): SpcSubgroup[] {
  return Array.from({ length: count }, (_, index) =>
    buildSubgroup(firstHour + index, values),
  );
}

export function changeLimits(
  characteristic: SpcCharacteristic,
  hour: number,
  estimate: LimitsEstimate | null,
): SpcCharacteristic {
  const change = {
    id: `phase-${hour}`,
    nowMs: hour * MS_PER_HOUR,
    lastTakenAt: null,
    estimate,
  };
  return {
    ...characteristic,
    frozenLimits: changeLimitPhases(characteristic, change),
  };
}

export const BASELINE = buildSubgroups(0, 20, STABLE_READINGS);
export const BASELINE_LIMITS = {
  lcl: expect.closeTo(8.846, 3),
  cl: 10,
  ucl: expect.closeTo(11.154, 3),
};
export const FROZEN_CHARACTERISTIC = changeLimits(
  CHARACTERISTIC,
  20,
  estimateControlLimits(CHARACTERISTIC, BASELINE),
);
