import { MAX_TEXT_LENGTH } from "@taktwell/domain";

import { formatNumber } from "@/utils/numbers";
import { visitWithYields } from "@/utils/yielding";

import { getCellText, getColumnLetter } from "./cells";
import { type ParsedDate, parseDateText } from "./dateCells";
import { parseNumberText } from "./numberCells";
import type { ColumnHeader } from "./suggestHeader";
import type {
  Cell,
  DateOrder,
  DecimalSeparator,
  ImportProblem,
  ImportSettings,
  SourceFile,
  SourceSheet,
} from "./types";

const MAX_QUOTED_LENGTH = 40;

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

interface TableSource {
  file: SourceFile;
  sheet: SourceSheet;
  settings: ImportSettings & {
    decimalSeparator: DecimalSeparator;
    dateOrder: DateOrder;
  };
  headers: ColumnHeader[];
  rows: TableRow[];
  onProgress?(ratio: number): void;
}

/** Reads the rows below the header by field name, and collects what is wrong with them. */
export class ImportTable {
  readonly problems: ImportProblem[] = [];

  constructor(readonly source: TableSource) {}

  getColumns(fieldName: string): number[] {
    return this.source.settings.mapping.flatMap((name, columnIndex) =>
      name === fieldName ? [columnIndex] : [],
    );
  }

  /** Orders columns such as "X2" and "X1" by their number. */
  getNumberedColumns(fieldName: string): number[] {
    const { headers } = this.source;
    const getNumber = (columnIndex: number) =>
      Number(/\d+/.exec(headers[columnIndex]?.text ?? "")?.[0]);
    const columnIndices = this.getColumns(fieldName);
    const numbers = new Set(columnIndices.map(getNumber));
    if (numbers.has(NaN) || numbers.size < columnIndices.length)
      return columnIndices;
    return columnIndices.sort(
      (left, right) => getNumber(left) - getNumber(right),
    );
  }

  /** Returns -1, which reads as an empty cell, for a field without a column. */
  getColumn(fieldName: string): number {
    return this.source.settings.mapping.indexOf(fieldName);
  }

  /** Yields to the event loop regularly, so that the screen stays responsive. */
  visitRows(visitRow: (row: TableRow) => void): Promise<void> {
    return visitWithYields(this.source.rows, visitRow, this.source.onProgress);
  }

  addNote(
    row: TableRow,
    columnIndex: number | null,
    message: string,
    isRowSkipped = false,
  ): void {
    const header = this.source.headers[columnIndex ?? -1];
    const column =
      header && columnIndex !== null
        ? `${getColumnLetter(columnIndex)} ${header.text}`.trim()
        : null;
    this.problems.push({
      rowNumber: row.number,
      column,
      message,
      isRowSkipped,
    });
  }

  skipRow(row: TableRow, columnIndex: number | null, message: string): void {
    this.addNote(row, columnIndex, message, true);
  }

  /** The cells of a field with several columns are joined by line breaks. */
  readText(row: TableRow, fieldName: string): string {
    const columnIndex = this.getColumn(fieldName);
    const text = this.getColumns(fieldName)
      .map((index) => getCellText(row.cells[index]))
      .filter(Boolean)
      .join("\n");
    if (text.length <= MAX_TEXT_LENGTH) return text;
    this.addNote(
      row,
      columnIndex,
      `Left empty: the text is over ${formatNumber(MAX_TEXT_LENGTH)} characters.`,
    );
    return "";
  }

  /** Returns null for an empty cell, and NaN for one that is not a number. */
  readNumber(row: TableRow, columnIndex: number): number | null {
    const cell = row.cells[columnIndex] ?? null;
    if (typeof cell !== "string") return cell;
    return parseNumberText(cell, this.source.settings.decimalSeparator) ?? NaN;
  }

  parseDate(text: string): ParsedDate | null {
    return parseDateText(text, this.source.settings.dateOrder);
  }

  quoteCell(row: TableRow, columnIndex: number): string {
    const text = getCellText(row.cells[columnIndex]);
    return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
  }

  /** Returns the cell to the right of a label, in the title block or on the summary sheet of a Taktwell export. */
  findLabelledCell(labelPattern: RegExp): Cell {
    const { file, sheet, settings } = this.source;
    const otherRows = file.sheets.flatMap((other) =>
      other !== sheet && /^(summary|result)$/i.test(other.name)
        ? other.rows
        : [],
    );
    for (const row of [
      ...sheet.rows.slice(0, settings.header.rowIndex),
      ...otherRows,
    ]) {
      const labelIndex = row.findIndex((cell) =>
        labelPattern.test(getCellText(cell).replace(/\s*:$/, "")),
      );
      const value =
        labelIndex < 0
          ? null
          : (row[labelIndex + 1] ?? row[labelIndex + 2] ?? null);
      if (value !== null && !getCellText(value).endsWith(":")) return value;
    }
    return null;
  }

  findLabelledText(labelPattern: RegExp): string {
    return getCellText(this.findLabelledCell(labelPattern)).slice(
      0,
      MAX_TEXT_LENGTH,
    );
  }

  /** Only a typed number counts, because the decimal separator is settled for the table alone. */
  findLabelledNumber(labelPattern: RegExp): number | null {
    const cell = this.findLabelledCell(labelPattern);
    return typeof cell === "number" ? cell : null;
  }

  /** The file's name without its extension. */
  getDefaultTitle(): string {
    return this.source.file.name.replace(/\.\w+$/, "");
  }
}
