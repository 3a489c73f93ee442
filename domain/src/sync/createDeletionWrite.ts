import type { IncomingWrite, StoredRecord, WriteContext } from "./types";

/** The write for `DELETE /records/:type/:id`, whose caller is taken to have seen everything. */
export function createDeletionWrite(
  { type, id, parentId, createdAt, deletedAt, data }: StoredRecord,
  { serverTime, createUuid }: WriteContext,
): IncomingWrite {
  return {
    type,
    id,
    parentId,
    writeId: createUuid(),
    base: data && { data, deletedAt },
    createdAt,
    updatedAt: serverTime,
    deletedAt: serverTime,
    data: data ?? {},
  };
}
