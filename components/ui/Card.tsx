import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SHADOWS } from "@/config/theme";

import { Text } from "./Text";

export const CARD_CLASS_NAME = "rounded-2xl border border-border bg-surface";
export const CARD_STYLE = { boxShadow: SHADOWS.card };

interface CardProps {
  title?: string;
  /** Beside the title: a pill or a caption. */
  accessory?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  onPress,
  accessibilityLabel,
  className = "",
  children,
}: CardProps) {
  const cardClassName = `gap-3 p-4 ${CARD_CLASS_NAME} ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="title" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View className={cardClassName} style={CARD_STYLE}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
      style={CARD_STYLE}
    >
      {content}
    </Pressable>
  );
}
