import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import { HAS_NO_DELETED_ANCESTOR } from "./recordQuery";
import { selectRecords } from "./recordRows";

/** The first two conditions repeat those of the partial index, which SQLite requires. */
export function selectLiveShiftLogs(
  sql: SqlConnection,
  siteId: string,
): Promise<SiteRecord<"shift_log">[]> {
  return selectRecords<"shift_log">(
    sql,
    `FROM records AS record INDEXED BY live_shift_logs
     WHERE record.type = 'shift_log' AND record.data ->> '$.state' != 'closed'
       AND record.site_id = ? AND record.deleted_at IS NULL AND ${HAS_NO_DELETED_ANCESTOR}
     ORDER BY record.sort_key, record.id`,
    [siteId],
  );
}
