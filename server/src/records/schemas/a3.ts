import { A3_STATUSES } from "@taktwell/domain";
import { z } from "zod";

import { idSchema, ownerIdSchema, textSchema } from "./fields";

export const a3Schemas = {
  /** The `fieldKey` of its actions and attachments is a section key. */
  report_a3: z.looseObject({
    title: textSchema,
    status: z.enum(A3_STATUSES),
    sections: z.looseObject({
      background: textSchema,
      currentState: textSchema,
      goal: textSchema,
      rootCause: textSchema,
      countermeasures: textSchema,
      plan: textSchema,
      followUp: textSchema,
    }),
    ownerId: ownerIdSchema,
    linkedRcaId: idSchema.nullish(),
  }),
};
