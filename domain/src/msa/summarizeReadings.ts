import { DomainError } from "../records";
import type { GageRrInput } from "./gageResult";
import {
  GAGE_STUDY_RANGES,
  type GageStudySize,
  hasGageGridSize,
  listIndices,
} from "./gageStudy";
import { getMean } from "../spc/statistics";

/** Differences below this share of the largest reading are floating-point error. */
const RELATIVE_RESOLUTION = 1e-12;

function getValidatedSize({
  readings,
  tolerance = null,
}: GageRrInput): GageStudySize {
  const size = {
    parts: readings.length,
    operators: readings[0]?.length ?? 0,
    trials: readings[0]?.[0]?.length ?? 0,
  };
  for (const dimension of ["parts", "operators", "trials"] as const) {
    const { min, max } = GAGE_STUDY_RANGES[dimension];
    if (size[dimension] < min || size[dimension] > max) {
      throw new DomainError(
        "gage_study_size_out_of_range",
        `readings must have ${min} to ${max} ${dimension}, received ${size[dimension]}`,
      );
    }
  }
  if (
    !hasGageGridSize(readings, size) ||
    !readings.flat(2).every(Number.isFinite)
  ) {
    throw new DomainError(
      "gage_grid_incomplete",
      `readings must be ${size.parts} × ${size.operators} × ${size.trials} finite numbers`,
    );
  }
  if (tolerance !== null && !(tolerance > 0)) {
    throw new DomainError(
      "gage_tolerance_not_positive",
      `tolerance must be above 0, received ${tolerance}`,
    );
  }
  return size;
}

/** Validates the input and returns the means that both methods start from. */
export function summarizeReadings(input: GageRrInput) {
  const { readings } = input;
  const size = getValidatedSize(input);
  const allReadings = readings.flat(2);
  const resolution =
    Math.max(...allReadings.map(Math.abs)) * RELATIVE_RESOLUTION;
  return {
    ...size,
    grandMean: getMean(allReadings),
    partMeans: readings.map((part) => getMean(part.flat())),
    operatorMeans: listIndices(size.operators).map((operatorIndex) =>
      getMean(readings.flatMap((part) => part[operatorIndex] ?? [])),
    ),
    /** Indexed `[part][operator]`. */
    cellMeans: readings.map((part) => part.map(getMean)),
    snapToZero: (difference: number) =>
      Math.abs(difference) <= resolution ? 0 : difference,
  };
}
