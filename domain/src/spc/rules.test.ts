import { findRuleViolations } from "./rules";

function listViolations(
  values: number[],
  limits = { lcl: -3, cl: 0, ucl: 3 },
): string[] {
  return findRuleViolations(values.map((value) => ({ value, limits }))).map(
    ({ index, rule }) => `${index + 1} ${rule}`,
  );
}

it("flags a point beyond either limit", () => {
  expect(listViolations([0, 3.1, 0, -3.1])).toEqual([
    "2 beyond_limits",
    "4 beyond_limits",
  ]);
});

it("does not flag a point exactly on a limit", () => {
  expect(listViolations([3, -3])).toEqual([]);
});

it("flags the 8th and each later point on one side", () => {
  expect(listViolations([1, 2, 1, 2, 1, 2, 1, 2, 1])).toEqual([
    "8 run_of_8",
    "9 run_of_8",
  ]);
});

it("ends a run at a point on the centre line", () => {
  expect(listViolations([1, 1, 1, 1, 0, 1, 1, 1, 1])).toEqual([]);
});

it.each([
  ["rising", [-2, -1, 0, 1, 2, 2.5]],
  ["falling", [2, 1, 0, -1, -2, -2.5]],
])("flags the 6th %s point", (_direction, values) => {
  expect(listViolations(values)).toEqual(["6 trend_of_6"]);
});

it("ends a trend at a tie", () => {
  expect(listViolations([-2, -1, 0, 0, 1, 2, 2.5])).toEqual([]);
});

it("treats values that differ by floating-point error as equal", () => {
  const values = Array.from({ length: 8 }, () => (0.1 + 0.2 + 0.3) / 3);

  expect(listViolations(values, { lcl: 0, cl: 0.2, ucl: 0.2 })).toEqual([]);
});

it("does not combine points on opposite sides", () => {
  expect(listViolations([2.5, 0.1, -2.5])).toEqual([]);
});
