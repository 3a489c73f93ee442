import { DomainError, type RecordContent } from "@taktwell/domain";

import { combineBases } from "@/services/database/applyEdit";
import { selectSite } from "@/services/database/siteRows";
import type { EditedRecord } from "@/services/database/writeRecords";
import { insertUploads } from "@/services/media/uploadRows";
import type { SqlConnection } from "@/services/types";

import {
  createPendingWrite,
  type PendingWrite,
  selectPendingWrites,
  upsertPendingWrites,
} from "./pendingWriteRows";
import { selectPullState } from "./pullStateRows";
import type { SiteContext } from "./types";

function getBase(
  { previous, baseData }: EditedRecord,
  pending: PendingWrite | undefined,
): RecordContent | null {
  if (!previous || !baseData) return null;
  if (!pending) return { data: baseData, deletedAt: previous.deletedAt };
  return (
    pending.base && {
      ...pending.base,
      data: combineBases(pending.base.data, previous.data, baseData),
    }
  );
}

/**
 * Queues edited records in the transaction that stores them. The queue is
 * written before the commit, so a crash leaves at most an entry with no edit.
 */
export async function trackEdits(
  sql: SqlConnection,
  { siteId, queue }: SiteContext,
  editedRecords: EditedRecord[],
): Promise<void> {
  if (!(await selectSite(sql, siteId))) {
    throw new DomainError("not_found", `siteId ${siteId} matches no site`);
  }
  const ids = editedRecords.map(({ record }) => record.id);
  await queue.appendIds(ids);

  const { cursor } = await selectPullState(sql, siteId);
  const pendingById = await selectPendingWrites(sql, siteId, ids);
  const writes = editedRecords.map((edited) => {
    const { record, previous = null } = edited;
    const pending = pendingById.get(record.id);
    return createPendingWrite(record, {
      serverCopy: previous,
      ...pending,
      base: getBase(edited, pending),
      seenCursor: record.deletedAt ? (pending?.seenCursor ?? cursor) : null,
    });
  });
  await upsertPendingWrites(sql, siteId, writes);

  const newRecords = editedRecords.flatMap(({ record, previous }) =>
    previous ? [] : record,
  );
  await insertUploads(sql, siteId, newRecords);
}
