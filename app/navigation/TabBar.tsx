import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Factory from "lucide-react-native/icons/factory";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import Settings from "lucide-react-native/icons/settings";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { TabParamList } from "@/types/navigation";

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: "Home", icon: House },
  { name: "Work", icon: ListChecks },
  { name: "Machines", icon: Factory },
  { name: "Assistant", icon: Sparkles },
  { name: "Settings", icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View
        role="tablist"
        className="w-full max-w-[720px] flex-row self-center"
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? "accent" : "textSecondary";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? "bg-tint" : "bg-transparent"}`}
              >
                <Icon icon={icon} color={color} size={22} />
              </View>
              <Text
                variant="small"
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
