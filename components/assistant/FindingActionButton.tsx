import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { useRecords } from "@/hooks/useRecords";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { buildFindingAction } from "@/services/assistant/buildFindingAction";

interface FindingActionButtonProps {
  action: NonNullable<ReturnType<typeof buildFindingAction>>;
}

export function FindingActionButton({ action }: FindingActionButtonProps) {
  const { createRecord } = useRecordWriter();
  const matchingActions = useRecords({
    type: "action",
    parentIds: [action.parentId],
    dataEquals: { text: action.data.text, status: "open" },
    limit: 1,
  });
  if (!matchingActions) return null;
  if (matchingActions.length > 0)
    return <Pill label="Action added" tone="info" icon={Check} />;
  return (
    <Button
      label="Make it an action"
      accessibilityLabel={`Make it an action: ${action.data.text}`}
      icon={Plus}
      variant="secondary"
      size="compact"
      onPress={() => createRecord(action)}
    />
  );
}
