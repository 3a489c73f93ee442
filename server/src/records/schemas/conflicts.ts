import { z } from "zod";

import { idSchema, instantSchema } from "./fields";

export const conflictSchemas = {
  /** Created by the server. Parent: the record in which a value was replaced. */
  conflict: z.looseObject({
    /** Restoring `deleted_after_edit` takes the parent out of the trash. */
    kind: z.enum(["replaced_value", "deleted_after_edit"]),
    /** Object keys, list item ids or grid indices below `data`; empty for the whole record. */
    path: z.array(z.string()),
    /** A value is absent if its side removed the field or list item. */
    replacedValue: z.unknown().optional(),
    winningValue: z.unknown().optional(),
    replacedMemberId: idSchema,
    winningMemberId: idSchema,
    resolvedAt: instantSchema.nullable(),
  }),
};
