import {
  ASSISTANT_KINDS,
  ASSISTANT_RECORD_TYPES,
  countDaysBetween,
  MAX_OEE_PERIOD_DAYS,
} from "@taktwell/domain";
import { z } from "zod";

import { assistantReplyFields } from "../records/schemas/assistant";
import { dateSchema, idSchema } from "../records/schemas/fields";

const rangeDateSchema = dateSchema.refine(
  (date) => date >= "1970-01-01" && date <= "2999-12-31",
  "must be in the years 1970 to 2999",
);

/** Dates in the site's time zone, both inclusive. */
const rangeSchema = z
  .object({ from: rangeDateSchema, to: rangeDateSchema })
  .refine(({ from, to }) => from <= to, "to must not precede from")
  .refine(
    ({ from, to }) => countDaysBetween(from, to) < MAX_OEE_PERIOD_DAYS,
    `must span at most ${MAX_OEE_PERIOD_DAYS} days`,
  );

export type DateRange = z.infer<typeof rangeSchema>;

export const assistantRequestSchema = z
  .object({
    siteId: idSchema,
    kind: z.enum(ASSISTANT_KINDS),
    recordType: z.enum(ASSISTANT_RECORD_TYPES),
    recordId: idSchema.optional(),
    range: rangeSchema.optional(),
  })
  .refine(
    ({ recordId, range }) => (recordId === undefined) !== (range === undefined),
    "must have either recordId or range",
  )
  .meta({ id: "AssistantRequest" });

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export const assistantResponseSchema = z
  .object(assistantReplyFields)
  .meta({ id: "AssistantResponse" });
