import {
  buildGageResult,
  type GageRrInput,
  type GageRrResult,
  removeRoundingError,
} from "./gageResult";
import { summarizeReadings } from "./summarizeReadings";
import { getControlChartConstants } from "../spc/constants";
import { getMean, getRange } from "../spc/statistics";

// AIAG MSA, 4th edition. The factors give one standard deviation.
const K1_BY_TRIAL_COUNT: Record<number, number> = { 2: 0.8862, 3: 0.5908 };
/** K2 by operator count, and K3 by part count. */
const K_BY_MEAN_COUNT: Record<number, number> = {
  2: 0.7071,
  3: 0.5231,
  4: 0.4467,
  5: 0.403,
  6: 0.3742,
  7: 0.3534,
  8: 0.3375,
  9: 0.3249,
  10: 0.3146,
};

export interface AverageAndRangeResult extends GageRrResult {
  meanRange: number;
  rangeUcl: number;
  /** Cells whose trials differ by more than `rangeUcl`; they should be measured again. */
  cellsBeyondRangeLimit: { partIndex: number; operatorIndex: number }[];
  /** Indexed `[part][operator]`. */
  cellMeans: number[][];
}

function estimateSigmaOfMeans(rangeOfMeans: number, meanCount: number): number {
  return rangeOfMeans * (K_BY_MEAN_COUNT[meanCount] ?? 0);
}

/** The average-and-range method. */
export function calculateGageRr(input: GageRrInput): AverageAndRangeResult {
  const {
    parts,
    operators,
    trials,
    partMeans,
    operatorMeans,
    cellMeans,
    snapToZero,
  } = summarizeReadings(input);
  const cells = input.readings.flatMap((part, partIndex) =>
    part.map((values, operatorIndex) => ({
      partIndex,
      operatorIndex,
      range: getRange(values),
    })),
  );
  const meanRange = getMean(cells.map(({ range }) => range));

  const ev = meanRange * (K1_BY_TRIAL_COUNT[trials] ?? 0);
  const operatorSigma = estimateSigmaOfMeans(
    snapToZero(getRange(operatorMeans)),
    operators,
  );
  const av = Math.sqrt(
    Math.max(0, operatorSigma ** 2 - ev ** 2 / (parts * trials)),
  );
  const pv = estimateSigmaOfMeans(snapToZero(getRange(partMeans)), parts);

  const rangeUcl = getControlChartConstants(trials).rangeUpperD4 * meanRange;
  return {
    ...buildGageResult({ ev, av, pv }, input.tolerance),
    meanRange,
    rangeUcl,
    cellsBeyondRangeLimit: cells
      .filter(
        ({ range }) =>
          removeRoundingError(range) > removeRoundingError(rangeUcl),
      )
      .map(({ partIndex, operatorIndex }) => ({ partIndex, operatorIndex })),
    cellMeans,
  };
}
