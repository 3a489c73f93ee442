import { formatNumberInput } from "@/utils/numbers";
import { toSearchText } from "@/utils/text";

import { parseNumberText } from "./numberCells";
import type { Cell } from "./types";

export function toCell(text: string): Cell {
  return text.trim() || null;
}

export function hasContent(row: Cell[]): boolean {
  return row.some((cell) => cell !== null);
}

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === "number" ? formatNumberInput(cell) : (cell ?? "");
}

/** Equal for labels that differ only in case, accents, spacing or a final point. */
export function getLabelKey(label: string): string {
  return toSearchText(label).replace(/\s+|\.$/g, "");
}

export function isNumericCell(cell: Cell | undefined): boolean {
  if (typeof cell !== "string") return typeof cell === "number";
  return parseNumberText(cell, ".") !== null;
}

/** 0 is "A" and 26 is "AA". */
export function getColumnLetter(columnIndex: number): string {
  const prefix =
    columnIndex >= 26 ? getColumnLetter(Math.floor(columnIndex / 26) - 1) : "";
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function countColumns(rows: Cell[][]): number {
  return rows.reduce(
    (count, row) =>
      Math.max(count, row.findLastIndex((cell) => cell !== null) + 1),
    0,
  );
}
