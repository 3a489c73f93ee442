import { useState } from "react";

import { NewRcaSheet } from "@/components/rca/NewRcaSheet";
import { RootCauseText } from "@/components/rca/RootCauseText";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import type { RcaDetail } from "@/services/tools/rca/rcaDefinition";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";

function RcaCard({ summary }: { summary: RecordSummary<RcaDetail> }) {
  const { methodText, rootCauseText } = summary.detail;
  return (
    <SummaryCard summary={summary} footnote={methodText}>
      {rootCauseText !== null && <RootCauseText text={rootCauseText} />}
    </SummaryCard>
  );
}

export function RcaListScreen({ route }: ScreenProps<"RcaList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<RcaDetail>
      type="rca"
      initialStatus={route.params?.status}
      renderCard={(summary) => <RcaCard summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <NewRcaSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
