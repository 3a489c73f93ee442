import type { FmeaAssessment } from "@taktwell/domain";
import { useState } from "react";

import { FmeaDetailsSheet } from "@/components/fmea/FmeaDetailsSheet";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { Metric, MetricRow } from "@/components/ui/Metric";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";
import { formatCount, formatNumber } from "@/utils/numbers";

function FmeaCard({ summary }: { summary: RecordSummary<FmeaAssessment> }) {
  const { rowCount, flaggedCount, highestRpn, openActionCount } =
    summary.detail;
  return (
    <SummaryCard
      summary={summary}
      footnote={formatCount(rowCount, "failure mode")}
    >
      {rowCount > 0 && (
        <MetricRow>
          <Metric
            label="Flagged"
            value={flaggedCount}
            color={flaggedCount > 0 ? "danger" : undefined}
          />
          <Metric label="Highest RPN" value={formatNumber(highestRpn)} />
          <Metric label="Open actions" value={openActionCount} />
        </MetricRow>
      )}
    </SummaryCard>
  );
}

export function FmeaListScreen({ route, navigation }: ScreenProps<"FmeaList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<FmeaAssessment>
      type="fmea"
      initialStatus={route.params?.status}
      renderCard={(summary) => <FmeaCard summary={summary} />}
      onImport={() => navigation.navigate("Import", { type: "fmea" })}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <FmeaDetailsSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
