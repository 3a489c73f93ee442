import {
  getSpcChartType,
  isAttributeChart,
  isSpecificationOrdered,
  MAX_SPC_MAGNITUDE,
  SPC_CHART_TYPES,
} from "@taktwell/domain";
import { type InferType, number, object, string } from "yup";

import type { RecordData } from "@/types/records";
import { createNumberSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";

const DEFAULT_SUBGROUP_SIZE = 5;
const limitSchema = createNumberSchema({
  min: -MAX_SPC_MAGNITUDE,
  max: MAX_SPC_MAGNITUDE,
});

export const characteristicSchema = object({
  name: string().trim().required("Name what you measure or count."),
  chartType: string().oneOf(SPC_CHART_TYPES).required(),
  unit: string().trim().defined(),
  lsl: limitSchema,
  usl: limitSchema.when("lsl", ([lsl], schema) =>
    schema.test("order", "Enter more than the lower limit.", (usl) =>
      isSpecificationOrdered({
        lsl: parseDecimal(lsl),
        usl: parseDecimal(usl),
      }),
    ),
  ),
  subgroupSize: number().required(),
  machineId: string().nullable().defined(),
  ownerId: string().nullable().defined(),
});

export type CharacteristicValues = InferType<typeof characteristicSchema>;

export function getCharacteristicValues(
  data: RecordData<"characteristic"> | undefined,
  memberId: string,
): CharacteristicValues {
  return {
    name: data?.name ?? "",
    chartType: getSpcChartType(data ?? {}),
    unit: data?.unit ?? "",
    lsl: formatNumberInput(data?.lsl),
    usl: formatNumberInput(data?.usl),
    subgroupSize:
      data && data.subgroupSize > 1 ? data.subgroupSize : DEFAULT_SUBGROUP_SIZE,
    machineId: data?.machineId ?? null,
    ownerId: data ? (data.ownerId ?? null) : memberId,
  };
}

export function toCharacteristicData(values: CharacteristicValues) {
  const isAttribute = isAttributeChart(values.chartType);
  return {
    ...values,
    unit: isAttribute ? "" : values.unit,
    lsl: isAttribute ? null : parseDecimal(values.lsl),
    usl: isAttribute ? null : parseDecimal(values.usl),
    subgroupSize: values.chartType === "xbar_r" ? values.subgroupSize : 1,
  };
}
