import { useState } from "react";

import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { CharacteristicCard } from "@/components/spc/CharacteristicCard";
import { CharacteristicSheet } from "@/components/spc/CharacteristicSheet";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { ScreenProps } from "@/types/navigation";

export function SpcListScreen({ route, navigation }: ScreenProps<"SpcList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<SpcSummaryDetail>
      type="characteristic"
      initialStatus={route.params?.status}
      renderCard={(summary) => <CharacteristicCard summary={summary} />}
      onImport={() => navigation.navigate("Import", { type: "characteristic" })}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && (
        <CharacteristicSheet onClose={() => setIsCreating(false)} />
      )}
    </ToolListScreen>
  );
}
