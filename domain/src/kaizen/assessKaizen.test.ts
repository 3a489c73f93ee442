import { assessKaizen } from "./assessKaizen";
import { sumKaizens } from "./sumKaizens";

describe("assessKaizen", () => {
  it.each([
    ["lower", 40, 10, { outcome: "better", difference: -30, ratio: -0.75 }],
    ["lower", 40, 50, { outcome: "worse", difference: 10, ratio: 0.25 }],
    ["higher", 40, 50, { outcome: "better", difference: 10, ratio: 0.25 }],
    ["higher", 40, 40, { outcome: "unchanged", difference: 0, ratio: 0 }],
    ["higher", 0, 6, { outcome: "better", difference: 6, ratio: null }],
    ["lower", 0, 6, { outcome: "worse", difference: 6, ratio: null }],
    ["higher", -10, -5, { outcome: "better", difference: 5, ratio: 0.5 }],
  ] as const)(
    "with %s better, rates a change from %d to %d",
    (betterDirection, beforeValue, afterValue, expected) => {
      expect(
        assessKaizen({ betterDirection, beforeValue, afterValue }).change,
      ).toEqual(expected);
    },
  );

  it.each([
    ["lower", 20, true],
    ["lower", 21, false],
    ["higher", 21, true],
    ["higher", 19, false],
  ] as const)(
    "with %s better, compares %d with a target of 20",
    (betterDirection, afterValue, expected) => {
      expect(
        assessKaizen({
          betterDirection,
          beforeValue: null,
          targetValue: 20,
          afterValue,
        }).isTargetMet,
      ).toBe(expected);
    },
  );

  it("does not treat a missing after value as 0", () => {
    expect(assessKaizen({ beforeValue: 40, targetValue: 20 })).toEqual({
      change: null,
      isTargetMet: null,
    });
  });
});

it("counts by status and separates achieved from expected savings", () => {
  const totals = sumKaizens([
    { status: "done", yearlySaving: 1200 },
    { status: "done", yearlySaving: null },
    { status: "planned", yearlySaving: 300 },
  ]);

  expect(totals).toEqual({
    countByStatus: { idea: 0, planned: 1, in_progress: 0, done: 2 },
    achievedSaving: 1200,
    expectedSaving: 300,
    totalSaving: 1500,
  });
});
