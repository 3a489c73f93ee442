import {
  getSpcChartType,
  isAttributeChart,
  isMeasurementComplete,
  isSpecificationOrdered,
  MAX_SPC_MAGNITUDE,
  MAX_SUBGROUP_SIZE,
  splitIntoChunks,
} from "@taktwell/domain";

import { SPC_CHARTS } from "@/config/tools/spc";
import type { NewRecord, RecordData } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatCount, formatNumberInput } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";
import { visitWithYields } from "@/utils/yielding";

import { ImportRefusal } from "../ImportRefusal";
import type { ImportTable } from "../ImportTable";
import type { ImportContext, ImportKind } from "../types";
import { findMostFrequentSize, groupByLabel } from "./groupRows";
import { readSubgroupRows, type SubgroupRow } from "./readSubgroupRows";
import { refineSpcSettings, SPC_FIELDS } from "./spcFields";

type Characteristic = RecordData<"characteristic">;
type Subgroup = RecordData<"subgroup">;

const SAMPLE_COUNT = 3;

async function groupRows(
  table: ImportTable,
  rows: SubgroupRow[],
  { target }: ImportContext,
) {
  const readingCount = table.getColumns("reading").length;
  if (readingCount !== 1)
    return {
      groups: splitIntoChunks(rows, 1),
      size: Math.max(1, readingCount),
    };
  if (table.getColumn("label") >= 0) {
    const groups = await groupByLabel(rows);
    return { groups, size: findMostFrequentSize(groups) };
  }
  const size =
    target?.data.subgroupSize ?? table.source.settings.subgroupSize ?? 1;
  return { groups: splitIntoChunks(rows, size), size };
}

function getChartType(
  table: ImportTable,
  size: number,
): Characteristic["chartType"] {
  if (table.getColumn("reading") >= 0)
    return size === 1 ? "individuals" : "xbar_r";
  if (table.getColumn("sampleSize") < 0) return "c";
  const isExportedUChart =
    table.findLabelledText(/^chart$/i) === SPC_CHARTS.u.label;
  return table.source.settings.countChartType ?? (isExportedUChart ? "u" : "p");
}

function buildCharacteristic(
  table: ImportTable,
  subgroupSize: number,
): Characteristic {
  if (subgroupSize > MAX_SUBGROUP_SIZE) {
    throw new ImportRefusal(
      `A subgroup holds at most ${MAX_SUBGROUP_SIZE} readings, and these have ${subgroupSize}.`,
    );
  }
  const limits = {
    lsl: table.findLabelledNumber(/^lsl$/i),
    usl: table.findLabelledNumber(/^usl$/i),
  };
  const hasUsableLimits =
    isSpecificationOrdered(limits) &&
    Object.values(limits).every(
      (limit) => Math.abs(limit ?? 0) <= MAX_SPC_MAGNITUDE,
    );
  return {
    name:
      table.findLabelledText(/^characteristic$/i) || table.getDefaultTitle(),
    unit: table.findLabelledText(/^units?$/i),
    chartType: getChartType(table, subgroupSize),
    subgroupSize,
    ...(hasUsableLimits && limits),
  };
}

function checkTarget(
  table: ImportTable,
  target: Characteristic,
  subgroupSize: number,
): void {
  const isCountFile = table.getColumn("reading") < 0;
  if (isAttributeChart(getSpcChartType(target)) !== isCountFile) {
    throw new ImportRefusal(
      `Choose the columns that hold the ${isCountFile ? "readings" : "defect counts"}.`,
    );
  }
  if (subgroupSize !== target.subgroupSize) {
    throw new ImportRefusal(
      `${target.name} takes ${formatCount(target.subgroupSize, "reading")} at a time, and this file has ${subgroupSize}.`,
    );
  }
}

