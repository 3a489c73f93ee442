import { listFieldChanges } from "./listFieldChanges";
import type { StoredRecord, WriteLogEntry } from "./types";

function getEntryKind(
  previous: StoredRecord | undefined,
  record: StoredRecord,
): WriteLogEntry["kind"] {
  if (!previous) return "created";
  if (previous.version === record.version) return "unchanged";
  if (previous.deletedAt === record.deletedAt) return "edited";
  return record.deletedAt ? "deleted" : "restored";
}

/** A creation lists no changes: its values are the `oldValue` of later entries, or current. */
export function createLogEntry(
  write: Pick<WriteLogEntry, "writeId" | "memberId" | "updatedAt" | "status">,
  previous: StoredRecord | undefined,
  record: StoredRecord,
): WriteLogEntry {
  return {
    writeId: write.writeId,
    recordType: record.type,
    recordId: record.id,
    version: record.version,
    memberId: write.memberId,
    updatedAt: write.updatedAt,
    status: write.status,
    kind: getEntryKind(previous, record),
    changes: previous ? listFieldChanges(previous.data, record.data) : [],
  };
}
