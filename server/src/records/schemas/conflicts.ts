import { z } from "zod";

import { idSchema, instantSchema } from "./fields";

export const conflictSchemas = {
  /** Created by the server. Parent: the record in which a value was replaced. */
  conflict: z.looseObject({
    kind: z.enum(["replaced_value", "deleted_after_edit"]),
    /** Object keys, list item ids or grid indices below `data`; empty for the whole record. */
    path: z.array(z.string()),
    replacedValue: z.unknown(),
    winningValue: z.unknown(),
    replacedMemberId: idSchema,
    winningMemberId: idSchema,
    resolvedAt: instantSchema.nullable(),
  }),
};
