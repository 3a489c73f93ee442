import { selectSite, upsertSite } from "@/services/database/siteRows";
import type { SqlConnection } from "@/services/types";
import type { ApiSchemas } from "@/types/records";

import { queueMissingRecords, queueOutdatedRecords } from "./backupRecovery";
import {
  selectPendingWrites,
  type ServerRecord,
  upsertPendingWrites,
} from "./pendingWriteRows";
import { selectPullState, upsertPullState } from "./pullStateRows";
import { storeServerRecords } from "./storeServerRecords";
import type { SiteContext } from "./types";

type ChangesPage = ApiSchemas["ChangesResponse"];

/** A queued record takes a pulled one as `serverCopy` only. Returns the records to store. */
async function selectStorableRecords(
  sql: SqlConnection,
  siteId: string,
  records: ServerRecord[],
): Promise<ServerRecord[]> {
  const ids = records.map(({ id }) => id);
  const pendingById = await selectPendingWrites(sql, siteId, ids);
  const updatedWrites = records.flatMap((serverCopy) => {
    const pending = pendingById.get(serverCopy.id);
    return pending && serverCopy.version > (pending.serverCopy?.version ?? 0)
      ? { ...pending, serverCopy }
      : [];
  });
  await upsertPendingWrites(sql, siteId, updatedWrites);

  // The answer to a write may already have delivered this version or a later one.
  const rows = await sql.getAllAsync<{ id: string; version: number }>(
    `SELECT record.id, record.version FROM json_each(?) AS requested
     CROSS JOIN records AS record ON record.id = requested.value AND record.site_id = ?`,
    [JSON.stringify(ids), siteId],
  );
  const versionById = new Map(rows.map(({ id, version }) => [id, version]));
  return records.filter(
    ({ id, version }) =>
      !pendingById.has(id) && version > (versionById.get(id) ?? 0),
  );
}

async function storePageRows(
  sql: SqlConnection,
  siteId: string,
  page: ChangesPage,
  pullStartedAt: string,
) {
  const stored = await selectSite(sql, siteId);
  if (!stored) return null;
  const site = { ...stored.site, ...page.site };
  const members = page.members ?? stored.members;
  if (page.site) await upsertSite(sql, { site, members });

  const state = await selectPullState(sql, siteId);
  const { recovery } = state;
  if (recovery) await queueOutdatedRecords(sql, siteId, recovery, page.records);
  const records = await selectStorableRecords(sql, siteId, page.records);
  const change = await storeServerRecords(sql, siteId, records);
  const hasRecovered = recovery !== null && !page.hasMore;
  if (hasRecovered) await queueMissingRecords(sql, { site, members }, recovery);

  const pulledVersion = page.records.at(-1)?.version ?? state.pulledVersion;
  await upsertPullState(sql, siteId, {
    ...state,
    cursor: page.cursor,
    pulledVersion,
    ...(!page.hasMore && {
      confirmedVersion: pulledVersion,
      lastPullStartedAt: pullStartedAt,
      recovery: null,
    }),
  });

  // The member whose write caused a conflict is told by its 409 instead.
  const hasLostValue = records.some(
    ({ type, createdBy, data }) =>
      type === "conflict" &&
      createdBy !== site.memberId &&
      data?.replacedMemberId === site.memberId &&
      data.resolvedAt === null,
  );
  const isFirstSync = state.cursor === null;
  return { change, hasRecovered, hasLostValue: hasLostValue && !isFirstSync };
}

/** Stores a page with its cursor in one transaction. Returns true if it completed a recovery. */
export async function storePage(
  { database, siteId, files, listeners }: SiteContext,
  page: ChangesPage,
  pullStartedAt: string,
): Promise<boolean> {
  const outcome = await database.transactWithoutFsync((sql) =>
    storePageRows(sql, siteId, page, pullStartedAt),
  );
  if (!outcome) return false;
  const { change, hasRecovered, hasLostValue } = outcome;
  if (page.site) listeners.onSitesChanged();
  if (change.types.length > 0) listeners.onRecordsChanged(change);
  if (hasLostValue) listeners.onNotice({ kind: "conflict", siteId });
  await files.deleteFiles(page.records.filter(({ data }) => data === null));
  return hasRecovered;
}
