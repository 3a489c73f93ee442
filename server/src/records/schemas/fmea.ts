import { MAX_RATING, MIN_RATING } from "@taktwell/domain";
import { z } from "zod";

import { ownerIdSchema, textSchema } from "./fields";

const ratingSchema = z.int().min(MIN_RATING).max(MAX_RATING).nullable();

export const fmeaSchemas = {
  fmea: z.looseObject({
    title: textSchema,
    scope: textSchema,
    ownerId: ownerIdSchema,
  }),
  /** Parent: an `fmea`. */
  fmea_row: z.looseObject({
    item: textSchema,
    failureMode: textSchema,
    effect: textSchema,
    severity: ratingSchema,
    cause: textSchema,
    occurrence: ratingSchema,
    control: textSchema,
    detection: ratingSchema,
    revisedSeverity: ratingSchema.optional(),
    revisedOccurrence: ratingSchema.optional(),
    revisedDetection: ratingSchema.optional(),
    /** Orders rows that share one `createdAt`, such as those of an import. */
    position: z.int().optional(),
  }),
};
