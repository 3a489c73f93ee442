import { getActionPriority } from "./actionPriority";

it.each([
  [10, 1, 10, "low"],
  [9, 4, 1, "medium"],
  [9, 4, 2, "high"],
  [9, 3, 4, "low"],
  [9, 3, 5, "medium"],
  [8, 6, 2, "high"],
  [8, 5, 3, "medium"],
  [6, 8, 5, "high"],
  [4, 5, 6, "low"],
  [3, 8, 5, "medium"],
  [1, 10, 10, "low"],
])("rates S%i O%i D%i as %s", (severity, occurrence, detection, expected) => {
  expect(getActionPriority({ severity, occurrence, detection })).toBe(expected);
});

it("gives no priority while a rating is missing", () => {
  expect(
    getActionPriority({ severity: 9, occurrence: 9, detection: null }),
  ).toBeNull();
});
