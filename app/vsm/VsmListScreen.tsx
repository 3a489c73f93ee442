import type { ValueStreamTotals } from "@taktwell/domain";
import { useState } from "react";

import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { MapDetailsSheet } from "@/components/vsm/MapDetailsSheet";
import { StreamTotals } from "@/components/vsm/StreamTotals";
import type { ScreenProps } from "@/types/navigation";
import { formatCount } from "@/utils/numbers";

export function VsmListScreen({ route }: ScreenProps<"VsmList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<ValueStreamTotals>
      type="vsm"
      initialStatus={route.params?.status}
      createLabel="New map"
      renderCard={(summary) => (
        <SummaryCard
          summary={summary}
          footnote={formatCount(summary.detail.stepCount, "step")}
        >
          {summary.detail.stepCount > 0 && (
            <StreamTotals totals={summary.detail} />
          )}
        </SummaryCard>
      )}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <MapDetailsSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
