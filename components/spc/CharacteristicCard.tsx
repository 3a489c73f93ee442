import { BASELINE_SUBGROUP_COUNT } from "@taktwell/domain";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { Metric } from "@/components/ui/Metric";
import { Text } from "@/components/ui/Text";
import { SPC_CHARTS } from "@/config/tools/spc";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { RecordSummary } from "@/types/records";
import { buildControlSparkline } from "@/utils/charts/controlSparkline";
import { formatCount } from "@/utils/numbers";

export function CharacteristicCard({
  summary,
}: {
  summary: RecordSummary<SpcSummaryDetail>;
}) {
  const {
    chartType,
    machineName,
    subgroupCount,
    baselineCount,
    latestAlert,
    capabilityIndex,
    sparkline,
  } = summary.detail;
  const { entryNoun, location } = SPC_CHARTS[chartType];
  const metric =
    baselineCount === null
      ? capabilityIndex
      : {
          label: "Baseline",
          value: `${baselineCount}/${BASELINE_SUBGROUP_COUNT}`,
        };
  return (
    <SummaryCard
      summary={summary}
      context={machineName ?? undefined}
      footnote={formatCount(subgroupCount, entryNoun)}
    >
      {sparkline.length > 0 && (
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <ResponsiveChart
              buildDrawing={(width) => buildControlSparkline(sparkline, width)}
              accessibilityLabel={`${location.name} of the latest ${formatCount(sparkline.length, entryNoun)}`}
            />
          </View>
          {metric && (
            <View>
              <Metric label={metric.label} value={metric.value} />
            </View>
          )}
        </View>
      )}
      {latestAlert && (
        <Text variant="caption" weight="medium" color="dangerText">
          {latestAlert.message}
        </Text>
      )}
    </SummaryCard>
  );
}
