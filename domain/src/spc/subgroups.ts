import { MAX_SUBGROUP_SIZE, MIN_SUBGROUP_SIZE } from "./constants";
import { getMean } from "./statistics";
import type {
  AttributeChartType,
  SpcCharacteristic,
  SpcChartType,
  SpcMeasurement,
  SpcSubgroup,
  SubgroupSpan,
} from "./types";

type Specification = Pick<SpcCharacteristic, "lsl" | "usl">;

export function getSpcChartType({
  chartType,
}: Pick<SpcCharacteristic, "chartType">): SpcChartType {
  return chartType ?? "xbar_r";
}

export function isAttributeChart(
  chartType: SpcChartType,
): chartType is AttributeChartType {
  return chartType === "p" || chartType === "c" || chartType === "u";
}

/** Only an X-bar and R chart has a size other than 1. */
export function isSubgroupSizeValid(
  characteristic: SpcCharacteristic,
): boolean {
  const { subgroupSize } = characteristic;
  return getSpcChartType(characteristic) === "xbar_r"
    ? subgroupSize >= MIN_SUBGROUP_SIZE && subgroupSize <= MAX_SUBGROUP_SIZE
    : subgroupSize === 1;
}

export function isSpecificationOrdered({ lsl, usl }: Specification): boolean {
  return (lsl ?? -Infinity) < (usl ?? Infinity);
}

/** A reading on a specification limit conforms. */
export function getSpecificationBreach(
  value: number,
  { lsl, usl }: Specification,
): "below" | "above" | null {
  if (value < (lsl ?? -Infinity)) return "below";
  return value > (usl ?? Infinity) ? "above" : null;
}

/**
 * False when the measurement does not fit the chart. A stored subgroup can fail
 * this if another phone changed the size or the chart type before it synced.
 */
export function isMeasurementComplete(
  characteristic: SpcCharacteristic,
  { values, defectCount = null, sampleSize = null }: SpcMeasurement,
): boolean {
  const chartType = getSpcChartType(characteristic);
  if (!isAttributeChart(chartType)) {
    return values.length === characteristic.subgroupSize;
  }
  if (defectCount === null) return false;
  if (chartType === "c") return true;
  if (sampleSize === null || sampleSize <= 0) return false;
  return chartType === "u" || defectCount <= sampleSize;
}

/** The plotted statistic of a complete measurement: mean, reading, count or rate. */
export function getPlottedValue(
  chartType: SpcChartType,
  { values, defectCount, sampleSize }: SpcMeasurement,
): number {
  if (!isAttributeChart(chartType)) return getMean(values);
  return (defectCount ?? 0) / (chartType === "c" ? 1 : (sampleSize ?? 1));
}

export function isSubgroupExcluded({ data }: SpcSubgroup): boolean {
  return Boolean(data.exclusionReason);
}

/** True if the subgroup may enter control limits and capability. */
export function isSubgroupEstimable(
  characteristic: SpcCharacteristic,
  subgroup: SpcSubgroup,
): boolean {
  return (
    isMeasurementComplete(characteristic, subgroup.data) &&
    !isSubgroupExcluded(subgroup)
  );
}

/** Oldest first. The id breaks ties, so that every device has the same order. */
export function sortSubgroups<Subgroup extends SpcSubgroup>(
  subgroups: Subgroup[],
): Subgroup[] {
  return subgroups
    .map((subgroup) => ({
      subgroup,
      timeMs: Date.parse(subgroup.data.takenAt),
    }))
    .sort(
      (left, right) =>
        left.timeMs - right.timeMs ||
        (left.subgroup.id < right.subgroup.id ? -1 : 1),
    )
    .map(({ subgroup }) => subgroup);
}

/** Returns null when `sortedSubgroups` is empty. */
export function getSubgroupSpan(
  sortedSubgroups: SpcSubgroup[],
): SubgroupSpan | null {
  const first = sortedSubgroups[0];
  const last = sortedSubgroups.at(-1);
  if (!first || !last) return null;
  return {
    firstTakenAt: first.data.takenAt,
    lastTakenAt: last.data.takenAt,
    subgroupCount: sortedSubgroups.length,
  };
}
