import { MAX_IMPORT_ROW_COUNT } from "@taktwell/domain";

import { mapWithYields, visitWithYields } from "@/utils/yielding";

import { countColumns, hasContent, isNumericCell } from "./cells";
import { detectDateOrder } from "./dateCells";
import { ImportRefusal } from "./ImportRefusal";
import { ImportTable, type TableRow } from "./ImportTable";
import { detectDecimalSeparator } from "./numberCells";
import { ROW_LIMIT_MESSAGE } from "./rowLimit";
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

async function listBodyRows(
  { rows }: SourceSheet,
  { header }: ImportSettings,
): Promise<TableRow[]> {
  const bodyRows: TableRow[] = [];
  await visitWithYields(rows, (cells, index) => {
    if (index >= header.rowIndex + header.rowCount && hasContent(cells))
      bodyRows.push({ number: index + 1, cells });
  });
  return bodyRows;
}

/** Returns the distinct texts in the columns of `valueType`. */
async function listCellTexts(
  rows: TableRow[],
  { mapping }: ImportSettings,
  { fields }: ImportKind,
  valueType: "number" | "date",
): Promise<string[]> {
  const columnIndices = mapping.flatMap((name, columnIndex) =>
    fields.some((field) => field.name === name && field.valueType === valueType)
      ? [columnIndex]
      : [],
  );
  const texts = new Set<string>();
  await visitWithYields(rows, ({ cells }) => {
    for (const columnIndex of columnIndices) {
      const cell = cells[columnIndex];
      if (typeof cell === "string") texts.add(cell);
    }
  });
  return [...texts];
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
  const filledIndices = mapping.flatMap((name, index) =>
    name === null || (cells[index] ?? null) === null ? [] : [index],
  );
  if (filledIndices.length === 0)
    return "It is empty in every imported column.";

  // A header cell that is merged downwards reaches into rows whose other cells differ.
  const repeatedIndices = filledIndices.filter(
    (index) =>
      headerRows.some((row) => row[index] === cells[index]) &&
      !isNumericCell(cells[index]),
  );
  const repeatsHeader =
    repeatedIndices.length * 2 > filledIndices.length ||
    (repeatedIndices.length > 0 &&
      headerRows.some((row) =>
        filledIndices.every((index) => row[index] === cells[index]),
      ));
  if (repeatsHeader) return "It repeats the header.";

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
  const bodyRows = await listBodyRows(sheet, settings);
  if (sheet.isTooLong || bodyRows.length > MAX_IMPORT_ROW_COUNT)
    return { status: "refused", message: ROW_LIMIT_MESSAGE, problems: [] };

  const decimal = settings.decimalSeparator
    ? { answer: settings.decimalSeparator }
    : await detectDecimalSeparator(
        await listCellTexts(bodyRows, settings, kind, "number"),
        sheet.delimiter,
      );
  if ("example" in decimal)
    return { status: "ambiguous", setting: "decimalSeparator", ...decimal };
  const date = settings.dateOrder
    ? { answer: settings.dateOrder }
    : await detectDateOrder(
        await listCellTexts(bodyRows, settings, kind, "date"),
      );
  if ("example" in date)
    return { status: "ambiguous", setting: "dateOrder", ...date };

  const faults = await mapWithYields(bodyRows, (row) =>
    findRowFault(row, sheet, settings),
  );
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
  await visitWithYields(bodyRows, (row, index) => {
    const fault = faults[index];
    if (fault) table.skipRow(row, null, fault);
  });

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
