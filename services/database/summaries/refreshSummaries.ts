import type { Mutex } from "async-mutex";

import { getRecordNumber, type RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { SiteReader } from "@/services/tools/types";
import type { SqlConnection } from "@/services/types";
import type { RecordSummary, RecordTree } from "@/types/records";
import { toSearchText } from "@/utils/text";

import { deleteSummaries } from "./deleteSummaries";
import type { Database } from "../openDatabase";
import { getLinkedIds } from "../recordTrees";

const REFRESH_BATCH_SIZE = 200;

interface RefreshScope {
  types: RootType[];
  ids?: string[];
}

async function buildSummaryRow(tree: RecordTree<RootType>, reader: SiteReader) {
  const { root, descendants } = tree;
  const definition = getToolDefinition(root.type);
  const { searchTexts, ...fields } = await definition.summarize(tree, reader);
  const ownerId = "ownerId" in root.data ? root.data.ownerId : null;
  const summary: RecordSummary = {
    id: root.id,
    type: root.type,
    title: definition.getTitle(tree),
    number: getRecordNumber(root),
    ownerId: ownerId ?? root.createdBy,
    updatedAt: descendants.reduce(
      (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
      root.updatedAt,
    ),
    ...fields,
  };
  return {
    summary,
    parentId: root.parentId,
    linkedIds: getLinkedIds(root),
    searchText: toSearchText(
      [summary.title, summary.number, ...searchTexts].join("\n"),
    ),
  };
}

function selectStaleMarks(
  sql: SqlConnection,
  siteId: string,
  { types, ids }: RefreshScope,
) {
  const lists = ids ? [types, ids] : [types];
  return sql.getAllAsync<{ mark: number; id: string }>(
    `SELECT mark, id FROM stale_summaries
     WHERE site_id = ? AND type IN (SELECT value FROM json_each(?))
       ${ids ? "AND id IN (SELECT value FROM json_each(?))" : ""}
     LIMIT ${REFRESH_BATCH_SIZE}`,
    [siteId, ...lists.map((list) => JSON.stringify(list))],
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

  const ids = marks.map(({ id }) => id);
  const rows: Awaited<ReturnType<typeof buildSummaryRow>>[] = [];
  // One at a time, because a control chart's summary holds its whole series in memory.
  for (const tree of await reader.records.loadTrees(ids)) {
    if (tree.root.deletedAt === null)
      rows.push(await buildSummaryRow(tree, reader));
  }

  await database.transact(async (sql) => {
    await deleteSummaries(sql, siteId, ids);
    await sql.runAsync(
      `INSERT INTO summaries (site_id, id, type, parent_id, status, owner_id, updated_at, search_text, summary)
         SELECT ?, value ->> '$.summary.id', value ->> '$.summary.type', value ->> 'parentId',
           value ->> '$.summary.status', value ->> '$.summary.ownerId',
           value ->> '$.summary.updatedAt', value ->> 'searchText', value -> 'summary'
         FROM json_each(?)`,
      [siteId, JSON.stringify(rows)],
    );
    // A link that no longer exists may remain; it only causes an extra recalculation.
    const links = rows.flatMap(({ summary, linkedIds }) =>
      linkedIds.map((linkedId) => [linkedId, summary.id, summary.type]),
    );
    await sql.runAsync(
      `INSERT OR IGNORE INTO summary_links (site_id, linked_id, id, type)
         SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [siteId, JSON.stringify(links)],
    );
    await sql.runAsync(
      "DELETE FROM stale_summaries WHERE mark IN (SELECT value FROM json_each(?))",
      [JSON.stringify(marks.map(({ mark }) => mark))],
    );
  });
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
