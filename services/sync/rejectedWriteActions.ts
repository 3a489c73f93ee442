import { selectRecordsById } from "@/services/database/recordRows";
import type { Sharing } from "@/services/types";
import { isRecordOfType } from "@/utils/recordTree";

import { deleteRejectedWrites, type RejectedWrite } from "./rejectedWriteRows";
import type { AccountContext } from "./types";

type Storage = Pick<AccountContext, "database" | "files">;

/** Shares the records as one JSON file, with their photos as data URIs. */
export async function shareRejectedWrites(
  { files }: Storage,
  sharing: Sharing,
  writes: RejectedWrite[],
): Promise<void> {
  const entries = [];
  for (const { record, code, rejectedAt, siteName } of writes) {
    const hasFile =
      isRecordOfType(record, "attachment") && (await files.hasFile(record));
    const file = hasFile ? await files.readDataUri(record) : undefined;
    entries.push({ siteName, reason: code, rejectedAt, record, file });
  }
  await sharing.shareFile({
    fileName: "Taktwell unsent work.json",
    fileType: "json",
    content: { text: JSON.stringify(entries, null, 2) },
  });
}

/** Also deletes the files that no stored attachment refers to. */
export async function discardRejectedWrites(
  { database, files }: Storage,
  siteId: string,
  writes: RejectedWrite[],
): Promise<void> {
  const records = writes.map(({ record }) => record);
  const storedRecords = await database.transact(async (sql) => {
    await deleteRejectedWrites(sql, writes);
    return selectRecordsById(
      sql,
      siteId,
      records.map(({ id }) => id),
    );
  });
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  await files.deleteFiles(records.filter(({ id }) => !storedIds.has(id)));
}
