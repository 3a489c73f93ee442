import { z } from "zod";

import {
  dateSchema,
  fieldKeySchema,
  instantSchema,
  ownerIdSchema,
  textSchema,
} from "./fields";

export const actionSchemas = {
  /** Parent: any record. Overdue is derived from `due` on read. */
  action: z.looseObject({
    text: textSchema,
    fieldKey: fieldKeySchema,
    ownerId: ownerIdSchema,
    due: dateSchema.nullish(),
    status: z.enum(["open", "done"]),
    doneAt: instantSchema.nullish(),
    doneNote: textSchema.optional(),
  }),
};
