import type { ValueStreamTotals } from "@taktwell/domain";
import { View } from "react-native";

import { Metric, MetricRow } from "@/components/ui/Metric";
import { formatPercent } from "@/utils/numbers";
import { formatSeconds } from "@/utils/vsm/durations";

/** The three headline figures, over a bar of the share of the lead time that adds value. */
export function StreamTotals({
  totals: { leadTimeSec, valueAddingSec, efficiency },
}: {
  totals: ValueStreamTotals;
}) {
  return (
    <>
      <MetricRow>
        <Metric label="Lead time" value={formatSeconds(leadTimeSec)} />
        <Metric label="Adds value" value={formatSeconds(valueAddingSec)} />
        <Metric label="Efficiency" value={formatPercent(efficiency)} />
      </MetricRow>
      <View className="h-2.5 overflow-hidden rounded-full bg-warning-soft">
        {!!efficiency && (
          <View
            className="h-full min-w-1 bg-accent"
            style={{ width: `${efficiency * 100}%` }}
          />
        )}
      </View>
    </>
  );
}
