import { SEC_PER_MINUTE, sumValues } from "../records";
import { DomainError } from "../records/DomainError";

export interface OeeInput {
  /** Excludes breaks. */
  plannedMin: number;
  downtimeMin: number;
  idealCycleSec: number;
  totalCount: number;
  goodCount: number;
}

/** Ratios are from 0 to 1, or null when their denominator is 0. */
export interface OeeResult {
  availability: number | null;
  performance: number | null;
  quality: number | null;
  oee: number | null;
  isPerformanceCapped: boolean;
  /** The highest performance of a capped shift; null when none is capped. */
  uncappedPerformance: number | null;
  /** True when a shift has more downtime than planned time. */
  isDowntimeClamped: boolean;
  /** Equals `downtimeMin + speedLossMin + scrapLossMin + productiveMin`. */
  plannedMin: number;
  downtimeMin: number;
  speedLossMin: number;
  scrapLossMin: number;
  productiveMin: number;
  totalCount: number;
  goodCount: number;
}

/** Keeps a floating-point error from reading as an excess. */
const TOLERANCE_MIN = 1e-9;
const INPUT_FIELDS = [
  "plannedMin",
  "downtimeMin",
  "idealCycleSec",
  "totalCount",
  "goodCount",
] as const;

function assertValidInput(input: OeeInput): void {
  for (const field of INPUT_FIELDS) {
    if (!Number.isFinite(input[field]) || input[field] < 0) {
      throw new DomainError(
        "invalid_oee_input",
        `${field} must be a finite number of 0 or more: received ${input[field]}`,
      );
    }
  }
  if (input.goodCount > input.totalCount) {
    throw new DomainError(
      "good_above_total",
      `goodCount ${input.goodCount} exceeds totalCount ${input.totalCount}`,
    );
  }
}

function divideOrNull(numerator: number, denominator: number): number | null {
  return denominator > 0 ? numerator / denominator : null;
}

function calculateShiftTimes(input: OeeInput) {
  assertValidInput(input);
  const { plannedMin, downtimeMin, totalCount, goodCount } = input;
  const runMin = Math.max(0, plannedMin - downtimeMin);
  const idealMin = (input.idealCycleSec * totalCount) / SEC_PER_MINUTE;
  const netRunMin = Math.min(runMin, idealMin);
  return {
    plannedMin,
    runMin,
    netRunMin,
    productiveMin: netRunMin * (divideOrNull(goodCount, totalCount) ?? 0),
    totalCount,
    goodCount,
    uncappedPerformance:
      idealMin > runMin + TOLERANCE_MIN ? divideOrNull(idealMin, runMin) : null,
    isDowntimeClamped: downtimeMin > plannedMin + TOLERANCE_MIN,
  };
}

/** Caps each shift's performance, sums the times of all shifts, then divides. */
export function calculateOee(shifts: readonly OeeInput[]): OeeResult {
  const times = shifts.map(calculateShiftTimes);
  const sumShifts = (getValue: (time: (typeof times)[number]) => number) =>
    sumValues(times.map(getValue));
  const plannedMin = sumShifts((time) => time.plannedMin);
  const runMin = sumShifts((time) => time.runMin);
  const netRunMin = sumShifts((time) => time.netRunMin);
  const productiveMin = sumShifts((time) => time.productiveMin);
  const highestPerformance = times.reduce(
    (highest, time) => Math.max(highest, time.uncappedPerformance ?? 0),
    0,
  );

  return {
    availability: divideOrNull(runMin, plannedMin),
    performance: divideOrNull(netRunMin, runMin),
    quality: divideOrNull(productiveMin, netRunMin),
    oee: divideOrNull(productiveMin, plannedMin),
    isPerformanceCapped: highestPerformance > 0,
    uncappedPerformance: highestPerformance > 0 ? highestPerformance : null,
    isDowntimeClamped: times.some((time) => time.isDowntimeClamped),
    plannedMin,
    downtimeMin: plannedMin - runMin,
    speedLossMin: runMin - netRunMin,
    scrapLossMin: netRunMin - productiveMin,
    productiveMin,
    totalCount: sumShifts((time) => time.totalCount),
    goodCount: sumShifts((time) => time.goodCount),
  };
}
