import { TRASH_RETENTION_MS } from "@taktwell/domain";

import type { RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import { findRoots } from "./findRoots";
import { HAS_NO_DELETED_ANCESTOR } from "./recordQuery";
import { eraseRecords, selectRecords } from "./recordRows";
import { loadRecordTrees } from "./recordTrees";
import { deleteSummaries } from "./summaries/deleteSummaries";

export interface RootLabel {
  id: string;
  type: RootType;
  title: string;
}

export interface TrashEntry {
  record: SiteRecord;
  /** The record itself or the root that it belongs to; null if it has neither. */
  root: RootLabel | null;
  /** When the record is erased permanently. */
  erasedAt: string;
}

/** Maps each of `recordIds` to its root, deleted or not. */
export async function loadRootLabels(
  sql: SqlConnection,
  siteId: string,
  recordIds: string[],
): Promise<Map<string, RootLabel>> {
  const roots = await findRoots(sql, siteId, recordIds);
  const rootIds = [...new Set(roots.map(({ id }) => id))];
  const trees = await loadRecordTrees(sql, siteId, rootIds);
  const titleById = new Map(
    trees.map((tree) => [
      tree.root.id,
      getToolDefinition(tree.root.type).getTitle(tree),
    ]),
  );
  return new Map(
    roots.map(({ recordId, id, type }) => [
      recordId,
      { id, type, title: titleById.get(id) ?? "" },
    ]),
  );
}

/** Newest first. A record below a deleted ancestor is listed once the ancestor is restored. */
export async function listTrashEntries(
  sql: SqlConnection,
  siteId: string,
  limit: number,
): Promise<TrashEntry[]> {
  const records = await selectRecords(
    sql,
    `FROM records AS record INDEXED BY records_in_trash
     WHERE record.site_id = ? AND record.deleted_at IS NOT NULL AND ${HAS_NO_DELETED_ANCESTOR}
     ORDER BY record.deleted_at DESC LIMIT ?`,
    [siteId, limit],
  );
  const ids = records.map(({ id }) => id);
  const rootById = await loadRootLabels(sql, siteId, ids);
  return records.map((record) => ({
    record,
    root: rootById.get(record.id) ?? null,
    erasedAt: new Date(
      Date.parse(record.deletedAt ?? record.updatedAt) + TRASH_RETENTION_MS,
    ).toISOString(),
  }));
}

/** Erases what has been in the trash past the retention period, with its descendants. */
export async function purgeTrash(
  sql: SqlConnection,
  siteId: string,
  nowMs: number,
): Promise<SiteRecord[]> {
  const records = await selectRecords(
    sql,
    `FROM (
       WITH RECURSIVE expired (id) AS (
         SELECT id FROM records INDEXED BY records_in_trash
         WHERE site_id = ?1 AND deleted_at IS NOT NULL AND deleted_at <= ?2
         UNION
         SELECT child.id FROM expired
         CROSS JOIN records AS child INDEXED BY records_by_parent
           ON child.parent_id = expired.id AND child.site_id = ?1
       )
       SELECT id FROM expired
     ) AS expired
     CROSS JOIN records AS record ON record.id = expired.id AND record.site_id = ?1`,
    [siteId, new Date(nowMs - TRASH_RETENTION_MS).toISOString()],
  );
  const ids = records.map(({ id }) => id);
  await eraseRecords(sql, siteId, ids);
  await deleteSummaries(sql, siteId, ids);
  return records;
}
