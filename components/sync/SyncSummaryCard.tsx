import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { formatDateTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";

import { describeSyncState, type SyncState } from "./describeSyncState";

export function SyncSummaryCard({ state }: { state: SyncState }) {
  const { site } = useSite();
  const { icon, tone, title, message } = describeSyncState(state);
  const lastSyncAt = state.status?.lastPullStartedAt;
  const statusRows = [
    [
      "Last sync",
      lastSyncAt ? formatDateTime(lastSyncAt, site.timezone) : "Not yet",
    ],
    ["Changes waiting", formatNumber(state.status?.waitingCount)],
    [
      "Photos and files waiting",
      formatNumber(state.status?.waitingUploadCount),
    ],
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      <View className="gap-2 border-t border-border pt-3">
        {statusRows.map(([label, value]) => (
          <View
            key={label}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text color="textSecondary">{label}</Text>
            <Text weight="medium">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
