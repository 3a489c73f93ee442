import { canEditRecords, DomainError } from "@taktwell/domain";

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

import { findLimitViolation } from "@/domain/src/sync/findLimitViolation";
import { trackSignedContent } from "@/services/signatures/trackSignedContent";
import type { Clock, Hashing, SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";

export type { RecordEdit };

/** The net effect of one call on one record. */
export interface EditedRecord extends AppliedEdit {
  /** Undefined for a new record. */
  previous: SiteRecord | undefined;
}

export interface WriteOptions {
  clock: Clock;
  hashing: Hashing;
  /** Runs in the write's transaction. A shared site queues the records here. */
  trackEdits?(sql: SqlConnection, editedRecords: EditedRecord[]): Promise<void>;
}

function applyEdits(
  edits: RecordEdit[],
  storedRecords: SiteRecord[],
  site: Site,
  now: string,
): EditedRecord[] {
  const storedById = new Map(storedRecords.map((row) => [row.id, row]));
  const editedById = new Map<string, EditedRecord>();
  for (const edit of edits) {
    const id = getEditedId(edit);
    const previous = storedById.get(id);
    const earlier = editedById.get(id);
    const applied = applyEdit(edit, earlier?.record ?? previous, site, now);
    if (!applied) continue;
    const baseData =
      earlier && applied.baseData
        ? earlier.baseData &&
          combineBases(earlier.baseData, earlier.record.data, applied.baseData)
        : applied.baseData;
    editedById.set(id, { record: applied.record, baseData, previous });
  }
  return [...editedById.values()];
}

/** Stores all of `edits`, in order, or none of them. It voids the signatures whose content they change. */
export async function writeRecords(
  database: Database,
  { clock, hashing, trackEdits }: WriteOptions,
  site: Site,
  edits: RecordEdit[],
): Promise<RecordsChange> {
  if (!canEditRecords(site.role)) {
    throw new DomainError("forbidden", `role ${site.role} cannot write`);
  }
  const now = new Date(clock.getTimeMs()).toISOString();
  return database.transact(async (sql) => {
    const ids = [...new Set(edits.map(getEditedId))];
    const storedRecords = await selectRecordsById(sql, site.id, ids);
    const editedRecords = applyEdits(edits, storedRecords, site, now);
    const records = editedRecords.map(({ record }) => record);
    for (const { type, data } of records) {
      const violation = findLimitViolation(type, data);
      if (violation) throw new DomainError("record_too_large", violation);
    }
    const listVoidEdits = await trackSignedContent(
      sql,
      site.id,
      records,
      hashing,
    );
    await trackEdits?.(sql, editedRecords);
    await upsertRecords(sql, records);

    const voidings = applyEdits(await listVoidEdits(), [], site, now);
    const voidRecords = voidings.map(({ record }) => record);
    if (voidings.length > 0) {
      await trackEdits?.(sql, voidings);
      await upsertRecords(sql, voidRecords);
    }
    return markSummariesStale(sql, site.id, [...records, ...voidRecords]);
  });
}
