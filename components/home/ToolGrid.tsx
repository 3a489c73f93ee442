import { useIsFocused } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import ScanLine from "lucide-react-native/icons/scan-line";
import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/config/theme";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TILE_TYPES, TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCountOpenRecordsQuery } from "@/store/recordsApi";

const MAX_BADGE_COUNT = 99;

interface TileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  openCount?: number;
  onPress(): void;
}

function Tile({ label, icon, tone, openCount = 0, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      aria-label={openCount > 0 ? `${label}, ${openCount} open` : label}
      onPress={() => onPress()}
      className="w-1/4 items-center gap-1.5 py-2 active:opacity-60"
    >
      <View>
        <IconTile icon={icon} tone={tone} />
        {openCount > 0 && (
          <View className="absolute -top-2 left-8 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-surface bg-primary px-1">
            <Text
              variant="small"
              weight="semibold"
              color="onFill"
              maxFontSizeMultiplier={1}
            >
              {openCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : openCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight="medium"
        color="textPrimary"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ToolGrid() {
  const navigation = useAppNavigation();
  const { data: openCounts } = useCountOpenRecordsQuery(undefined, {
    skip: !useIsFocused(),
  });
  return (
    <Card title="Tools">
      <View className="-mx-2 -mb-2 flex-row flex-wrap">
        {TILE_TYPES.map((type) => (
          <Tile
            key={type}
            label={TOOLS[type].label}
            icon={TOOL_ICONS[type]}
            tone={TOOLS[type].tone}
            openCount={openCounts?.[type]}
            onPress={() => navigation.navigate(TOOLS[type].listRoute)}
          />
        ))}
        <Tile
          label="Scan"
          icon={ScanLine}
          tone="neutral"
          onPress={() => navigation.navigate("Scan")}
        />
      </View>
    </Card>
  );
}
