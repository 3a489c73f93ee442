import { useState } from "react";

import { ChangePills } from "@/components/kaizen/ChangePills";
import { KaizenOverview } from "@/components/kaizen/KaizenOverview";
import { NewKaizenSheet } from "@/components/kaizen/NewKaizenSheet";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import type { KaizenDetail } from "@/services/tools/kaizen/kaizenDefinition";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";
import { formatNumber } from "@/utils/numbers";

function KaizenCard({ summary }: { summary: RecordSummary<KaizenDetail> }) {
  const { metricName, yearlySaving } = summary.detail;
  return (
    <SummaryCard
      summary={summary}
      context={metricName}
      footnote={
        yearlySaving
          ? `Saves ${formatNumber(yearlySaving, 0)} a year`
          : undefined
      }
    >
      <ChangePills measure={summary.detail} />
    </SummaryCard>
  );
}

export function KaizenListScreen({ route }: ScreenProps<"KaizenList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<KaizenDetail>
      type="kaizen"
      initialStatus={route.params?.status}
      renderOverview={(status, selectStatus) => (
        <KaizenOverview selectedStatus={status} onSelectStatus={selectStatus} />
      )}
      renderCard={(summary) => <KaizenCard summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <NewKaizenSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
