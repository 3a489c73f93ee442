import { listDowntimeLosses, type MeasuredShift } from "@taktwell/domain";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { getReasonLabel } from "@/config/tools/oee";
import { useFontScale } from "@/hooks/useFontScale";
import { formatMinutes } from "@/utils/oee/formatOee";

const LABEL_WIDTH = 88;
const VALUE_WIDTH = 60;

/** One shift's downtime by reason, largest first. */
export function DowntimeCard({
  measuredShift,
}: {
  measuredShift: MeasuredShift;
}) {
  const scale = useFontScale(MAX_LABEL_SCALE);
  const losses = listDowntimeLosses([measuredShift]);
  const [largestLoss] = losses;
  if (!largestLoss) return null;
  return (
    <Card
      title="Downtime"
      accessory={
        <Text variant="caption">
          {formatMinutes(measuredShift.downtimeMin)}
        </Text>
      }
    >
      {losses.map(({ reason, durationMin }) => (
        <View
          key={reason ?? "none"}
          accessible
          role="group"
          aria-label={`${getReasonLabel(reason)} ${formatMinutes(durationMin)}`}
          className="flex-row items-center gap-2"
        >
          <Text
            variant="label"
            weight="regular"
            style={{ width: LABEL_WIDTH * scale }}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {getReasonLabel(reason)}
          </Text>
          <View className="flex-1">
            <View
              className="h-4 min-w-1 rounded bg-accent"
              style={{
                width: `${(durationMin / largestLoss.durationMin) * 100}%`,
              }}
            />
          </View>
          <Text
            variant="label"
            weight="semibold"
            color="textPrimary"
            className="text-right"
            style={{ width: VALUE_WIDTH * scale }}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {formatMinutes(durationMin)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
