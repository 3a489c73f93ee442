import type { Mutex } from "async-mutex";

import { listOpenStatuses, type RootType } from "@/config/tools";
import type { SiteReader } from "@/services/tools/types";
import type { SqlValue } from "@/services/types";
import type { RecordSummary } from "@/types/records";
import { toSearchText } from "@/utils/text";

import type { Database } from "../openDatabase";
import { NO_LIMIT } from "../recordQuery";
import { readSummaries, type StoredSummary } from "./readSummaries";
import { refreshSummaries } from "./refreshSummaries";

export type CountsByType = Partial<Record<RootType, number>>;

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
  /** Omits a type that has no summary with an open status. */
  countOpenSummaries(types: RootType[]): Promise<CountsByType>;
}

const HAS_NO_DELETED_PARENT = `NOT EXISTS (
  SELECT 1 FROM records AS parent WHERE parent.id = summaries.parent_id
    AND parent.site_id = summaries.site_id AND parent.deleted_at IS NOT NULL
)`;

/** A shift also matches through its machine, whose name its own row does not hold. */
const CONTAINS_WORD = `(instr(search_text, ?) > 0 OR parent_id IN (
  SELECT id FROM summaries WHERE site_id = ? AND type = 'machine' AND instr(search_text, ?) > 0
))`;

/** Without statistics, SQLite picks an index that scans or sorts a whole type. */
function getIndexHint({ ids, statuses, parentId }: SummaryFilter): string {
  if (ids) return "";
  if (statuses) return "INDEXED BY summaries_by_status";
  return `INDEXED BY ${parentId ? "summaries_by_parent" : "summaries_by_update"}`;
}

function buildSummaryFilter(siteId: string, filter: SummaryFilter) {
  // The unary plus keeps SQLite from scanning the site's index when `ids` name the rows.
  const conditions = [
    filter.ids ? "+site_id = ?" : "site_id = ?",
    HAS_NO_DELETED_PARENT,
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
    conditions.push(CONTAINS_WORD);
    parameters.push(word, siteId, word);
  }
  return {
    clauses: `FROM summaries ${getIndexHint(filter)} WHERE ${conditions.join(" AND ")}`,
    parameters,
  };
}

export function createSummaryReader(
  database: Database,
  reader: SiteReader,
  refreshMutex: Mutex,
): SummaryReader {
  async function selectRows<Row>(
    filter: SummaryFilter,
    buildStatement: (clauses: string) => string,
  ) {
    await refreshSummaries(database, reader, refreshMutex, filter);
    if (filter.searchText) {
      await refreshSummaries(database, reader, refreshMutex, {
        types: ["machine"],
      });
    }
    const { clauses, parameters } = buildSummaryFilter(reader.site.id, filter);
    return database.read((sql) =>
      sql.getAllAsync<Row>(buildStatement(clauses), parameters),
    );
  }

  return {
    async listSummaries<Detail>(query: SummaryQuery) {
      const direction = query.order === "oldest" ? "ASC" : "DESC";
      const rows = await selectRows<StoredSummary>(
        query,
        (clauses) =>
          `SELECT id, summary ${clauses} ORDER BY updated_at ${direction} LIMIT ${query.limit ?? NO_LIMIT}`,
      );
      return (await readSummaries(reader, rows)) as RecordSummary<Detail>[];
    },

    async countSummaries(filter) {
      const [row] = await selectRows<{ summaryCount: number }>(
        filter,
        (clauses) => `SELECT count(*) AS summaryCount ${clauses}`,
      );
      return row?.summaryCount ?? 0;
    },

    async countOpenSummaries(types) {
      await refreshSummaries(database, reader, refreshMutex, { types });
      const openStatuses = types.flatMap((type) =>
        listOpenStatuses(type).map((status) => [type, status]),
      );
      const rows = await database.read((sql) =>
        sql.getAllAsync<{ type: RootType; openCount: number }>(
          `SELECT summaries.type, count(*) AS openCount
           FROM json_each(?) AS open
           CROSS JOIN summaries INDEXED BY summaries_by_status ON summaries.site_id = ?
             AND summaries.type = open.value ->> 0 AND summaries.status = open.value ->> 1
           WHERE ${HAS_NO_DELETED_PARENT} GROUP BY summaries.type`,
          [JSON.stringify(openStatuses), reader.site.id],
        ),
      );
      return Object.fromEntries(rows.map((row) => [row.type, row.openCount]));
    },
  };
}
