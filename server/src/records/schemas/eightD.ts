import {
  EIGHT_D_STATUSES,
  EIGHT_D_TEAM_ROLES,
  MAX_CONTAINMENT_HOURS,
  MAX_PROOF_TARGET_COUNT,
} from "@taktwell/domain";
import { z } from "zod";

import {
  dateSchema,
  idSchema,
  instantSchema,
  ownerIdSchema,
  partCountSchema,
  textSchema,
} from "./fields";

const stepSchema = z.looseObject({
  text: textSchema,
  ownerId: ownerIdSchema,
  due: dateSchema.nullish(),
  done: z.boolean(),
});

export const eightDSchemas = {
  /** The `fieldKey` of its actions and attachments is a step key. */
  report_8d: z.looseObject({
    title: textSchema,
    /** Only `closed` is read, and it counts only while the closing conditions hold. */
    status: z.enum(EIGHT_D_STATUSES),
    steps: z.looseObject({
      D0: stepSchema,
      D1: stepSchema,
      D2: stepSchema,
      D3: stepSchema,
      D4: stepSchema,
      D5: stepSchema,
      D6: stepSchema,
      D7: stepSchema,
      D8: stepSchema,
    }),
    ownerId: ownerIdSchema,
    source: z.enum(["customer", "internal"]).optional(),
    customer: textSchema.optional(),
    complaintReference: textSchema.optional(),
    part: textSchema.optional(),
    lots: textSchema.optional(),
    quantity: partCountSchema.nullish(),
    receivedAt: instantSchema.nullish(),
    containmentHours: z.int().min(1).max(MAX_CONTAINMENT_HOURS).optional(),
    /** D1. Each `id` is a member id. */
    team: z
      .array(z.looseObject({ id: idSchema, role: z.enum(EIGHT_D_TEAM_ROLES) }))
      .optional(),
    /** D2. */
    problem: z
      .looseObject({
        what: textSchema.optional(),
        where: textSchema.optional(),
        when: textSchema.optional(),
        who: textSchema.optional(),
        how: textSchema.optional(),
        howMany: textSchema.optional(),
      })
      .optional(),
    /** D3. */
    stock: z
      .array(
        z.looseObject({
          id: idSchema,
          location: textSchema,
          checkedCount: partCountSchema.nullable(),
          rejectedCount: partCountSchema.nullable(),
        }),
      )
      .optional(),
    /** D4: the analysis of why it happened. */
    linkedRcaId: idSchema.nullish(),
    /** D4: the analysis of why it was not detected. */
    escapeRcaId: idSchema.nullish(),
    /** D6: the chart that judges the fix. The verdict is derived on read. */
    proof: z
      .looseObject({
        characteristicId: idSchema,
        fixedAt: instantSchema,
        targetCount: z.int().min(1).max(MAX_PROOF_TARGET_COUNT),
      })
      .nullish(),
  }),
};
