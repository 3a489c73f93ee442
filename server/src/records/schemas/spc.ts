import {
  isSpecificationOrdered,
  isSubgroupSizeValid,
  MAX_SPC_MAGNITUDE,
  MAX_SUBGROUP_SIZE,
  SPC_CHART_TYPES,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema, instantSchema, ownerIdSchema, textSchema } from "./fields";

const readingSchema = z.number().min(-MAX_SPC_MAGNITUDE).max(MAX_SPC_MAGNITUDE);

const phaseLimitsSchema = z.union([
  z.looseObject({
    xbarLcl: z.number(),
    xbarCl: z.number(),
    xbarUcl: z.number(),
    rLcl: z.number(),
    rCl: z.number(),
    rUcl: z.number(),
  }),
  /** The limits of a p, c or u chart follow from this and each sample's size. */
  z.looseObject({ centerLine: z.number().min(0) }),
]);

const limitPhaseSchema = z.looseObject({
  id: idSchema,
  /** Null for the phase that starts with the first subgroup. */
  startsAt: instantSchema.nullable(),
  /** Null while the phase has trial limits. */
  frozen: z
    .looseObject({
      frozenAt: instantSchema,
      limits: phaseLimitsSchema,
      baseline: z.looseObject({
        firstTakenAt: instantSchema,
        lastTakenAt: instantSchema,
        subgroupCount: z.int().positive(),
      }),
    })
    .nullable(),
});

export const spcSchemas = {
  characteristic: z
    .looseObject({
      name: textSchema,
      unit: textSchema,
      /** Defaults to `xbar_r`. */
      chartType: z.enum(SPC_CHART_TYPES).optional(),
      lsl: readingSchema.nullish(),
      usl: readingSchema.nullish(),
      subgroupSize: z.int().min(1).max(MAX_SUBGROUP_SIZE),
      frozenLimits: z.array(limitPhaseSchema).nullish(),
      machineId: idSchema.nullish(),
      ownerId: ownerIdSchema,
    })
    .refine(isSpecificationOrdered, "lsl must be less than usl")
    .refine(
      isSubgroupSizeValid,
      "subgroupSize must be 2 to 10 for chartType xbar_r, and 1 otherwise",
    ),
  /** Parent: a `characteristic`. Violations are derived on read. */
  subgroup: z.looseObject({
    takenAt: instantSchema,
    /** Empty on a p, c or u chart, which use the next two fields. */
    values: z.array(readingSchema).max(MAX_SUBGROUP_SIZE),
    defectCount: z.int().min(0).max(MAX_SPC_MAGNITUDE).nullish(),
    sampleSize: z.number().positive().max(MAX_SPC_MAGNITUDE).nullish(),
    lot: textSchema.optional(),
    /** The `import_batch` that created it. */
    importId: idSchema.optional(),
    note: textSchema.optional(),
    /** Set while the subgroup is excluded from limits and capability. */
    exclusionReason: textSchema.nullish(),
    acknowledgement: z
      .looseObject({
        cause: textSchema,
        memberId: idSchema,
        acknowledgedAt: instantSchema,
        violationKeys: z.array(z.string().max(100)),
      })
      .nullish(),
  }),
};
