import { MAX_AUDIT_INTERVAL_DAYS } from "@taktwell/domain";
import { z } from "zod";

import { idSchema, textSchema } from "./fields";

export const auditScheduleSchemas = {
  /** Has no parent. If an area has several, the last one changed applies. */
  five_s_schedule: z.looseObject({
    area: textSchema,
    /** Null means that the area's audits do not repeat. */
    intervalDays: z.int().min(1).max(MAX_AUDIT_INTERVAL_DAYS).nullable(),
    /** The member who is reminded. */
    ownerId: idSchema.nullish(),
  }),
};
