import { useState } from "react";

import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { CharacteristicCard } from "@/components/spc/CharacteristicCard";
import { CharacteristicSheet } from "@/components/spc/CharacteristicSheet";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { ScreenProps } from "@/types/navigation";

export function SpcListScreen({ route }: ScreenProps<"SpcList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<SpcSummaryDetail>
      type="characteristic"
      initialStatus={route.params?.status}
      renderCard={(summary) => <CharacteristicCard summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && (
        <CharacteristicSheet onClose={() => setIsCreating(false)} />
      )}
    </ToolListScreen>
  );
}
