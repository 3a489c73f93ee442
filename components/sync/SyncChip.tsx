import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSyncState } from "@/hooks/useSyncState";

import { describeSyncState } from "./describeSyncState";

export function SyncChip() {
  const navigation = useAppNavigation();
  const { label, icon, tone } = describeSyncState(useSyncState());
  const needsAttention = tone === "warning";
  const color = needsAttention ? "warningText" : "onFill";
  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate("Sync")}
      className="min-h-12 justify-center pl-1 pr-3 active:opacity-70"
    >
      <View
        className={`min-h-7 flex-row items-center gap-1.5 rounded-full px-2.5 ${needsAttention ? "bg-warning-soft" : "bg-on-fill/15"}`}
      >
        <Icon icon={icon} color={color} size={15} />
        <Text
          variant="small"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
