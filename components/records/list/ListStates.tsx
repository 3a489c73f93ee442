import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ToolConfig } from "@/config/tools/types";
import { useSite } from "@/hooks/useSite";

interface NoRecordsStateProps {
  tool: ToolConfig;
  createLabel: string;
  onCreate(): unknown;
}

export function NoRecordsState({
  tool,
  createLabel,
  onCreate,
}: NoRecordsStateProps) {
  const { canEdit } = useSite();
  return (
    <EmptyState
      icon={tool.icon}
      tone={tool.tone}
      title={
        canEdit ? `Start your first ${tool.recordNoun}` : "Nothing here yet"
      }
      message={tool.description}
    >
      {canEdit && <Button label={createLabel} icon={Plus} onPress={onCreate} />}
    </EmptyState>
  );
}

export function NoMatchesState({ onClear }: { onClear(): void }) {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="Try other words or fewer filters."
    >
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
