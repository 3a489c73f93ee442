import type { OeeResult } from "@taktwell/domain";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { useThemeColors } from "@/hooks/useThemeColors";
import { buildTimeSplit, listTimeShares } from "@/utils/charts/buildTimeSplit";
import { formatPercent } from "@/utils/numbers";
import { formatMinutes } from "@/utils/oee/formatOee";

export function TimeSplitCard({ result }: { result: OeeResult }) {
  const colors = useThemeColors();
  if (result.plannedMin === 0) return null;
  const shares = listTimeShares(result);
  return (
    <Card
      title="Where planned time went"
      accessory={
        <Text variant="caption">{formatMinutes(result.plannedMin)}</Text>
      }
    >
      <ResponsiveChart
        buildDrawing={(width) => buildTimeSplit(result, width)}
        accessibilityLabel={`Planned time: ${shares.map(({ label, share }) => `${label} ${formatPercent(share)}`).join(", ")}`}
      />
      <View className="gap-2">
        {shares.map(({ label, durationMin, share, color }) => (
          <View key={label} className="flex-row items-center gap-2">
            <View
              className="h-3 w-3 rounded-sm"
              style={{ backgroundColor: colors[color] }}
            />
            <Text
              variant="label"
              weight="regular"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="flex-1"
            >
              {label}
            </Text>
            <Text
              variant="caption"
              isTabular
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatMinutes(durationMin, result.plannedMin)}
            </Text>
            <Text
              variant="label"
              weight="semibold"
              color="textPrimary"
              isTabular
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="min-w-[22%] text-right"
            >
              {formatPercent(share)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
