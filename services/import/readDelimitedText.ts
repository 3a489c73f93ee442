import { parse } from "papaparse";

import { hasContent, toCell } from "./cells";
import { ImportRefusal } from "./ImportRefusal";
import { exceedsRowLimit, FIRST_PASS_ROW_COUNT } from "./rowLimit";
import { MAX_HEADER_ROW_COUNT, suggestHeader } from "./suggestHeader";
import type { ImportField, SourceSheet } from "./types";

/** The comma is last, because it also occurs in numbers and sentences. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_ROW_COUNT = 2 * MAX_HEADER_ROW_COUNT;
const SAMPLE_BYTES = 64 * 1024;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportRefusal(
      'This file is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as a workbook.',
      { cause },
    );
  }
}

/** A `maxRowCount` of 0 reads every row. */
function parseRows(text: string, delimiter: string, maxRowCount = 0) {
  const { data, errors } = parse<string[]>(text.replace(/\r+\n?/g, "\n"), {
    delimiter,
    newline: "\n",
    preview: maxRowCount,
  });
  return { rows: data.map((row) => row.map(toCell)), errors };
}

/**
 * Picks the delimiter under which the most headers are recognized. Papa Parse's
 * own guess counts fields, which a title row or decimal commas mislead.
 */
export function chooseDelimiter(
  bytes: Uint8Array,
  fields: ImportField[],
): string {
  // The sample may end inside a character, so decoding is not fatal here.
  const text = new TextDecoder().decode(bytes.subarray(0, SAMPLE_BYTES));
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseRows(text, delimiter, SAMPLE_ROW_COUNT).rows.filter(
      hasContent,
    );
    const { position, matchCount } = suggestHeader(rows, fields);
    const isHeaderSplit = (rows[position.rowIndex]?.length ?? 0) > 1;
    const isBodySplit =
      rows.filter((row) => row.length > 1).length * 2 >= rows.length;
    return matchCount + (isHeaderSplit && isBodySplit ? 0.5 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

export function readDelimitedText(
  bytes: Uint8Array,
  delimiter: string,
): SourceSheet {
  const text = decodeText(bytes);
  if (text.includes("\u0000")) {
    throw new ImportRefusal(
      'This is not a plain text file. In Excel, save it as "CSV UTF-8" or as a workbook.',
    );
  }
  const firstPass = parseRows(text, delimiter, FIRST_PASS_ROW_COUNT);
  const needsSecondPass =
    firstPass.rows.length >= FIRST_PASS_ROW_COUNT &&
    !exceedsRowLimit(firstPass.rows);
  const { rows, errors } = needsSecondPass
    ? parseRows(text, delimiter)
    : firstPass;
  const [error] = errors;
  if (error) {
    throw new ImportRefusal(
      `Row ${(error.row ?? 0) + 1} has a quotation mark that is not closed properly. Correct it and pick the file again.`,
    );
  }
  return { name: "", rows, delimiter };
}
