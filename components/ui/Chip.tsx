import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { MAX_LABEL_SCALE, Text } from "./Text";

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shows a chevron: the chip opens a list of options. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

/** Drawn 40 high inside a 48 target. Put chips in a `flex-row flex-wrap gap-x-2` view. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? "onFill" : "textLabel";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-[10px] border px-3 ${isSelected ? "border-primary bg-primary" : "border-border bg-surface"}`}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={16} />}
      </View>
    </Pressable>
  );
}
