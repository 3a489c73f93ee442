import { eraseRecords, upsertRecords } from "@/services/database/recordRows";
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
 * does not know, and erases those that are tombstones. `changedRecords` are the
 * ones that screens must read again.
 */
export async function storeServerRecords(
  sql: SqlConnection,
  siteId: string,
  records: ServerRecord[],
  changedRecords = records,
): Promise<RecordsChange> {
  const liveRecords = records.filter(({ data }) => data !== null);
  await upsertRecords(sql, liveRecords as SiteRecord[]);
  // An erased record's root can be found only while its row exists.
  const change = await markSummariesStale(
    sql,
    siteId,
    changedRecords as SiteRecord[],
  );
  const erasedIds = records.flatMap(({ id, data }) => (data ? [] : id));
  await eraseRecords(sql, siteId, erasedIds);
  await deleteUploads(sql, siteId, erasedIds);
  return change;
}
