import { clampValue } from "@taktwell/domain";
import { View } from "react-native";

import type { ColorName } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

import { Text } from "./Text";

const TARGET_TICK_STYLE = { top: -3, bottom: -3, width: 2, marginLeft: -1 };

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  ratio: number | null;
  /** Marked with a tick, on the scale of `ratio`. */
  target?: number | null;
  color?: ColorName;
}

/** Decorative: the value must also appear as text. */
export function ProgressBar({
  ratio,
  target = null,
  color = "accent",
}: ProgressBarProps) {
  const colors = useThemeColors();
  const percent = clampValue(ratio || 0, 0, 1) * 100;
  return (
    <View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full"
          style={{ width: `${percent}%`, backgroundColor: colors[color] }}
        />
      </View>
      {target !== null && (
        <View
          className="absolute rounded-full"
          style={{
            ...TARGET_TICK_STYLE,
            left: `${clampValue(target, 0, 1) * 100}%`,
            backgroundColor: colors.textPrimary,
          }}
        />
      )}
    </View>
  );
}

export function LabelledBar({
  label,
  valueText,
  ...barProps
}: ProgressBarProps & { label: string; valueText: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${valueText}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        <Text variant="label" weight="semibold" color="textPrimary">
          {valueText}
        </Text>
      </View>
      <ProgressBar {...barProps} />
    </View>
  );
}

/** One bar per step, stage or category. */
export function SegmentedProgress({
  segments,
}: {
  segments: ProgressBarProps[];
}) {
  return (
    <View className="flex-row gap-1">
      {segments.map((segment, index) => (
        <View key={index} className="flex-1">
          <ProgressBar {...segment} />
        </View>
      ))}
    </View>
  );
}
