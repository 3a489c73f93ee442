import { SummaryCard } from "@/components/records/list/SummaryCard";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import type { ShiftDetail } from "@/services/tools/oee/shiftDefinition";
import type { RecordSummary } from "@/types/records";
import { formatNumber, formatPercent } from "@/utils/numbers";
import { formatDatedTimeRange, formatMinutes } from "@/utils/oee/formatOee";

export function ShiftSummaryCard({
  summary,
}: {
  summary: RecordSummary<ShiftDetail>;
}) {
  const { timezone } = useSite().site;
  const { result, totalCount, goodCount } = summary.detail;
  return (
    <SummaryCard summary={summary}>
      <Text variant="label" weight="regular" className="-mt-2">
        {formatDatedTimeRange(summary.detail, timezone)}
      </Text>
      <MetricRow>
        {result && <Metric label="OEE" value={formatPercent(result.oee)} />}
        <Metric label="Made" value={formatNumber(totalCount)} />
        <Metric label="Good" value={formatNumber(goodCount)} />
        {result && (
          <Metric label="Downtime" value={formatMinutes(result.downtimeMin)} />
        )}
      </MetricRow>
    </SummaryCard>
  );
}
