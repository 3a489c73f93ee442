import { describeKaizenChange } from "./kaizenText";

it.each([
  [
    { outcome: "better", difference: -30, ratio: -0.75 },
    "min",
    "Better: down 30 min (75%)",
  ],
  [{ outcome: "worse", difference: 6, ratio: null }, "", "Worse: up 6"],
  [
    { outcome: "better", difference: 4, ratio: 0.05 },
    "%",
    "Better: up 4 points (5.0%)",
  ],
  [{ outcome: "unchanged", difference: 0, ratio: 0 }, "min", "No change"],
] as const)("describes %j in unit '%s' as %s", (change, unit, expected) => {
  expect(describeKaizenChange(change, unit)).toBe(expected);
});
