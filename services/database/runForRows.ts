import {
  hasUnstorableText,
  splitIntoChunks,
  toStorableJson,
} from "@taktwell/domain";

import type { SqlConnection, SqlValue } from "@/services/types";

/** Bounds the size of one bound JSON text. */
const ROWS_PER_STATEMENT = 2000;

/**
 * Runs a set-based statement that reads `rows` from `json_each(?1)`.
 * `parameters` are bound from `?2` on.
 */
export async function runForRows(
  sql: SqlConnection,
  statement: string,
  rows: unknown[],
  parameters: SqlValue[] = [],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const json = JSON.stringify(chunk);
    await sql.runAsync(statement, [
      hasUnstorableText(json) ? toStorableJson(chunk) : json,
      ...parameters,
    ]);
  }
}
