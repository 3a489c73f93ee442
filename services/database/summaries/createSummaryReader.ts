import type { Mutex } from "async-mutex";

import type { RootType } from "@/config/tools";
import type { SiteReader } from "@/services/tools/types";
import type { SqlValue } from "@/services/types";
import type { RecordSummary } from "@/types/records";
import { toSearchText } from "@/utils/text";

import { refreshSummaries } from "./refreshSummaries";
import type { Database } from "../openDatabase";

export interface SummaryFilter {
  types: RootType[];
  ids?: string[];
  parentId?: string;
  statuses?: string[];
  ownerId?: string;
  /** Every word must occur, ignoring case and accents. */
  searchText?: string;
}

export interface SummaryQuery extends SummaryFilter {
  order?: "newest" | "oldest";
  limit?: number;
}

/**
 * Lists, counts and search read one cached summary per root record, so that a
 * derived status can be filtered without loading the records behind it.
 */
export interface SummaryReader {
  listSummaries<Detail = unknown>(
    query: SummaryQuery,
  ): Promise<RecordSummary<Detail>[]>;
  countSummaries(filter: SummaryFilter): Promise<number>;
}

function buildSummaryFilter(siteId: string, filter: SummaryFilter) {
  const conditions = [
    "site_id = ?",
    `NOT EXISTS (SELECT 1 FROM records AS parent WHERE parent.id = summaries.parent_id
       AND parent.site_id = summaries.site_id AND parent.deleted_at IS NOT NULL)`,
  ];
  const parameters: SqlValue[] = [siteId];
  const requireOneOf = (column: string, values: string[]) => {
    conditions.push(`${column} IN (${values.map(() => "?").join(", ")})`);
    parameters.push(...values);
  };

  requireOneOf("type", filter.types);
  if (filter.ids) requireOneOf("id", filter.ids);
  if (filter.parentId) requireOneOf("parent_id", [filter.parentId]);
  if (filter.statuses) requireOneOf("status", filter.statuses);
  if (filter.ownerId) requireOneOf("owner_id", [filter.ownerId]);
  for (const word of toSearchText(filter.searchText ?? "").match(/\S+/g) ??
    []) {
    conditions.push("instr(search_text, ?) > 0");
    parameters.push(word);
  }
  return {
    clauses: `FROM summaries WHERE ${conditions.join(" AND ")}`,
    parameters,
  };
}

/** `refreshMutex` keeps concurrent queries from recalculating the same summaries. */
export function createSummaryReader(
  database: Database,
  reader: SiteReader,
  refreshMutex: Mutex,
): SummaryReader {
  async function selectRows<Row>(
    filter: SummaryFilter,
    buildStatement: (clauses: string) => string,
  ) {
    await refreshMutex.runExclusive(() =>
      refreshSummaries(database, reader, filter.types),
    );
    const { clauses, parameters } = buildSummaryFilter(reader.site.id, filter);
    return database.read((sql) =>
      sql.getAllAsync<Row>(buildStatement(clauses), parameters),
    );
  }

  return {
    async listSummaries<Detail>(query: SummaryQuery) {
      const direction = query.order === "oldest" ? "ASC" : "DESC";
      const rows = await selectRows<{ summary: string }>(
        query,
        (clauses) =>
          `SELECT summary ${clauses} ORDER BY updated_at ${direction} LIMIT ${query.limit ?? -1}`,
      );
      return rows.map(
        (row) => JSON.parse(row.summary) as RecordSummary<Detail>,
      );
    },

    async countSummaries(filter) {
      const [row] = await selectRows<{ summaryCount: number }>(
        filter,
        (clauses) => `SELECT count(*) AS summaryCount ${clauses}`,
      );
      return row?.summaryCount ?? 0;
    },
  };
}
