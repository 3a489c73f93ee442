import {
  type AuditScore,
  type ChecklistQuestion,
  FIVE_S_CATEGORY_LABELS,
} from "@taktwell/domain";
import Eye from "lucide-react-native/icons/eye";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { formatShortScore } from "@/services/tools/five-s/auditText";

interface QuestionPromptProps {
  question: ChecklistQuestion;
  previousScore: AuditScore;
}

export function QuestionPrompt({
  question: { category, question, hint },
  previousScore,
}: QuestionPromptProps) {
  // A question can appear without a press, which a screen reader would not notice.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill label={FIVE_S_CATEGORY_LABELS[category]} tone="info" />
        {previousScore !== null && (
          <Text variant="caption">{`Last audit: ${formatShortScore(previousScore)}`}</Text>
        )}
      </View>
      {/* The minimum heights keep the score tiles under the thumb from one question to the next. */}
      <Text
        role="heading"

        variant="heading"
        style={{ minHeight: 52 }}
      >
        {question}
      </Text>
      {!!hint && (
        <View className="min-h-16 flex-row items-center gap-3 rounded-2xl bg-tint px-4 py-3">
          <Icon icon={Eye} color="infoText" />
          <Text
            variant="label"
            weight="regular"
            color="infoText"
            className="flex-1"
          >
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}
