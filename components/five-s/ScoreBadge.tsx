import type { AuditScore } from "@taktwell/domain";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SCORE_COLORS } from "@/config/theme";
import { formatShortScore } from "@/services/tools/five-s/auditText";

export function ScoreBadge({ score }: { score: AuditScore }) {
  const colors = typeof score === "number" ? SCORE_COLORS[score] : undefined;
  return (
    <View
      className="h-11 min-w-11 items-center justify-center rounded-xl border border-border-strong bg-surface-muted"
      style={
        colors && {
          backgroundColor: colors.background,
          borderColor: colors.border,
        }
      }
    >
      <Text
        variant={colors ? "heading" : "small"}
        color="textLabel"
        maxFontSizeMultiplier={1.3}
        style={colors && { color: colors.text }}
      >
        {formatShortScore(score)}
      </Text>
    </View>
  );
}
