import { Pressable } from "react-native";

import type { Tone } from "@/config/theme";
import { formatNumber } from "@/utils/numbers";

import { MAX_LABEL_SCALE, Text } from "./Text";
import { TONE_STYLES } from "./toneStyles";

interface CountTileProps {
  /** Undefined while it loads or after a failure. */
  count: number | undefined;
  label: string;
  /** A count of zero is always neutral. */
  tone: Tone;
  onPress(): void;
  isSelected?: boolean;
}

/** Shares a `flex-row gap-2` view with its siblings. */
export function CountTile({
  count,
  label,
  tone,
  onPress,
  isSelected = false,
}: CountTileProps) {
  const shownTone = count ? tone : "neutral";
  const { className, text } = TONE_STYLES[shownTone];
  // The neutral background is too close to the page's to show an edge.
  const idleBorder =
    shownTone === "neutral" ? "border-border" : "border-transparent";
  return (
    <Pressable
      role="button"
      aria-label={count === undefined ? label : `${count} ${label}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={`flex-1 rounded-2xl border-2 px-2.5 py-2 active:opacity-70 ${className} ${isSelected ? "border-accent" : idleBorder}`}
    >
      <Text variant="heading" color={text} isTabular>
        {formatNumber(count)}
      </Text>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        color={text}
      >
        {label}
      </Text>
    </Pressable>
  );
}
