import { addDays, selectCurrentSchedules } from "@taktwell/domain";

import { toAssessedAudit } from "@/services/tools/five-s/auditHistory";
import { getAreaSortKeyPrefix } from "@/services/tools/five-s/auditSortKey";
import type { SiteReader } from "@/services/tools/types";
import type { SiteRecord } from "@/types/records";
import { getInstantDate } from "@/utils/dates";

/** Allows for unfinished audits, which do not restart the interval. */
const RECENT_AUDIT_COUNT = 10;

export interface AuditScheduleEntry {
  schedule: SiteRecord<"five_s_schedule">;
  /** YYYY-MM-DD; null when the area's audits do not repeat. */
  dueDate: string | null;
  /** The area's newest audit, finished or not. */
  latestAudit: SiteRecord<"audit_5s"> | null;
  isInProgress: boolean;
}

async function loadEntry(
  { site, records }: SiteReader,
  schedule: SiteRecord<"five_s_schedule">,
): Promise<AuditScheduleEntry> {
  const { area, intervalDays } = schedule.data;
  const prefix = getAreaSortKeyPrefix(area);
  const audits = await records.listRecords({
    type: "audit_5s",
    sortKeyFrom: prefix,
    // A date follows the prefix, and ":" sorts after every digit.
    sortKeyBefore: `${prefix}:`,
    order: "descending",
    limit: RECENT_AUDIT_COUNT,
  });
  const finishedAudit = audits.find(
    (audit) => toAssessedAudit(audit).assessment.isComplete,
  );
  const latestAudit = audits[0] ?? null;

  function getDueDate() {
    if (intervalDays === null) return null;
    return finishedAudit
      ? addDays(finishedAudit.data.date, intervalDays)
      : getInstantDate(schedule.createdAt, site.timezone);
  }

  return {
    schedule,
    dueDate: getDueDate(),
    latestAudit,
    isInProgress: latestAudit !== null && latestAudit !== finishedAudit,
  };
}

/** Returns one entry per scheduled area, earliest due date first. An area without a finished audit is due at once. */
export async function loadAuditSchedules(
  reader: SiteReader,
): Promise<AuditScheduleEntry[]> {
  const schedules = await reader.records.listRecords({
    type: "five_s_schedule",
  });
  const entries = await Promise.all(
    selectCurrentSchedules(schedules).map((schedule) =>
      loadEntry(reader, schedule),
    ),
  );
  return entries.sort((left, right) =>
    (left.dueDate ?? "").localeCompare(right.dueDate ?? ""),
  );
}
