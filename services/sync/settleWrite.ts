import { mergeRecordData } from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";

import type {
  PendingWrite,
  RecordWrite,
  ServerRecord,
} from "./pendingWriteRows";

/** A lock stays visible on its owner's phone even if the server refuses it. */
const NEVER_ROLLED_BACK_TYPES = ["loto_event", "loto_run"];

const REJECTION_STATUSES = [400, 403, 404, 409, 410, 413, 422];

export type WriteResult = ApiSchemas["PushResponse"]["results"][number];

export type Settlement =
  | { kind: "pending"; pending: PendingWrite }
  /** A `record` whose `data` is null is erased from the phone. */
  | { kind: "accepted"; record: ServerRecord }
  | {
      kind: "rejected";
      record: ServerRecord;
      error: { code: string; message: string };
    };

/** Applies the sent changes to the base, which later edits may have amended. */
function advanceBase({ base }: PendingWrite, sentWrite: RecordWrite) {
  const data =
    base && sentWrite.base
      ? mergeRecordData(sentWrite.base.data, sentWrite.data, base.data).data
      : sentWrite.data;
  return { data, deletedAt: sentWrite.deletedAt };
}

function getRolledBackRecord({ record, serverCopy }: PendingWrite) {
  if (serverCopy?.data) return serverCopy;
  return NEVER_ROLLED_BACK_TYPES.includes(record.type)
    ? record
    : { ...record, data: null };
}

/** Decides what the server's answer to `sentWrite` means for the record on the phone. */
export function settleWrite(
  pending: PendingWrite,
  sentWrite: RecordWrite,
  { status, record, error }: WriteResult,
): Settlement {
  const isEditedSince = pending.record.updatedAt !== sentWrite.updatedAt;
  const answered = { ...pending, sentWrite: null, failureCount: 0 };

  if (record) {
    const { serverCopy } = pending;
    const newest =
      serverCopy && serverCopy.version > record.version ? serverCopy : record;
    if (!isEditedSince) return { kind: "accepted", record: newest };
    const base = advanceBase(pending, sentWrite);
    return {
      kind: "pending",
      pending: { ...answered, base, serverCopy: newest },
    };
  }

  if (error && REJECTION_STATUSES.includes(status)) {
    // The later edit contains the refused one and may have corrected it.
    if (isEditedSince) return { kind: "pending", pending: answered };
    return { kind: "rejected", record: getRolledBackRecord(pending), error };
  }

  const failureCount = pending.failureCount + 1;
  return { kind: "pending", pending: { ...pending, failureCount } };
}
