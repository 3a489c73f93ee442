import { KAIZEN_DIRECTIONS, KAIZEN_STATUSES } from "@taktwell/domain";
import { z } from "zod";

import { ownerIdSchema, textSchema } from "./fields";

export const kaizenSchemas = {
  /** Its photos are attachments with the `fieldKey` `before` or `after`. */
  kaizen: z.looseObject({
    title: textSchema,
    problem: textSchema,
    metricName: textSchema,
    unit: textSchema.optional(),
    betterDirection: z.enum(KAIZEN_DIRECTIONS).optional(),
    beforeValue: z.number().nullable(),
    targetValue: z.number().nullish(),
    afterValue: z.number().nullish(),
    yearlySaving: z.number().min(0).nullish(),
    status: z.enum(KAIZEN_STATUSES),
    ownerId: ownerIdSchema,
  }),
};
