import type { DowntimeLoss } from "@taktwell/domain";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { getReasonLabel } from "@/config/tools/oee";
import {
  buildLossPareto,
  describeLosses,
} from "@/utils/charts/buildLossPareto";
import { formatCount, formatPercent } from "@/utils/numbers";
import { formatMinutes } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

interface LossParetoCardProps {
  losses: DowntimeLoss[];
  onOpenLoss(loss: DowntimeLoss): void;
}

export function LossParetoCard({ losses, onOpenLoss }: LossParetoCardProps) {
  if (losses.length === 0) {
    return (
      <Card title="Downtime by reason">
        <Text color="textSecondary">No stops in this period.</Text>
      </Card>
    );
  }
  return (
    <Card title="Downtime by reason" className="overflow-hidden">
      {losses.length > 1 && (
        <ResponsiveChart
          buildDrawing={(width) => buildLossPareto(losses, width)}
          accessibilityLabel={describeLosses(losses)}
        />
      )}
      <View className="-mx-4 -mb-4">
        {losses.map((loss) => (
          <View key={loss.reason ?? "none"} className="border-t border-border">
            <ListRow
              title={getReasonLabel(loss.reason)}
              subtitle={joinDetails(
                formatCount(loss.stops.length, "stop"),
                formatPercent(loss.share, 0),
              )}
              trailing={
                <Text weight="semibold" isTabular>
                  {formatMinutes(loss.durationMin, losses[0]?.durationMin)}
                </Text>
              }
              onPress={() => onOpenLoss(loss)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
