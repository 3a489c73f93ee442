import {
  MAX_JSON_DEPTH,
  MAX_RECORD_BYTES,
  MAX_TEXT_LENGTH,
  sanitizeText,
  type JsonObject,
} from "../records";
import { getTypeRules } from "./typeRules";

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function findValueViolation(
  value: unknown,
  depth: number,
  maxTextLength: number,
): string | null {
  if (typeof value === "string" && value.length > maxTextLength) {
    return `text length must be at most ${maxTextLength}, received ${value.length}`;
  }
  if (typeof value !== "object" || value === null) return null;
  if (depth > MAX_JSON_DEPTH) {
    return `nesting depth must be at most ${MAX_JSON_DEPTH}`;
  }
  for (const [key, member] of Object.entries(value)) {
    const violation =
      key === sanitizeText(key)
        ? findValueViolation(member, depth + 1, maxTextLength)
        : "object keys must not contain U+0000 or an unpaired surrogate";
    if (violation) return violation;
  }
  return null;
}

/** Describes the first limit that `data` exceeds, or returns null. */
export function findLimitViolation(
  type: string,
  data: JsonObject,
): string | null {
  const { maxBytes = MAX_RECORD_BYTES, maxTextLength = MAX_TEXT_LENGTH } =
    getTypeRules(type);
  // Depth is checked first, because serializing unbounded nesting overflows the stack.
  const violation = findValueViolation(data, 1, maxTextLength);
  if (violation) return violation;

  const json = JSON.stringify(data);
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return null;
  const byteCount = new TextEncoder().encode(json).length;
  return byteCount > maxBytes
    ? `data must be at most ${maxBytes} bytes, received ${byteCount}`
    : null;
}
