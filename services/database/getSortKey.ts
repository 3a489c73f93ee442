import { getAuditSortKey } from "@/services/tools/five-s/auditSortKey";
import type { SiteRecord } from "@/types/records";

/** Sorts after every date. */
export const NO_DUE_DATE = "none";

/** Returns the indexed value by which queries order and bound records of one type. */
export function getSortKey(record: SiteRecord): string {
  switch (record.type) {
    case "action":
      return record.data.status === "open"
        ? `open:${record.data.due ?? NO_DUE_DATE}`
        : `done:${record.data.doneAt ?? record.updatedAt}`;
    case "approval":
      return `${record.data.status}:${record.createdAt}`;
    case "audit_5s":
      return getAuditSortKey(record);
    case "shift_log":
      // Normalized, because an instant may be stored with or without milliseconds.
      return new Date(record.data.start).toISOString();
    case "subgroup":
      // The API also accepts instants without milliseconds, which sort differently as text.
      return new Date(record.data.takenAt).toISOString();
    default:
      return record.createdAt;
  }
}
