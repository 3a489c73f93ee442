import { toSearchText } from "@/utils/text";

import { countColumns, getCellText, hasContent, isNumericCell } from "./cells";
import type { Cell, HeaderPosition, ImportField } from "./types";

/** The header is looked for among this many rows. */
export const MAX_HEADER_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 120;

export interface ColumnHeader {
  /** In a two-row header, the upper cell, which may span several columns. */
  group: string;
  text: string;
}

/** "Potential Effect(s) of Failure:" becomes "potential effects of failure", and "S E V" "sev". */
export function normalizeHeader(text: string): string {
  return toSearchText(text)
    .replace(/\(s\)/g, "s")
    .replace(/(?<=\S.*)(\(.*?\)|\[.*?\])/g, " ")
    .replace(/[\s!-/:-@[-`{-~]+/g, " ")
    .trim()
    .replace(/^([a-z] )+[a-z]$/, (letters) => letters.replaceAll(" ", ""));
}

export function readColumnHeaders(
  rows: Cell[][],
  { rowIndex, rowCount }: HeaderPosition,
  columnCount: number,
): ColumnHeader[] {
  const [upperRow = [], lowerRow = []] = rows.slice(
    rowIndex,
    rowIndex + rowCount,
  );
  let group = "";
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const upperText = getCellText(upperRow[columnIndex]);
    const lowerText = getCellText(lowerRow[columnIndex]);
    if (lowerText === "" || lowerText === upperText) {
      group = "";
      return { group, text: upperText };
    }
    group = upperText || group;
    return { group, text: lowerText };
  });
}

function findField(
  text: string,
  fields: ImportField[],
): ImportField | undefined {
  if (text === "" || text.length > MAX_HEADER_LENGTH) return undefined;
  const normalizedText = normalizeHeader(text);
  return fields.find(({ pattern }) => pattern.test(normalizedText));
}

export function suggestMapping(
  headers: ColumnHeader[],
  fields: ImportField[],
): (string | null)[] {
  const usedNames = new Set<string>();
  return headers.map(({ group, text }, columnIndex) => {
    // "Detection" below "Current controls" is a control, not a rating.
    const field =
      findField(`${group} ${text}`.trim(), fields) ?? findField(text, fields);
    if (!field) return null;
    // A second "Controls" column holds planned controls, which must not join the current ones.
    const isDuplicate = headers
      .slice(0, columnIndex)
      .some((earlier) => earlier.group === group && earlier.text === text);
    if (isDuplicate && field.valueType === "text") return null;
    const isAlreadyMapped = usedNames.has(field.name) && !field.isRepeatable;
    const name = isAlreadyMapped ? field.repeatsAs : field.name;
    if (name === undefined || (isAlreadyMapped && usedNames.has(name)))
      return null;
    usedNames.add(name);
    return name;
  });
}

/** Numbers belong in a header only as the counting 1, 2, 3 of readings or trials. */
function canBeHeaderRow(row: Cell[]): boolean {
  const numbers = row.filter(isNumericCell).map(Number);
  const isCounting = numbers.every(
    (number, index) =>
      number === 1 || number === (numbers[index - 1] ?? NaN) + 1,
  );
  return (
    hasContent(row) &&
    isCounting &&
    (numbers.length === 0 || numbers.includes(2))
  );
}

/** A first data row can hold a field's word by chance, but not in half of its cells. */
function isLowerHeaderRow(
  [upperRow = [], lowerRow = []]: Cell[][],
  fields: ImportField[],
): boolean {
  const texts = lowerRow
    .filter((cell, index) => cell !== null && cell !== upperRow[index])
    .map(getCellText);
  return (
    texts.filter((text) => findField(text, fields)).length * 2 >= texts.length
  );
}

function countMatches(
  rows: Cell[][],
  position: HeaderPosition,
  fields: ImportField[],
): number {
  const headerRows = rows.slice(
    position.rowIndex,
    position.rowIndex + position.rowCount,
  );
  if (
    headerRows.length < position.rowCount ||
    !headerRows.every(canBeHeaderRow) ||
    !isLowerHeaderRow(headerRows, fields)
  )
    return 0;
  const headers = readColumnHeaders(rows, position, countColumns(headerRows));
  // Data such as "1, 1, 2" would pass for a header of numbered readings.
  if (
    headers.every(
      ({ group, text }) => group === "" && (text === "" || isNumericCell(text)),
    )
  )
    return 0;
  return suggestMapping(headers, fields).filter((name) => name !== null).length;
}

/** Returns the one or two rows in which the most fields are recognized. */
export function suggestHeader(rows: Cell[][], fields: ImportField[]) {
  const firstRowIndex = Math.max(0, rows.findIndex(hasContent));
  const hasTextHeader = !rows[firstRowIndex]?.some(isNumericCell);
  let bestMatch: { position: HeaderPosition; matchCount: number } = {
    position: { rowIndex: firstRowIndex, rowCount: hasTextHeader ? 1 : 0 },
    matchCount: 0,
  };
  // One-row headers go first, so that two rows win only by matching more.
  for (const rowCount of [1, 2] as const) {
    for (
      let rowIndex = firstRowIndex;
      rowIndex < firstRowIndex + MAX_HEADER_ROW_COUNT;
      rowIndex += 1
    ) {
      const matchCount = countMatches(rows, { rowIndex, rowCount }, fields);
      if (matchCount > bestMatch.matchCount)
        bestMatch = { position: { rowIndex, rowCount }, matchCount };
    }
  }
  return bestMatch;
}
