import {
  ASSISTANT_KINDS,
  ASSISTANT_RECORD_TYPES,
  FINDING_SEVERITIES,
  MAX_FINDING_COUNT,
} from "@taktwell/domain";
import { z } from "zod";

import { dateSchema, idSchema, textSchema } from "./fields";

const findingSchema = z.looseObject({
  rule: z.string().max(100),
  severity: z.enum(FINDING_SEVERITIES),
  text: textSchema,
  nextStep: textSchema.optional(),
  record: z.looseObject({
    type: z.enum(ASSISTANT_RECORD_TYPES),
    id: idSchema,
    title: textSchema,
  }),
  /** A descendant's id or a `fieldKey`. */
  partId: z.string().max(100).optional(),
});

export const assistantReplyFields = {
  reply: textSchema,
  prompt: textSchema,
  findings: z.array(findingSchema).max(MAX_FINDING_COUNT),
  replySource: z.enum(["calculated", "model"]),
};

export const assistantSchemas = {
  /** A saved reply. Parent: its record, or none for a tool's `range`. */
  ai_note: z.looseObject({
    ...assistantReplyFields,
    kind: z.enum(ASSISTANT_KINDS),
    recordType: z.enum(ASSISTANT_RECORD_TYPES),
    range: z.looseObject({ from: dateSchema, to: dateSchema }).nullish(),
  }),
};
