import { wrapText } from "./textLayout";

describe("wrapText", () => {
  const options = { maxWidth: 65, fontSize: 10 };

  it("breaks at spaces", () => {
    expect(wrapText("worn die causes burr", options)).toEqual([
      "worn die",
      "causes burr",
    ]);
  });

  it("breaks text that has no spaces", () => {
    expect(wrapText("金型の摩耗によるバリ", options)).toEqual([
      "金型の摩耗に",
      "よるバリ",
    ]);
  });

  it("ends the last allowed line with an ellipsis", () => {
    expect(
      wrapText("金型の摩耗によるバリ", { ...options, maxLineCount: 1 }),
    ).toEqual(["金型の摩耗…"]);
  });

  it("terminates when no character fits", () => {
    expect(wrapText("ab c", { maxWidth: 0, fontSize: 10 })).toEqual([
      "a",
      "b",
      "c",
    ]);
  });
});
