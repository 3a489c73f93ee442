import { A3_SECTION_KEYS } from "@taktwell/domain";
import { useState } from "react";

import { A3TitleSheet } from "@/components/a3/A3TitleSheet";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { SegmentedProgress } from "@/components/ui/ProgressBar";
import type { A3Detail } from "@/services/tools/a3/a3Definition";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";

function A3Card({ summary }: { summary: RecordSummary<A3Detail> }) {
  const { filledSectionKeys } = summary.detail;
  return (
    <SummaryCard
      summary={summary}
      footnote={`${filledSectionKeys.length} of ${A3_SECTION_KEYS.length} sections`}
    >
      <SegmentedProgress
        segments={A3_SECTION_KEYS.map((key) => ({
          ratio: filledSectionKeys.includes(key) ? 1 : 0,
          color: "success",
        }))}
      />
    </SummaryCard>
  );
}

export function A3ListScreen({ route }: ScreenProps<"A3List">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<A3Detail>
      type="report_a3"
      initialStatus={route.params?.status}
      renderCard={(summary) => <A3Card summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <A3TitleSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
