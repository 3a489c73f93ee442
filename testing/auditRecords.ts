import {
  type AuditScore,
  buildAuditAnswers,
  STANDARD_CHECKLIST,
} from "@taktwell/domain";

import type { NewRecord } from "@/types/records";

/** Returns an audit on the standard checklist. `getScore` receives each question's index. */
export function buildAuditRecord(
  area: string,
  date: string,
  getScore: (index: number) => AuditScore,
): NewRecord<"audit_5s"> {
  const scores = buildAuditAnswers(STANDARD_CHECKLIST.questions).map(
    (answer, index) => ({ ...answer, score: getScore(index) }),
  );
  return { type: "audit_5s", data: { area, date, scores } };
}
