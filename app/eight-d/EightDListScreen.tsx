import { useState } from "react";

import { EightDCard } from "@/components/eight-d/EightDCard";
import { EightDDetailsSheet } from "@/components/eight-d/EightDDetailsSheet";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { ScreenProps } from "@/types/navigation";

export function EightDListScreen({ route }: ScreenProps<"EightDList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<EightDDetail>
      type="report_8d"
      initialStatus={route.params?.status}
      renderCard={(summary) => <EightDCard summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && (
        <EightDDetailsSheet onClose={() => setIsCreating(false)} />
      )}
    </ToolListScreen>
  );
}
