export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Serializes with sorted keys, because storage and merging may reorder them. */
export function toCanonicalJson(value: unknown): string {
  if (Array.isArray(value)) {
    return `[${value.map(toCanonicalJson).join(",")}]`;
  }
  if (isJsonObject(value)) {
    const members = Object.keys(value)
      .filter((key) => value[key] !== undefined)
      .sort()
      .map((key) => `${JSON.stringify(key)}:${toCanonicalJson(value[key])}`);
    return `{${members.join(",")}}`;
  }
  return JSON.stringify(value ?? null);
}

export function isJsonEqual(left: unknown, right: unknown): boolean {
  return left === right || toCanonicalJson(left) === toCanonicalJson(right);
}

// With the u flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Removes U+0000 and replaces unpaired surrogates; jsonb rejects both. */
export function sanitizeText(text: string): string {
  return text.replaceAll("\u0000", "").replace(UNPAIRED_SURROGATE, "\uFFFD");
}

/** `json` is the output of JSON.stringify, which escapes U+0000 and unpaired surrogates. */
export function hasUnstorableText(json: string): boolean {
  return /\\u(0000|d[89a-f])/.test(json);
}

/** Serializes `value` for storage, with `sanitizeText` applied to each string. */
export function toStorableJson(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    typeof member === "string" ? sanitizeText(member) : member,
  );
}
