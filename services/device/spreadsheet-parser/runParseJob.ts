import { splitIntoChunks } from "@taktwell/domain";

import { ImportRefusal } from "@/services/import/ImportRefusal";
import { parseSheets } from "@/services/import/parseSheets";
import type { Cell, SourceFormat, SourceSheet } from "@/services/import/types";

/** Bounds each `JSON.parse` on the app's thread. */
const ROWS_PER_MESSAGE = 1000;

/** Each function runs in the app. Its arguments and result cross the bridge as JSON. */
export interface ParseJob {
  format: SourceFormat;
  /** Resolves to a part of the file's base64 text, or to "" past its end. */
  readChunk(chunkIndex: number): Promise<string>;
  addSheet(sheet: Omit<SourceSheet, "rows">): Promise<void>;
  /** Appends to the sheet that was added last. */
  addRows(rows: Cell[][]): Promise<void>;
  finishJob(): Promise<void>;
  /** `userMessage` is null unless the error is an `ImportRefusal`. */
  failJob(description: string, userMessage: string | null): Promise<void>;
}

async function readBytes({ readChunk }: ParseJob): Promise<Uint8Array> {
  const chunks: string[] = [];
  while (chunks.at(-1) !== "") chunks.push(await readChunk(chunks.length));
  const binaryText = atob(chunks.join(""));
  return new Uint8Array(binaryText.length).map((_, index) =>
    binaryText.charCodeAt(index),
  );
}

/** Runs in the web view. It sends one message at a time, so the app can draw between them. */
export async function runParseJob(job: ParseJob): Promise<void> {
  try {
    const sheets = parseSheets(await readBytes(job), job.format);
    for (const { rows, ...sheet } of sheets) {
      await job.addSheet(sheet);
      for (const chunk of splitIntoChunks(rows, ROWS_PER_MESSAGE))
        await job.addRows(chunk);
    }
    await job.finishJob();
  } catch (error) {
    await job.failJob(
      String(error),
      error instanceof ImportRefusal ? error.userMessage : null,
    );
  }
}
