import type { AuditScore } from "@taktwell/domain";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SCORE_COLORS } from "@/config/theme";
import { describeScore, SCORE_LABELS } from "@/services/tools/five-s/auditText";

const SCORE_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
] as const;

interface ScoreTilesProps {
  value: AuditScore;
  onChange(score: AuditScore): void;
}

function ScoreTile({
  score,
  value,
  onChange,
}: ScoreTilesProps & { score: 0 | 1 | 2 | 3 | 4 | 5 }) {
  const { background, border, text } = SCORE_COLORS[score];
  const isSelected = score === value;
  const textStyle = isSelected && { color: text };
  return (
    <Pressable
      role="radio"
      aria-label={describeScore(score)}
      aria-checked={isSelected}
      onPress={() => onChange(score)}
      className="flex-1 active:opacity-70"
    >
      <View
        className={`min-h-[76px] grow items-center justify-center rounded-2xl border-border-strong bg-surface ${isSelected ? "border-2" : "border"}`}
        style={
          isSelected && { backgroundColor: background, borderColor: border }
        }
      >
        <Text variant="metric" style={textStyle}>
          {score}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color="textLabel"
          maxFontSizeMultiplier={1.4}
          style={textStyle}
        >
          {SCORE_LABELS[score]}
        </Text>
      </View>
    </Pressable>
  );
}

export function ScoreTiles({
  value,
  isPressBlocked,
  onChange,
}: ScoreTilesProps & { isPressBlocked: boolean }) {
  const isNotApplicable = value === "not_applicable";
  return (
    <View
      role="radiogroup"
      aria-label="Score"
      className="gap-2"
      style={{ pointerEvents: isPressBlocked ? "none" : undefined }}
    >
      {SCORE_ROWS.map((scores) => (
        <View key={scores[0]} className="flex-row gap-2">
          {scores.map((score) => (
            <ScoreTile
              key={score}
              score={score}
              value={value}
              onChange={onChange}
            />
          ))}
        </View>
      ))}
      <Pressable
        role="radio"
        aria-label="Does not apply here"
        aria-checked={isNotApplicable}
        onPress={() => onChange("not_applicable")}
        className={`min-h-14 items-center justify-center rounded-2xl border-2 active:opacity-70 ${isNotApplicable ? "border-accent bg-tint" : "border-transparent bg-transparent"}`}
      >
        <Text weight="semibold" color="accent">
          Does not apply here
        </Text>
      </Pressable>
    </View>
  );
}
