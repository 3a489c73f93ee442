import { isJsonEqual, MS_PER_MINUTE } from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";

export type HistoryEntry = ApiSchemas["HistoryEntry"];

/** Saves that are further apart are separate entries. */
const MAX_GAP_MS = 10 * MS_PER_MINUTE;

function mergeChanges(older: HistoryEntry, newer: HistoryEntry) {
  const changeByPath = new Map(
    older.changes.map((change) => [JSON.stringify(change.path), change]),
  );
  for (const change of newer.changes) {
    const key = JSON.stringify(change.path);
    const { oldValue } = changeByPath.get(key) ?? change;
    changeByPath.set(key, { ...change, oldValue });
  }
  return [...changeByPath.values()].filter(
    ({ oldValue, newValue }) => !isJsonEqual(oldValue, newValue),
  );
}

function isContinuation(older: HistoryEntry, newer: HistoryEntry): boolean {
  return (
    older.kind === "edited" &&
    newer.kind === "edited" &&
    older.recordId === newer.recordId &&
    older.memberId === newer.memberId &&
    Math.abs(Date.parse(newer.updatedAt) - Date.parse(older.updatedAt)) <=
      MAX_GAP_MS
  );
}

/** Joins one person's consecutive saves of a record. Both lists are newest first. */
export function groupHistory(entries: HistoryEntry[]): HistoryEntry[] {
  const groups: HistoryEntry[] = [];
  for (const entry of [...entries].reverse()) {
    if (entry.recordType === "conflict") continue;
    const previous = groups.at(-1);
    if (previous && isContinuation(previous, entry)) {
      groups[groups.length - 1] = {
        ...entry,
        changes: mergeChanges(previous, entry),
      };
    } else {
      groups.push(entry);
    }
  }
  return groups
    .filter(({ kind, changes }) => kind !== "edited" || changes.length > 0)
    .reverse();
}
