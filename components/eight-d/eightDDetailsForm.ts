import {
  DEFAULT_CONTAINMENT_HOURS,
  MAX_CONTAINMENT_HOURS,
} from "@taktwell/domain";
import { type InferType, object, string } from "yup";

import type { RecordData } from "@/types/records";
import { createNumberSchema, partCountSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";

export const detailsSchema = object({
  title: string().trim().required("Give this 8D a title."),
  source: string<"customer" | "internal">().required(),
  customer: string().trim().defined(),
  complaintReference: string().trim().defined(),
  part: string().trim().defined(),
  lots: string().trim().defined(),
  quantity: partCountSchema,
  receivedAt: string().nullable().defined(),
  containmentHours: createNumberSchema({
    min: 1,
    max: MAX_CONTAINMENT_HOURS,
    isInteger: true,
  }),
  ownerId: string().nullable().defined(),
});

export type DetailsValues = InferType<typeof detailsSchema>;

export function toDetailsValues(data: RecordData<"report_8d">): DetailsValues {
  return {
    title: data.title,
    source: data.source ?? "internal",
    customer: data.customer ?? "",
    complaintReference: data.complaintReference ?? "",
    part: data.part ?? "",
    lots: data.lots ?? "",
    quantity: formatNumberInput(data.quantity),
    receivedAt: data.receivedAt ?? null,
    containmentHours: formatNumberInput(
      data.containmentHours ?? DEFAULT_CONTAINMENT_HOURS,
    ),
    ownerId: data.ownerId ?? null,
  };
}

export function parseDetailsValues(
  values: DetailsValues,
): Partial<RecordData<"report_8d">> {
  return {
    ...values,
    quantity: parseDecimal(values.quantity),
    containmentHours:
      parseDecimal(values.containmentHours) ?? DEFAULT_CONTAINMENT_HOURS,
  };
}
