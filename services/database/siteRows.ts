import { toStorableJson } from "@taktwell/domain";

import type { SqlConnection } from "@/services/types";
import type { Member, Site } from "@/types/sites";

import { markSiteSummariesStale } from "./summaries/staleSummaries";

export interface StoredSite {
  site: Site;
  members: Member[];
}

export async function selectSites(sql: SqlConnection): Promise<StoredSite[]> {
  const rows = await sql.getAllAsync<{ site: string; members: string }>(
    "SELECT site, members FROM sites ORDER BY site ->> 'name' COLLATE NOCASE",
    [],
  );
  return rows.map((row) => ({
    site: JSON.parse(row.site) as Site,
    members: JSON.parse(row.members) as Member[],
  }));
}

export async function selectSite(
  sql: SqlConnection,
  siteId: string,
): Promise<StoredSite | null> {
  const sites = await selectSites(sql);
  return sites.find(({ site }) => site.id === siteId) ?? null;
}

export async function upsertSite(
  sql: SqlConnection,
  { site, members }: StoredSite,
): Promise<void> {
  const previous = await selectSite(sql, site.id);
  await sql.runAsync(
    `INSERT INTO sites (id, site, members) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET site = excluded.site, members = excluded.members`,
    [site.id, toStorableJson(site), toStorableJson(members)],
  );
  if (previous && previous.site.rpnThreshold !== site.rpnThreshold) {
    await markSiteSummariesStale(sql, site.id, "fmea");
  }
}

const SITE_TABLES = [
  "records",
  "summaries",
  "summary_links",
  "stale_summaries",
  "pending_writes",
  "pending_uploads",
  "pull_states",
];

/** Erases the site and everything in it, except its rejected writes. */
export async function eraseSite(
  sql: SqlConnection,
  siteId: string,
): Promise<void> {
  for (const table of SITE_TABLES) {
    await sql.runAsync(`DELETE FROM ${table} WHERE site_id = ?`, [siteId]);
  }
  await sql.runAsync("DELETE FROM sites WHERE id = ?", [siteId]);
}
