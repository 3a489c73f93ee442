import {
  MAX_VSM_DURATION_SEC,
  MAX_VSM_QUANTITY,
  SEC_PER_DAY,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema, ownerIdSchema, textSchema } from "./fields";

const durationSchema = z.number().min(0).max(MAX_VSM_DURATION_SEC);
const quantitySchema = z.int().min(0).max(MAX_VSM_QUANTITY);

export const vsmSchemas = {
  vsm: z.looseObject({
    name: textSchema,
    steps: z.array(
      z.looseObject({
        id: z.string().min(1).max(100),
        name: textSchema,
        cycleSec: durationSchema,
        waitSec: durationSchema,
        valueAdding: z.boolean(),
        operators: quantitySchema,
        inventory: quantitySchema,
      }),
    ),
    dailyDemand: z.number().positive().max(MAX_VSM_QUANTITY).nullish(),
    workingSecPerDay: z.number().positive().max(SEC_PER_DAY).nullish(),
    /** Set on a future state: the map that it is compared with. */
    currentStateId: idSchema.nullish(),
    ownerId: ownerIdSchema,
  }),
};
