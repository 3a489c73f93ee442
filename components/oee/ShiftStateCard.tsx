import { getShiftState, type MeasuredShift } from "@taktwell/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Metric } from "@/components/ui/Metric";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { buildShiftTimeline } from "@/utils/charts/buildShiftTimeline";
import { formatCount, formatNumber } from "@/utils/numbers";
import { formatCycle, formatMinutes } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

import { ShiftStatePill } from "./ShiftStatePill";
import { StateTimer } from "./StateTimer";

interface ShiftStateCardProps {
  measuredShift: MeasuredShift;
  nowMs: number;
  /** Shows the Counts button. Not together with `onPress`. */
  onEditCounts?(): void;
  onPress?(): void;
}

export function ShiftStateCard({
  measuredShift,
  nowMs,
  onEditCounts,
  onPress,
}: ShiftStateCardProps) {
  const timeZone = useSite().site.timezone;
  const { shift, stops, downtimeMin } = measuredShift;
  return (
    <Card onPress={onPress}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <ShiftStatePill state={getShiftState(shift)} />
          <Text variant="caption" numberOfLines={2} className="shrink">
            {joinDetails(shift.product, formatCycle(shift.idealCycleSec))}
          </Text>
        </View>
        {!shift.isClosed && <StateTimer shift={shift} />}
      </View>
      <ResponsiveChart
        buildDrawing={(width) =>
          buildShiftTimeline(measuredShift, { timeZone, nowMs }, width)
        }
        accessibilityLabel={`Timeline: ${formatCount(stops.length, "stop")}, ${formatMinutes(downtimeMin)} down`}
      />
      <View className="flex-row flex-wrap items-center gap-3 border-t border-border pt-3">
        <Metric label="Made" value={formatNumber(shift.totalCount)} />
        <Metric label="Good" value={formatNumber(shift.goodCount)} />
        {onEditCounts ? (
          <Button
            label="Counts"
            icon={Pencil}
            variant="secondary"
            size="compact"
            onPress={onEditCounts}
          />
        ) : (
          <Metric label="Downtime" value={formatMinutes(downtimeMin)} />
        )}
      </View>
    </Card>
  );
}
