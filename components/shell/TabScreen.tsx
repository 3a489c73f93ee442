import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SyncChip } from "@/components/sync/SyncChip";
import { SyncProgressBanner } from "@/components/sync/SyncProgressBanner";
import { Icon } from "@/components/ui/Icon";
import { IconButton, type IconButtonProps } from "@/components/ui/IconButton";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { TopBarFrame } from "@/components/ui/TopBar";

interface TabScreenProps {
  title: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress(): void };
  action?: IconButtonProps;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** The frame of the five tabs: a large title and the sync chip. */
export function TabScreen({
  title,
  titleAction,
  action,
  children,
}: TabScreenProps) {
  const titleText = (
    <Text
      role="heading"
      variant="heading"
      color="onFill"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      className="shrink"
    >
      {title}
    </Text>
  );
  return (
    <View className="flex-1 bg-background">
      <TopBarFrame>
        <View className="flex-1 flex-row px-3">
          {titleAction ? (
            <Pressable
              role="button"
              aria-label={`${title}, ${titleAction.label}`}
              onPress={() => titleAction.onPress()}
              className="min-h-12 shrink flex-row items-center gap-1.5 active:opacity-70"
            >
              {titleText}
              <Icon icon={ChevronDown} color="onFill" />
            </Pressable>
          ) : (
            titleText
          )}
        </View>
        {action && <IconButton color="onFill" {...action} />}
        <SyncChip />
      </TopBarFrame>
      <SyncProgressBanner />
      {children}
    </View>
  );
}
