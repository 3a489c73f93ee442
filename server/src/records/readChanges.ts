import { formatCursor, parseCursor } from "@taktwell/domain";
import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Queryable } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";
import { listMembers, toSite } from "../sites/siteResponses";

import { loadFeedState } from "./loadFeedState";
import { envelopeSql } from "./recordSql";
import type { SiteCaller } from "./runWriteBatch";
import type { changesResponseSchema } from "./syncSchemas";

const MAX_PAGE_RECORD_COUNT = 5000;
/** A page ends with the record whose data reaches this size. */
const PAGE_DATA_BYTES = 2 * 1024 * 1024;

export interface ChangesPage {
  /** The response body. */
  json: string;
  isEmpty: boolean;
}

/** PostgreSQL serializes the records, so that no row is parsed in this process. */
async function selectPage(
  database: Queryable,
  siteId: string,
  sinceVersion: number,
  siteVersion: number,
) {
  const { rows } = await database.execute<{
    recordsJson: string;
    lastVersion: string | null;
    remainingCount: number;
  }>(sql`
    with page as (
      select coalesce(string_agg(${envelopeSql}::text, ',' order by version), '') as "recordsJson",
        max(version) as "lastVersion"
      from (
        select *, sum(byte_count) over (order by version rows unbounded preceding) as total_bytes
        from records
        where site_id = ${siteId} and version > ${sinceVersion} and version <= ${siteVersion}
        order by version limit ${MAX_PAGE_RECORD_COUNT}
      ) candidates
      where total_bytes - byte_count < ${PAGE_DATA_BYTES}
    )
    select *, (
      select count(*)::integer from records
      where site_id = ${siteId} and version > ${sinceVersion} and version <= ${siteVersion}
        and version > "lastVersion"
    ) as "remainingCount" from page`);
  return requireRow(rows);
}

function getSinceVersion(
  since: string | undefined,
  epoch: string,
  siteVersion: number,
): number {
  if (!since) return 0;
  const cursor = parseCursor(since);
  if (cursor?.epoch === epoch && cursor.version <= siteVersion)
    return cursor.version;
  throw new ApiError(
    "cursor_reset",
    `since "${since}" is not a cursor of the current database; pull without since`,
  );
}

export async function readChanges(
  { database, clock }: Dependencies,
  caller: SiteCaller,
  since: string | undefined,
): Promise<ChangesPage> {
  // Everything up to site.version has committed. A record that changes after this
  // read moves above it, and is therefore after the returned cursor.
  const { site, member, epoch } = await loadFeedState(database, caller);
  const sinceVersion = getSinceVersion(since, epoch, site.version);
  const { recordsJson, lastVersion, remainingCount } =
    sinceVersion === site.version
      ? { recordsJson: "", lastVersion: null, remainingCount: 0 }
      : await selectPage(database, site.id, sinceVersion, site.version);
  const hasMore = remainingCount > 0;
  const hasSettings = !since || site.settingsVersion > sinceVersion;
  const metadata: Omit<z.infer<typeof changesResponseSchema>, "records"> = {
    site: hasSettings ? toSite(site, member) : undefined,
    members: hasSettings ? await listMembers(database, site.id) : undefined,
    cursor: formatCursor({
      epoch,
      version: hasMore ? Number(lastVersion) : site.version,
    }),
    hasMore,
    remainingCount,
    serverTime: clock.getTime().toISOString(),
  };
  return {
    json: `{"records":[${recordsJson}],${JSON.stringify(metadata).slice(1)}`,
    isEmpty: recordsJson === "" && !hasSettings,
  };
}
