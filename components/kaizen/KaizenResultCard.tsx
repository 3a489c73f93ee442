import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { StatusPill } from "@/components/records/StatusPill";
import { Card } from "@/components/ui/Card";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { Text } from "@/components/ui/Text";
import {
  describeKaizenValues,
  formatMetricValue,
} from "@/services/tools/kaizen/kaizenText";
import type { RecordData } from "@/types/records";
import { buildKaizenBars } from "@/utils/charts/buildKaizenBars";
import { formatNumber } from "@/utils/numbers";

import { ChangePills } from "./ChangePills";

export function KaizenResultCard({ kaizen }: { kaizen: RecordData<"kaizen"> }) {
  const { metricName, unit, beforeValue, afterValue, yearlySaving, status } =
    kaizen;
  const valuesText = describeKaizenValues(kaizen);
  return (
    <Card
      title={metricName.trim() || "Result"}
      accessory={<StatusPill type="kaizen" status={status} />}
    >
      {valuesText === "" ? (
        <Text variant="caption">
          Nothing measured yet. The change shows here once there is a before and
          an after value.
        </Text>
      ) : (
        <>
          <MetricRow>
            <Metric
              label="Before"
              value={formatMetricValue(beforeValue, unit)}
            />
            <Metric label="After" value={formatMetricValue(afterValue, unit)} />
            {!!yearlySaving && (
              <Metric
                label="Yearly saving"
                value={formatNumber(yearlySaving, 0)}
              />
            )}
          </MetricRow>
          <ChangePills measure={kaizen} />
          <ResponsiveChart
            buildDrawing={(width) => buildKaizenBars(kaizen, width)}
            accessibilityLabel={valuesText}
          />
        </>
      )}
    </Card>
  );
}
