import { createHash, randomUUID } from "node:crypto";

import {
  decideWrite,
  type IncomingWrite,
  type RecordReader,
  type StoredRecord,
  type WriteContext,
  type WriteResult,
} from "@taktwell/domain";

import type { SiteAccess } from "./routing";
import { notifyListeners, type ServerState, type SiteState } from "./state";

export function listDescendants(site: SiteState, id: string): StoredRecord[] {
  return [...site.records.values()]
    .filter(({ parentId }) => parentId === id)
    .flatMap((child) => [child, ...listDescendants(site, child.id)]);
}

function createRecordReader(site: SiteState): RecordReader {
  return {
    getRecord: async (id) => site.records.get(id),
    getChildren: async (parentId, type) =>
      [...site.records.values()].filter(
        (record) => record.parentId === parentId && record.type === type,
      ),
    getDescendants: async (id) => listDescendants(site, id),
    getWriteStatus: async (recordId, writeId) =>
      site.writeLog.find(
        (entry) => entry.recordId === recordId && entry.writeId === writeId,
      )?.status,
  };
}

export function createWriteContext(
  state: ServerState,
  { site, member }: SiteAccess,
): WriteContext {
  return {
    siteId: site.settings.id,
    member,
    serverTime: state.getTime(),
    reader: createRecordReader(site),
    allocateVersion: () => (site.version += 1),
    createUuid: randomUUID,
    hashText: (text) => createHash("sha256").update(text).digest("hex"),
    // The schema of each record type belongs to the real server.
    findSchemaViolation: () => null,
  };
}

export function applyWrites(
  state: ServerState,
  access: SiteAccess,
  writes: IncomingWrite[],
): Promise<WriteResult[]> {
  const { site } = access;
  return state.mutex.runExclusive(async () => {
    const context = createWriteContext(state, access);
    const results: WriteResult[] = [];
    for (const write of writes) {
      const { result, changedRecords, logEntries } = await decideWrite(
        write,
        context,
      );
      for (const record of changedRecords) site.records.set(record.id, record);
      site.writeLog.push(...logEntries);
      results.push(result);
    }
    notifyListeners(state);
    return results;
  });
}
