import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Tone } from "@/config/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_STYLES } from "./toneStyles";

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  onPress?(): void;
  /** Buttons below the text. Not together with `onPress`. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  children,
}: BannerProps) {
  const { className, text } = TONE_STYLES[tone];
  // The neutral background is too close to the page's to show an edge.
  const borderClassName = tone === "neutral" ? "border border-border" : "";
  const bannerClassName = `min-h-12 justify-center gap-3 rounded-2xl px-4 py-3 ${className} ${borderClassName}`;
  const content = (
    <View className="flex-row items-center gap-3">
      <Icon icon={icon} color={text} size={22} />
      <View className="flex-1">
        {!!title && (
          <Text weight="semibold" color={text}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="label" weight="regular" color={text}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} color={text} />}
    </View>
  );
  if (!onPress) {
    return (
      <View className={bannerClassName}>
        {content}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${bannerClassName} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}
