import { calculateOee, type OeeInput } from "./calculateOee";

const SHIFT: OeeInput = {
  plannedMin: 480,
  downtimeMin: 60,
  idealCycleSec: 30,
  totalCount: 700,
  goodCount: 665,
};
const NO_OUTPUT = { totalCount: 0, goodCount: 0 };

it("gives 87.5%, 83.3%, 95.0% and 69.3% for 480 min, 60 down, 30 s, 665 good of 700", () => {
  expect(calculateOee([SHIFT])).toMatchObject({
    availability: 0.875,
    performance: expect.closeTo(5 / 6, 9),
    quality: expect.closeTo(0.95, 9),
    oee: expect.closeTo(332.5 / 480, 9),
    isPerformanceCapped: false,
  });
});

it("divides planned time into stops, speed, scrap and good parts", () => {
  expect(calculateOee([SHIFT])).toMatchObject({
    downtimeMin: 60,
    speedLossMin: 70,
    scrapLossMin: expect.closeTo(17.5, 9),
    productiveMin: expect.closeTo(332.5, 9),
  });
});

it("caps a performance of 107.1% and reports the uncapped value", () => {
  expect(
    calculateOee([{ ...SHIFT, totalCount: 900, goodCount: 855 }]),
  ).toMatchObject({
    performance: 1,
    oee: expect.closeTo(0.83125, 9),
    isPerformanceCapped: true,
    uncappedPerformance: expect.closeTo(1.0714, 4),
  });
});

it("does not report a cap at exactly 100% performance", () => {
  const shift = { ...SHIFT, idealCycleSec: 0.14, totalCount: 180_000 };

  expect(calculateOee([shift]).isPerformanceCapped).toBe(false);
});

it("leaves quality undefined and OEE at 0 without output", () => {
  expect(calculateOee([{ ...SHIFT, ...NO_OUTPUT }])).toMatchObject({
    quality: null,
    oee: 0,
  });
});

it("clamps run time to 0 when downtime exceeds planned time", () => {
  expect(calculateOee([{ ...SHIFT, downtimeMin: 500 }])).toMatchObject({
    availability: 0,
    performance: null,
    oee: 0,
    isDowntimeClamped: true,
  });
});

it("leaves every ratio undefined without planned time", () => {
  expect(
    calculateOee([{ ...SHIFT, plannedMin: 0, downtimeMin: 0 }]),
  ).toMatchObject({
    availability: null,
    performance: null,
    quality: null,
    oee: null,
  });
});

it("sums times instead of averaging percentages", () => {
  const shortShift = {
    ...SHIFT,
    plannedMin: 120,
    totalCount: 60,
    goodCount: 30,
  };

  expect(calculateOee([SHIFT, shortShift]).oee).toBeCloseTo(347.5 / 600, 9);
});

it("caps each shift before summing", () => {
  const fastShift = { ...SHIFT, totalCount: 2000, goodCount: 2000 };

  expect(
    calculateOee([fastShift, { ...SHIFT, ...NO_OUTPUT }]).performance,
  ).toBe(0.5);
});

it("rejects a good count above the total", () => {
  expect(() => calculateOee([{ ...SHIFT, goodCount: 701 }])).toThrow(
    "goodCount 701 exceeds totalCount 700",
  );
});

it.each([-1, NaN, Infinity])("rejects a plannedMin of %s", (plannedMin) => {
  expect(() => calculateOee([{ ...SHIFT, plannedMin }])).toThrow(/^plannedMin/);
});
