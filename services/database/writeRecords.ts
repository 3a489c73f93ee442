import {
  canEditRecords,
  DomainError,
  isJsonEqual,
  type JsonObject,
} from "@taktwell/domain";

import type { Services } from "@/services/types";
import type { NewRecord, SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";

import type { Database } from "./openDatabase";
import { selectRecordsById, upsertRecords } from "./recordRows";
import {
  markSummariesStale,
  type RecordsChange,
} from "./summaries/staleSummaries";

export type RecordEdit =
  | { kind: "create"; record: NewRecord & { id: string } }
  /** Only what differs between `seenData` and `editedData` is written. */
  | { kind: "update"; id: string; seenData: JsonObject; editedData: JsonObject }
  | { kind: "delete" | "restore"; id: string };

function applyEdit(
  edit: RecordEdit,
  stored: SiteRecord | undefined,
  site: Site,
  now: string,
): SiteRecord {
  const stamp = { updatedAt: now, updatedBy: site.memberId };
  if (edit.kind === "create") {
    return {
      ...edit.record,
      ...stamp,
      siteId: site.id,
      parentId: edit.record.parentId ?? null,
      version: 0,
      createdAt: now,
      createdBy: site.memberId,
      deletedAt: null,
    };
  }
  if (!stored) {
    throw new DomainError("not_found", `id ${edit.id} matches no record`);
  }
  if (edit.kind !== "update") {
    const deletedAt = edit.kind === "delete" ? now : null;
    return { ...stored, ...stamp, deletedAt };
  }
  const changedEntries = Object.entries(edit.editedData).filter(
    ([key, value]) => !isJsonEqual(value, edit.seenData[key]),
  );
  const data = { ...stored.data, ...Object.fromEntries(changedEntries) };
  return { ...stored, ...stamp, data } as SiteRecord;
}

/** Stores all of `edits`, in order, or none of them. */
export async function writeRecords(
  database: Database,
  services: Pick<Services, "clock">,
  site: Site,
  edits: RecordEdit[],
): Promise<RecordsChange> {
  if (!canEditRecords(site.role)) {
    throw new DomainError("forbidden", `role ${site.role} cannot write`);
  }
  const now = new Date(services.clock.getTimeMs()).toISOString();
  return database.transact(async (sql) => {
    const ids = edits.flatMap((edit) => ("id" in edit ? [edit.id] : []));
    const storedRecords = await selectRecordsById(sql, site.id, ids);
    const recordsById = new Map(
      storedRecords.map((record) => [record.id, record]),
    );
    for (const edit of edits) {
      const id = edit.kind === "create" ? edit.record.id : edit.id;
      recordsById.set(id, applyEdit(edit, recordsById.get(id), site, now));
    }
    const records = [...recordsById.values()];
    await upsertRecords(sql, records);
    return markSummariesStale(sql, site.id, records);
  });
}
