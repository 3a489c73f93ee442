import type { OeeAnalysis } from "@taktwell/domain";
import { useState } from "react";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import {
  buildOeeTrend,
  describeTrend,
  findTrendIndex,
  listTrendPoints,
  type TrendPoint,
} from "@/utils/charts/buildOeeTrend";
import { formatPercent } from "@/utils/numbers";
import { listOeeFactors } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

function describePoint({ label, result }: TrendPoint): string {
  if (result.oee === null) return `${label}: no planned time`;
  return joinDetails(
    `${label}: OEE ${formatPercent(result.oee)}`,
    ...listOeeFactors(result).map(
      (factor) => `${factor.label.charAt(0)} ${formatPercent(factor.ratio)}`,
    ),
  );
}

export function TrendCard({ analysis }: { analysis: OeeAnalysis }) {
  const points = listTrendPoints(analysis, useSite().site.timezone);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  if (points.length < 2) return null;

  const selectedPoint = points.find(({ label }) => label === selectedLabel);
  const selectedIndex = selectedPoint && points.indexOf(selectedPoint);

  function togglePoint({ x }: { x: number }, width: number) {
    const label = points[findTrendIndex(x, points.length, width)]?.label;
    setSelectedLabel(label === selectedLabel ? undefined : label);
  }

  return (
    <Card
      title="Trend"
      accessory={
        <Text variant="caption">
          {analysis.days.length > 1 ? "OEE by day" : "OEE by shift"}
        </Text>
      }
    >
      <ResponsiveChart
        buildDrawing={(width) =>
          buildOeeTrend(
            points,
            { target: analysis.target, selectedIndex },
            width,
          )
        }
        accessibilityLabel={describeTrend(points)}
        onPressPoint={togglePoint}
      />
      <Text
        variant="caption"
        color={selectedPoint ? "textPrimary" : "textSecondary"}
      >
        {selectedPoint
          ? describePoint(selectedPoint)
          : "Tap a bar for its figures."}
      </Text>
    </Card>
  );
}
