import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/config/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_STYLES } from "./toneStyles";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The one button that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "info",
  title,
  message,
  children,
}: EmptyStateProps) {
  const { className, text } = TONE_STYLES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-6 h-28 w-44">
        <View className="absolute left-0 top-3 h-24 w-24 -rotate-6 justify-center gap-2 rounded-2xl border border-border bg-surface px-4">
          <View className="h-2 w-12 rounded-full bg-border" />
          <View className="h-2 w-8 rounded-full bg-border" />
          <View className="h-2 w-10 rounded-full bg-border" />
        </View>
        <View
          className={`absolute right-0 top-0 h-[104px] w-[104px] rotate-6 items-center justify-center rounded-2xl border border-border ${className}`}
        >
          <Icon icon={icon} color={text} size={44} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="mb-3 max-w-xs text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
