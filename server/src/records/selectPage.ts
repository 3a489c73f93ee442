import { sql } from "drizzle-orm";

import { envelopeSql } from "./recordSql";
import { cachePerDatabase } from "../database/cachePerDatabase";
import type { Database } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";

const MAX_PAGE_RECORD_COUNT = 5000;
/** A page ends with the record whose data reaches this size. */
const PAGE_DATA_BYTES = 2 * 1024 * 1024;

// A prepared plan can use the partial index only if `version > 0` is literal.
const isInRange = sql`site_id = ${sql.placeholder("siteId")} and version > 0
  and version > ${sql.placeholder("sinceVersion")} and version <= ${sql.placeholder("siteVersion")}`;

const getPageStatement = cachePerDatabase((database) =>
  database
    .select({
      recordsJson: sql<string>`records_json`,
      lastVersion: sql<string | null>`last_version`,
      remainingCount: sql<number>`(
        select count(*)::integer from records where ${isInRange} and version > last_version)`,
    })
    .from(
      sql`(
        select coalesce(string_agg(${envelopeSql}::text, ',' order by version), '') as records_json,
          max(version) as last_version
        from (
          select *, sum(byte_count) over (order by version rows unbounded preceding) as total_bytes
          from records where ${isInRange}
          order by version limit ${sql.raw(String(MAX_PAGE_RECORD_COUNT))}
        ) candidates
        where total_bytes - byte_count < ${PAGE_DATA_BYTES}
      ) page`,
    )
    .prepare("changes_page"),
);

interface Page {
  recordsJson: string;
  lastVersion: string | null;
  remainingCount: number;
}

/** A commit wakes all polls of its site, which then ask for the same page. */
const getRunningQueries = cachePerDatabase(
  () => new Map<string, Promise<Page>>(),
);

/**
 * PostgreSQL serializes the records, so that no row is parsed in this process.
 * `siteVersion` must have committed, and the caller must be a member of the site.
 */
export function selectPage(
  database: Database,
  siteId: string,
  sinceVersion: number,
  siteVersion: number,
): Promise<Page> {
  const runningQueries = getRunningQueries(database);
  const key = `${siteId}/${sinceVersion}/${siteVersion}`;
  const query =
    runningQueries.get(key) ??
    getPageStatement(database)
      .execute({ siteId, sinceVersion, siteVersion })
      .then(requireRow)
      .finally(() => runningQueries.delete(key));
  runningQueries.set(key, query);
  return query;
}
