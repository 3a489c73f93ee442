import { MS_PER_DAY } from "@taktwell/domain";
import { unzipSync } from "fflate";
import type { CellObject, WorkBook, WorkSheet } from "xlsx";

import { toCell } from "./cells";
import { ImportRefusal } from "./ImportRefusal";
import {
  exceedsRowLimit,
  FIRST_PASS_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
} from "./rowLimit";
import type { Cell, SourceSheet } from "./types";
import { loadXlsx, type Xlsx } from "../export/excel/loadXlsx";

/** About 50,000 rows of 30 cells. A small archive can expand beyond a phone's memory. */
const MAX_EXPANDED_BYTES = 80 * 1024 * 1024;
const MAX_COLUMN_COUNT = 256;
const ZIP_FIRST_BYTE = 0x50;
/** The container of .xls files and of encrypted workbooks. */
const COMPOUND_FILE_FIRST_BYTE = 0xd0;

const EPOCHS_MS = {
  date1900: Date.UTC(1899, 11, 30),
  date1904: Date.UTC(1904, 0, 1),
};

function measureExpandedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function parseWorkbook(
  xlsx: Xlsx,
  bytes: Uint8Array,
  sheetRows: number,
): WorkBook {
  // The library would read any other bytes as text.
  if (bytes[0] !== ZIP_FIRST_BYTE && bytes[0] !== COMPOUND_FILE_FIRST_BYTE) {
    throw new ImportRefusal(
      "This file is named like a workbook but is not one. Open it in Excel and save it again.",
    );
  }
  try {
    if (
      bytes[0] === ZIP_FIRST_BYTE &&
      measureExpandedBytes(bytes) > MAX_EXPANDED_BYTES
    ) {
      throw new ImportRefusal(
        "This workbook holds too much data for a phone. Save only the sheet you need, or split it.",
      );
    }
    return xlsx.read(bytes, {
      type: "array",
      dense: true,
      sheetRows,
      cellNF: true,
      // With formulas, the library reads one without a stored result as 0.
      cellFormula: false,
      cellText: false,
      cellHTML: false,
    });
  } catch (cause) {
    if (cause instanceof ImportRefusal) throw cause;
    throw new ImportRefusal(
      /password|encrypt/i.test(String(cause))
        ? "This workbook is protected by a password. Save a copy without one."
        : "This file is damaged, or it is not an Excel workbook.",
      { cause },
    );
  }
}

function formatDateSerial(serial: number, epochMs: number): string {
  const date = new Date(epochMs + Math.round(serial * MS_PER_DAY));
  if (Number.isNaN(date.getTime())) return String(serial);
  const [day, time = ""] = date
    .toISOString()
    .replace(/(\.000)?Z$/, "")
    .split("T");
  if (serial < 1) return time;
  return Number.isInteger(serial) ? `${day}` : `${day} ${time}`;
}

function convertCell(
  xlsx: Xlsx,
  cell: CellObject | undefined,
  epochMs: number,
): Cell {
  if (cell?.t === "e") return "#ERROR";
  if (cell?.v === undefined) return null;
  if (typeof cell.v !== "number")
    return toCell(String(cell.v).replace(/\r\n?/g, "\n"));
  const format = String(cell.z ?? "");
  if (xlsx.SSF.is_date(format)) return formatDateSerial(cell.v, epochMs);
  // A lot such as 007 is the number 7 with the format "000".
  if (/^00+$/.test(format) && Number.isInteger(cell.v) && cell.v >= 0) {
    return String(cell.v).padStart(format.length, "0");
  }
  return cell.v;
}

function convertSheet(
  xlsx: Xlsx,
  name: string,
  sheet: WorkSheet,
  epochMs: number,
): SourceSheet {
  const cellRows: (CellObject[] | undefined)[] = sheet["!data"] ?? [];
  const rows = Array.from(cellRows, (cells = []) =>
    Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) =>
      convertCell(xlsx, cell, epochMs),
    ),
  );
  const verticalMerges = (sheet["!merges"] ?? []).filter(
    ({ s, e }) => e.r > s.r,
  );
  for (const { s: start, e: end } of verticalMerges) {
    const value = rows[start.r]?.[start.c] ?? null;
    if (value === null) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      while (row.length < start.c) row.push(null);
      row[start.c] = value;
    }
  }
  return { name, rows };
}

/** A `maxRowCount` of 0 reads every row. */
function readSheets(bytes: Uint8Array, maxRowCount: number) {
  const xlsx = loadXlsx();
  const { SheetNames, Sheets, Workbook } = parseWorkbook(
    xlsx,
    bytes,
    maxRowCount,
  );
  const epochMs = Workbook?.WBProps?.date1904
    ? EPOCHS_MS.date1904
    : EPOCHS_MS.date1900;
  return SheetNames.map((name) => ({
    sheet: convertSheet(xlsx, name, Sheets[name] ?? {}, epochMs),
    declaresMoreRows: Sheets[name]?.["!fullref"] !== undefined,
  }));
}

export function readWorkbook(bytes: Uint8Array): SourceSheet[] {
  const firstPass = readSheets(bytes, FIRST_PASS_ROW_COUNT);
  // Formatted empty rows enlarge the declared range, and streaming writers declare none.
  // So the range never refuses a sheet, and content near the cut-off counts as well.
  const needsSecondPass = firstPass.some(
    ({ sheet: { rows }, declaresMoreRows }) =>
      (declaresMoreRows || rows.length > MAX_SHEET_ROW_COUNT) &&
      !exceedsRowLimit(rows),
  );
  return (needsSecondPass ? readSheets(bytes, 0) : firstPass).map(
    ({ sheet }) => sheet,
  );
}
