import type { IncomingWrite, WriteResult } from "@taktwell/domain";

export type MinimalResult = WriteResult | { status: number; version: number };

/** Replaces `record` by its version when the sender can rebuild it from `write` and `memberId`. */
export function minimizeResult(
  result: WriteResult,
  write: IncomingWrite,
  memberId: string,
): MinimalResult {
  const { status, record } = result;
  // Sanitizing or merging yields a new `data` object, so identity means unchanged.
  const isStoredAsSent =
    record?.data === write.data &&
    record.createdAt === write.createdAt &&
    record.updatedAt === write.updatedAt &&
    record.deletedAt === write.deletedAt &&
    record.createdBy === memberId &&
    record.updatedBy === memberId;
  return status === 200 && isStoredAsSent
    ? { status, version: record.version }
    : result;
}
