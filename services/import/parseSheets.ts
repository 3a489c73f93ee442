import { readDelimitedText } from "./readDelimitedText";
import { readWorkbook } from "./readWorkbook";
import { applyRowLimit } from "./rowLimit";
import type { SourceFormat, SourceSheet } from "./types";

/**
 * Returns the sheets that have content, or throws `ImportRefusal`. It blocks its
 * thread, so a large file goes through `Services.SpreadsheetParser`.
 */
export function parseSheets(
  bytes: Uint8Array,
  format: SourceFormat,
): SourceSheet[] {
  const sheets =
    format.type === "workbook"
      ? readWorkbook(bytes)
      : [readDelimitedText(bytes, format.delimiter)];
  return sheets.map(applyRowLimit).filter(({ rows }) => rows.length > 0);
}
