import {
  FISHBONE_CATEGORIES,
  MAX_WHY_COUNT,
  RCA_MODES,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema, ownerIdSchema, textSchema } from "./fields";

export const rcaSchemas = {
  /** Holds the content of both modes, so that changing `mode` loses nothing. */
  rca: z.looseObject({
    mode: z.enum(RCA_MODES),
    problem: textSchema,
    whys: z
      .array(z.looseObject({ id: idSchema, text: textSchema }))
      .max(MAX_WHY_COUNT),
    causes: z.array(
      z.looseObject({
        id: idSchema,
        category: z.enum(FISHBONE_CATEGORIES),
        text: textSchema,
      }),
    ),
    rootWhyId: idSchema.nullish(),
    rootCauseId: idSchema.nullish(),
    ownerId: ownerIdSchema,
  }),
};
