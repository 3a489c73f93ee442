import { getControlChartConstants } from "./constants";
import {
  calculateAttributeLimits,
  calculateIndividualsLimits,
  calculateXbarRLimits,
} from "./limits";

const repeatSubgroup = (values: number[]) =>
  Array.from({ length: 20 }, () => values);

it.each([
  [2, 1.88, 0, 3.267],
  [3, 1.023, 0, 2.574],
  [4, 0.729, 0, 2.282],
  [5, 0.577, 0, 2.114],
  [6, 0.483, 0, 2.004],
  [7, 0.419, 0.076, 1.924],
  [8, 0.373, 0.136, 1.864],
  [9, 0.337, 0.184, 1.816],
  [10, 0.308, 0.223, 1.777],
])(
  "matches the printed A2, D3 and D4 for n = %i",
  (subgroupSize, a2, d3, d4) => {
    const unitRangeSubgroup = Array.from({ length: subgroupSize }, (_, index) =>
      Math.min(index, 1),
    );

    const { xbar, range } = calculateXbarRLimits(
      repeatSubgroup(unitRangeSubgroup),
    );

    expect(Math.abs(xbar.ucl - xbar.cl - a2)).toBeLessThan(0.001);
    expect(Math.abs(range.lcl - d3)).toBeLessThan(0.001);
    expect(Math.abs(range.ucl - d4)).toBeLessThan(0.001);
  },
);

it.each([1, 2.5, 11])("refuses a subgroup size of %d", (subgroupSize) => {
  expect(() => getControlChartConstants(subgroupSize)).toThrow(
    `received ${subgroupSize}`,
  );
});

it("refuses subgroups of different sizes", () => {
  expect(() =>
    calculateXbarRLimits([
      [1, 2, 3],
      [1, 2],
    ]),
  ).toThrow("expected 3, received 2");
});

it("sets X-bar limits by the sigma of the mean, not of single readings", () => {
  // R-bar 4.118 over d2 2.059 is sigma 2; the sigma of a mean of 4 is 1.
  const { xbar, sigma } = calculateXbarRLimits(
    repeatSubgroup([7.941, 10, 10, 12.059]),
  );

  expect(sigma).toBeCloseTo(2, 9);
  expect(xbar.lcl).toBeCloseTo(7, 9);
  expect(xbar.ucl).toBeCloseTo(13, 9);
});

it("keeps a negative lower limit on an X-bar chart", () => {
  expect(
    calculateXbarRLimits(repeatSubgroup([-1, 0, 1, 0, 0])).xbar.lcl,
  ).toBeCloseTo(-1.154, 3);
});

it("sets individuals limits from the mean moving range", () => {
  const { individuals, movingRange } = calculateIndividualsLimits([
    10, 12, 11, 14, 13,
  ]);

  expect(movingRange.cl).toBe(1.75);
  expect(movingRange.ucl).toBeCloseTo(3.267 * 1.75, 2);
  expect(individuals.ucl).toBeCloseTo(12 + 2.66 * 1.75, 2);
});

it("raises a negative lower limit of a p chart to 0", () => {
  const samples = [1, 0, 2, 1].map((defectCount) => ({
    defectCount,
    sampleSize: 50,
  }));

  expect(calculateAttributeLimits("p", samples)[0]).toEqual({
    lcl: 0,
    cl: 0.02,
    ucl: expect.closeTo(0.0794, 4),
  });
});

it("caps the upper limit of a p chart at 1", () => {
  expect(
    calculateAttributeLimits("p", [{ defectCount: 1, sampleSize: 2 }])[0]?.ucl,
  ).toBe(1);
});

it("does not count a missing count as 0", () => {
  const samples = [4, null, 6].map((defectCount) => ({
    defectCount,
    sampleSize: 1,
  }));

  expect(calculateAttributeLimits("c", samples)[0]?.cl).toBe(5);
});

it("gives each sample of a u chart its own limits around the pooled rate", () => {
  const limits = calculateAttributeLimits("u", [
    { defectCount: 8, sampleSize: 4 },
    { defectCount: 72, sampleSize: 16 },
  ]);

  expect(limits).toEqual([
    { lcl: 1, cl: 4, ucl: 7 },
    { lcl: 2.5, cl: 4, ucl: 5.5 },
  ]);
});
