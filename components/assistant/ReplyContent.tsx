import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { REPLY_SOURCE_LABELS } from "@/config/assistant";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import type { AssistantNote } from "@/types/assistant";

import { FindingItem } from "./FindingItem";

interface ReplyContentProps {
  note: AssistantNote;
  canAddActions?: boolean;
  onNavigate?(): void;
}

export function ReplyContent({
  note,
  canAddActions = false,
  onNavigate,
}: ReplyContentProps) {
  const openRecord = useOpenRecord();
  const { reply, replySource, findings } = note;
  const isCalculated = replySource === "calculated";
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Pill label="Suggestion" tone="violet" icon={Sparkles} />
        <Text variant="caption">{REPLY_SOURCE_LABELS[replySource]}</Text>
      </View>
      {/* After its first line, a calculated reply repeats the findings. */}
      <Text selectable>{isCalculated ? reply.split("\n")[0] : reply}</Text>
      {!isCalculated && (
        <Text variant="caption">
          A model can be wrong. The findings below are calculated from your
          records.
        </Text>
      )}
      {findings.map((finding, index) => (
        <FindingItem
          key={index}
          finding={finding}
          canAddAction={canAddActions}
          onOpen={() => {
            onNavigate?.();
            openRecord(finding.record, finding.partId);
          }}
        />
      ))}
    </View>
  );
}
