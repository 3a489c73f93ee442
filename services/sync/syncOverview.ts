import {
  selectRecords,
  selectRecordsById,
} from "@/services/database/recordRows";
import { loadRootLabels, type RootLabel } from "@/services/database/trash";
import { type PendingUpload, selectUploads } from "@/services/media/uploadRows";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import { selectPendingIds } from "./pendingWriteRows";
import { type RejectedWrite, selectRejectedWrites } from "./rejectedWriteRows";
import { STALLED_FAILURE_COUNT } from "./syncQueries";

/** The Sync screen lists this many of each kind, and counts the rest. */
const LIST_LIMIT = 20;

/** `root` is null for a record that belongs to no tool, or whose root is gone. */
export type WithRoot<Item> = Item & { root: RootLabel | null };

export interface SyncOverview {
  waitingWrites: WithRoot<{ record: SiteRecord; isStalled: boolean }>[];
  rejectedWrites: WithRoot<RejectedWrite>[];
  failedUploads: WithRoot<PendingUpload>[];
}

export type OpenConflict = WithRoot<{
  conflict: SiteRecord<"conflict">;
  /** The record in which the value was replaced, or that was deleted. */
  record: SiteRecord;
}>;

/** The unsent work of a site that has left this phone. */
export interface RemovedSite {
  siteId: string;
  siteName: string;
  unsentCount: number;
}

async function addRoots<Item>(
  sql: SqlConnection,
  siteId: string,
  items: Item[],
  getRecord: (item: Item) => SiteRecord,
): Promise<WithRoot<Item>[]> {
  // A rejected new record is no longer stored, but its parent may be.
  const ids = items
    .map(getRecord)
    .flatMap(({ id, parentId }) => [id, parentId ?? id]);
  const rootById = await loadRootLabels(sql, siteId, ids);
  return items.map((item) => {
    const { id, parentId } = getRecord(item);
    return {
      ...item,
      root: rootById.get(id) ?? rootById.get(parentId ?? id) ?? null,
    };
  });
}

export async function loadSyncOverview(
  sql: SqlConnection,
  siteId: string,
): Promise<SyncOverview> {
  const limit = LIST_LIMIT;
  const minFailureCount = STALLED_FAILURE_COUNT;
  const stalledIds = await selectPendingIds(sql, siteId, {
    minFailureCount,
    limit,
  });
  const waitingIds = await selectPendingIds(sql, siteId, { limit });
  const ids = [...new Set([...stalledIds, ...waitingIds])].slice(0, limit);
  const waitingWrites = (await selectRecordsById(sql, siteId, ids)).map(
    (record) => ({ record, isStalled: stalledIds.includes(record.id) }),
  );
  const rejectedWrites = await selectRejectedWrites(sql, siteId, limit);
  const failedUploads = (await selectUploads(sql, siteId))
    .filter(({ errorCode, attachment }) => errorCode && !attachment.deletedAt)
    .slice(0, limit);
  return {
    waitingWrites: await addRoots(
      sql,
      siteId,
      waitingWrites,
      ({ record }) => record,
    ),
    rejectedWrites: await addRoots(
      sql,
      siteId,
      rejectedWrites,
      ({ record }) => record,
    ),
    failedUploads: await addRoots(
      sql,
      siteId,
      failedUploads,
      ({ attachment }) => attachment,
    ),
  };
}

/** Newest first. A deletion is a conflict only while the record is in the trash, a value only while it is not. */
export async function listOpenConflicts(
  sql: SqlConnection,
  siteId: string,
): Promise<OpenConflict[]> {
  const conflicts = await selectRecords<"conflict">(
    sql,
    `FROM records AS record INDEXED BY records_by_type
     WHERE record.site_id = ? AND record.type = 'conflict' AND record.deleted_at IS NULL
       AND record.data ->> 'resolvedAt' IS NULL
     ORDER BY record.sort_key DESC`,
    [siteId],
  );
  const parentIds = conflicts.flatMap(({ parentId }) => parentId ?? []);
  const parents = await selectRecordsById(sql, siteId, parentIds);
  const parentById = new Map(parents.map((parent) => [parent.id, parent]));
  const items = conflicts.flatMap((conflict) => {
    const record = parentById.get(conflict.parentId ?? "");
    const isDeletion = conflict.data.kind === "deleted_after_edit";
    return record && isDeletion === (record.deletedAt !== null)
      ? { conflict, record }
      : [];
  });
  return addRoots(sql, siteId, items, ({ record }) => record);
}

export function listRemovedSites(sql: SqlConnection): Promise<RemovedSite[]> {
  return sql.getAllAsync<RemovedSite>(
    `SELECT site_id AS siteId, max(rejection ->> 'siteName') AS siteName, count(*) AS unsentCount
     FROM rejected_writes WHERE site_id NOT IN (SELECT id FROM sites) GROUP BY site_id`,
    [],
  );
}
