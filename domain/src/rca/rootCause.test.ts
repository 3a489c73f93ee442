import { findRootCause } from "./rootCause";

const ANALYSIS = {
  whys: [{ id: "why", text: "No tool life limit" }],
  causes: [{ id: "cause", text: "Worn reamer" }],
  rootWhyId: "why",
  rootCauseId: "cause",
};

it.each([
  ["five_whys", "No tool life limit"],
  ["fishbone", "Worn reamer"],
] as const)(
  "returns the item that is marked in mode %s",
  (mode, expectedText) => {
    expect(findRootCause({ ...ANALYSIS, mode })?.text).toBe(expectedText);
  },
);

it("returns null when the marked cause was removed", () => {
  expect(
    findRootCause({ ...ANALYSIS, mode: "fishbone", causes: [] }),
  ).toBeNull();
});

it("returns null when the marked why is blank", () => {
  expect(
    findRootCause({
      ...ANALYSIS,
      mode: "five_whys",
      whys: [{ id: "why", text: " " }],
    }),
  ).toBeNull();
});
