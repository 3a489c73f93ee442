import { isRootType, type RootType } from "@/config/tools";
import type { SqlConnection } from "@/services/types";
import type { RecordType, SiteRecord } from "@/types/records";

import { findRoots } from "../findRoots";

/** What a write or a pull affected; the store invalidates its queries by it. */
export interface RecordsChange {
  siteId: string;
  /** The types of the changed records and of their roots. */
  types: RecordType[];
  rootIds: string[];
}

/** Returns the type, by id, of the roots of `records` and of the roots that link to those. */
export async function findAffectedRoots(
  sql: SqlConnection,
  siteId: string,
  records: Pick<SiteRecord, "id" | "type" | "parentId">[],
): Promise<Map<string, RootType>> {
  // Siblings share a root, so the search starts once from their parent.
  const startIds = records.flatMap(({ id, type, parentId }) =>
    isRootType(type) ? id : (parentId ?? []),
  );
  const ownRoots = await findRoots(sql, siteId, [...new Set(startIds)]);
  const linkingRoots = await sql.getAllAsync<{ id: string; type: RootType }>(
    `SELECT id, type FROM summary_links
     WHERE linked_id IN (SELECT value FROM json_each(?)) AND site_id = ?`,
    [JSON.stringify([...new Set(ownRoots.map(({ id }) => id))]), siteId],
  );
  return new Map(
    [...ownRoots, ...linkingRoots].map(({ id, type }) => [id, type]),
  );
}

/** Marks the affected roots for recalculation. Call it in the transaction that stored `records`. */
export async function markSummariesStale(
  sql: SqlConnection,
  siteId: string,
  records: Pick<SiteRecord, "id" | "type" | "parentId">[],
): Promise<RecordsChange> {
  const typeByRootId = await findAffectedRoots(sql, siteId, records);
  // A recalculation in progress does not clear a mark whose change_count has risen.
  await sql.runAsync(
    `INSERT INTO stale_summaries (site_id, id, type)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET change_count = change_count + 1`,
    [siteId, JSON.stringify([...typeByRootId])],
  );
  const types = [...records.map(({ type }) => type), ...typeByRootId.values()];
  // Shift summaries show their machine, and are built on read.
  if (types.includes("machine")) types.push("shift_log");
  return {
    siteId,
    types: [...new Set(types)],
    rootIds: [...typeByRootId.keys()],
  };
}

export async function markSiteSummariesStale(
  sql: SqlConnection,
  siteId: string,
  type: RootType,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO stale_summaries (site_id, id, type)
     SELECT site_id, id, type FROM records WHERE site_id = ? AND type = ?`,
    [siteId, type],
  );
}
