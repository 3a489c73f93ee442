import { sumValues } from "../records";

export function getMean(values: number[]): number {
  return sumValues(values) / values.length;
}

export function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The sample standard deviation, with n - 1 degrees of freedom. */
export function getStandardDeviation(values: number[]): number {
  const mean = getMean(values);
  const squares = values.map((value) => (value - mean) ** 2);
  return Math.sqrt(sumValues(squares) / (values.length - 1));
}

const ABSOLUTE_TOLERANCE = 5e-11;
const RELATIVE_TOLERANCE = 1e-14;

/** Returns -1, 0 or 1. Values that differ only by floating-point error are equal. */
export function compareStatistics(left: number, right: number): number {
  const tolerance = Math.max(
    ABSOLUTE_TOLERANCE,
    Math.abs(left) * RELATIVE_TOLERANCE,
  );
  return Math.abs(left - right) <= tolerance ? 0 : Math.sign(left - right);
}
