import { z } from "zod";

import { textSchema } from "./fields";

export const importSchemas = {
  /** Parent: the root that the import created or added to. */
  import_batch: z.looseObject({
    rootType: z.enum(["fmea", "characteristic", "msa_study"]),
    isRootNew: z.boolean(),
    fileName: textSchema,
    /** SHA-256 of the file's bytes, in hexadecimal. */
    contentHash: z.hash("sha256"),
    /** What was imported, in the user's words. */
    countText: textSchema,
  }),
};
