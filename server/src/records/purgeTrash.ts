import { TRASH_RETENTION_MS } from "@taktwell/domain";
import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Transaction } from "../database/connectDatabase";
import { records } from "../database/tables/records";
import type { Dependencies } from "../dependencies";
import { bindUuids, loadSubtreeIds } from "./recordSql";
import { deleteOrphanedMedia } from "../media/deleteOrphanedMedia";
import { incrementSiteVersion } from "../sites/incrementSiteVersion";

function matchExpiredRecords(now: Date): SQL {
  return sql`deleted_at <= ${new Date(now.getTime() - TRASH_RETENTION_MS)} and data is not null`;
}

async function purgeSite(
  transaction: Transaction,
  siteId: string,
  now: Date,
): Promise<void> {
  const siteVersion = await incrementSiteVersion(transaction, siteId, {
    versionCount: 0,
  });
  // Selected again under the lock, because a record may have been restored meanwhile.
  const expiredRecords = await transaction
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.siteId, siteId), matchExpiredRecords(now)));
  const subtreeIds = await loadSubtreeIds(
    transaction,
    siteId,
    expiredRecords.map(({ id }) => id),
  );
  const erasedIds = bindUuids(subtreeIds);
  await transaction.execute(sql`
    update records
    set data = null, deleted_at = coalesce(deleted_at, ${now}), version = ${siteVersion} + erased.position
    from unnest(${erasedIds}) with ordinality as erased(id, position)
    where records.site_id = ${siteId} and records.id = erased.id and data is not null`);
  await incrementSiteVersion(transaction, siteId, {
    versionCount: subtreeIds.length,
  });
  await transaction.execute(
    sql`delete from record_writes where site_id = ${siteId} and record_id = any(${erasedIds})`,
  );
  await transaction.execute(sql`
    update media set site_id = null
    where site_id = ${siteId} and (attachment_id = any(${erasedIds}) or record_id = any(${erasedIds}))`);
}

/** Erases records that have been in the trash for 30 days, and leaves tombstones. */
export async function purgeTrash(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getTime();
  const expiredSites = await database
    .selectDistinct({ siteId: records.siteId })
    .from(records)
    .where(matchExpiredRecords(now));
  for (const { siteId } of expiredSites) {
    await database.transaction((transaction) =>
      purgeSite(transaction, siteId, now),
    );
  }
  await deleteOrphanedMedia(dependencies);
}
