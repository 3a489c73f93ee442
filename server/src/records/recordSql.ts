import type { StoredRecord } from "@taktwell/domain";
import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Queryable } from "../database/connectDatabase";
import { records } from "../database/tables/records";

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

export async function loadRecords(
  database: Queryable,
  siteId: string,
  condition: SQL,
): Promise<StoredRecord[]> {
  const rows = await database
    .select({ record: sql<StoredRecord>`${envelopeSql}` })
    .from(records)
    .where(and(eq(records.siteId, siteId), condition));
  return rows.map(({ record }) => record);
}

/**
 * Returns `rootIds` and the ids of all their descendants. It reads a generation at a
 * time, because a recursive query scans the table per row when few parents have most children.
 */
export async function loadSubtreeIds(
  database: Queryable,
  siteId: string,
  rootIds: string[],
): Promise<string[]> {
  const subtreeIds = new Set(rootIds);
  let parentIds = rootIds;
  while (parentIds.length > 0) {
    const children = await database
      .select({ id: records.id })
      .from(records)
      .where(
        and(
          eq(records.siteId, siteId),
          sql`parent_id = any(${bindUuids(parentIds)})`,
        ),
      );
    parentIds = children
      .map(({ id }) => id)
      .filter((id) => !subtreeIds.has(id));
    for (const id of parentIds) subtreeIds.add(id);
  }
  return [...subtreeIds];
}
