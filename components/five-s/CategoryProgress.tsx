import type { AuditAssessment } from "@taktwell/domain";

import { SegmentedProgress } from "@/components/ui/ProgressBar";

export function CategoryProgress({
  assessment,
}: {
  assessment: AuditAssessment;
}) {
  return (
    <SegmentedProgress
      segments={assessment.categories
        .filter(({ questionCount }) => questionCount > 0)
        .map(({ answeredCount, questionCount }) => ({
          ratio: answeredCount / questionCount,
          color: answeredCount === questionCount ? "success" : "accent",
        }))}
    />
  );
}
