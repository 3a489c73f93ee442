import type { SpcChartName } from "@taktwell/domain";
import type { ReactNode } from "react";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { describeControlChart } from "@/services/tools/spc/describeControlChart";
import { getChartConfig } from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import {
  buildControlChart,
  type ControlChartOptions,
  findNearestPoint,
} from "@/utils/charts/controlChart";
import { formatInstant } from "@/utils/dates";

const PLOT_HEIGHTS = { location: 156, dispersion: 96 };
const AXIS_TIME = {
  day: "numeric",
  month: "short",
  hour: "2-digit",
  minute: "2-digit",
} as const;

interface ControlChartCardProps {
  characteristic: Characteristic;
  points: SubgroupPoint[];
  /** Beside the first chart's title. */
  accessory?: ReactNode;
  selectedId?: string | null;
  marker?: ControlChartOptions["marker"];
  onSelect?(subgroupId: string): void;
  /** Below the charts. */
  children?: ReactNode;
}

/** The one or two charts of a characteristic, for the given points. */
export function ControlChartCard({
  characteristic,
  points,
  accessory,
  selectedId,
  marker,
  onSelect,
  children,
}: ControlChartCardProps) {
  const { timezone } = useSite().site;
  const { location, dispersion } = getChartConfig(characteristic.data);
  const formatter = createPointFormatter(characteristic.data, points);
  const formatTime = (instant: string) =>
    formatInstant(instant, timezone, AXIS_TIME);

  function renderChart(chart: SpcChartName, title: string) {
    const isLastChart = chart === "dispersion" || !dispersion;
    const getOptions = (width: number): ControlChartOptions => ({
      points,
      chart,
      width,
      plotHeight: PLOT_HEIGHTS[chart],
      formatValue: formatter.formatStatistic,
      formatTime: isLastChart ? formatTime : undefined,
      selectedId,
      marker,
    });
    return (
      <ResponsiveChart
        buildDrawing={(width) => buildControlChart(getOptions(width))}
        accessibilityLabel={describeControlChart(
          title,
          chart,
          points,
          formatter,
        )}
        onPressPoint={
          onSelect &&
          (({ x }, width) => {
            const point = findNearestPoint(getOptions(width), x);
            if (point) onSelect(point.subgroup.id);
          })
        }
      />
    );
  }

  return (
    <Card title={location.title} accessory={accessory}>
      {renderChart("location", location.title)}
      {dispersion && (
        <>
          <Text role="heading" variant="title" className="-mb-2">
            {dispersion.title}
          </Text>
          {renderChart("dispersion", dispersion.title)}
        </>
      )}
      {children}
    </Card>
  );
}
