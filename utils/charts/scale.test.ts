import { createLinearScale, getNiceAxis } from "./scale";

describe("createLinearScale", () => {
  it("maps onto a reversed range", () => {
    expect(createLinearScale([0, 10], [200, 0])(2.5)).toBe(150);
  });

  it("maps an empty domain to the middle of the range", () => {
    expect(createLinearScale([5, 5], [0, 200])(5)).toBe(100);
  });
});

describe("getNiceAxis", () => {
  it.each([
    [
      [3, 97],
      [0, 20, 40, 60, 80, 100],
    ],
    [
      [0.1, 0.5],
      [0.1, 0.2, 0.3, 0.4, 0.5],
    ],
    [
      [-12, 7, NaN],
      [-15, -10, -5, 0, 5, 10],
    ],
    [
      [10, 10],
      [9, 9.5, 10, 10.5, 11],
    ],
    [[0], [0, 0.2, 0.4, 0.6, 0.8, 1]],
    [[], [0, 0.2, 0.4, 0.6, 0.8, 1]],
  ])("covers %j with the ticks %j", (values, expectedTicks) => {
    expect(getNiceAxis(values).ticks).toEqual(expectedTicks);
  });

  it("gives enough decimals to tell ticks apart", () => {
    expect(getNiceAxis([74.001, 74.009]).decimalCount).toBe(3);
  });
});
