export type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A domain of zero length maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  const domainLength = domainEnd - domainStart;
  if (domainLength === 0 || !Number.isFinite(domainLength))
    return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart +
    ((value - domainStart) / domainLength) * (rangeEnd - rangeStart);
}

export interface NiceAxis {
  /** From the first tick to the last. It contains every value. */
  domain: Interval;
  ticks: number[];
  /** The decimals that tell neighbouring ticks apart. */
  decimalCount: number;
}

const RELATIVE_TOLERANCE = 1e-9;

function getExtent(values: readonly number[]): Interval {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return [0, 1];
  const min = finiteValues.reduce((left, right) => Math.min(left, right));
  const max = finiteValues.reduce((left, right) => Math.max(left, right));
  if (max - min > Math.abs(max) * RELATIVE_TOLERANCE) return [min, max];
  if (max === 0) return [0, 1];
  const padding = Math.abs(max) / 10;
  return [min - padding, max + padding];
}

/** About `intervalCount` intervals of 1, 2 or 5 times a power of ten. */
export function getNiceAxis(
  values: readonly number[],
  intervalCount = 4,
): NiceAxis {
  const [min, max] = getExtent(values);
  const roughStep = (max - min) / Math.max(1, intervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  // A factor is chosen up to 1.5 times its size, to stay near intervalCount.
  const step =
    magnitude *
    ([1, 2, 5].find((factor) => roughStep < factor * magnitude * 1.5) ?? 10);

  const firstIndex = Math.floor(min / step + RELATIVE_TOLERANCE);
  const lastIndex = Math.ceil(max / step - RELATIVE_TOLERANCE);
  const getTick = (index: number) => Number((index * step).toPrecision(14));
  return {
    domain: [getTick(firstIndex), getTick(lastIndex)],
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
      getTick(firstIndex + offset),
    ),
    decimalCount: Math.max(
      0,
      -Math.floor(Math.log10(step) + RELATIVE_TOLERANCE),
    ),
  };
}

const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;

function getCharacterWidthEm(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1;
  if (/[\sfijlrtI.,:;'!|()]/.test(character)) return 0.33;
  if (/[mwMW%@…]/.test(character)) return 0.93;
  return character === character.toLowerCase() ? 0.61 : 0.71;
}

/** An estimate for Inter; SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (width, character) => width + getCharacterWidthEm(character) * fontSize,
    0,
  );
}

interface WrapOptions {
  maxWidth: number;
  fontSize: number;
  /** Longer text ends in an ellipsis. */
  maxLineCount?: number;
}

/** The length of the longest prefix that fits, and at least 1. */
function countFittingCharacters(
  characters: string[],
  maxWidth: number,
  fontSize: number,
): number {
  let width = 0;
  const overflowIndex = characters.findIndex((character) => {
    width += getCharacterWidthEm(character) * fontSize;
    return width > maxWidth;
  });
  return overflowIndex === -1 ? characters.length : Math.max(1, overflowIndex);
}

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(
  text: string,
  { maxWidth, fontSize, maxLineCount = Infinity }: WrapOptions,
): string[] {
  const lines: string[] = [];
  const characters = [...text.trim().replace(/\s+/g, " ")];

  while (characters.length > 0) {
    const fittingCount = countFittingCharacters(characters, maxWidth, fontSize);
    if (fittingCount === characters.length)
      return [...lines, characters.join("")];
    if (lines.length + 1 >= maxLineCount) {
      const prefixWidth = maxWidth - estimateTextWidth("…", fontSize);
      const prefix = characters.slice(
        0,
        countFittingCharacters(characters, prefixWidth, fontSize),
      );
      return [...lines, `${prefix.join("").trimEnd()}…`];
    }
    const spaceIndex = characters.lastIndexOf(" ", fittingCount);
    const lineLength = spaceIndex > 0 ? spaceIndex + 1 : fittingCount;
    lines.push(characters.splice(0, lineLength).join("").trimEnd());
  }
  return lines;
}
