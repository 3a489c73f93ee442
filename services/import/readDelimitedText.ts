import { parse } from "papaparse";

import { hasContent, toCell } from "./cells";
import { ImportRefusal } from "./ImportRefusal";
import { MAX_HEADER_ROW_COUNT, suggestHeader } from "./suggestHeader";
import type { ImportField, SourceSheet } from "./types";

/** The comma is last, because it also occurs in numbers and sentences. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_ROW_COUNT = 2 * MAX_HEADER_ROW_COUNT;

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

function parseRows(text: string, delimiter: string, preview = 0) {
  const { data, errors } = parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview,
  });
  return { rows: data.map((row) => row.map(toCell)), errors };
}

/**
 * Picks the delimiter under which the most headers are recognized. Papa Parse's
 * own guess counts fields, which a title row or decimal commas mislead.
 */
function chooseDelimiter(text: string, fields: ImportField[]): string {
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
  name: string,
  bytes: Uint8Array,
  fields: ImportField[],
): SourceSheet {
  const text = decodeText(bytes).replace(/\r+\n?/g, "\n");
  if (text.includes("\u0000")) {
    throw new ImportRefusal(
      'This is not a plain text file. In Excel, save it as "CSV UTF-8" or as a workbook.',
    );
  }
  const delimiter = chooseDelimiter(text, fields);
  const { rows, errors } = parseRows(text, delimiter);
  const [error] = errors;
  if (error) {
    throw new ImportRefusal(
      `Row ${(error.row ?? 0) + 1} has a quotation mark that is not closed properly. Correct it and pick the file again.`,
    );
  }
  return { name, rows, delimiter };
}
