export const GAGE_STUDY_RANGES = {
  parts: { min: 2, max: 10 },
  operators: { min: 2, max: 3 },
  trials: { min: 2, max: 3 },
};

export interface GageStudySize {
  parts: number;
  operators: number;
  trials: number;
}

/** Indexed `[part][operator][trial]`. Null is a reading that has not been taken. */
export type GageGrid = (number | null)[][][];

export interface GageCell {
  partIndex: number;
  operatorIndex: number;
  trialIndex: number;
}

export function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Keeps each reading that still fits, and fills new cells with null. */
export function resizeGageGrid(
  readings: GageGrid,
  size: GageStudySize,
): GageGrid {
  return listIndices(size.parts).map((partIndex) =>
    listIndices(size.operators).map((operatorIndex) =>
      listIndices(size.trials).map(
        (trialIndex) =>
          readings[partIndex]?.[operatorIndex]?.[trialIndex] ?? null,
      ),
    ),
  );
}

export function hasGageGridSize(
  readings: GageGrid,
  size: GageStudySize,
): boolean {
  return (
    readings.length === size.parts &&
    readings.every(
      (part) =>
        part.length === size.operators &&
        part.every((cell) => cell.length === size.trials),
    )
  );
}

export function countGageReadings(readings: GageGrid): number {
  return readings.flat(2).filter((reading) => reading !== null).length;
}

/** In the order of measurement: trial by trial, and within a trial operator by operator. */
export function listMissingGageCells(
  study: GageStudySize & { readings: GageGrid },
): GageCell[] {
  return listIndices(study.trials).flatMap((trialIndex) =>
    listIndices(study.operators).flatMap((operatorIndex) =>
      listIndices(study.parts)
        .filter(
          (partIndex) =>
            typeof study.readings[partIndex]?.[operatorIndex]?.[trialIndex] !==
            "number",
        )
        .map((partIndex) => ({ partIndex, operatorIndex, trialIndex })),
    ),
  );
}
