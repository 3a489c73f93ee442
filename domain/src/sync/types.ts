import type { JsonObject, Role } from "../records";

export interface StoredRecord {
  type: string;
  id: string;
  siteId: string;
  parentId: string | null;
  version: number;
  createdAt: string;
  createdBy: string;
  updatedAt: string;
  updatedBy: string;
  deletedAt: string | null;
  /** Null in a tombstone. */
  data: JsonObject | null;
}

/** A stored record that is not a tombstone. */
export type RecordWithData = StoredRecord & { data: JsonObject };

export interface RecordContent {
  data: JsonObject;
  deletedAt: string | null;
}

export interface IncomingWrite extends RecordContent {
  type: string;
  id: string;
  parentId: string | null;
  writeId: string;
  base: RecordContent | null;
  createdAt: string;
  updatedAt: string;
  /** The site version that the author had pulled when deleting, if known. */
  seenVersion?: number;
}

/** An absent `oldValue` is an addition; an absent `newValue` is a removal. */
export interface FieldChange {
  path: string[];
  oldValue?: unknown;
  newValue?: unknown;
}

export const HISTORY_KINDS = [
  "created",
  "edited",
  "deleted",
  "restored",
] as const;

export type AcceptedStatus = 200 | 409;

/** An accepted write. It makes a resend idempotent and forms the history. */
export interface WriteLogEntry {
  writeId: string;
  recordType: string;
  recordId: string;
  version: number;
  memberId: string;
  updatedAt: string;
  status: AcceptedStatus;
  kind: (typeof HISTORY_KINDS)[number] | "unchanged";
  changes: FieldChange[];
}

/** Reads one site. Results include deleted records and earlier writes of the batch. */
export interface RecordReader {
  getRecord(id: string): Promise<StoredRecord | undefined>;
  getChildren(parentId: string, type: string): Promise<StoredRecord[]>;
  getDescendants(id: string): Promise<StoredRecord[]>;
  getWriteStatus(
    recordId: string,
    writeId: string,
  ): Promise<AcceptedStatus | undefined>;
}

export interface WriteContext {
  siteId: string;
  member: { id: string; role: Role };
  serverTime: string;
  reader: RecordReader;
  /** Returns the next value of the site's counter. */
  allocateVersion(): number;
  createUuid(): string;
  /** SHA-256 of the UTF-8 text, in hexadecimal. */
  hashText(text: string): string;
  /** Describes why `data` violates the schema of `type`, or returns null. */
  findSchemaViolation(type: string, data: JsonObject): string | null;
}

export interface WriteResult {
  status: number;
  record?: StoredRecord;
  error?: { code: string; message: string };
}

/** The caller stores `changedRecords` and `logEntries` atomically, then sends `result`. */
export interface WriteDecision {
  result: WriteResult;
  changedRecords: StoredRecord[];
  logEntries: WriteLogEntry[];
}

/** A write after merging, before it is stored. */
export interface RecordChange {
  /** Undefined when the write creates the record. */
  stored: RecordWithData | undefined;
  merged: RecordWithData;
  /** True when the write moves a stored record to the trash. */
  isDeletion: boolean;
}

export interface TypeRules {
  /** The record can be neither changed nor deleted; an identical resend is accepted. */
  isImmutable?: boolean;
  /** The record is not a user's work, so a write to it never creates a conflict. */
  isBookkeeping?: boolean;
  maxBytes?: number;
  maxTextLength?: number;
  /** Throws a `WriteRejection` to refuse. `context.reader` gives related records. */
  checkChange?(
    change: RecordChange,
    context: WriteContext,
  ): void | Promise<void>;
  /** If true, storing `record` takes its deleted ancestors out of the trash. */
  shouldRestoreAncestors?(record: RecordWithData): boolean;
}
