import type { OeeResult } from "@taktwell/domain";
import type { ComponentProps } from "react";
import { View } from "react-native";

import { DrawingView } from "@/components/charts/DrawingView";
import { Card } from "@/components/ui/Card";
import { LabelledBar } from "@/components/ui/ProgressBar";
import { useFontScale } from "@/hooks/useFontScale";
import { buildOeeGauge } from "@/utils/charts/buildOeeGauge";
import { formatPercent } from "@/utils/numbers";
import { formatTarget, listOeeFactors } from "@/utils/oee/formatOee";

const GAUGE_WIDTH = 128;
const MAX_GAUGE_SCALE = 1.6;

interface OeeGaugeCardProps extends ComponentProps<typeof Card> {
  result: OeeResult;
  target: number | null;
}

/** The OEE gauge beside availability, performance and quality. */
export function OeeGaugeCard({
  result,
  target,
  children,
  ...cardProps
}: OeeGaugeCardProps) {
  const scale = useFontScale(MAX_GAUGE_SCALE);
  const targetText = target === null ? "" : `, ${formatTarget(target)}`;
  return (
    <Card {...cardProps}>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <DrawingView
          drawing={buildOeeGauge(result.oee, target, GAUGE_WIDTH)}
          scale={scale}
          accessibilityLabel={`OEE ${formatPercent(result.oee)}${targetText}`}
        />
        <View className="min-w-36 flex-1 gap-2.5">
          {listOeeFactors(result).map(({ label, ratio }) => (
            <LabelledBar
              key={label}
              label={label}
              valueText={formatPercent(ratio)}
              ratio={ratio}
            />
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}
