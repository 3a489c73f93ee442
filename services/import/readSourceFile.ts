import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@taktwell/domain";

import type { Hashing, PickedDocument } from "@/services/types";
import { formatNumber } from "@/utils/numbers";

import { hasContent } from "./cells";
import { ImportRefusal } from "./ImportRefusal";
import { readDelimitedText } from "./readDelimitedText";
import { readWorkbook } from "./readWorkbook";
import { MAX_HEADER_ROW_COUNT } from "./suggestHeader";
import type { ImportField, SourceFile, SourceSheet } from "./types";

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Allows for a title block and the header. */
const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + MAX_HEADER_ROW_COUNT;

export const ROW_LIMIT_MESSAGE = `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it and import each part.`;

function checkByteCount(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new ImportRefusal(
    `This file is over ${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB. Split it and import each part.`,
  );
}

function readSheets(
  name: string,
  bytes: Uint8Array,
  fields: ImportField[],
): SourceSheet[] {
  if (/\.(xlsx|xlsm|xls|ods)$/i.test(name)) return readWorkbook(bytes);
  if (/\.(csv|tsv|txt)$/i.test(name))
    return [readDelimitedText(name, bytes, fields)];
  throw new ImportRefusal(
    "This is not an Excel or CSV file. Pick a file that ends in .xlsx or .csv.",
  );
}

/** `fields` helps to tell a text file's delimiter. Sheets without content are omitted. */
export async function readSourceFile(
  pickedDocument: Omit<PickedDocument, "uri">,
  fields: ImportField[],
  hashing: Hashing,
): Promise<SourceFile> {
  checkByteCount(pickedDocument.byteCount);
  const bytes = await pickedDocument.readBytes();
  checkByteCount(bytes.length);

  const { name } = pickedDocument;
  const sheets = readSheets(name, bytes, fields).filter(({ rows }) =>
    rows.some(hasContent),
  );
  if (sheets.length === 0) throw new ImportRefusal("This file is empty.");
  if (
    sheets.some(
      ({ rows }) => rows.filter(hasContent).length > MAX_SHEET_ROW_COUNT,
    )
  ) {
    throw new ImportRefusal(ROW_LIMIT_MESSAGE);
  }
  return { name, contentHash: await hashing.hashBytes(bytes), sheets };
}
