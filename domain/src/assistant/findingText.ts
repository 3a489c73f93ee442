import { INSUFFICIENT_DATA_RULE, type Observation } from "./types";

const MAX_QUOTE_LENGTH = 80;

/** Counts code points, so that it never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join("")}…`
    : text;
}

/** Returns a user's text as one bounded line. */
export function toFindingLabel(text: string): string {
  const line = text.trim().replace(/\s+/g, " ");
  return truncateText(line || "Untitled", MAX_QUOTE_LENGTH);
}

export function quoteText(text: string): string {
  return `“${toFindingLabel(text).replace(/\.$/, "")}”`;
}

/** Compares free text regardless of case and spacing. Blank text matches nothing. */
export function isSameText(left = "", right = ""): boolean {
  const normalizeText = (text: string) =>
    text.trim().replace(/\s+/g, " ").toLowerCase();
  return left.trim() !== "" && normalizeText(left) === normalizeText(right);
}

export function formatDecimal(value: number, maxDecimalCount = 1): string {
  return value.toLocaleString("en-US", {
    maximumFractionDigits: maxDecimalCount,
  });
}

export function formatMeasurement(value: number, unit = ""): string {
  const text = value.toLocaleString("en-US", { maximumSignificantDigits: 6 });
  return unit.trim() ? `${text} ${toFindingLabel(unit)}` : text;
}

export function formatRatio(ratio: number): string {
  return `${formatDecimal(ratio * 100)}%`;
}

export function formatQuantity(count: number, noun: string): string {
  const text = formatDecimal(count);
  return `${text} ${noun}${text === "1" ? "" : "s"}`;
}

export function reportInsufficientData(text: string): Observation {
  return { rule: INSUFFICIENT_DATA_RULE, severity: "info", text };
}
