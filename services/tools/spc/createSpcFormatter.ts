import {
  getChartLimits,
  getSpcChartType,
  isAttributeChart,
  type PhaseLimits,
  type SpcMeasurement,
  type SpcPoint,
} from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import {
  countDecimals,
  formatCount,
  formatNumber,
  formatPercent,
  joinUnit,
} from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { getChartConfig } from "./spcText";

const RATE_DECIMAL_COUNT = 2;

export type SpcFormatter = ReturnType<typeof createSpcFormatter>;

/** Readings show as many decimals as the finest of `measurements`, and statistics one more. */
export function createSpcFormatter(
  characteristic: RecordData<"characteristic">,
  measurements: SpcMeasurement[],
) {
  const chartType = getSpcChartType(characteristic);
  const { location, dispersion } = getChartConfig(characteristic);
  const decimalCount = countDecimals(
    measurements.flatMap(({ values }) => values),
  );

  function formatStatistic(value: number): string {
    if (chartType === "p") return formatPercent(value, RATE_DECIMAL_COUNT);
    return formatNumber(
      value,
      isAttributeChart(chartType) ? RATE_DECIMAL_COUNT : decimalCount + 1,
    );
  }

  const formatReading = (value: number) => formatNumber(value, decimalCount);

  function describeMeasurement({
    values,
    defectCount,
    sampleSize,
  }: SpcMeasurement): string {
    if (values.length > 0) {
      return joinUnit(
        joinDetails(...values.map(formatReading)),
        characteristic.unit,
      );
    }
    if (chartType === "p") {
      return `${formatNumber(defectCount)} of ${formatNumber(sampleSize)} defective`;
    }
    const countText = formatCount(defectCount ?? 0, "defect");
    return sampleSize
      ? `${countText} in ${formatCount(sampleSize, "unit")}`
      : countText;
  }

  function formatLocation({ location: { value } }: SpcPoint): string {
    if (chartType === "c") return formatNumber(value);
    return chartType === "individuals"
      ? formatReading(value)
      : formatStatistic(value);
  }

  return {
    formatStatistic,
    formatLocation,
    describeMeasurement,

    /** "Mean 42.0031 · Range 0.012" */
    describeStatistics: (point: SpcPoint) =>
      joinDetails(
        `${location.name} ${formatLocation(point)}`,
        point.dispersion &&
          `${dispersion?.name} ${formatReading(point.dispersion.value)}`,
      ),

    /** The limits of a p or u chart vary with the sample size, so only its centre line is given. */
    describeLimits(phaseLimits: PhaseLimits): string {
      const limits = getChartLimits(chartType, phaseLimits, 1).location;
      if (!limits) return "";
      const hasFixedLimits = chartType !== "p" && chartType !== "u";
      return joinDetails(
        hasFixedLimits && `LCL\u00a0${formatStatistic(limits.lcl)}`,
        `CL\u00a0${formatStatistic(limits.cl)}`,
        hasFixedLimits && `UCL\u00a0${formatStatistic(limits.ucl)}`,
      );
    },
  };
}

export function createPointFormatter(
  characteristic: RecordData<"characteristic">,
  points: SpcPoint[],
): SpcFormatter {
  return createSpcFormatter(
    characteristic,
    points.map(({ subgroup }) => subgroup.data),
  );
}
