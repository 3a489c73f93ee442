import type { RecordEdit } from "@/services/database/applyEdit";
import { selectRecordsById } from "@/services/database/recordRows";
import { insertUploads } from "@/services/media/uploadRows";

import {
  createPendingWrite,
  selectPendingWrites,
  upsertPendingWrites,
} from "./pendingWriteRows";
import { deleteRejectedWrites, type RejectedWrite } from "./rejectedWriteRows";
import { storeServerRecords } from "./storeServerRecords";
import type { SiteContext } from "./types";

function listRepeatedEdits({ record, base }: RejectedWrite): RecordEdit[] {
  const { id, data, deletedAt } = record;
  const edits: RecordEdit[] = [
    { kind: "update", id, seenData: base?.data ?? {}, editedData: data },
  ];
  if ((deletedAt === null) !== !base?.deletedAt) {
    edits.push({ kind: deletedAt ? "delete" : "restore", id });
  }
  return edits;
}

/** Stores again, as new records, those that the server never had. */
function requeueNewRecords(
  { database, siteId }: SiteContext,
  writes: RejectedWrite[],
) {
  return database.transact(async (sql) => {
    const ids = writes.map(({ record }) => record.id);
    const pendingById = await selectPendingWrites(sql, siteId, ids);
    const storedRecords = await selectRecordsById(sql, siteId, ids);
    const existingIds = new Set(
      storedRecords.flatMap(({ id, version }) =>
        version > 0 || pendingById.has(id) ? id : [],
      ),
    );
    const records = writes.flatMap(({ record }) =>
      existingIds.has(record.id) ? [] : { ...record, version: 0 },
    );
    const pendingWrites = records.map((record) => createPendingWrite(record));
    await upsertPendingWrites(sql, siteId, pendingWrites);
    const unsentFiles = writes.flatMap(({ record, base }) =>
      base ? [] : record,
    );
    await insertUploads(sql, siteId, unsentFiles);
    return {
      change: await storeServerRecords(sql, siteId, records),
      existingIds,
    };
  });
}

/** Repeats each rejected change on the current record. The rejections are deleted last, so a crash loses nothing. */
export async function resendRejectedWrites(
  context: SiteContext,
  writes: RejectedWrite[],
  writeRecords: (edits: RecordEdit[]) => Promise<void>,
): Promise<void> {
  const { change, existingIds } = await requeueNewRecords(context, writes);
  context.listeners.onRecordsChanged(change);
  await writeRecords(
    writes
      .filter(({ record }) => existingIds.has(record.id))
      .flatMap(listRepeatedEdits),
  );
  await context.database.transact((sql) => deleteRejectedWrites(sql, writes));
  context.reportStatus();
}
