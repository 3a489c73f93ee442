import { eraseRecords, upsertRecords } from "@/services/database/recordRows";
import { runForRows } from "@/services/database/runForRows";
import {
  markSummariesStale,
  type RecordsChange,
} from "@/services/database/summaries/staleSummaries";
import { deleteUploads } from "@/services/media/uploadRows";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import type { ServerRecord } from "./pendingWriteRows";

/**
 * Stores records as the server sent them, including types that this release
 * does not know, and erases those that are tombstones.
 */
export async function storeServerRecords(
  sql: SqlConnection,
  siteId: string,
  records: ServerRecord[],
): Promise<RecordsChange> {
  if (records.length === 0) return { siteId, types: [], rootIds: [] };
  const liveRecords = records.filter(({ data }) => data !== null);
  await upsertRecords(sql, liveRecords as SiteRecord[]);
  // An erased record's root can be found only while its row exists.
  const change = await markSummariesStale(sql, siteId, records as SiteRecord[]);
  const erasedIds = records.flatMap(({ id, data }) => (data ? [] : id));
  await eraseRecords(sql, siteId, erasedIds);
  await deleteUploads(sql, siteId, erasedIds);
  return change;
}

/** For records that the server accepted as they are, which is much cheaper than storing them again. */
export function storeVersions(
  sql: SqlConnection,
  siteId: string,
  records: ServerRecord[],
): Promise<void> {
  return runForRows(
    sql,
    `UPDATE records SET version = accepted.value ->> 1 FROM json_each(?1) AS accepted
     WHERE records.id = accepted.value ->> 0 AND +records.site_id = ?2`,
    records.map(({ id, version }) => [id, version]),
    [siteId],
  );
}
