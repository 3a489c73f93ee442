import { MAX_IMPORT_ROW_COUNT } from "@taktwell/domain";

import { formatNumber } from "@/utils/numbers";

import { hasContent } from "./cells";
import { MAX_HEADER_ROW_COUNT } from "./suggestHeader";
import type { Cell, SourceSheet } from "./types";

/** Allows for a title block and the header. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + MAX_HEADER_ROW_COUNT;

/** A parser's first pass stops here, which is enough to refuse a long sheet. */
export const FIRST_PASS_ROW_COUNT = MAX_SHEET_ROW_COUNT + 2000;

export const ROW_LIMIT_MESSAGE = `This sheet has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it and import each part.`;

/** Empty rows do not count, however they are formatted. */
export function exceedsRowLimit(rows: Cell[][]): boolean {
  return rows.filter(hasContent).length > MAX_SHEET_ROW_COUNT;
}

/** Drops trailing empty rows, and all but the start of a sheet that is too long. */
export function applyRowLimit(sheet: SourceSheet): SourceSheet {
  const { rows } = sheet;
  if (!exceedsRowLimit(rows))
    return {
      ...sheet,
      rows: rows.slice(0, rows.findLastIndex(hasContent) + 1),
    };
  const endIndex = rows.findIndex(hasContent) + MAX_HEADER_ROW_COUNT;
  return { ...sheet, rows: rows.slice(0, endIndex), isTooLong: true };
}
