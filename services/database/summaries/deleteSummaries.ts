import type { SqlConnection } from "@/services/types";

export async function deleteSummaries(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<void> {
  await sql.runAsync(
    "DELETE FROM summaries WHERE id IN (SELECT value FROM json_each(?)) AND +site_id = ?",
    [JSON.stringify(ids), siteId],
  );
}
