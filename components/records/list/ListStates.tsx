import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { TOOL_ICONS } from "@/config/toolIcons";
import { type RootType, TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";

interface NoRecordsStateProps {
  type: RootType;
  createLabel: string;
  onCreate(): unknown;
  onImport?(): void;
}

export function NoRecordsState({
  type,
  createLabel,
  onCreate,
  onImport,
}: NoRecordsStateProps) {
  const { canEdit } = useSite();
  const tool = TOOLS[type];
  return (
    <EmptyState
      icon={TOOL_ICONS[type]}
      tone={tool.tone}
      title={
        canEdit ? `Start your first ${tool.recordNoun}` : "Nothing here yet"
      }
      message={tool.description}
    >
      {canEdit && <Button label={createLabel} icon={Plus} onPress={onCreate} />}
      {canEdit && onImport && (
        <Button
          label="Import a spreadsheet"
          variant="link"
          onPress={onImport}
        />
      )}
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
