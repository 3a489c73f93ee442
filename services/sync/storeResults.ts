import type { SqlConnection } from "@/services/types";
import { getCurrentInstant } from "@/utils/dates";

import {
  deletePendingWrites,
  type PendingWrite,
  type RecordWrite,
  selectPendingWrites,
  type ServerRecord,
  upsertPendingWrites,
} from "./pendingWriteRows";
import { insertRejections, type Rejection } from "./rejectedWriteRows";
import { settleWrite, type WriteResult } from "./settleWrite";
import { storeServerRecords, storeVersions } from "./storeServerRecords";
import type { SiteContext } from "./types";

const CONFLICT_STATUS = 409;

const ENVELOPE_FIELDS = [
  "createdAt",
  "createdBy",
  "updatedAt",
  "updatedBy",
  "deletedAt",
] as const;

/** Another key order counts as a difference, which only stores the record again. */
function isEqualExceptVersion(
  left: ServerRecord,
  right: ServerRecord,
): boolean {
  return (
    ENVELOPE_FIELDS.every((field) => left[field] === right[field]) &&
    JSON.stringify(left.data) === JSON.stringify(right.data)
  );
}

async function settleBatch(
  sql: SqlConnection,
  { siteId, clock }: SiteContext,
  writes: RecordWrite[],
  results: WriteResult[],
) {
  const ids = writes.map(({ id }) => id);
  const pendingById = await selectPendingWrites(sql, siteId, ids);
  const rejectedAt = getCurrentInstant(clock);
  const remainingWrites: PendingWrite[] = [];
  const unchangedRecords: ServerRecord[] = [];
  const changedRecords: ServerRecord[] = [];
  const rejections: Rejection[] = [];

  for (const [index, write] of writes.entries()) {
    const pending = pendingById.get(write.id);
    const result = results[index];
    // A recovery from a restored backup may have replaced the write meanwhile.
    if (!result || pending?.sentWrite?.writeId !== write.writeId) continue;
    const settlement = settleWrite(pending, write, result);
    if (settlement.kind === "pending") {
      remainingWrites.push(settlement.pending);
      continue;
    }
    const { record, base } = pending;
    const isUnchanged = isEqualExceptVersion(settlement.record, record);
    (isUnchanged ? unchangedRecords : changedRecords).push(settlement.record);
    if (settlement.kind === "rejected") {
      rejections.push({ record, base, ...settlement.error, rejectedAt });
    }
  }

  const settledIds = [...unchangedRecords, ...changedRecords].map(
    ({ id }) => id,
  );
  await upsertPendingWrites(sql, siteId, remainingWrites);
  await deletePendingWrites(sql, siteId, settledIds);
  await insertRejections(sql, rejections);
  await storeVersions(sql, siteId, unchangedRecords);
  return {
    change: await storeServerRecords(sql, siteId, changedRecords),
    settledIds,
    rejections,
    failedIds: remainingWrites.flatMap(({ record, failureCount }) =>
      failureCount > 0 ? record.id : [],
    ),
  };
}

/** Stores the answers to one batch. Returns the ids on which the server failed. */
export async function storeResults(
  context: SiteContext,
  writes: RecordWrite[],
  results: WriteResult[],
): Promise<string[]> {
  const { database, siteId, queue, listeners } = context;
  const { change, settledIds, rejections, failedIds } =
    await database.transactWithoutFsync((sql) =>
      settleBatch(sql, context, writes, results),
    );
  // Dequeuing follows the commit, and skips a record that was edited in between.
  await database.read(async (sql) => {
    const pendingById = await selectPendingWrites(sql, siteId, settledIds);
    await queue.removeIds(settledIds.filter((id) => !pendingById.has(id)));
  });

  if (change.types.length > 0) listeners.onRecordsChanged(change);
  const [rejection] = rejections;
  if (rejection) {
    listeners.onNotice({ kind: "rejection", siteId, code: rejection.code });
  } else if (
    results.some(({ status, record }) => status === CONFLICT_STATUS && record)
  ) {
    listeners.onNotice({ kind: "conflict", siteId });
  }
  context.reportStatus();
  return failedIds;
}
