export type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A domain of zero length maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  const domainLength = domainEnd - domainStart;
  if (domainLength === 0 || !Number.isFinite(domainLength))
    return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart +
    ((value - domainStart) / domainLength) * (rangeEnd - rangeStart);
}

export interface NiceAxis {
  /** From the first tick to the last. It contains every value. */
  domain: Interval;
  ticks: number[];
  /** The decimals that tell neighbouring ticks apart. */
  decimalCount: number;
}

const RELATIVE_TOLERANCE = 1e-9;

function getExtent(values: readonly number[]): Interval {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return [0, 1];
  const min = finiteValues.reduce((left, right) => Math.min(left, right));
  const max = finiteValues.reduce((left, right) => Math.max(left, right));
  if (max - min > Math.abs(max) * RELATIVE_TOLERANCE) return [min, max];
  if (max === 0) return [0, 1];
  const padding = Math.abs(max) / 10;
  return [min - padding, max + padding];
}

/** About `intervalCount` intervals of 1, 2 or 5 times a power of ten. */
export function getNiceAxis(
  values: readonly number[],
  intervalCount = 4,
): NiceAxis {
  const [min, max] = getExtent(values);
  const unroundedStep = (max - min) / Math.max(1, intervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  // A factor is chosen up to 1.5 times its size, to stay near intervalCount.
  const step =
    magnitude *
    ([1, 2, 5].find((factor) => unroundedStep < factor * magnitude * 1.5) ??
      10);

  const firstIndex = Math.floor(min / step + RELATIVE_TOLERANCE);
  const lastIndex = Math.ceil(max / step - RELATIVE_TOLERANCE);
  const getTick = (index: number) => Number((index * step).toPrecision(14));
  return {
    domain: [getTick(firstIndex), getTick(lastIndex)],
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
      getTick(firstIndex + offset),
    ),
    decimalCount: Math.max(
      0,
      -Math.floor(Math.log10(step) + RELATIVE_TOLERANCE),
    ),
  };
}
