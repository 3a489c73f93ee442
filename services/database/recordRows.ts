import type { SqlConnection, SqlValue } from "@/services/types";
import type { RecordType, SiteRecord } from "@/types/records";

import { getSortKey } from "./getSortKey";
import { runForRows } from "./runForRows";
import { markSeriesChanged } from "./summaries/markSeriesChanged";

/**
 * Selects the table aliased `record` as one JSON text per row, which crosses
 * the native bridge faster than eleven columns.
 */
export const RECORD_JSON = `json_object(
  'type', record.type, 'id', record.id, 'siteId', record.site_id,
  'parentId', record.parent_id, 'version', record.version,
  'createdAt', record.created_at, 'createdBy', record.created_by,
  'updatedAt', record.updated_at, 'updatedBy', record.updated_by,
  'deletedAt', record.deleted_at, 'data', json(record.data)
)`;

/** `clauses` starts at FROM and must alias the records table as `record`. */
export async function selectRecords<Type extends RecordType = RecordType>(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<SiteRecord<Type>[]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT ${RECORD_JSON} AS json ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.json) as SiteRecord<Type>);
}

/** Includes deleted records. Unknown ids are omitted. */
export function selectRecordsById(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<SiteRecord[]> {
  return selectRecords(
    sql,
    `FROM json_each(?) AS requested
     CROSS JOIN records AS record ON record.id = requested.value AND record.site_id = ?`,
    [JSON.stringify(ids), siteId],
  );
}

export async function upsertRecords(
  sql: SqlConnection,
  records: SiteRecord[],
): Promise<void> {
  const subgroups = records.filter(({ type }) => type === "subgroup");
  await markSeriesChanged(
    sql,
    subgroups.map(({ id }) => id),
    subgroups,
  );
  await runForRows(
    sql,
    `INSERT OR REPLACE INTO records (
       site_id, id, type, parent_id, sort_key, version, created_at,
       created_by, updated_at, updated_by, deleted_at, data
     )
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value -> 11
     FROM json_each(?1)`,
    records.map((record) => [
      record.siteId,
      record.id,
      record.type,
      record.parentId,
      getSortKey(record),
      record.version,
      record.createdAt,
      record.createdBy,
      record.updatedAt,
      record.updatedBy,
      record.deletedAt,
      record.data,
    ]),
  );
}

/** Erases rows permanently. Moving a record to the trash is a write. */
export async function eraseRecords(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<void> {
  await markSeriesChanged(sql, ids);
  await runForRows(
    sql,
    "DELETE FROM records WHERE id IN (SELECT value FROM json_each(?1)) AND +site_id = ?2",
    ids,
    [siteId],
  );
}
