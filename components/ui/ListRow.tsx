import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Tone } from "@/config/theme";
import { useIsStackedLayout } from "@/hooks/useFontScale";

import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { MAX_LABEL_SCALE, Text } from "./Text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Not a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-3";
/** Matches an e-mail address or a URL, which has no space to wrap at. */
const LONG_WORD_PATTERN = /\S{16}/;

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "info",
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size="small" />)}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{title}</Text>
        {!!subtitle && (
          <Text
            variant="caption"
            {...(LONG_WORD_PATTERN.test(subtitle) && {
              maxFontSizeMultiplier: MAX_LABEL_SCALE,
            })}
          >
            {subtitle}
          </Text>
        )}
        {isStacked && !!trailing && (
          <View className="flex-row">{trailing}</View>
        )}
      </View>
      {!isStacked && trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}
