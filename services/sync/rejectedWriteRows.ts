import type { RecordContent } from "@taktwell/domain";

import { NO_LIMIT } from "@/services/database/recordQuery";
import { runForRows } from "@/services/database/runForRows";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

export interface Rejection {
  /** The record as the user last saved it. */
  record: SiteRecord;
  base: RecordContent | null;
  code: string;
  message: string;
  rejectedAt: string;
  /** Set when the site has left this phone. */
  siteName?: string;
}

export interface RejectedWrite extends Rejection {
  rejectionId: number;
}

export function insertRejections(
  sql: SqlConnection,
  rejections: Rejection[],
): Promise<void> {
  return runForRows(
    sql,
    `INSERT INTO rejected_writes (site_id, id, rejection)
     SELECT value ->> '$.record.siteId', value ->> '$.record.id', value FROM json_each(?1)`,
    rejections,
  );
}

/** Oldest first. */
export async function selectRejectedWrites(
  sql: SqlConnection,
  siteId: string,
  limit = NO_LIMIT,
): Promise<RejectedWrite[]> {
  const rows = await sql.getAllAsync<{ rejectionId: number; json: string }>(
    `SELECT rejection_id AS rejectionId, rejection AS json FROM rejected_writes
     WHERE site_id = ? ORDER BY rejection_id LIMIT ?`,
    [siteId, limit],
  );
  return rows.map(({ rejectionId, json }) => ({
    ...(JSON.parse(json) as Rejection),
    rejectionId,
  }));
}

export function deleteRejectedWrites(
  sql: SqlConnection,
  writes: RejectedWrite[],
): Promise<void> {
  return runForRows(
    sql,
    "DELETE FROM rejected_writes WHERE rejection_id IN (SELECT value FROM json_each(?1))",
    writes.map(({ rejectionId }) => rejectionId),
  );
}
