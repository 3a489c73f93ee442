import { useIsFocused } from "@react-navigation/native";
import { KAIZEN_STATUSES, type KaizenStatus } from "@taktwell/domain";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CountTile } from "@/components/ui/CountTile";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { KAIZEN_STATUS_CONFIGS } from "@/config/tools/kaizen";
import { useGetKaizenTotalsQuery } from "@/store/kaizenApi";
import { formatNumber } from "@/utils/numbers";

const STATUS_ROWS = [KAIZEN_STATUSES.slice(0, 2), KAIZEN_STATUSES.slice(2)];

interface KaizenOverviewProps {
  selectedStatus: string | null;
  /** Called with null when the selected tile is pressed again. */
  onSelectStatus(status: KaizenStatus | null): void;
}

export function KaizenOverview({
  selectedStatus,
  onSelectStatus,
}: KaizenOverviewProps) {
  const { data: totals } = useGetKaizenTotalsQuery(undefined, {
    skip: !useIsFocused(),
  });
  if (!totals) return null;
  return (
    <>
      <View className="gap-2">
        {STATUS_ROWS.map((statuses) => (
          <View key={statuses[0]} className="flex-row gap-2">
            {statuses.map((status) => (
              <CountTile
                key={status}
                count={totals.countByStatus[status]}
                label={KAIZEN_STATUS_CONFIGS[status].label}
                tone={KAIZEN_STATUS_CONFIGS[status].tone}
                isSelected={status === selectedStatus}
                onPress={() =>
                  onSelectStatus(status === selectedStatus ? null : status)
                }
              />
            ))}
          </View>
        ))}
      </View>
      {totals.totalSaving > 0 && (
        <Card title="Yearly savings">
          <MetricRow>
            <Metric label="Total" value={formatNumber(totals.totalSaving, 0)} />
            <Metric
              label="Achieved"
              value={formatNumber(totals.achievedSaving, 0)}
              color="successText"
            />
            <Metric
              label="Expected"
              value={formatNumber(totals.expectedSaving, 0)}
            />
          </MetricRow>
        </Card>
      )}
    </>
  );
}
