import { eraseSite, selectSite } from "@/services/database/siteRows";
import { selectAttachments, selectUploads } from "@/services/media/uploadRows";
import type { SqlConnection } from "@/services/types";
import { getCurrentInstant } from "@/utils/dates";

import {
  createPendingWrite,
  selectPendingIds,
  selectPendingWrites,
} from "./pendingWriteRows";
import { insertRejections, selectRejectedWrites } from "./rejectedWriteRows";
import type { SiteContext } from "./types";

/** Moves unsent records and files to the rejected writes, which outlive the site. */
async function rejectUnsentWork(
  sql: SqlConnection,
  { siteId, clock }: SiteContext,
  siteName: string,
): Promise<void> {
  const pendingIds = await selectPendingIds(sql, siteId);
  const writeById = await selectPendingWrites(sql, siteId, pendingIds);
  for (const { attachment } of await selectUploads(sql, siteId)) {
    if (writeById.has(attachment.id)) continue;
    writeById.set(attachment.id, createPendingWrite(attachment));
  }
  await insertRejections(
    sql,
    [...writeById.values()].map(({ record, base }) => ({
      record,
      base,
      code: "site_removed",
      message: `the account is no longer a member of site ${siteId}`,
      rejectedAt: getCurrentInstant(clock),
    })),
  );
  await sql.runAsync(
    "UPDATE rejected_writes SET rejection = json_set(rejection, '$.siteName', ?) WHERE site_id = ?",
    [siteName, siteId],
  );
}

/** Erases a site that the account can no longer reach, and keeps its unsent work. */
export async function dropSite(context: SiteContext): Promise<void> {
  const { database, siteId, queue, files, listeners } = context;
  const dropped = await database.transact(async (sql) => {
    const stored = await selectSite(sql, siteId);
    if (!stored) return null;
    const attachments = await selectAttachments(sql, siteId);
    await rejectUnsentWork(sql, context, stored.site.name);
    await eraseSite(sql, siteId);
    await queue.removeIds(queue.peekIds(Infinity));
    const rejections = await selectRejectedWrites(sql, siteId);
    const unsentIds = new Set(rejections.map(({ record }) => record.id));
    return { siteName: stored.site.name, attachments, unsentIds };
  });
  if (!dropped) return;
  const { siteName, attachments, unsentIds } = dropped;
  listeners.onNotice({
    kind: "site_removed",
    siteName,
    unsentCount: unsentIds.size,
  });
  listeners.onSitesChanged();
  await files.deleteFiles(attachments.filter(({ id }) => !unsentIds.has(id)));
}
