const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const NO_VALUE = "—";

const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The number pad of an Arabic or Persian keyboard types its own digits and separator. */
function toAsciiNumberText(text: string): string {
  return text
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("\u066b", ".")
    .replace("\u2212", "-");
}

/**
 * Reads typed text with a comma or a point and no grouping. Returns null for
 * empty or invalid text, so a blank is never 0.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = toAsciiNumberText(text.trim());
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(normalizedText.replace(",", ".")) + 0;
}

export interface NumberRules {
  min?: number;
  max?: number;
  isInteger?: boolean;
  /** Above 0. */
  isPositive?: boolean;
}

/** Returns the message for invalid text, or undefined for valid or empty text. */
export function getNumberError(
  text: string,
  { min = -Infinity, max = Infinity, isInteger, isPositive }: NumberRules,
): string | undefined {
  if (text.trim() === "") return undefined;
  const value = parseDecimal(text);
  if (value === null) return "Enter a number.";
  // "1,000" typed as a count would otherwise be stored as 1.
  if (
    isInteger &&
    (/[.,]/.test(toAsciiNumberText(text)) || !Number.isSafeInteger(value))
  ) {
    return "Enter a whole number, digits only.";
  }
  if (isPositive && value <= 0) return "Enter a number above 0.";
  if (value < min) return `Enter ${formatNumberInput(min)} or more.`;
  if (value > max) return `Enter ${formatNumberInput(max)} or less.`;
  return undefined;
}

const formatters = new Map<string, Intl.NumberFormat>();

// Constructing an Intl formatter is slow on Hermes.
function getFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter;
}

const SIGNIFICANT_DIGIT_COUNT = 15;

/** Rounds a half away from zero, as Excel does. iOS would round it to the even digit. */
function roundDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // In binary, 1.005 * 100 is 100.49999999999999.
  const scaled = (Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT);
  // Adding 0 turns -0 into 0.
  return (Math.sign(value) * Math.round(Number(scaled))) / scale + 0;
}

/** Shows exactly `decimalCount` decimals, or up to three when it is omitted. */
export function formatNumber(
  value: number | null | undefined,
  decimalCount?: number,
): string {
  if (value === null || value === undefined) return NO_VALUE;
  const maximumFractionDigits = decimalCount ?? 3;
  return getFormatter({
    minimumFractionDigits: decimalCount ?? 0,
    maximumFractionDigits,
  }).format(roundDecimals(value, maximumFractionDigits));
}

/** Formats a ratio: 0.875 is "87.5%". */
export function formatPercent(
  ratio: number | null | undefined,
  decimalCount = 1,
): string {
  if (ratio === null || ratio === undefined) return NO_VALUE;
  return `${formatNumber(ratio * 100, decimalCount)}%`;
}

const INPUT_FORMATTER = new Intl.NumberFormat("en-US", {
  useGrouping: false,
  maximumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
});

/** Returns text that `parseDecimal` reads back, with the phone's decimal separator. */
export function formatNumberInput(value: number | null | undefined): string {
  if (value === null || value === undefined) return "";
  const text = INPUT_FORMATTER.format(value);
  return formatNumber(0.5).includes(",") ? text.replace(".", ",") : text;
}

const MAX_DECIMAL_COUNT = 8;

/** Returns the fewest decimals that show every value exactly. */
export function countDecimals(values: number[]): number {
  let decimalCount = 0;
  for (const value of values) {
    while (
      decimalCount < MAX_DECIMAL_COUNT &&
      Number(value.toFixed(decimalCount)) !== value
    ) {
      decimalCount += 1;
    }
  }
  return decimalCount;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function joinUnit(
  valueText: string,
  unit: string | null | undefined,
): string {
  return unit ? `${valueText} ${unit}` : valueText;
}