/** Returns null, and lists the rows, when the group is not a whole subgroup. */
function buildSubgroup(
  table: ImportTable,
  group: SubgroupRow[],
  characteristic: Characteristic,
): Omit<Subgroup, "takenAt"> | null {
  const numbers = group.flatMap((row) => row.numbers);
  const [defectCount = 0, sampleSize = null] = numbers;
  const isCount = isAttributeChart(getSpcChartType(characteristic));
  const measurement = isCount
    ? { values: [], defectCount, sampleSize }
    : { values: numbers };
  const hasValidCount =
    !isCount || (Number.isInteger(defectCount) && defectCount >= 0);

  if (
    group.some(({ isFaulty }) => isFaulty) ||
    !hasValidCount ||
    !isMeasurementComplete(characteristic, measurement)
  ) {
    const message = isCount
      ? "The count must be a whole number that fits its sample size."
      : `Its subgroup has ${formatCount(numbers.length, "usable reading")} instead of ${characteristic.subgroupSize}.`;
    for (const { row, isFaulty } of group)
      if (!isFaulty) table.skipRow(row, null, message);
    return null;
  }
  const joinTexts = (fieldName: string) =>
    [...new Set(group.map(({ row }) => table.readText(row, fieldName)))]
      .filter(Boolean)
      .join(", ");
  return {
    ...measurement,
    lot: joinTexts("lot"),
    note: joinTexts("note"),
    exclusionReason: joinTexts("exclusionReason") || null,
  };
}

export const spcImport: ImportKind = {
  fields: SPC_FIELDS,
  refineSettings: refineSpcSettings,

  async buildContent(table, context) {
    const { target, importId, nowMs, timeZone } = context;
    const readingColumns = table.getNumberedColumns("reading");
    if (readingColumns.length === 0 && table.getColumn("defectCount") < 0) {
      throw new ImportRefusal("Choose the columns that hold the readings.");
    }
    const countColumns = ["defectCount", "sampleSize"].flatMap((name) =>
      table.getColumns(name),
    );
    const rows = await readSubgroupRows(
      table,
      readingColumns.length > 0 ? readingColumns : countColumns,
      timeZone,
    );
    const { groups, size } = await groupRows(table, rows, context);
    if (target) checkTarget(table, target.data, size);
    const characteristic = target?.data ?? buildCharacteristic(table, size);

    // Charts order by time, so subgroups of one time are set 1 ms apart to keep file order.
    const countsByTime = new Map<number, number>();
    const subgroups: Subgroup[] = [];
    await visitWithYields(groups, (group) => {
      const subgroup = buildSubgroup(table, group, characteristic);
      if (!subgroup) return;
      const timeMs = group[0]?.timeMs ?? nowMs - groups.length;
      const earlierCount = countsByTime.get(timeMs) ?? 0;
      countsByTime.set(timeMs, earlierCount + 1);
      subgroups.push({
        ...subgroup,
        takenAt: new Date(timeMs + earlierCount).toISOString(),
        importId,
      });
    });
    if (subgroups.length === 0)
      throw new ImportRefusal("No row holds a whole subgroup.");

    const rootId = target?.id ?? context.createId();
    const records = subgroups.map((data): NewRecord => ({
      type: "subgroup",
      parentId: rootId,
      data,
    }));
    const { entryNoun, label } = SPC_CHARTS[getSpcChartType(characteristic)];
    return {
      rootId,
      records: target
        ? records
        : [
            { type: "characteristic", id: rootId, data: characteristic },
            ...records,
          ],
      countText: joinDetails(
        `${formatCount(subgroups.length, entryNoun)}${size > 1 ? ` of ${size}` : ""}`,
        label,
      ),
      samples: subgroups
        .slice(0, SAMPLE_COUNT)
        .map(({ values, defectCount, sampleSize, takenAt, lot }) => ({
          title: joinDetails(
            ...[...values, defectCount, sampleSize].map(formatNumberInput),
          ),
          detail: joinDetails(
            formatDateTime(takenAt, timeZone),
            lot && `Lot ${lot}`,
          ),
        })),
    };
  },
};
