import type {
  AcceptedStatus,
  RecordReader,
  StoredRecord,
  WriteDecision,
  WriteLogEntry,
} from "@taktwell/domain";
import { sql, type SQL } from "drizzle-orm";

import { bindUuids, loadRecords, loadSubtreeIds } from "./recordSql";
import { saveBatch } from "./saveBatch";
import type { Transaction } from "../database/connectDatabase";

export interface WriteReference {
  id: string;
  parentId: string | null;
  writeId: string;
}

/**
 * Reads and buffers the changes of one batch, so that a batch takes a few
 * statements however many writes it has. The transaction must hold the site's row lock.
 */
export function createBatchStore(transaction: Transaction, siteId: string) {
  /** Null marks an id that is known to be absent. */
  const recordsById = new Map<string, StoredRecord | null>();
  const statusByWriteKey = new Map<string, AcceptedStatus>();
  const changedRecords = new Map<string, StoredRecord>();
  const logEntries: WriteLogEntry[] = [];

  async function cacheRecords(condition: SQL): Promise<void> {
    for (const record of await loadRecords(transaction, siteId, condition)) {
      if (!recordsById.has(record.id)) recordsById.set(record.id, record);
    }
  }

  /** Loads `ids` and their ancestors, with one statement per generation. */
  async function cacheWithAncestors(ids: string[]): Promise<void> {
    const missingIds = [...new Set(ids)].filter((id) => !recordsById.has(id));
    if (missingIds.length === 0) return;
    await cacheRecords(sql`id = any(${bindUuids(missingIds)})`);
    for (const id of missingIds) {
      if (!recordsById.has(id)) recordsById.set(id, null);
    }
    await cacheWithAncestors(
      missingIds.flatMap((id) => recordsById.get(id)?.parentId ?? []),
    );
  }

  function listCachedRecords(): StoredRecord[] {
    return [...recordsById.values()].filter((record) => record !== null);
  }

  async function getDescendants(id: string): Promise<StoredRecord[]> {
    // An unsaved record can link the subtree to children that arrived before it.
    const rootIds = [id, ...changedRecords.keys()].filter((rootId) =>
      isInSubtree(rootId, id),
    );
    await cacheWithAncestors(
      await loadSubtreeIds(transaction, siteId, rootIds),
    );
    return listCachedRecords().filter((record) =>
      isInSubtree(record.parentId, id),
    );
  }

  function isInSubtree(id: string | null | undefined, rootId: string): boolean {
    let currentId = id;
    while (currentId && currentId !== rootId) {
      currentId = recordsById.get(currentId)?.parentId;
    }
    return currentId === rootId;
  }

  const reader: RecordReader = {
    async getRecord(id) {
      if (!recordsById.has(id)) await cacheWithAncestors([id]);
      return recordsById.get(id) ?? undefined;
    },
    async getChildren(parentId, type) {
      await cacheRecords(sql`parent_id = ${parentId} and type = ${type}`);
      return listCachedRecords().filter(
        (record) => record.parentId === parentId && record.type === type,
      );
    },
    getDescendants,
    getWriteStatus: (recordId, writeId) =>
      Promise.resolve(statusByWriteKey.get(`${recordId}/${writeId}`)),
  };

  /** Loads the records of `writes`, their ancestors, and the status of each resend. */
  async function prefetchWrites(writes: WriteReference[]): Promise<void> {
    const ids = writes.flatMap(({ id, parentId }) =>
      parentId ? [id, parentId] : [id],
    );
    await cacheWithAncestors(ids);
    const updates = writes.filter(({ id }) => recordsById.get(id));
    if (updates.length === 0) return;
    const { rows } = await transaction.execute<{
      key: string;
      status: AcceptedStatus;
    }>(
      sql`select sent.record_id || '/' || sent.write_id as key, logged.status
        from unnest(
          ${bindUuids(updates.map(({ id }) => id))},
          ${bindUuids(updates.map(({ writeId }) => writeId))}
        ) sent(record_id, write_id), lateral (
          select status from record_writes
          where site_id = ${siteId} and record_id = sent.record_id and write_id = sent.write_id
          limit 1
        ) logged`,
    );
    for (const { key, status } of rows) statusByWriteKey.set(key, status);
  }

  function bufferDecision(decision: WriteDecision): void {
    for (const record of decision.changedRecords) {
      recordsById.set(record.id, record);
      changedRecords.set(record.id, record);
    }
    for (const entry of decision.logEntries) {
      statusByWriteKey.set(`${entry.recordId}/${entry.writeId}`, entry.status);
      logEntries.push(entry);
    }
  }

  async function saveChanges(serverTime: string): Promise<void> {
    if (logEntries.length === 0) return;
    const records = [...changedRecords.values()];
    await saveBatch(transaction, siteId, records, logEntries, serverTime);
  }

  return { reader, prefetchWrites, bufferDecision, saveChanges };
}
