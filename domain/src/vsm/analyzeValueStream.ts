import { SEC_PER_DAY, sumValues } from "../records";

export const MAX_VSM_STEP_COUNT = 100;
export const MAX_VSM_DURATION_SEC = 999 * SEC_PER_DAY;
export const MAX_VSM_QUANTITY = 1_000_000_000;

export type VsmStep = {
  id: string;
  name: string;
  cycleSec: number;
  /** The wait before the step. */
  waitSec: number;
  valueAdding: boolean;
  operators: number;
  /** The parts queued before the step. */
  inventory: number;
};

export interface ValueStream {
  steps: readonly VsmStep[];
  dailyDemand?: number | null;
  workingSecPerDay?: number | null;
}

export interface AnalyzedVsmStep extends VsmStep {
  isSlowerThanTakt: boolean;
  inventoryDays: number | null;
}

export interface ValueStreamTotals {
  stepCount: number;
  /** Cycle and wait times only; `inventoryDays` is never added. */
  leadTimeSec: number;
  valueAddingSec: number;
  /** Null when the lead time is 0. */
  efficiency: number | null;
  operatorCount: number;
  inventoryCount: number;
  /** Null without a daily demand. */
  inventoryDays: number | null;
  /** Null without a daily demand and a working time. */
  taktSec: number | null;
}

export interface ValueStreamAnalysis {
  totals: ValueStreamTotals;
  steps: AnalyzedVsmStep[];
}

export function analyzeValueStream({
  steps,
  dailyDemand,
  workingSecPerDay,
}: ValueStream): ValueStreamAnalysis {
  const sumSteps = (getValue: (step: VsmStep) => number) =>
    sumValues(steps.map(getValue));
  const toDays = (inventory: number) =>
    dailyDemand ? inventory / dailyDemand : null;

  const leadTimeSec = sumSteps((step) => step.cycleSec + step.waitSec);
  const valueAddingSec = sumSteps((step) =>
    step.valueAdding ? step.cycleSec : 0,
  );
  const inventoryCount = sumSteps((step) => step.inventory);
  const taktSec =
    dailyDemand && workingSecPerDay ? workingSecPerDay / dailyDemand : null;

  return {
    totals: {
      stepCount: steps.length,
      leadTimeSec,
      valueAddingSec,
      efficiency: leadTimeSec > 0 ? valueAddingSec / leadTimeSec : null,
      operatorCount: sumSteps((step) => step.operators),
      inventoryCount,
      inventoryDays: toDays(inventoryCount),
      taktSec,
    },
    steps: steps.map((step) => ({
      ...step,
      isSlowerThanTakt: taktSec !== null && step.cycleSec > taktSec,
      inventoryDays: toDays(step.inventory),
    })),
  };
}
