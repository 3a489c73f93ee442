import { ROOT_TYPES, type RootType } from "@/config/tools";
import type { SqlConnection } from "@/services/types";

export interface RootReference {
  /** The id that was passed in. */
  recordId: string;
  id: string;
  type: RootType;
}

/** Returns, for each id, the nearest record of a root type: itself or an ancestor. */
export function findRoots(
  sql: SqlConnection,
  siteId: string,
  recordIds: string[],
): Promise<RootReference[]> {
  return sql.getAllAsync<RootReference>(
    `WITH RECURSIVE
     root_types (type) AS (SELECT value FROM json_each(?1)),
     lineage (recordId, id, type, parent_id) AS (
       SELECT record.id, record.id, record.type, record.parent_id
       FROM json_each(?2) AS requested
       CROSS JOIN records AS record ON record.id = requested.value AND record.site_id = ?3
       UNION
       SELECT lineage.recordId, parent.id, parent.type, parent.parent_id FROM lineage
       CROSS JOIN records AS parent ON parent.id = lineage.parent_id AND parent.site_id = ?3
       WHERE lineage.type NOT IN root_types
     )
     SELECT recordId, id, type FROM lineage WHERE type IN root_types`,
    [JSON.stringify(ROOT_TYPES), JSON.stringify(recordIds), siteId],
  );
}
