import type { AuditScore } from "@taktwell/domain";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { DARK_SCORE_COLORS, SCORE_COLORS, THEMES } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";
import { formatShortScore } from "@/services/tools/five-s/auditText";

export function ScoreBadge({ score }: { score: AuditScore }) {
  const scoreColors =
    useThemeColors() === THEMES.dark ? DARK_SCORE_COLORS : SCORE_COLORS;
  const colors = typeof score === "number" ? scoreColors[score] : undefined;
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
