import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import { selectRecords } from "./recordRows";

function buildEndQuery(end: "source" | "target"): string {
  return `SELECT rowid FROM records INDEXED BY links_by_${end}
    WHERE type = 'link' AND data ->> '$.${end}.id' IN (SELECT value FROM json_each(?1))`;
}

/** Returns the links with an end in `rootIds`, oldest first, without deleted links. */
export function selectLinks(
  sql: SqlConnection,
  siteId: string,
  rootIds: string[],
): Promise<SiteRecord<"link">[]> {
  return selectRecords<"link">(
    sql,
    `FROM records AS record NOT INDEXED
     WHERE record.rowid IN (${buildEndQuery("source")} UNION ${buildEndQuery("target")})
       AND record.site_id = ?2 AND record.deleted_at IS NULL
     ORDER BY record.created_at, record.id`,
    [JSON.stringify(rootIds), siteId],
  );
}
