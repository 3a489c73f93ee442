import { calculateCapability } from "./capability";

const BASELINE = {
  values: Array.from({ length: 20 }, () => [9, 10, 11, 10, 10]).flat(),
  sigma: 2 / 2.326,
};

it("uses the within sigma for Cp and Cpk and the overall sigma for Pp and Ppk", () => {
  // The overall sigma is sqrt(40 / 99) = 0.6356.
  expect(calculateCapability({ ...BASELINE, lsl: 7, usl: 14 })).toMatchObject({
    cp: expect.closeTo(1.357, 3),
    cpk: expect.closeTo(1.163, 3),
    pp: expect.closeTo(1.835, 3),
    ppk: expect.closeTo(1.573, 3),
  });
});

it("gives only the one-sided index when a limit is missing", () => {
  expect(
    calculateCapability({ ...BASELINE, lsl: null, usl: 13 }),
  ).toMatchObject({
    cp: null,
    cpk: null,
    cpl: null,
    cpu: expect.closeTo(1.163, 3),
  });
});

it("accepts 0 as a specification limit", () => {
  expect(
    calculateCapability({ ...BASELINE, lsl: 0, usl: null }).cpl,
  ).toBeCloseTo(3.877, 3);
});

it("gives a negative Cpk when the mean is outside the specification", () => {
  expect(
    calculateCapability({ ...BASELINE, lsl: 11, usl: 13 }).cpk,
  ).toBeCloseTo(-0.388, 3);
});

it("gives no index when the readings do not vary", () => {
  const indices = calculateCapability({
    values: [0.1, 0.1, 0.1],
    sigma: 0,
    lsl: 0,
    usl: 1,
  });

  expect(new Set(Object.values(indices))).toEqual(new Set([null]));
});
