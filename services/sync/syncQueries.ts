import type { SqlConnection } from "@/services/types";

import { selectPullState } from "./pullStateRows";
import type { SyncCounts } from "./types";

/** After this many failures, a waiting write is shown as a problem. */
export const STALLED_FAILURE_COUNT = 3;

/**
 * `acknowledged`: the server has the record. `confirmed`: a complete pull has
 * followed, so the phone also has everything that the server received before it.
 */
export type RecordSyncState =
  "waiting" | "rejected" | "acknowledged" | "confirmed";

export async function selectSyncCounts(
  sql: SqlConnection,
  siteId: string,
): Promise<SyncCounts> {
  const [counts] = await sql.getAllAsync<SyncCounts>(
    `WITH waiting AS MATERIALIZED (
       SELECT count(*) AS waitingCount FROM pending_writes WHERE site_id = ?1
     )
     SELECT waitingCount,
       waitingCount + (
         SELECT count(*) FROM pending_uploads AS upload WHERE site_id = ?1 AND error_code IS NULL
           AND NOT EXISTS (SELECT 1 FROM pending_writes WHERE id = upload.id AND +site_id = ?1)
       ) AS unsentCount,
       (SELECT count(*) FROM pending_writes WHERE site_id = ?1 AND failure_count >= ?2) AS stalledCount,
       (SELECT count(*) FROM rejected_writes WHERE site_id = ?1) AS rejectedCount,
       (SELECT count(*) FROM pending_uploads WHERE site_id = ?1 AND error_code IS NULL) AS waitingUploadCount,
       (SELECT count(*) FROM pending_uploads AS upload
        CROSS JOIN records AS record ON record.id = upload.id AND record.site_id = ?1
        WHERE upload.site_id = ?1 AND upload.error_code IS NOT NULL AND record.deleted_at IS NULL
       ) AS failedUploadCount,
       (SELECT count(*) FROM records AS conflict INDEXED BY records_by_type
        CROSS JOIN records AS parent ON parent.id = conflict.parent_id AND parent.site_id = ?1
        WHERE conflict.site_id = ?1 AND conflict.type = 'conflict' AND parent.deleted_at IS NOT NULL
          AND conflict.data ->> 'kind' = 'deleted_after_edit' AND conflict.data ->> 'resolvedAt' IS NULL
          AND conflict.data ->> 'replacedMemberId' = (SELECT site ->> 'memberId' FROM sites WHERE id = ?1)
       ) AS deletedEditCount
     FROM waiting`,
    [siteId, STALLED_FAILURE_COUNT],
  );
  if (!counts) throw new Error("an aggregate query returned no row");
  return counts;
}

/** Counts the changes and files of all sites that exist only on this phone. */
export async function countUnsentWork(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ unsentCount: number }>(
    `SELECT count(*) AS unsentCount FROM (
       SELECT site_id, id FROM pending_writes
       UNION SELECT site_id, id FROM pending_uploads
       UNION SELECT site_id, id FROM rejected_writes
     )`,
    [],
  );
  return row?.unsentCount ?? 0;
}

/** Unknown ids are omitted. */
export async function selectRecordSyncStates(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<Record<string, RecordSyncState>> {
  const { confirmedVersion } = await selectPullState(sql, siteId);
  const rows = await sql.getAllAsync<{ id: string; state: RecordSyncState }>(
    `SELECT record.id, CASE
       WHEN EXISTS (SELECT 1 FROM pending_writes WHERE id = record.id AND +site_id = ?2) THEN 'waiting'
       WHEN record.version = 0
         OR EXISTS (SELECT 1 FROM rejected_writes WHERE id = record.id AND site_id = ?2) THEN 'rejected'
       WHEN record.version > ?3 THEN 'acknowledged'
       ELSE 'confirmed' END AS state
     FROM json_each(?1) AS requested
     CROSS JOIN records AS record ON record.id = requested.value AND record.site_id = ?2`,
    [JSON.stringify(ids), siteId, confirmedVersion],
  );
  return Object.fromEntries(rows.map(({ id, state }) => [id, state]));
}
