import {
  DOWNTIME_REASONS,
  KAIZEN_DIRECTIONS,
  KAIZEN_STATUSES,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema, instantSchema, ownerIdSchema, textSchema } from "./fields";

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
    /** The downtime that `beforeValue` measures, in minutes per shift. */
    loss: z
      .looseObject({
        /** Null for the whole site. */
        machineId: idSchema.nullable(),
        reason: z.enum(DOWNTIME_REASONS).nullable(),
        beforeShiftCount: z.int().positive(),
        /** The shifts that start at or after it give the after value. */
        changedAt: instantSchema,
      })
      .nullish(),
  }),
};
