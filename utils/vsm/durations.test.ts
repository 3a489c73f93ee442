import {
  formatSeconds,
  parseDurationInput,
  toDurationInput,
} from "./durations";

it.each([
  [0, "0 s"],
  [90, "90 s"],
  [540, "9 min"],
  [27_000, "7.5 h"],
  [86_400, "1 day"],
  [216_000, "2.5 days"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatSeconds(durationSec)).toBe(expected);
});

it("parses a decimal comma without floating-point residue", () => {
  expect(parseDurationInput({ amount: "1,15", unit: "h" })).toBe(4140);
});

it.each([
  [16_200, { amount: "4.5", unit: "h" }],
  [172_800, { amount: "2", unit: "days" }],
  [100, { amount: "100", unit: "s" }],
  [12.4, { amount: "12.4", unit: "s" }],
])("edits %d seconds in a unit that loses nothing", (durationSec, expected) => {
  expect(toDurationInput(durationSec)).toEqual(expected);
});
