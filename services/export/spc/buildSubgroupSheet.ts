import {
  getSpcChartType,
  isAttributeChart,
  type SpcChartName,
  type SpcSeries,
} from "@taktwell/domain";

import {
  describeViolations,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type {
  Characteristic,
  Subgroup,
  SubgroupPoint,
} from "@/services/tools/spc/types";

import type { CellValue, Sheet, SheetColumn } from "../excel/types";

interface SubgroupColumn extends SheetColumn {
  /** `point` is undefined for a subgroup that does not fit the chart. */
  getCell(data: Subgroup["data"], point: SubgroupPoint | undefined): CellValue;
}

const NUMBER_FORMAT = { width: 12, type: "number" } as const;

function listInputColumns(
  { data }: Characteristic,
  incompleteSubgroups: Subgroup[],
): SubgroupColumn[] {
  const chartType = getSpcChartType(data);
  const readingCount = incompleteSubgroups.reduce(
    (count, subgroup) => Math.max(count, subgroup.data.values.length),
    isAttributeChart(chartType) ? 0 : data.subgroupSize,
  );
  const columns = Array.from(
    { length: readingCount },
    (_, index): SubgroupColumn => ({
      header: `Reading ${index + 1}`,
      ...NUMBER_FORMAT,
      getCell: ({ values }) => values[index],
    }),
  );
  const { countLabel, sizeLabel } = getChartConfig(data);
  if (countLabel)
    columns.push({
      header: "Defects",
      ...NUMBER_FORMAT,
      getCell: ({ defectCount }) => defectCount,
    });
  if (sizeLabel)
    columns.push({
      header: "Sample size",
      ...NUMBER_FORMAT,
      getCell: ({ sampleSize }) => sampleSize,
    });
  return columns;
}

function listChartColumns(
  { data }: Characteristic,
  chart: SpcChartName,
): SubgroupColumn[] {
  const chartType = getSpcChartType(data);
  const name = getChartConfig(data)[chart]?.name;
  if (!name) return [];
  const format = {
    width: 14,
    type: chartType === "p" ? "percent" : "number",
  } as const;
  const limitColumns = (["lcl", "cl", "ucl"] as const).map(
    (key): SubgroupColumn => ({
      header: `${name} ${key.toUpperCase()}`,
      ...format,
      getCell: (_, point) => point?.[chart]?.limits?.[key],
    }),
  );
  const isInput =
    chart === "location" && (chartType === "individuals" || chartType === "c");
  return isInput
    ? limitColumns
    : [
        {
          header: name,
          ...format,
          getCell: (_, point) => point?.[chart]?.value,
        },
        ...limitColumns,
      ];
}

/** One row per subgroup, oldest first; those that do not fit the chart follow. */
export function buildSubgroupSheet(
  characteristic: Characteristic,
  {
    points,
    incompleteSubgroups,
  }: Pick<SpcSeries<Subgroup>, "points" | "incompleteSubgroups">,
): Sheet {
  const chartType = getSpcChartType(characteristic.data);
  const columns: SubgroupColumn[] = [
    {
      header: "Time",
      width: 18,
      type: "datetime",
      getCell: ({ takenAt }) => takenAt,
    },
    { header: "Lot", width: 12, type: "text", getCell: ({ lot }) => lot },
    ...listInputColumns(characteristic, incompleteSubgroups),
    ...listChartColumns(characteristic, "location"),
    ...listChartColumns(characteristic, "dispersion"),
    {
      header: "Rule broken",
      width: 40,
      type: "text",
      getCell: (_, point) =>
        point
          ? describeViolations(chartType, point.violations)
          : "Not charted: incomplete",
    },
    {
      header: "Cause",
      width: 30,
      type: "text",
      getCell: ({ acknowledgement }) => acknowledgement?.cause,
    },
    {
      header: "Excluded because",
      width: 30,
      type: "text",
      getCell: ({ exclusionReason }) => exclusionReason,
    },
    { header: "Note", width: 30, type: "text", getCell: ({ note }) => note },
  ];
  const buildRow = ({ data }: Subgroup, point?: SubgroupPoint) =>
    columns.map((column) => column.getCell(data, point));
  return {
    name: "Subgroups",
    columns,
    rows: [
      ...points.map((point) => buildRow(point.subgroup, point)),
      ...incompleteSubgroups.map((subgroup) => buildRow(subgroup)),
    ],
  };
}
