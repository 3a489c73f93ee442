import { isJsonEqual, sanitizeText, toCanonicalJson } from "./json";

describe("toCanonicalJson", () => {
  it("sorts keys at every depth", () => {
    expect(toCanonicalJson({ b: [{ d: 1, c: 2 }], a: null })).toBe(
      '{"a":null,"b":[{"c":2,"d":1}]}',
    );
  });

  it("omits undefined members, as storage does", () => {
    expect(toCanonicalJson({ a: undefined, b: 1 })).toBe('{"b":1}');
  });
});

describe("isJsonEqual", () => {
  it("treats array order as significant", () => {
    expect(isJsonEqual([1, 2], [2, 1])).toBe(false);
  });
});

describe("sanitizeText", () => {
  it("removes U+0000", () => {
    expect(sanitizeText("a\u0000b")).toBe("ab");
  });

  it("replaces an unpaired surrogate and preserves a pair", () => {
    expect(sanitizeText("\uD83D \uD83D\uDE00")).toBe("\uFFFD \uD83D\uDE00");
  });
});
