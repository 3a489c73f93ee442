import { assessAudit, type AuditAssessment } from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import type { SiteRecord } from "@/types/records";

import { getAreaSortKeyPrefix, getAuditSortKey } from "./auditSortKey";

const MAX_EARLIER_AUDIT_COUNT = 11;
/** Allows for unfinished audits, which are skipped. */
const QUERY_LIMIT = 2 * MAX_EARLIER_AUDIT_COUNT;

export interface AssessedAudit {
  audit: SiteRecord<"audit_5s">;
  assessment: AuditAssessment;
}

export function toAssessedAudit(audit: SiteRecord<"audit_5s">): AssessedAudit {
  return { audit, assessment: assessAudit(audit.data.scores) };
}

/** Returns the finished audits of the same area that precede `audit`, oldest first. */
export async function listEarlierAudits(
  records: RecordReader,
  audit: SiteRecord<"audit_5s">,
): Promise<AssessedAudit[]> {
  const audits = await records.listRecords({
    type: "audit_5s",
    sortKeyFrom: getAreaSortKeyPrefix(audit.data.area),
    sortKeyBefore: getAuditSortKey(audit),
    order: "descending",
    limit: QUERY_LIMIT,
  });
  return audits
    .map(toAssessedAudit)
    .filter(({ assessment }) => assessment.isComplete)
    .slice(0, MAX_EARLIER_AUDIT_COUNT)
    .reverse();
}

/** Returns the latest audit of each area, ordered by area key. It reads one record per area. */
export async function listLatestAudits(
  records: RecordReader,
): Promise<SiteRecord<"audit_5s">[]> {
  const latestAudits: SiteRecord<"audit_5s">[] = [];
  let sortKeyBefore: string | undefined;
  for (;;) {
    const [audit] = await records.listRecords({
      type: "audit_5s",
      sortKeyBefore,
      order: "descending",
      limit: 1,
    });
    if (!audit) return latestAudits.reverse();
    latestAudits.push(audit);
    sortKeyBefore = getAreaSortKeyPrefix(audit.data.area);
  }
}
