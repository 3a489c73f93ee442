import { MS_PER_DAY } from "@taktwell/domain";
import type { CellObject } from "xlsx";

import { getUtcOffsetMs } from "@/utils/dates";

import type { CellFormat, CellValue } from "./types";

const MAX_CELL_TEXT_LENGTH = 32_767;

/** Excel's serial number for 1970-01-01. */
export const UNIX_EPOCH_SERIAL = 25_569;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}(T.+)?$/;

const DEFAULT_FORMATS: Record<CellFormat["type"], string> = {
  text: "General",
  number: "General",
  percent: "0.0%",
  date: "yyyy-mm-dd",
  datetime: "yyyy-mm-dd hh:mm",
};

/** Limits the UTF-16 length, which Excel counts, without splitting a surrogate pair. */
export function truncateUtf16(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

export function buildTextCell(text: string): CellObject {
  // The file format reads _x0041_ as "A" unless the first underscore is escaped.
  const escaped = text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
  const value =
    escaped.length > MAX_CELL_TEXT_LENGTH
      ? `${truncateUtf16(escaped, MAX_CELL_TEXT_LENGTH - 1)}…`
      : escaped;
  // The "@" format keeps the cell text even after someone edits it.
  return { t: "s", v: value, z: "@" };
}

/** Excel has no time zones, so an instant becomes the wall-clock time at the site. */
function toDateSerial(text: string, timeZone: string): number | null {
  const timeMs = Date.parse(text);
  if (!ISO_DATE_PATTERN.test(text) || Number.isNaN(timeMs)) return null;
  const offsetMs = text.includes("T") ? getUtcOffsetMs(timeMs, timeZone) : 0;
  return (timeMs + offsetMs) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}

/** Returns undefined for an empty cell. */
export function buildCell(
  value: CellValue,
  { type, format }: CellFormat,
  timeZone: string,
): CellObject | undefined {
  if (value === null || value === undefined || value === "") return undefined;
  const numberFormat = format ?? DEFAULT_FORMATS[type];
  if (typeof value === "number") {
    return Number.isFinite(value)
      ? { t: "n", v: value, z: numberFormat }
      : undefined;
  }

  const serial =
    type === "date" || type === "datetime"
      ? toDateSerial(value, timeZone)
      : null;
  if (serial === null) return buildTextCell(value);
  return {
    t: "n",
    v: type === "date" ? Math.floor(serial) : serial,
    z: numberFormat,
  };
}
