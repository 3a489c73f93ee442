import { MAX_IMPORT_BYTES } from "@taktwell/domain";

import type { Hashing, PickedDocument } from "@/services/types";

import { ImportRefusal } from "./ImportRefusal";
import { parseSheets } from "./parseSheets";
import { chooseDelimiter } from "./readDelimitedText";
import { ROW_LIMIT_MESSAGE } from "./rowLimit";
import type {
  ImportField,
  ParseRequest,
  SourceFile,
  SourceFormat,
  SourceSheet,
} from "./types";

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Up to this size, parsing on the app's thread is shorter than starting another. */
export const MAX_SMALL_FILE_BYTES = 48 * 1024;

interface ReadOptions {
  /** Helps to tell a text file's delimiter. */
  fields: ImportField[];
  hashing: Hashing;
  /** Runs `parseSheets` off the app's thread. */
  parseLargeFile(request: ParseRequest): Promise<SourceSheet[]>;
}

function checkByteCount(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new ImportRefusal(
    `This file is over ${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB. Split it and import each part.`,
  );
}

function detectFormat(
  name: string,
  bytes: Uint8Array,
  fields: ImportField[],
): SourceFormat {
  if (/\.(xlsx|xlsm|xls|ods)$/i.test(name)) return { type: "workbook" };
  if (/\.(csv|tsv|txt)$/i.test(name))
    return { type: "text", delimiter: chooseDelimiter(bytes, fields) };
  throw new ImportRefusal(
    "This is not an Excel or CSV file. Pick a file that ends in .xlsx or .csv.",
  );
}

export async function readSourceFile(
  { uri, name, byteCount, readBytes }: PickedDocument,
  { fields, hashing, parseLargeFile }: ReadOptions,
): Promise<SourceFile> {
  checkByteCount(byteCount);
  const bytes = await readBytes();
  checkByteCount(bytes.length);

  const format = detectFormat(name, bytes, fields);
  const sheets =
    bytes.length <= MAX_SMALL_FILE_BYTES
      ? parseSheets(bytes, format)
      : await parseLargeFile({ uri, bytes, format });
  if (sheets.length === 0) throw new ImportRefusal("This file is empty.");
  if (sheets.every(({ isTooLong }) => isTooLong))
    throw new ImportRefusal(ROW_LIMIT_MESSAGE);
  return { name, contentHash: await hashing.hashBytes(bytes), sheets };
}
