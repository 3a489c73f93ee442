import { GAGE_STUDY_RANGES, hasGageGridSize } from "@taktwell/domain";
import { z } from "zod";

import { ownerIdSchema, textSchema } from "./fields";

function createCountSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

export const msaSchemas = {
  msa_study: z
    .looseObject({
      gauge: textSchema,
      /** What is measured. */
      feature: textSchema.optional(),
      unit: textSchema.optional(),
      /** The full width, USL − LSL. */
      tolerance: z.number().positive().nullish(),
      parts: createCountSchema(GAGE_STUDY_RANGES.parts),
      operators: createCountSchema(GAGE_STUDY_RANGES.operators),
      trials: createCountSchema(GAGE_STUDY_RANGES.trials),
      operatorNames: z
        .array(textSchema)
        .max(GAGE_STUDY_RANGES.operators.max)
        .optional(),
      /** Indexed `[part][operator][trial]`; null until measured. */
      readings: z.array(z.array(z.array(z.number().nullable()))),
      ownerId: ownerIdSchema,
    })
    .refine((study) => hasGageGridSize(study.readings, study), {
      path: ["readings"],
      message: "must have the dimensions parts × operators × trials",
    }),
};
