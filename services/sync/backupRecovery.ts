import { isJsonEqual, type RecordContent } from "@taktwell/domain";

import { selectRecordsById } from "@/services/database/recordRows";
import { selectSite, type StoredSite } from "@/services/database/siteRows";
import type { SqlConnection } from "@/services/types";

import {
  createPendingWrite,
  selectPendingWrites,
  type ServerRecord,
  upsertPendingWrites,
} from "./pendingWriteRows";
import {
  INITIAL_PULL_STATE,
  type Recovery,
  selectPullState,
  upsertPullState,
} from "./pullStateRows";

/** With this base, the server reports a conflict for every field that differs. */
const UNKNOWN_BASE: RecordContent = { data: {}, deletedAt: null };

/** The server accepts these only from the member whom they name. */
const PERSONAL_TYPES = ["approval", "loto_event", "loto_run", "signature"];

/**
 * Handles `cursor_reset`. The server reuses the versions above `restoredVersion`,
 * so each becomes 0, which means "not confirmed by the server".
 */
export async function startRecovery(
  sql: SqlConnection,
  siteId: string,
  restoredVersion: number,
): Promise<void> {
  const stored = await selectSite(sql, siteId);
  if (!stored) return;
  await sql.runAsync(
    "UPDATE records SET version = 0 WHERE site_id = ? AND version > ?",
    [siteId, restoredVersion],
  );
  await sql.runAsync(
    `UPDATE pending_writes SET seen_cursor = NULL, server_copy = iif(
       server_copy ->> 'version' > ?2, json_set(server_copy, '$.version', 0), server_copy
     ) WHERE site_id = ?1`,
    [siteId, restoredVersion],
  );
  const { lastPullStartedAt, recovery } = await selectPullState(sql, siteId);
  const { memberId } = recovery ?? stored.site;
  await upsertPullState(sql, siteId, {
    ...INITIAL_PULL_STATE,
    lastPullStartedAt,
    recovery: { memberId, restoredVersion },
  });
}

function isLostState(serverCopy: ServerRecord, pulled: ServerRecord): boolean {
  const hasSameContent =
    (serverCopy.deletedAt === null) === (pulled.deletedAt === null) &&
    isJsonEqual(serverCopy.data, pulled.data);
  return serverCopy.version === 0 && !hasSameContent;
}

/** Makes a pending write of each pulled record whose last edit, by this member, the server lost. */
export async function queueOutdatedRecords(
  sql: SqlConnection,
  siteId: string,
  { memberId, restoredVersion }: Recovery,
  pulledRecords: ServerRecord[],
): Promise<void> {
  const pulledById = new Map(pulledRecords.map((row) => [row.id, row]));
  const ids = [...pulledById.keys()];
  const pendingById = await selectPendingWrites(sql, siteId, ids);
  const records = await selectRecordsById(sql, siteId, ids);
  const writes = records.flatMap((record) => {
    const pulled = pulledById.get(record.id);
    const pending = pendingById.get(record.id);
    const serverCopy = pending ? pending.serverCopy : record;
    if (!pulled?.data || serverCopy?.updatedBy !== memberId) return [];
    if (!isLostState(serverCopy, pulled)) return [];
    // Once a colleague has edited the restored record, neither side has the common ancestor.
    const base =
      pulled.version > restoredVersion
        ? UNKNOWN_BASE
        : { data: pulled.data, deletedAt: pulled.deletedAt };
    return createPendingWrite(record, { base, serverCopy: pulled });
  });
  await upsertPendingWrites(sql, siteId, writes);
}

/**
 * Runs after the last page: queues the member's records that the pull did not return, and all their
 * files. The only account of a site also queues its colleagues', whom the server has lost.
 */
export async function queueMissingRecords(
  sql: SqlConnection,
  { site, members }: StoredSite,
  { memberId }: Recovery,
): Promise<void> {
  const isOnlyAccount = members.every(
    ({ id, email, removedAt }) => id === site.memberId || !email || removedAt,
  );
  const parameters = [site.id, memberId, Number(isOnlyAccount)];
  await sql.runAsync(
    `INSERT OR IGNORE INTO pending_writes (site_id, id)
     SELECT site_id, id FROM records WHERE site_id = ?1 AND version = 0 AND (
       ?2 IN (created_by, updated_by) OR (?3 AND type NOT IN (SELECT value FROM json_each(?4)))
     ) ORDER BY created_at`,
    [...parameters, JSON.stringify(PERSONAL_TYPES)],
  );
  await sql.runAsync(
    `INSERT OR IGNORE INTO pending_uploads (site_id, id, is_resend)
     SELECT site_id, id, 1 FROM records
     WHERE site_id = ?1 AND type = 'attachment' AND (created_by = ?2 OR ?3)`,
    parameters,
  );
}
