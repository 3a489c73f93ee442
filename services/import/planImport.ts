import { MAX_IMPORT_ROW_COUNT } from "@taktwell/domain";

import { countColumns, getCellText, hasContent, isNumericCell } from "./cells";
import { detectDateOrder } from "./dateCells";
import { ImportRefusal } from "./ImportRefusal";
import { ImportTable, type TableRow } from "./ImportTable";
import { detectDecimalSeparator } from "./numberCells";
import { ROW_LIMIT_MESSAGE } from "./readSourceFile";
import { readColumnHeaders } from "./suggestHeader";
import type {
  ImportContent,
  ImportContext,
  ImportKind,
  ImportProblem,
  ImportSettings,
  SourceFile,
  SourceSheet,
} from "./types";

export type ImportPlan =
  | {
      status: "ambiguous";
      setting: "decimalSeparator" | "dateOrder";
      example: string;
    }
  | { status: "refused"; message: string; problems: ImportProblem[] }
  | ({ status: "ready"; problems: ImportProblem[] } & ImportContent);

function listBodyRows(
  { rows }: SourceSheet,
  { header }: ImportSettings,
): TableRow[] {
  return rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(header.rowIndex + header.rowCount)
    .filter(({ cells }) => hasContent(cells));
}

function listCellTexts(
  rows: TableRow[],
  settings: ImportSettings,
  kind: ImportKind,
  valueType: "number" | "date",
): string[] {
  const names = kind.fields
    .filter((field) => field.valueType === valueType)
    .map(({ name }) => name);
  return settings.mapping
    .flatMap((name, columnIndex) =>
      name !== null && names.includes(name)
        ? rows.map(({ cells }) => cells[columnIndex])
        : [],
    )
    .filter((cell) => typeof cell === "string");
}

/** Says why a row is not data, whatever kind is imported; null for a data row. */
function findRowFault(
  { cells }: TableRow,
  sheet: SourceSheet,
  { header, mapping }: ImportSettings,
): string | null {
  const headerRows = sheet.rows.slice(
    header.rowIndex,
    header.rowIndex + header.rowCount,
  );
  const mappedIndices = mapping.flatMap((name, columnIndex) =>
    name === null ? [] : [columnIndex],
  );
  if (mappedIndices.every((index) => (cells[index] ?? null) === null))
    return "It is empty in every imported column.";

  const repeatsRow = (headerRow: TableRow["cells"]) =>
    !mappedIndices.every((index) => isNumericCell(cells[index])) &&
    mappedIndices.every(
      (index) => getCellText(cells[index]) === getCellText(headerRow[index]),
    );
  if (headerRows.some(repeatsRow)) return "It repeats the header.";

  // An unquoted delimiter inside a value moves every later cell one column along.
  const headerLength = Math.max(...headerRows.map((row) => row.length));
  const isShifted =
    sheet.delimiter !== undefined &&
    headerRows.length > 0 &&
    countColumns([cells]) > headerLength;
  return isShifted
    ? "It has more cells than the header. A value may contain the separator."
    : null;
}

/** Calculates what an import would write. It writes nothing. */
export async function planImport(
  file: SourceFile,
  kind: ImportKind,
  settings: ImportSettings,
  context: ImportContext,
  onProgress?: (ratio: number) => void,
): Promise<ImportPlan> {
  const sheet = file.sheets[settings.sheetIndex];
  if (!sheet)
    throw new RangeError(`sheetIndex ${settings.sheetIndex} does not exist`);
  const bodyRows = listBodyRows(sheet, settings);
  if (bodyRows.length > MAX_IMPORT_ROW_COUNT)
    return { status: "refused", message: ROW_LIMIT_MESSAGE, problems: [] };

  const decimal = settings.decimalSeparator
    ? { answer: settings.decimalSeparator }
    : detectDecimalSeparator(
        listCellTexts(bodyRows, settings, kind, "number"),
        sheet.delimiter,
      );
  if ("example" in decimal)
    return { status: "ambiguous", setting: "decimalSeparator", ...decimal };
  const date = settings.dateOrder
    ? { answer: settings.dateOrder }
    : detectDateOrder(listCellTexts(bodyRows, settings, kind, "date"));
  if ("example" in date)
    return { status: "ambiguous", setting: "dateOrder", ...date };

  const faults = bodyRows.map((row) => findRowFault(row, sheet, settings));
  const table = new ImportTable({
    file,
    sheet,
    settings: {
      ...settings,
      decimalSeparator: decimal.answer,
      dateOrder: date.answer,
    },
    headers: readColumnHeaders(
      sheet.rows,
      settings.header,
      settings.mapping.length,
    ),
    rows: bodyRows.filter((_, index) => faults[index] === null),
    onProgress,
  });
  for (const [index, row] of bodyRows.entries()) {
    const fault = faults[index];
    if (fault) table.skipRow(row, null, fault);
  }

  const getProblems = () =>
    table.problems.sort((left, right) => left.rowNumber - right.rowNumber);
  try {
    const content = await kind.buildContent(table, context);
    return { status: "ready", ...content, problems: getProblems() };
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    return {
      status: "refused",
      message: error.userMessage,
      problems: getProblems(),
    };
  }
}
