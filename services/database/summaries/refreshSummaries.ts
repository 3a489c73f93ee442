import type { Mutex } from "async-mutex";

import type { RootType } from "@/config/tools";
import type { PreviousSummary, SiteReader } from "@/services/tools/types";
import type { SqlConnection } from "@/services/types";

import { buildSummaryRow, type SummaryRow } from "./buildSummaryRow";
import { deleteSummaries } from "./deleteSummaries";
import type { Database } from "../openDatabase";

const REFRESH_BATCH_SIZE = 200;

interface RefreshScope {
  types: RootType[];
  ids?: string[];
}

interface StaleMark {
  mark: number;
  id: string;
  changeCount: number;
  changedFrom: string | null;
  /** JSON. Null when no summary is cached. */
  previousDetail: string | null;
}

function selectStaleMarks(
  sql: SqlConnection,
  siteId: string,
  { types, ids }: RefreshScope,
) {
  const lists = ids ? [types, ids] : [types];
  return sql.getAllAsync<StaleMark>(
    `SELECT mark, id, change_count AS changeCount, changed_from AS changedFrom, (
       SELECT summary -> 'detail' FROM summaries WHERE id = stale.id AND site_id = stale.site_id
     ) AS previousDetail
     FROM stale_summaries AS stale
     WHERE site_id = ? AND type IN (SELECT value FROM json_each(?))
       ${ids ? "AND id IN (SELECT value FROM json_each(?))" : ""}
     LIMIT ${REFRESH_BATCH_SIZE}`,
    [siteId, ...lists.map((list) => JSON.stringify(list))],
  );
}

function toPreviousSummary({
  previousDetail,
  changedFrom,
}: StaleMark): PreviousSummary | undefined {
  if (previousDetail === null) return undefined;
  return { detail: JSON.parse(previousDetail), changedFrom };
}

async function replaceSummaries(
  sql: SqlConnection,
  siteId: string,
  marks: StaleMark[],
  rows: SummaryRow[],
): Promise<void> {
  await deleteSummaries(
    sql,
    siteId,
    marks.map(({ id }) => id),
  );
  await sql.runAsync(
    `INSERT INTO summaries (site_id, id, type, parent_id, status, owner_id, updated_at, search_text, summary)
     SELECT ?, value ->> 'id', value ->> 'type', value ->> 'parentId', value ->> 'status',
       value ->> 'ownerId', value ->> 'updatedAt', value ->> 'searchText', value -> 'summary'
     FROM json_each(?)`,
    [siteId, JSON.stringify(rows)],
  );
  // A link that no longer exists may remain; it only causes an extra recalculation.
  const links = rows.flatMap(({ id, type, linkedIds }) =>
    linkedIds.map((linkedId) => [linkedId, id, type]),
  );
  await sql.runAsync(
    `INSERT OR IGNORE INTO summary_links (site_id, linked_id, id, type)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [siteId, JSON.stringify(links)],
  );
  await sql.runAsync(
    `DELETE FROM stale_summaries
     WHERE (mark, change_count) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(marks.map(({ mark, changeCount }) => [mark, changeCount]))],
  );
}

/** Resolves to false when no summary in `scope` was stale. */
async function refreshBatch(
  database: Database,
  reader: SiteReader,
  scope: RefreshScope,
): Promise<boolean> {
  const siteId = reader.site.id;
  const marks = await database.read((sql) =>
    selectStaleMarks(sql, siteId, scope),
  );
  if (marks.length === 0) return false;

  const previousById = new Map(
    marks.map((mark) => [mark.id, toPreviousSummary(mark)]),
  );
  const rows: SummaryRow[] = [];
  // One at a time, because a control chart's first summary holds its whole series in memory.
  for (const tree of await reader.records.loadTrees([...previousById.keys()])) {
    if (tree.root.deletedAt !== null) continue;
    const previous = previousById.get(tree.root.id);
    rows.push(await buildSummaryRow(tree, reader, previous));
  }
  // A power loss restores the marks together with the old summaries.
  await database.transactWithoutFsync((sql) =>
    replaceSummaries(sql, siteId, marks, rows),
  );
  return true;
}

/**
 * Recalculates the stale summaries in `scope`. `mutex` keeps concurrent queries
 * from recalculating the same ones. It is released after each batch, so that a
 * long backlog of one type does not block the lists of the others.
 */
export async function refreshSummaries(
  database: Database,
  reader: SiteReader,
  mutex: Mutex,
  scope: RefreshScope,
): Promise<void> {
  let hasRefreshed = true;
  while (hasRefreshed) {
    hasRefreshed = await mutex.runExclusive(() =>
      refreshBatch(database, reader, scope),
    );
  }
}
