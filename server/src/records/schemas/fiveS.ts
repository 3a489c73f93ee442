import { FIVE_S_CATEGORIES, MAX_AUDIT_SCORE } from "@taktwell/domain";
import { z } from "zod";

import { dateSchema, idSchema, ownerIdSchema, textSchema } from "./fields";

const questionSchema = z.looseObject({
  /** The `fieldKey` of the answer's photos and actions. */
  id: z.string().min(1).max(100),
  category: z.enum(FIVE_S_CATEGORIES),
  question: textSchema,
  hint: textSchema.optional(),
});

const answerSchema = questionSchema.extend({
  /** Null is unanswered. */
  score: z
    .union([z.int().min(0).max(MAX_AUDIT_SCORE), z.literal("not_applicable")])
    .nullable(),
  note: textSchema.optional(),
});

export const fiveSSchemas = {
  audit_5s: z.looseObject({
    area: textSchema,
    date: dateSchema,
    /** Holds its own copy of the questions. */
    scores: z.array(answerSchema),
    /** The `five_s_checklist` that was copied; null for the standard checklist. */
    checklistId: idSchema.nullish(),
    ownerId: ownerIdSchema,
  }),
  five_s_checklist: z.looseObject({
    name: textSchema,
    questions: z.array(questionSchema),
  }),
};
