import { getCellText, hasContent, isNumericCell } from "./cells";
import { normalizeHeader } from "./suggestHeader";
import type { Cell, ImportSettings, SourceSheet } from "./types";

export const READING_WORD =
  "(readings?|values?|measurements?|meas|results?|obs|observations?|messwerte?|werte?|messung|mesure|valeur|valor|medida)";

const DERIVED_OR_COUNTING_HEADER =
  /^$|^(r|s|mr|no|nr|id|row|index)$|\b(mean|average|avg|x ?bar|range|sum|total|min|max|sigma|st ?dev|[ul][cs]l|cl|target|nominal|shift|machine|operator|number|day|week|month|run|order)\b/;
const SAMPLE_ROW_COUNT = 200;

export function listSampleRows(
  { header }: ImportSettings,
  { rows }: SourceSheet,
): Cell[][] {
  const bodyIndex = header.rowIndex + header.rowCount;
  return rows.slice(bodyIndex, bodyIndex + SAMPLE_ROW_COUNT).filter(hasContent);
}

/** Returns the unmapped columns that hold numbers and belong together, such as "Dia 1" to "Dia 5". */
function findNumericColumns(
  settings: ImportSettings,
  sheet: SourceSheet,
): number[] {
  const { header, mapping } = settings;
  const sampleRows = listSampleRows(settings, sheet);
  const headerRow =
    header.rowCount > 0
      ? sheet.rows[header.rowIndex + header.rowCount - 1]
      : undefined;
  const candidates = mapping.flatMap((name, columnIndex) => {
    const cells = sampleRows.map((row) => row[columnIndex]);
    const isNumeric = cells.filter(isNumericCell).length * 2 > cells.length;
    const isRowNumber = cells.every(
      (cell, index) => Number(cell) === index + 1,
    );
    const headerText = normalizeHeader(getCellText(headerRow?.[columnIndex]));
    const isDerived =
      headerRow !== undefined && DERIVED_OR_COUNTING_HEADER.test(headerText);
    const stem = headerText.replace(/\d+$/, "");
    return name === null && isNumeric && !isRowNumber && !isDerived
      ? [{ columnIndex, stem }]
      : [];
  });
  return candidates
    .filter(({ stem }) => stem === candidates[0]?.stem)
    .map(({ columnIndex }) => columnIndex);
}

/**
 * Corrects the suggested reading columns by their cells: a form made for five
 * readings may hold three, and a header such as "Diameter" names no field.
 */
export function suggestReadingColumns(
  settings: ImportSettings,
  sheet: SourceSheet,
): ImportSettings {
  const bodyRows = sheet.rows.slice(
    settings.header.rowIndex + settings.header.rowCount,
  );
  const hasNumber = (columnIndex: number) =>
    [...new Set(bodyRows.map((row) => row[columnIndex]))].some(isNumericCell);
  const mapping = settings.mapping.map((name, columnIndex) =>
    name === "reading" && !hasNumber(columnIndex) ? null : name,
  );
  if (mapping.includes("reading") || mapping.includes("defectCount"))
    return { ...settings, mapping };

  const columnIndices = findNumericColumns({ ...settings, mapping }, sheet);
  const fieldName =
    mapping.includes("sampleSize") && columnIndices.length === 1
      ? "defectCount"
      : "reading";
  return {
    ...settings,
    mapping: mapping.map((name, index) =>
      columnIndices.includes(index) ? fieldName : name,
    ),
  };
}
