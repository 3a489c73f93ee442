import {
  selectRecords,
  selectRecordsById,
  upsertRecords,
} from "@/services/database/recordRows";
import { selectSite, upsertSite } from "@/services/database/siteRows";
import { markSummariesStale } from "@/services/database/summaries/staleSummaries";
import { insertUploads, selectAttachments } from "@/services/media/uploadRows";
import {
  createPendingWrite,
  upsertPendingWrites,
} from "@/services/sync/pendingWriteRows";
import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";

import type { Workspace } from "./types";

const PAGE_SIZE = 2000;

type Storage = Pick<Workspace, "database" | "files">;

async function copyFiles(siteId: string, source: Storage, target: Storage) {
  const { fileStore } = source.files;
  const attachments = await source.database.read((sql) =>
    selectAttachments(sql, siteId),
  );
  for (const attachment of attachments) {
    if (!(await source.files.hasFile(attachment))) continue;
    const bytes = await fileStore.readBytes(source.files.getPath(attachment));
    await fileStore.writeBytes(target.files.getPath(attachment), bytes);
  }
}

/** Skips what an interrupted move has already copied. */
async function queueRecords(
  sql: SqlConnection,
  siteId: string,
  page: SiteRecord[],
): Promise<void> {
  const ids = page.map(({ id }) => id);
  const copies = await selectRecordsById(sql, siteId, ids);
  const copiedAtById = new Map(copies.map((copy) => [copy.id, copy.updatedAt]));
  const records = page.filter(
    ({ id, updatedAt }) => updatedAt > (copiedAtById.get(id) ?? ""),
  );
  await upsertRecords(sql, records);
  const writes = records.map((record) => createPendingWrite(record));
  await upsertPendingWrites(sql, siteId, writes);
  await insertUploads(sql, siteId, records);
  await markSummariesStale(sql, siteId, records);
}

/**
 * Copies a local-only site into an account's workspace as unsent work, in one
 * transaction there. Returns the shared site, or null if `source` does not have it.
 */
export async function copySite(
  siteId: string,
  source: Storage,
  target: Storage,
): Promise<Site | null> {
  const stored = await source.database.read((sql) => selectSite(sql, siteId));
  if (!stored) return null;
  await copyFiles(siteId, source, target);

  const site = { ...stored.site, isShared: true };
  await target.database.transact(async (sql) => {
    if (!(await selectSite(sql, siteId))) {
      await upsertSite(sql, { ...stored, site });
    }
    let lastId: string | undefined = "";
    while (lastId !== undefined) {
      const parameters: string[] = [siteId, lastId];
      const page: SiteRecord[] = await source.database.read((sourceSql) =>
        selectRecords(
          sourceSql,
          `FROM records AS record WHERE +record.site_id = ? AND record.id > ?
           ORDER BY record.id LIMIT ${PAGE_SIZE}`,
          parameters,
        ),
      );
      await queueRecords(sql, siteId, page);
      lastId = page.at(-1)?.id;
    }
  });
  return site;
}
