import type { AssistantKind } from "@taktwell/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { ASSISTANT_KIND_CONFIGS } from "@/config/assistant";
import { useThemeColors } from "@/hooks/useThemeColors";

interface KindRowProps {
  kind: AssistantKind;
  isDisabled: boolean;
  isLoading: boolean;
  onPress(): void;
}

export function KindRow({
  kind,
  isDisabled,
  isLoading,
  onPress,
}: KindRowProps) {
  const colors = useThemeColors();
  const { label, description, icon } = ASSISTANT_KIND_CONFIGS[kind];
  const isMuted = isDisabled && !isLoading;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <IconTile icon={icon} tone={isMuted ? "neutral" : "violet"} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" color={isMuted ? "textSecondary" : "textPrimary"}>
          {label}
        </Text>
        <Text variant="caption">
          {isLoading ? "Reading your records…" : description}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      {!isDisabled && <Icon icon={ChevronRight} size={18} />}
    </Pressable>
  );
}
