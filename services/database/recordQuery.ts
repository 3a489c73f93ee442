import type { SqlValue } from "@/services/types";
import type { RecordType } from "@/types/records";

/** SQLite reads a negative LIMIT as no limit. */
export const NO_LIMIT = -1;

/** Matches records that are not deleted, ordered by `getSortKey`, then by id. */
export interface RecordQuery<Type extends RecordType = RecordType> {
  type: Type;
  /** `[null]` matches the records without a parent. */
  parentIds?: string[] | [null];
  /** Top-level `data` fields. These are not indexed, so bound the query too. */
  dataEquals?: Record<string, SqlValue>;
  /** Inclusive. */
  sortKeyFrom?: string;
  /** Exclusive. */
  sortKeyBefore?: string;
  order?: "ascending" | "descending";
  limit?: number;
  offset?: number;
}

/** For the table aliased `record`. Records nest at most three levels deep. */
export const HAS_NO_DELETED_ANCESTOR = `NOT EXISTS (
  SELECT 1 FROM records AS parent
  LEFT JOIN records AS grandparent
    ON grandparent.id = parent.parent_id AND grandparent.site_id = parent.site_id
  LEFT JOIN records AS great_grandparent
    ON great_grandparent.id = grandparent.parent_id AND great_grandparent.site_id = parent.site_id
  WHERE parent.id = record.parent_id AND parent.site_id = record.site_id
    AND coalesce(parent.deleted_at, grandparent.deleted_at, great_grandparent.deleted_at) IS NOT NULL
)`;

export function buildQueryFilter(siteId: string, query: RecordQuery) {
  const conditions = [
    "record.site_id = ?",
    "record.type = ?",
    "record.deleted_at IS NULL",
  ];
  const parameters: SqlValue[] = [siteId, query.type];
  const addCondition = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    parameters.push(...values);
  };

  // A caller that names the parents has already read them.
  if (!query.parentIds) {
    addCondition(HAS_NO_DELETED_ANCESTOR);
  } else if (query.parentIds.length === 1) {
    // An equality lets the index supply the order.
    addCondition("record.parent_id IS ?", ...query.parentIds);
  } else {
    addCondition(
      "record.parent_id IN (SELECT value FROM json_each(?))",
      JSON.stringify(query.parentIds),
    );
  }
  if (query.sortKeyFrom !== undefined) {
    addCondition("record.sort_key >= ?", query.sortKeyFrom);
  }
  if (query.sortKeyBefore !== undefined) {
    addCondition("record.sort_key < ?", query.sortKeyBefore);
  }
  for (const [field, value] of Object.entries(query.dataEquals ?? {})) {
    addCondition("record.data ->> ? IS ?", `$.${field}`, value);
  }

  const index = query.parentIds ? "records_by_parent" : "records_by_type";
  return {
    clauses: `FROM records AS record INDEXED BY ${index} WHERE ${conditions.join(" AND ")}`,
    parameters,
  };
}
