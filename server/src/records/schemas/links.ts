import { z } from "zod";

import { fieldKeySchema, idSchema, textSchema } from "./fields";

const linkEndSchema = z.looseObject({
  /** A root record. */
  id: idSchema,
  /** A descendant's id or a `fieldKey`: a subgroup, FMEA row, question or loss reason. */
  partId: fieldKeySchema,
  /** Names a part that the root's tree does not contain, such as a subgroup. */
  partLabel: textSchema.optional(),
});

export const linkSchemas = {
  /** Has no parent, so that deleting one end does not hide it from the other. */
  link: z.looseObject({
    /** `origin` means that `target` was started or updated from `source`. */
    kind: z.enum(["origin", "related"]),
    source: linkEndSchema,
    target: linkEndSchema,
    /** When `target` is an FMEA row that was picked to rate again: its six ratings at that time. */
    previousRatings: z.array(z.int().nullable()).length(6).nullish(),
  }),
};
