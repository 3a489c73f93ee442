import {
  formatNumber,
  formatNumberInput,
  getNumberError,
  parseDecimal,
} from "./numbers";

describe("parseDecimal", () => {
  it.each([
    ["1,15", 1.15],
    ["1.15", 1.15],
    [" -0,5 ", -0.5],
    ["\u22122", -2],
    [",5", 0.5],
    ["\u0661\u066b\u0661\u0665", 1.15],
    ["\u06f9\u06f0", 90],
    ["0", 0],
  ])("reads %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", " ", "-", "1,234.5", "1 000", "12abc", "1e3"])(
    "rejects %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe("getNumberError", () => {
  it("refuses a grouped count instead of reading it as a decimal", () => {
    expect(getNumberError("1,000", { isInteger: true })).toBe(
      "Enter a whole number, digits only.",
    );
  });

  it("names the lower bound", () => {
    expect(getNumberError("-1", { min: 0 })).toBe("Enter 0 or more.");
  });
});

it("formats a small number without an exponent", () => {
  expect(parseDecimal(formatNumberInput(1e-7))).toBe(1e-7);
});

it.each([
  [62.5, 0, "63"],
  [-62.5, 0, "-63"],
  [1.005, 2, "1.01"],
  [0.0725 * 100, 1, "7.3"],
  [-0.0004, 2, "0.00"],
])("formats %d with %d decimals as %s", (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});
