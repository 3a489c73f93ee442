import { MAX_BATCH_BYTES } from "@taktwell/domain";

import type { SqlConnection } from "@/services/types";

import { MAX_QUEUE_LENGTH } from "./openWriteQueue";
import {
  type PendingWrite,
  type RecordWrite,
  selectPendingIds,
  selectPendingWrites,
  upsertPendingWrites,
} from "./pendingWriteRows";
import { selectPullState } from "./pullStateRows";
import type { SiteContext } from "./types";

// A UTF-16 code unit takes at most 3 bytes in UTF-8; the rest is margin.
const MAX_BATCH_LENGTH = MAX_BATCH_BYTES / 4;

function buildWrite(
  { record, base, seenCursor }: PendingWrite,
  writeId: string,
): RecordWrite {
  const { type, id, parentId, createdAt, updatedAt, deletedAt, data } = record;
  return {
    type,
    id,
    parentId,
    writeId,
    base,
    createdAt,
    updatedAt,
    deletedAt,
    data,
    seenCursor: seenCursor ?? undefined,
  };
}

/** Stores each write as `sentWrite` before it is sent, so that a resend is identical. */
async function storeSentWrites(
  sql: SqlConnection,
  { siteId, services }: SiteContext,
  pendingWrites: Iterable<PendingWrite>,
): Promise<RecordWrite[]> {
  const writes: RecordWrite[] = [];
  const newlySentWrites: PendingWrite[] = [];
  let batchLength = 0;
  for (const pending of pendingWrites) {
    const sentWrite =
      pending.sentWrite ?? buildWrite(pending, services.hashing.createUuid());
    batchLength += JSON.stringify(sentWrite).length;
    if (writes.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    writes.push(sentWrite);
    if (!pending.sentWrite) newlySentWrites.push({ ...pending, sentWrite });
  }
  await upsertPendingWrites(sql, siteId, newlySentWrites);
  return writes;
}

/** Returns the next writes of the queue, and drops the entries that have no pending edit. */
export function prepareBatch(
  context: SiteContext,
  maxCount: number,
  excludedIds: Set<string>,
): Promise<RecordWrite[]> {
  const { database, siteId, queue } = context;
  return database.transactWithoutFsync(async (sql) => {
    if ((await selectPullState(sql, siteId)).recovery) return [];
    for (;;) {
      if (queue.peekIds(1, excludedIds).length === 0) {
        const limit = MAX_QUEUE_LENGTH;
        await queue.appendIds(await selectPendingIds(sql, siteId, { limit }));
      }
      const ids = queue.peekIds(maxCount, excludedIds);
      const pendingById = await selectPendingWrites(sql, siteId, ids);
      await queue.removeIds(ids.filter((id) => !pendingById.has(id)));
      if (pendingById.size > 0 || ids.length === 0) {
        return storeSentWrites(sql, context, pendingById.values());
      }
    }
  });
}

/** Returns a batch of one, for a write that has failed before. */
export function prepareSingleWrite(
  context: SiteContext,
  id: string,
): Promise<RecordWrite[]> {
  return context.database.transact(async (sql) => {
    const pendingById = await selectPendingWrites(sql, context.siteId, [id]);
    return storeSentWrites(sql, context, pendingById.values());
  });
}
