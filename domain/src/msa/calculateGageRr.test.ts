import { calculateFTestPValue } from "./calculateFTestPValue";
import { calculateGageRr } from "./calculateGageRr";
import { calculateGageRrAnova } from "./calculateGageRrAnova";
import { evaluateGageStudy } from "./evaluateGageStudy";
import { getGageVerdict } from "./gageResult";
import { resizeGageGrid } from "./gageStudy";

type Pair = [number, number];

/** Two parts, each measured twice by two operators. */
function buildReadings(
  ...[first, second, third, fourth]: [Pair, Pair, Pair, Pair]
) {
  return [
    [first, second],
    [third, fourth],
  ];
}

const SIZE = { parts: 2, operators: 2, trials: 2 };
const OFFSET_OPERATOR = buildReadings(
  [1.0, 1.2],
  [1.3, 1.5],
  [2.0, 2.2],
  [2.3, 2.5],
);
const CROSSED_OPERATORS = buildReadings(
  [1.0, 1.2],
  [2.0, 2.2],
  [4.0, 4.2],
  [3.0, 3.2],
);

describe("calculateGageRr", () => {
  it("gives the components of a study calculated by hand", () => {
    expect(calculateGageRr({ readings: OFFSET_OPERATOR })).toMatchObject({
      ev: expect.closeTo(0.177, 3),
      av: expect.closeTo(0.193, 3),
      pv: expect.closeTo(0.707, 3),
      percentGrr: expect.closeTo(34.7, 1),
      ndc: 3,
    });
  });

  it("compares six standard deviations with the tolerance", () => {
    const result = calculateGageRr({ readings: OFFSET_OPERATOR, tolerance: 5 });

    expect(result.percentGrr).toBeCloseTo(31.4, 1);
  });

  it("counts a negative reproducibility estimate as 0", () => {
    const readings = buildReadings(
      [1.0, 1.2],
      [1.2, 1.0],
      [2.0, 2.2],
      [2.2, 2.0],
    );

    expect(calculateGageRr({ readings })).toMatchObject({ av: 0, ndc: 5 });
  });

  it("reports at least one distinct category", () => {
    const readings = buildReadings([1, 3], [1, 3], [1, 3], [1, 3]);

    expect(calculateGageRr({ readings }).ndc).toBe(1);
  });

  it("names a cell whose range is beyond its limit", () => {
    // The mean range is 0.25, so the limit is 3.267 × 0.25 = 0.82.
    const readings = buildReadings([1, 1], [1, 1], [2, 3], [2, 2]);

    expect(calculateGageRr({ readings }).cellsBeyondRangeLimit).toEqual([
      { partIndex: 1, operatorIndex: 0 },
    ]);
  });

  it("refuses a grid with a cell of another length", () => {
    const readings = [
      [[1, 2], [1]],
      [
        [1, 2],
        [1, 2],
      ],
    ];

    expect(() => calculateGageRr({ readings })).toThrow(
      "2 × 2 × 2 finite numbers",
    );
  });
});

describe("calculateGageRrAnova", () => {
  it("divides the interaction variance by the trial count", () => {
    // The mean squares are 2 (interaction) and 0.02 (error): (2 − 0.02) / 2 = 0.99.
    expect(
      calculateGageRrAnova({ readings: CROSSED_OPERATORS }).av ** 2,
    ).toBeCloseTo(0.99, 10);
  });

  it("pools an interaction that is not significant", () => {
    // The error's sum of squares, 0.08, is spread over 4 + 1 degrees of freedom.
    expect(
      calculateGageRrAnova({ readings: OFFSET_OPERATOR }).ev ** 2,
    ).toBeCloseTo(0.016, 10);
  });
});

describe("calculateFTestPValue", () => {
  it.each([
    [1, 4, 7.7086],
    [4, 10, 3.478],
    [9, 20, 2.3928],
  ])(
    "gives 0.05 at the published critical value of F(%i, %i)",
    (effectDegrees, errorDegrees, ratio) => {
      const effect = {
        sumOfSquares: ratio * effectDegrees,
        degreesOfFreedom: effectDegrees,
      };
      const error = {
        sumOfSquares: errorDegrees,
        degreesOfFreedom: errorDegrees,
      };

      expect(calculateFTestPValue(effect, error)).toBeCloseTo(0.05, 4);
    },
  );
});

describe("getGageVerdict", () => {
  it.each([
    [9.96, "acceptable"],
    [10, "conditional"],
    [(100 * 6 * 0.035) / 0.7, "conditional"],
    [30.01, "unacceptable"],
  ])("rates %d%% as %s", (percentGrr, expected) => {
    expect(getGageVerdict(percentGrr)).toBe(expected);
  });
});

describe("evaluateGageStudy", () => {
  it("lists an empty cell as missing, but not a reading of 0", () => {
    const readings = [
      [
        [0, -1],
        [0, null],
      ],
      [
        [1, 1],
        [1, 1],
      ],
    ];

    expect(evaluateGageStudy({ ...SIZE, readings })).toEqual({
      status: "incomplete",
      missingCells: [{ partIndex: 0, operatorIndex: 1, trialIndex: 1 }],
    });
  });

  it("gives no verdict when the gauge shows no variation", () => {
    const readings = buildReadings(
      [0.1, 0.1],
      [0.1, 0.1],
      [0.7, 0.7],
      [0.7, 0.7],
    );

    expect(evaluateGageStudy({ ...SIZE, readings })).toMatchObject({
      status: "low_resolution",
      anova: { verdict: null },
    });
  });

  it("reports when ANOVA finds an interaction that average and range misses", () => {
    expect(
      evaluateGageStudy({ ...SIZE, readings: CROSSED_OPERATORS }),
    ).toMatchObject({
      averageAndRange: { percentGrr: expect.closeTo(12.4, 1) },
      anova: { percentGrr: expect.closeTo(63.4, 1) },
      isAnovaWorse: true,
    });
  });
});

it("keeps the readings that fit a resized grid", () => {
  const grid = resizeGageGrid(OFFSET_OPERATOR, { ...SIZE, trials: 3 });

  expect(grid[1]).toEqual([
    [2.0, 2.2, null],
    [2.3, 2.5, null],
  ]);
});
