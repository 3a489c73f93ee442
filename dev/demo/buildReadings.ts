import type { SpcMeasurement } from "@taktwell/domain";

/** Returns a generator of approximately standard normal values, the same for the same seed. */
function createNoise(seed: number): () => number {
  let state = seed;
  const getUniform = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  return () =>
    Array.from({ length: 12 }, getUniform).reduce(
      (sum, value) => sum + value,
      -6,
    );
}

/** Returns one subgroup for each of `means`. */
export function buildReadings(
  seed: number,
  subgroupSize: number,
  sigma: number,
  decimalCount: number,
  means: number[],
): SpcMeasurement[] {
  const getNoise = createNoise(seed);
  return means.map((mean) => ({
    values: Array.from({ length: subgroupSize }, () =>
      Number((mean + sigma * getNoise()).toFixed(decimalCount)),
    ),
  }));
}

export const repeatValue = (value: number, count: number) =>
  Array.from({ length: count }, () => value);
