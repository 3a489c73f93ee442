import type { ValueStreamAnalysis } from "@taktwell/domain";
import Timer from "lucide-react-native/icons/timer";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/utils/numbers";
import { formatInventoryDays, formatSeconds } from "@/utils/vsm/durations";

interface TaktCardProps {
  analysis: ValueStreamAnalysis;
  /** Omit it where the map is read-only. */
  onEditDemand?(): void;
}

export function TaktCard({
  analysis: { totals, steps },
  onEditDemand,
}: TaktCardProps) {
  if (totals.inventoryDays === null) {
    return (
      <RowGroup>
        {onEditDemand && (
          <ListRow
            icon={Timer}
            title="Add daily demand"
            subtitle="See takt time and inventory in days"
            onPress={onEditDemand}
          />
        )}
      </RowGroup>
    );
  }
  const slowStepCount = steps.filter((step) => step.isSlowerThanTakt).length;
  return (
    <Card title="Against demand" onPress={onEditDemand}>
      <MetricRow>
        <Metric label="Takt time" value={formatSeconds(totals.taktSec)} />
        {totals.taktSec !== null && (
          <Metric
            label="Over takt"
            value={
              slowStepCount > 0 ? formatCount(slowStepCount, "step") : "None"
            }
            color={slowStepCount > 0 ? "danger" : undefined}
          />
        )}
        <Metric
          label="Inventory"
          value={formatInventoryDays(totals.inventoryDays)}
        />
      </MetricRow>
      <Text variant="caption">
        {`${totals.taktSec === null ? "Takt time needs the working time. " : ""}Inventory days are not part of the lead time.`}
      </Text>
    </Card>
  );
}
