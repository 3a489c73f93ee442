import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import type { MachineEvent } from "@/services/machines/buildMachineTimeline";
import { formatRelativeDate, formatTime, getInstantDate } from "@/utils/dates";

export function MachineTimeline({ events }: { events: MachineEvent[] }) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const today = useToday();
  if (events.length === 0) return null;
  return (
    <Card title="Timeline">
      <View className="-mb-3">
        {events.map(({ key, time, title, detail, record }, index) => (
          <Pressable
            key={key}
            role="button"
            onPress={() => openRecord(record)}
            className="min-h-14 flex-row gap-3 active:opacity-60"
          >
            <View className="items-center">
              <IconTile
                icon={TOOL_ICONS[record.type]}
                tone={TOOLS[record.type].tone}
                size="small"
              />
              {index < events.length - 1 && (
                <View className="w-0.5 flex-1 bg-border" />
              )}
            </View>
            <View className="flex-1 pb-4">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Text weight="semibold" numberOfLines={2} className="shrink">
                  {title}
                </Text>
                <Text variant="caption">
                  {`${formatRelativeDate(getInstantDate(time, timezone), today)}, ${formatTime(time, timezone)}`}
                </Text>
              </View>
              {detail !== "" && (
                <Text variant="caption" numberOfLines={2}>
                  {detail}
                </Text>
              )}
            </View>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
