import { resolveTimeZone } from "@taktwell/domain";
import type { WorkSheet } from "xlsx";

import { mapWithYields } from "@/utils/yielding";

import { buildCell, buildTextCell, truncateUtf16 } from "./buildCell";
import { loadXlsx, type Xlsx } from "./loadXlsx";
import type { Sheet } from "./types";

const MAX_SHEET_NAME_LENGTH = 31;
/** The filter button covers about three characters of a header. */
const FILTER_BUTTON_WIDTH = 3;

/** Excel compares sheet names without regard to case, and reserves "History". */
function getUniqueSheetName(name: string, usedNames: string[]): string {
  const reservedNames = new Set(
    [...usedNames, "History"].map((usedName) => usedName.toLowerCase()),
  );
  const safeName =
    name
      .replace(/[\s\u0000-\u001f[\]:*?/\\]+/g, " ")
      .replace(/'/g, "’")
      .trim() || "Sheet";

  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? "" : ` (${copyNumber})`;
    const candidate =
      truncateUtf16(safeName, MAX_SHEET_NAME_LENGTH - suffix.length).trimEnd() +
      suffix;
    if (!reservedNames.has(candidate.toLowerCase())) return candidate;
  }
}

async function buildWorksheet(
  xlsx: Xlsx,
  { columns, rows }: Sheet,
  timeZone: string,
): Promise<WorkSheet> {
  const headerCells = columns.map(({ header }) => buildTextCell(header));
  const bodyCells = await mapWithYields(rows, (row) =>
    columns.map((column, columnIndex) => {
      const cell = row[columnIndex];
      return typeof cell === "object" && cell !== null
        ? buildCell(cell.value, cell, timeZone)
        : buildCell(cell, column, timeZone);
    }),
  );
  const range = xlsx.utils.encode_range(
    { r: 0, c: 0 },
    { r: rows.length, c: Math.max(0, columns.length - 1) },
  );

  return {
    ...xlsx.utils.aoa_to_sheet([headerCells, ...bodyCells], { dense: true }),
    "!autofilter": { ref: range },
    "!cols": columns.map(({ header, width }) => ({
      wch: Math.max(width, header.length + FILTER_BUTTON_WIDTH),
    })),
  };
}

/** Returns the .xlsx file in base64. Instants are written in `timeZone`. */
export async function writeWorkbook(
  sheets: Sheet[],
  timeZone: string,
  onSheetsBuilt?: () => Promise<void>,
): Promise<string> {
  const xlsx = loadXlsx();
  const workbook = xlsx.utils.book_new();
  for (const sheet of sheets) {
    const name = getUniqueSheetName(sheet.name, workbook.SheetNames);
    xlsx.utils.book_append_sheet(
      workbook,
      await buildWorksheet(xlsx, sheet, resolveTimeZone(timeZone)),
      name,
    );
  }
  await onSheetsBuilt?.();
  return xlsx.write(workbook, {
    type: "base64",
    bookType: "xlsx",
    bookSST: true,
    compression: true,
  });
}
