import type { RecordContent } from "@taktwell/domain";

import { NO_LIMIT } from "@/services/database/recordQuery";
import { RECORD_JSON } from "@/services/database/recordRows";
import { runForRows } from "@/services/database/runForRows";
import type { SqlConnection } from "@/services/types";
import type { ApiSchemas, SiteRecord } from "@/types/records";

export type ServerRecord = ApiSchemas["RecordEnvelope"];
export type RecordWrite = ApiSchemas["RecordWrite"];

/** What is kept beside a record until the server has answered for its latest edit. */
export interface PendingWrite {
  record: SiteRecord;
  /** The content that the edits started from. Null for a new record. */
  base: RecordContent | null;
  /** The highest version received. */
  serverCopy: ServerRecord | null;
  /** The write in flight. It is resent unchanged until it is answered. */
  sentWrite: RecordWrite | null;
  /** The pull cursor at the time of an unsent deletion. */
  seenCursor: string | null;
  /** How often the server failed on this write alone. */
  failureCount: number;
}

export function createPendingWrite(
  record: SiteRecord,
  fields: Partial<PendingWrite> = {},
): PendingWrite {
  return {
    record,
    base: null,
    serverCopy: null,
    sentWrite: null,
    seenCursor: null,
    failureCount: 0,
    ...fields,
  };
}

/** Returns the pending writes among `ids`, by id and in the order of `ids`. */
export async function selectPendingWrites(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<Map<string, PendingWrite>> {
  if (ids.length === 0) return new Map();
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT json_object(
       'record', ${RECORD_JSON}, 'base', json(pending.base),
       'serverCopy', json(pending.server_copy), 'sentWrite', json(pending.sent_write),
       'seenCursor', pending.seen_cursor, 'failureCount', pending.failure_count
     ) AS json
     FROM json_each(?) AS requested
     CROSS JOIN pending_writes AS pending ON pending.id = requested.value AND +pending.site_id = ?
     CROSS JOIN records AS record ON record.id = pending.id AND record.site_id = pending.site_id`,
    [JSON.stringify(ids), siteId],
  );
  const writes = rows.map(({ json }) => JSON.parse(json) as PendingWrite);
  return new Map(writes.map((write) => [write.record.id, write]));
}

/** Returns ids in the order of their first edit, those with the fewest failures first. */
export async function selectPendingIds(
  sql: SqlConnection,
  siteId: string,
  { minFailureCount = 0, limit = NO_LIMIT } = {},
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM pending_writes WHERE site_id = ? AND failure_count >= ?
     ORDER BY failure_count, rowid LIMIT ?`,
    [siteId, minFailureCount, limit],
  );
  return rows.map(({ id }) => id);
}

/** Stores the sync state only, not `record`. */
export function upsertPendingWrites(
  sql: SqlConnection,
  siteId: string,
  writes: PendingWrite[],
): Promise<void> {
  return runForRows(
    sql,
    `INSERT INTO pending_writes (site_id, id, base, server_copy, sent_write, seen_cursor, failure_count)
     SELECT ?2, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?1) WHERE true
     ON CONFLICT DO UPDATE SET base = excluded.base, server_copy = excluded.server_copy,
       sent_write = excluded.sent_write, seen_cursor = excluded.seen_cursor,
       failure_count = excluded.failure_count`,
    writes.map((write) => [
      write.record.id,
      write.base,
      write.serverCopy,
      write.sentWrite,
      write.seenCursor,
      write.failureCount,
    ]),
    [siteId],
  );
}

export function deletePendingWrites(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<void> {
  return runForRows(
    sql,
    "DELETE FROM pending_writes WHERE id IN (SELECT value FROM json_each(?1)) AND +site_id = ?2",
    ids,
    [siteId],
  );
}
