import {
  analyzeValueStream,
  type ValueStream,
  type ValueStreamTotals,
  type VsmStep,
} from "./analyzeValueStream";

export interface ValueStreamComparison {
  current: ValueStreamTotals;
  future: ValueStreamTotals;
  /** Negative when the future state is faster; null when the current lead time is 0. */
  leadTimeChangeRatio: number | null;
  removedSteps: VsmStep[];
  addedSteps: VsmStep[];
}

function listMissingSteps(source: ValueStream, other: ValueStream): VsmStep[] {
  const otherIds = new Set(other.steps.map(({ id }) => id));
  return source.steps.filter(({ id }) => !otherIds.has(id));
}

/** Steps are matched by id, which a copied map keeps. */
export function compareValueStreams(
  currentState: ValueStream,
  futureState: ValueStream,
): ValueStreamComparison {
  const current = analyzeValueStream(currentState).totals;
  const future = analyzeValueStream(futureState).totals;
  return {
    current,
    future,
    leadTimeChangeRatio:
      current.leadTimeSec > 0
        ? (future.leadTimeSec - current.leadTimeSec) / current.leadTimeSec
        : null,
    removedSteps: listMissingSteps(currentState, futureState),
    addedSteps: listMissingSteps(futureState, currentState),
  };
}
