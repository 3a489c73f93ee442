import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { Tone } from "@/config/theme";

import { Icon } from "./Icon";
import { MAX_LABEL_SCALE, Text } from "./Text";
import { TONE_STYLES } from "./toneStyles";

interface PillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** In a column, wrap it in a `flex-row` view so that it does not stretch. */
export function Pill({ label, tone, icon }: PillProps) {
  const { className, text } = TONE_STYLES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${className}`}
    >
      {icon && <Icon icon={icon} color={text} size={13} />}
      <Text
        variant="small"
        weight="semibold"
        color={text}
        className="shrink"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
