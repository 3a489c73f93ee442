import { isRootRecord, type RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { SqlConnection } from "@/services/types";
import type { RecordTree, RecordType, SiteRecord } from "@/types/records";

import { RECORD_JSON, selectRecordsById } from "./recordRows";

/** Types that load with their root. Unbounded series, such as subgroups, are queried instead. */
const DESCENDANT_TYPES: RecordType[] = [
  "action",
  "approval",
  "attachment",
  "conflict",
  "downtime",
  "fmea_row",
  "loto_event",
  "signature",
  "signature_void",
];

async function loadUnlinkedTrees(
  sql: SqlConnection,
  siteId: string,
  rootIds: string[],
): Promise<Map<string, RecordTree<RootType>>> {
  const trees = new Map<string, RecordTree<RootType>>();
  if (rootIds.length === 0) return trees;
  for (const root of await selectRecordsById(sql, siteId, rootIds)) {
    if (isRootRecord(root)) {
      trees.set(root.id, { root, descendants: [], linkedTrees: [] });
    }
  }
  const rows = await sql.getAllAsync<{ rootId: string; json: string }>(
    `WITH RECURSIVE tree (root_id, id, row_id) AS (
       SELECT value, value, NULL FROM json_each(?)
       UNION
       SELECT tree.root_id, child.id, child.rowid FROM tree
       CROSS JOIN records AS child INDEXED BY records_by_parent ON child.parent_id = tree.id
       WHERE child.type IN (SELECT value FROM json_each(?))
         AND child.site_id = ? AND child.deleted_at IS NULL
     )
     SELECT tree.root_id AS rootId, ${RECORD_JSON} AS json
     FROM tree CROSS JOIN records AS record ON record.rowid = tree.row_id
     ORDER BY record.created_at, record.id`,
    [JSON.stringify(rootIds), JSON.stringify(DESCENDANT_TYPES), siteId],
  );
  for (const { rootId, json } of rows) {
    trees.get(rootId)?.descendants.push(JSON.parse(json) as SiteRecord);
  }
  return trees;
}

export function getLinkedIds(root: SiteRecord<RootType>): string[] {
  const ids = getToolDefinition(root.type).getLinkedIds?.(root) ?? [];
  return ids.filter((id) => typeof id === "string");
}

/** Includes deleted roots, so that a screen can say so. Unknown ids are omitted. */
export async function loadRecordTrees(
  sql: SqlConnection,
  siteId: string,
  rootIds: string[],
): Promise<RecordTree<RootType>[]> {
  const trees = [...(await loadUnlinkedTrees(sql, siteId, rootIds)).values()];
  const linkedIds = new Set(trees.flatMap(({ root }) => getLinkedIds(root)));
  const linkedTrees = await loadUnlinkedTrees(sql, siteId, [...linkedIds]);
  return trees.map((tree) => ({
    ...tree,
    linkedTrees: getLinkedIds(tree.root)
      .flatMap((id) => linkedTrees.get(id) ?? [])
      .filter(({ root }) => root.deletedAt === null),
  }));
}
