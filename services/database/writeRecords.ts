import {
  canEditRecords,
  DomainError,
  findLimitViolation,
  splitIntoChunks,
} from "@taktwell/domain";

import { trackSignedContent } from "@/services/signatures/trackSignedContent";
import type { Clock, Hashing, SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";
import { getCurrentInstant } from "@/utils/dates";

import {
  type AppliedEdit,
  applyEdit,
  combineBases,
  getEditedId,
  type RecordEdit,
} from "./applyEdit";
import type { Database } from "./openDatabase";
import { selectRecordsById, upsertRecords } from "./recordRows";
import {
  markSummariesStale,
  type RecordsChange,
} from "./summaries/staleSummaries";

export type { RecordEdit };

/** Bounds memory, and lets the screen draw between the statements of a large write. */
const RECORDS_PER_STATEMENT = 1000;

/** `ratio` runs from 0 to 1. */
export type OnProgress = (ratio: number) => void;

/** The net effect of one call on one record. */
export interface EditedRecord extends AppliedEdit {
  /** Undefined for a new record. */
  previous: SiteRecord | undefined;
}

export interface WriteOptions {
  clock: Clock;
  hashing: Hashing;
  onProgress?: OnProgress;
  /** Runs in the write's transaction. A shared site queues the records here. */
  trackEdits?(sql: SqlConnection, editedRecords: EditedRecord[]): Promise<void>;
}

async function applyEdits(
  sql: SqlConnection,
  edits: RecordEdit[],
  site: Site,
  now: string,
): Promise<EditedRecord[]> {
  const editedById = new Map<string, EditedRecord>();
  for (const chunk of splitIntoChunks(edits, RECORDS_PER_STATEMENT)) {
    const storedRecords = await selectRecordsById(
      sql,
      site.id,
      chunk.map(getEditedId),
    );
    const storedById = new Map(storedRecords.map((row) => [row.id, row]));
    for (const edit of chunk) {
      const id = getEditedId(edit);
      const previous = storedById.get(id);
      const earlier = editedById.get(id);
      const applied = applyEdit(edit, earlier?.record ?? previous, site, now);
      if (!applied) continue;
      const baseData =
        earlier && applied.baseData
          ? earlier.baseData &&
            combineBases(
              earlier.baseData,
              earlier.record.data,
              applied.baseData,
            )
          : applied.baseData;
      editedById.set(id, { record: applied.record, baseData, previous });
    }
  }
  return [...editedById.values()];
}

async function storeRecords(
  sql: SqlConnection,
  editedRecords: EditedRecord[],
  { trackEdits, onProgress }: WriteOptions,
): Promise<void> {
  const chunks = splitIntoChunks(editedRecords, RECORDS_PER_STATEMENT);
  for (const [index, chunk] of chunks.entries()) {
    onProgress?.((index * RECORDS_PER_STATEMENT) / editedRecords.length);
    const records = chunk.map(({ record }) => record);
    for (const { type, data } of records) {
      const violation = findLimitViolation(type, data);
      if (violation) throw new DomainError("record_too_large", violation);
    }
    await trackEdits?.(sql, chunk);
    await upsertRecords(sql, records);
  }
}

/** Stores all of `edits`, in order, or none of them. It voids the signatures whose content they change. */
export async function writeRecords(
  database: Database,
  options: WriteOptions,
  site: Site,
  edits: RecordEdit[],
): Promise<RecordsChange> {
  if (!canEditRecords(site.role)) {
    throw new DomainError("forbidden", `role ${site.role} cannot write`);
  }
  const { clock, hashing } = options;
  const now = getCurrentInstant(clock);
  return database.transact(async (sql) => {
    const editedRecords = await applyEdits(sql, edits, site, now);
    const records = editedRecords.map(({ record }) => record);
    const listVoidEdits = await trackSignedContent(
      sql,
      site.id,
      records,
      hashing,
    );
    await storeRecords(sql, editedRecords, options);

    const voidings = await applyEdits(sql, await listVoidEdits(), site, now);
    const voidRecords = voidings.map(({ record }) => record);
    await storeRecords(sql, voidings, options);
    return markSummariesStale(sql, site.id, [...records, ...voidRecords]);
  });
}
