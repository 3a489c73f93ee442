import { z } from "zod";

import { textSchema } from "./fields";

export const machineSchemas = {
  machine: z.looseObject({
    name: textSchema,
    area: textSchema.optional(),
    idealCycleSec: z.number().positive(),
    /** A ratio from 0 to 1. */
    oeeTarget: z.number().min(0).max(1).nullish(),
  }),
};
