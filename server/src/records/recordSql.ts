import type { StoredRecord } from "@taktwell/domain";
import { sql, type SQL } from "drizzle-orm";

import type { Queryable } from "../database/connectDatabase";

function formatInstant(columnName: string): SQL {
  return sql`to_char(${sql.identifier(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The envelope of a row of `records`, as JSON. */
export const envelopeSql = sql`json_build_object(
  'type', type, 'id', id, 'siteId', site_id, 'parentId', parent_id, 'version', version,
  'createdAt', ${formatInstant("created_at")}, 'createdBy', created_by,
  'updatedAt', ${formatInstant("updated_at")}, 'updatedBy', updated_by,
  'deletedAt', ${formatInstant("deleted_at")}, 'data', data)`;

export function bindUuids(ids: string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

// In the lateral subqueries below, LIMIT and OFFSET stop the planner from flattening
// the join, which scans the whole site while its statistics are out of date.

/** Selects the ids of `rootIdsSql` and of all their descendants. */
export function selectSubtreeIds(siteId: string, rootIdsSql: SQL): SQL {
  return sql`with recursive subtree(id) as (
    ${rootIdsSql}
    union
    select child.id from subtree, lateral (
      select id from records where site_id = ${siteId} and parent_id = subtree.id offset 0
    ) child
  ) select id from subtree`;
}

/** Selects `ids` and the ids of all their ancestors, whether stored or not. */
export function selectLineageIds(siteId: string, ids: string[]): SQL {
  return sql`with recursive lineage(id) as (
    select unnest(${bindUuids(ids)})
    union
    select child.parent_id from lineage, lateral (
      select parent_id from records where site_id = ${siteId} and id = lineage.id limit 1
    ) child where child.parent_id is not null
  ) select id from lineage`;
}

/** Returns each id that `idsSql` selects, with its record if the site has one. */
export async function loadRecords(
  database: Queryable,
  siteId: string,
  idsSql: SQL,
) {
  const { rows } = await database.execute<{
    id: string;
    record: StoredRecord | null;
  }>(
    sql`select selected.id, (
      select ${envelopeSql} from records where site_id = ${siteId} and id = selected.id
    ) as record from (${idsSql}) selected`,
  );
  return rows;
}
