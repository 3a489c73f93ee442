import { useIsFocused } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import ScanLine from "lucide-react-native/icons/scan-line";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { type Tone, WIDE_LAYOUT_MIN_WIDTH } from "@/config/theme";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TILE_TYPES, TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCountOpenRecordsQuery } from "@/store/recordsApi";

const MAX_BADGE_COUNT = 99;

interface TileProps {
  label: string;
  /** Shown only on a tablet. */
  description: string;
  icon: LucideIcon;
  tone: Tone;
  openCount?: number;
  onPress(): void;
}

function Tile({
  label,
  description,
  icon,
  tone,
  openCount = 0,
  onPress,
}: TileProps) {
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  return (
    <Pressable
      role="button"
      aria-label={openCount > 0 ? `${label}, ${openCount} open` : label}
      onPress={() => onPress()}
      className={`items-center active:opacity-60 ${isWide ? "w-1/2 flex-row gap-4 px-2 py-3" : "w-1/4 gap-1.5 py-2"}`}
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
      {isWide ? (
        <View className="flex-1">
          <Text weight="semibold">{label}</Text>
          <Text variant="caption">{description}</Text>
        </View>
      ) : (
        <Text
          variant="caption"
          weight="medium"
          color="textPrimary"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {label}
        </Text>
      )}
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
            description={TOOLS[type].description}
            icon={TOOL_ICONS[type]}
            tone={TOOLS[type].tone}
            openCount={openCounts?.[type]}
            onPress={() => navigation.navigate(TOOLS[type].listRoute)}
          />
        ))}
        <Tile
          label="Scan"
          description="Point the camera at a machine's label to open its page."
          icon={ScanLine}
          tone="neutral"
          onPress={() => navigation.navigate("Scan")}
        />
      </View>
    </Card>
  );
}
