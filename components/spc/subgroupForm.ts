import {
  getSpcChartType,
  isAttributeChart,
  isMeasurementComplete,
  MAX_SPC_MAGNITUDE,
  MS_PER_MINUTE,
  type SpcMeasurement,
} from "@taktwell/domain";
import { array, object, string } from "yup";

import { getChartConfig } from "@/services/tools/spc/spcText";
import type { RecordData } from "@/types/records";
import { createNumberSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";

type CharacteristicData = RecordData<"characteristic">;

/** Tolerates a picked minute that has only just begun on another clock. */
const FUTURE_TOLERANCE_MS = MS_PER_MINUTE;
const MIN_UNIT_COUNT = 0.001;

export interface SubgroupValues {
  readings: string[];
  defectCount: string;
  sampleSize: string;
  /** Null is the moment of saving. */
  takenAt: string | null;
  lot: string;
  note: string;
}

export function toMeasurement(
  values: Pick<SubgroupValues, "readings" | "defectCount" | "sampleSize">,
): SpcMeasurement {
  if (values.readings.length > 0) {
    return {
      values: values.readings.flatMap((text) => parseDecimal(text) ?? []),
    };
  }
  return {
    values: [],
    defectCount: parseDecimal(values.defectCount),
    sampleSize: parseDecimal(values.sampleSize),
  };
}

function createCountSchemas(characteristic: CharacteristicData) {
  const { countLabel, sizeLabel } = getChartConfig(characteristic);
  const isProportion = getSpcChartType(characteristic) === "p";
  const countSchema = createNumberSchema({
    min: 0,
    max: MAX_SPC_MAGNITUDE,
    isInteger: true,
  })
    .required("Enter the count, even if it is 0.")
    .test(
      "within-sample",
      "This is more than the parts inspected.",
      (text, { parent }) => {
        const measurement = toMeasurement({
          readings: [],
          defectCount: text,
          sampleSize: parent.sampleSize,
        });
        return (
          !measurement.defectCount ||
          !measurement.sampleSize ||
          measurement.sampleSize < 0 ||
          isMeasurementComplete(characteristic, measurement)
        );
      },
    );
  const sizeSchema = createNumberSchema({
    min: isProportion ? 1 : MIN_UNIT_COUNT,
    max: MAX_SPC_MAGNITUDE,
    isInteger: isProportion,
  }).required("Enter how many you inspected.");
  return {
    defectCount: countLabel ? countSchema : string().defined(),
    sampleSize: sizeLabel ? sizeSchema : string().defined(),
  };
}

export function createSubgroupSchema(
  characteristic: CharacteristicData,
  getTimeMs: () => number,
) {
  const { subgroupSize } = characteristic;
  const readingSchema = createNumberSchema({
    min: -MAX_SPC_MAGNITUDE,
    max: MAX_SPC_MAGNITUDE,
  }).required(
    subgroupSize > 1
      ? `Enter all ${subgroupSize} readings.`
      : "Enter the reading.",
  );
  return object({
    readings: array(readingSchema).required(),
    ...createCountSchemas(characteristic),
    takenAt: string()
      .nullable()
      .defined()
      .test(
        "past",
        "Pick a time that is not in the future.",
        (takenAt) =>
          takenAt === null ||
          Date.parse(takenAt) <= getTimeMs() + FUTURE_TOLERANCE_MS,
      ),
    lot: string().trim().defined(),
    note: string().trim().defined(),
  });
}

export function getSubgroupValues(
  characteristic: CharacteristicData,
  data: Partial<RecordData<"subgroup">>,
): SubgroupValues {
  const readingCount = isAttributeChart(getSpcChartType(characteristic))
    ? 0
    : characteristic.subgroupSize;
  return {
    readings: Array.from({ length: readingCount }, (_, index) =>
      formatNumberInput(data.values?.[index]),
    ),
    defectCount: formatNumberInput(data.defectCount),
    sampleSize: getChartConfig(characteristic).sizeLabel
      ? formatNumberInput(data.sampleSize)
      : "",
    takenAt: data.takenAt ?? null,
    lot: data.lot ?? "",
    note: data.note ?? "",
  };
}
