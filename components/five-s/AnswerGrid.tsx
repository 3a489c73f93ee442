import { assessAudit, FIVE_S_CATEGORY_LABELS } from "@taktwell/domain";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import {
  describePoints,
  describeScore,
} from "@/services/tools/five-s/auditText";
import type { RecordData } from "@/types/records";

import { ScoreBadge } from "./ScoreBadge";

interface AnswerGridProps {
  answers: RecordData<"audit_5s">["scores"];
  currentId?: string;
  onSelect(questionId: string): void;
}

/** Every answer by category, with each category's running total. */
export function AnswerGrid({ answers, currentId, onSelect }: AnswerGridProps) {
  const categories = assessAudit(answers).categories.filter(
    ({ questionCount }) => questionCount > 0,
  );
  return categories.map((totals) => (
    <View key={totals.category} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" weight="semibold">
          {FIVE_S_CATEGORY_LABELS[totals.category]}
        </Text>
        <Text variant="caption">
          {totals.average === null ? "Not scored" : describePoints(totals)}
        </Text>
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {answers.map(
          ({ id, category, question, score }, index) =>
            category === totals.category && (
              <Pressable
                key={id}
                role="button"
                aria-label={`Question ${index + 1}: ${describeScore(score)}`}
                accessibilityHint={question}
                accessibilityState={{ selected: id === currentId }}
                onPress={() => onSelect(id)}
                className={`min-w-[20%] rounded-2xl border-2 p-0.5 active:opacity-60 ${id === currentId ? "border-accent" : "border-transparent"}`}
              >
                <ScoreBadge score={score} />
              </Pressable>
            ),
        )}
      </View>
    </View>
  ));
}
