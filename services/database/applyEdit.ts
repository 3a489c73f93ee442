import {
  DomainError,
  isJsonEqual,
  type JsonObject,
  mergeRecordData,
} from "@taktwell/domain";

import type { NewRecord, SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";

export type RecordEdit =
  | { kind: "create"; record: NewRecord & { id: string } }
  /** Only what differs between `seenData` and `editedData` is written. */
  | { kind: "update"; id: string; seenData: JsonObject; editedData: JsonObject }
  | { kind: "delete" | "restore"; id: string };

export interface AppliedEdit {
  record: SiteRecord;
  /** The stored data, with the value that the user saw in each changed field. Null for a new record. */
  baseData: JsonObject | null;
}

export function getEditedId(edit: RecordEdit): string {
  return edit.kind === "create" ? edit.record.id : edit.id;
}

/**
 * Returns the base of two consecutive edits, where `dataBetween` is the result
 * of the first. A field that both changed keeps the first edit's base.
 */
export function combineBases(
  firstBase: JsonObject,
  dataBetween: JsonObject,
  secondBase: JsonObject,
): JsonObject {
  return mergeRecordData(dataBetween, firstBase, secondBase).data;
}

function patchContent(edit: RecordEdit, stored: SiteRecord, now: string) {
  const { data, deletedAt } = stored;
  switch (edit.kind) {
    case "create":
      return { data: edit.record.data, deletedAt: null, baseData: data };
    case "delete":
      return { data, deletedAt: deletedAt ?? now, baseData: data };
    case "restore":
      return { data, deletedAt: null, baseData: data };
    case "update": {
      const { seenData, editedData } = edit;
      const patchedData = mergeRecordData(seenData, editedData, data).data;
      // The inverse patch restores what the user saw, which a pull may have replaced since.
      const baseData = mergeRecordData(editedData, seenData, patchedData).data;
      return { data: patchedData, deletedAt, baseData };
    }
  }
}

/** Returns null when the edit changes nothing. */
export function applyEdit(
  edit: RecordEdit,
  stored: SiteRecord | undefined,
  site: Site,
  now: string,
): AppliedEdit | null {
  if (!stored) {
    if (edit.kind !== "create") {
      throw new DomainError("not_found", `id ${edit.id} matches no record`);
    }
    const record = {
      ...edit.record,
      siteId: site.id,
      parentId: edit.record.parentId ?? null,
      version: 0,
      createdAt: now,
      createdBy: site.memberId,
      updatedAt: now,
      updatedBy: site.memberId,
      deletedAt: null,
    };
    return { record, baseData: null };
  }

  const { baseData, ...content } = patchContent(edit, stored, now);
  if (
    content.deletedAt === stored.deletedAt &&
    isJsonEqual(content.data, stored.data)
  ) {
    return null;
  }
  // Sync relies on a strict increase to detect an edit made while a write was in flight.
  const updatedAt = new Date(
    Math.max(Date.parse(now), Date.parse(stored.updatedAt) + 1),
  ).toISOString();
  const record = { ...stored, ...content, updatedAt, updatedBy: site.memberId };
  return { record: record as SiteRecord, baseData };
}
