import { ENERGY_TYPES, LOTO_EVENT_KINDS } from "@taktwell/domain";
import { z } from "zod";

import { idSchema, instantSchema, ownerIdSchema, textSchema } from "./fields";

const itemIdSchema = z.string().min(1).max(100);

const stepSchema = z.looseObject({
  id: itemIdSchema,
  text: textSchema,
  requiresPhoto: z.boolean(),
  energySourceId: itemIdSchema.nullish(),
});

const procedureFields = {
  equipment: textSchema,
  machineId: idSchema.nullish(),
  energySources: z.array(
    z.looseObject({
      id: itemIdSchema,
      type: z.enum(ENERGY_TYPES),
      isolationPoint: textSchema,
      /** With its unit: "400 V". */
      magnitude: textSchema.optional(),
    }),
  ),
};

export const lotoSchemas = {
  /** A step's reference picture is an attachment whose `fieldKey` is the step id. */
  loto_procedure: z.looseObject({
    ...procedureFields,
    steps: z.array(stepSchema),
    ownerId: ownerIdSchema,
  }),
  /** Parent: its `loto_procedure`. The data never changes; the state is derived from events. */
  loto_run: z.looseObject({
    procedureId: idSchema,
    performerId: idSchema,
    startedAt: instantSchema,
    /** The procedure as it was at `startedAt`. */
    procedure: z.looseObject({
      ...procedureFields,
      steps: z.array(
        stepSchema.extend({ referencePhotoIds: z.array(idSchema).optional() }),
      ),
      revision: z.int().min(1),
      /** The name on the approval; null for a draft. */
      approvedBy: textSchema.nullable(),
    }),
  }),
  /** Immutable. Parent: a `loto_run`. Its time is the envelope's `createdAt`. */
  loto_event: z.looseObject({
    kind: z.enum(LOTO_EVENT_KINDS),
    memberId: idSchema,
    /** The run's events and photos that the author's phone held. */
    seenIds: z.array(idSchema),
    stepId: itemIdSchema.optional(),
    lockId: idSchema.optional(),
    reason: textSchema.optional(),
    checks: z.array(itemIdSchema).optional(),
  }),
};
