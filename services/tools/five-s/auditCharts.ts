import type { AuditAssessment } from "@taktwell/domain";

import { buildAuditRadar } from "@/utils/charts/buildAuditRadar";
import { buildAuditTrend } from "@/utils/charts/buildAuditTrend";
import type { Drawing } from "@/utils/charts/drawing";
import { formatShortDate } from "@/utils/dates";

import type { AssessedAudit } from "./auditHistory";

export function buildRadarOverPrevious(
  assessment: AuditAssessment,
  previous: AssessedAudit | undefined,
  width: number,
): Drawing {
  return buildAuditRadar(
    assessment.categories,
    previous && {
      label: formatShortDate(previous.audit.data.date),
      categories: previous.assessment.categories,
    },
    width,
  );
}

export function buildAreaTrend(
  audits: AssessedAudit[],
  width: number,
): Drawing {
  return buildAuditTrend(
    audits.map(({ audit, assessment }) => ({
      date: audit.data.date,
      ratio: assessment.ratio ?? 0,
    })),
    width,
  );
}
