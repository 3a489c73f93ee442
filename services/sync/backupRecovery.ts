import { isJsonEqual } from "@taktwell/domain";

import {
  createPendingWrite,
  selectPendingWrites,
  type ServerRecord,
  upsertPendingWrites,
} from "./pendingWriteRows";
import {
  INITIAL_PULL_STATE,
  selectPullState,
  upsertPullState,
} from "./pullStateRows";

import { selectRecordsById } from "@/services/database/recordRows";
import type { SqlConnection } from "@/services/types";

/**
 * Answers `cursor_reset`. Versions of the lost history are not comparable with
 * new ones, so each becomes 0, which means "not confirmed by the server".
 */
export async function startRecovery(
  sql: SqlConnection,
  siteId: string,
): Promise<void> {
  await sql.runAsync("UPDATE records SET version = 0 WHERE site_id = ?", [
    siteId,
  ]);
  await sql.runAsync(
    `UPDATE pending_writes SET seen_cursor = NULL, server_copy = json_set(server_copy, '$.version', 0)
     WHERE site_id = ?`,
    [siteId],
  );
  const { lastPullStartedAt } = await selectPullState(sql, siteId);
  await upsertPullState(sql, siteId, {
    ...INITIAL_PULL_STATE,
    lastPullStartedAt,
    isRecovering: true,
  });
}

function isNewerState(known: ServerRecord, pulled: ServerRecord): boolean {
  const hasSameContent =
    (known.deletedAt === null) === (pulled.deletedAt === null) &&
    isJsonEqual(known.data, pulled.data);
  return (
    known.version === 0 &&
    known.updatedAt >= pulled.updatedAt &&
    !hasSameContent
  );
}

/** Makes a pending write of each record of `memberId` that the server holds in an older state. */
export async function queueOutdatedRecords(
  sql: SqlConnection,
  siteId: string,
  memberId: string,
  pulledRecords: ServerRecord[],
): Promise<void> {
  const pulledById = new Map(pulledRecords.map((row) => [row.id, row]));
  const ids = [...pulledById.keys()];
  const pendingById = await selectPendingWrites(sql, siteId, ids);
  const records = await selectRecordsById(sql, siteId, ids);
  const writes = records.flatMap((record) => {
    const pulled = pulledById.get(record.id);
    const pending = pendingById.get(record.id);
    const known = pending ? pending.serverCopy : record;
    if (!pulled?.data || known?.updatedBy !== memberId) return [];
    if (!isNewerState(known, pulled)) return [];
    const base = { data: pulled.data, deletedAt: pulled.deletedAt };
    return createPendingWrite(record, { base, serverCopy: pulled });
  });
  await upsertPendingWrites(sql, siteId, writes);
}

/** Runs after the last page: queues the member's records that never came, and all their files. */
export async function queueMissingRecords(
  sql: SqlConnection,
  siteId: string,
  memberId: string,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO pending_writes (site_id, id)
     SELECT site_id, id FROM records
     WHERE site_id = ?1 AND version = 0 AND ?2 IN (created_by, updated_by) ORDER BY created_at`,
    [siteId, memberId],
  );
  await sql.runAsync(
    `INSERT OR IGNORE INTO pending_uploads (site_id, id, is_resend)
     SELECT site_id, id, 1 FROM records WHERE site_id = ? AND type = 'attachment' AND created_by = ?`,
    [siteId, memberId],
  );
}
