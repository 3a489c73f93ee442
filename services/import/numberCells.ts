import { visitWithYields } from "@/utils/yielding";

import type { DecimalSeparator } from "./types";

/** "1,234" is either a little over 1 or over a thousand. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  ".": /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+)?(\.\d*)?(e[+-]?\d+)?$/i,
  ",": /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+)?(,\d*)?(e[+-]?\d+)?$/i,
};

/** Also rewrites the negatives "(5)" and "5-" as "-5". */
function normalizeNumberText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/^'/, "")
    .replace("\u2212", "-")
    .replace(/^\((.+)\)$|^(.+)-$/, "-$1$2");
}

function parseWithSeparator(
  text: string,
  separator: DecimalSeparator,
): number | null {
  if (!/^[+-]?[.,]?\d/.test(text) || !NUMBER_PATTERNS[separator].test(text))
    return null;
  const groupingPattern = separator === "." ? /[, '’]/g : /[. '’]/g;
  const value = Number(text.replace(groupingPattern, "").replace(",", "."));
  return Number.isFinite(value) ? value + 0 : null;
}

/** `separator` decides only text that both separators could read. Null is not a number. */
export function parseNumberText(
  cellText: string,
  separator: DecimalSeparator,
): number | null {
  const text = normalizeNumberText(cellText);
  return (
    parseWithSeparator(text, separator) ??
    parseWithSeparator(text, separator === "." ? "," : ".")
  );
}

/** Returns the separator that `cellTexts` prove, or an example on which the user must decide. */
export async function detectDecimalSeparator(
  cellTexts: string[],
  delimiter: string | undefined,
): Promise<{ answer: DecimalSeparator } | { example: string }> {
  const provedSeparators = new Set<DecimalSeparator>();
  let example: string | undefined;
  let hasAmbiguousComma = false;
  await visitWithYields(cellTexts, (cellText) => {
    const text = normalizeNumberText(cellText);
    if (AMBIGUOUS_NUMBER.test(text)) {
      example ??= text;
      hasAmbiguousComma ||= text.includes(",");
      return;
    }
    const fitsPoint = parseWithSeparator(text, ".") !== null;
    const fitsComma = parseWithSeparator(text, ",") !== null;
    if (fitsPoint !== fitsComma) provedSeparators.add(fitsPoint ? "." : ",");
  });
  if (example === undefined) return { answer: "." };
  if (provedSeparators.size === 1)
    return { answer: provedSeparators.has(".") ? "." : "," };

  // Where a point groups thousands, files are not delimited by commas.
  const hasOnlyPoints = !provedSeparators.has(",") && !hasAmbiguousComma;
  return hasOnlyPoints && delimiter === "," ? { answer: "." } : { example };
}
