import { type FieldTextContext, formatFieldValue } from "./fieldText";

const CAUSE_ID = "00000000-0000-4000-8000-000000000001";
const CONTEXT: FieldTextContext = {
  rootType: undefined,
  timeZone: "UTC",
  members: [],
  itemTexts: new Map([[CAUSE_ID, "Worn reamer"]]),
};

it("shows every decimal of a reading", () => {
  expect(formatFieldValue(10.0004, CONTEXT)).toMatch(/^10[.,]0004$/);
});

it("names the list item that an id refers to", () => {
  expect(formatFieldValue(CAUSE_ID, CONTEXT)).toBe("Worn reamer");
});

it("separates the parts and operators of a grid", () => {
  const readings = [
    [
      [1, 2],
      [3, 4],
    ],
    [
      [5, 6],
      [7, 8],
    ],
  ];

  expect(formatFieldValue(readings, CONTEXT)).toBe("1; 2 | 3; 4\n5; 6 | 7; 8");
});
