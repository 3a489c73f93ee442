import { EIGHT_D_STEP_KEYS } from "@taktwell/domain";

import { SummaryCard } from "@/components/records/list/SummaryCard";
import { SegmentedProgress } from "@/components/ui/ProgressBar";
import { getStepLabel } from "@/config/tools/eightDLabels";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordSummary } from "@/types/records";

import { ContainmentPill } from "./ContainmentPill";

function describeProgress({
  status,
  openStepKeys: [nextStepKey],
  canClose,
}: EightDDetail): string {
  if (nextStepKey) return getStepLabel(nextStepKey);
  if (status === "closed") return "Signed and closed";
  return canClose ? "Signed, ready to close" : "All steps done";
}

export function EightDCard({
  summary,
}: {
  summary: RecordSummary<EightDDetail>;
}) {
  const { detail } = summary;
  const { openStepKeys } = detail;
  return (
    <SummaryCard
      summary={summary}
      context={detail.sourceName}
      footnote={describeProgress(detail)}
    >
      <SegmentedProgress
        segments={EIGHT_D_STEP_KEYS.map((key) =>
          openStepKeys.includes(key)
            ? { ratio: key === openStepKeys[0] ? 1 : 0 }
            : { ratio: 1, color: "success" },
        )}
      />
      <ContainmentPill detail={detail} />
    </SummaryCard>
  );
}
