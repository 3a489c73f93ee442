import { RECORD_JSON, selectRecords } from "@/services/database/recordRows";
import { runForRows } from "@/services/database/runForRows";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import type { Attachment } from "./createMediaFiles";

/** A file that the server does not have yet. */
export interface PendingUpload {
  attachment: Attachment;
  parentType: string | null;
  /** The server may still have the file: it was restored from a backup. */
  isResend: boolean;
  /** Set when the upload failed permanently; only Retry starts it again. */
  errorCode: string | null;
}

/** Includes deleted attachments. */
export function selectAttachments(
  sql: SqlConnection,
  siteId: string,
): Promise<Attachment[]> {
  return selectRecords<"attachment">(
    sql,
    "FROM records AS record WHERE record.site_id = ? AND record.type = 'attachment'",
    [siteId],
  );
}

/** Schedules the upload of each attachment among `records`, also of one that has failed. */
export function insertUploads(
  sql: SqlConnection,
  siteId: string,
  records: SiteRecord[],
): Promise<void> {
  return runForRows(
    sql,
    "INSERT OR REPLACE INTO pending_uploads (site_id, id) SELECT ?2, value FROM json_each(?1)",
    records.flatMap(({ id, type }) => (type === "attachment" ? id : [])),
    [siteId],
  );
}

/** Oldest first, those with the fewest failed attempts before the others. */
export async function selectUploads(
  sql: SqlConnection,
  siteId: string,
): Promise<PendingUpload[]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT json_object(
       'attachment', ${RECORD_JSON}, 'parentType', parent.type, 'errorCode', upload.error_code,
       'isResend', json(iif(upload.is_resend, 'true', 'false'))
     ) AS json
     FROM pending_uploads AS upload
     CROSS JOIN records AS record ON record.id = upload.id AND record.site_id = upload.site_id
     LEFT JOIN records AS parent ON parent.id = record.parent_id AND parent.site_id = record.site_id
     WHERE upload.site_id = ? ORDER BY upload.failure_count, upload.rowid`,
    [siteId],
  );
  return rows.map(({ json }) => JSON.parse(json) as PendingUpload);
}

/** A null `errorCode` leaves the upload waiting, behind the others. */
export async function markUploadFailed(
  sql: SqlConnection,
  { siteId, id }: Attachment,
  errorCode: string | null,
): Promise<void> {
  await sql.runAsync(
    "UPDATE pending_uploads SET error_code = ?, failure_count = failure_count + 1 WHERE site_id = ? AND id = ?",
    [errorCode, siteId, id],
  );
}

export function deleteUploads(
  sql: SqlConnection,
  siteId: string,
  ids: string[],
): Promise<void> {
  return runForRows(
    sql,
    "DELETE FROM pending_uploads WHERE site_id = ?2 AND id IN (SELECT value FROM json_each(?1))",
    ids,
    [siteId],
  );
}
