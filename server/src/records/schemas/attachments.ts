import { z } from "zod";

import { fieldKeySchema, textSchema } from "./fields";

export const attachmentSchemas = {
  /** Parent: any record, or none for the report logo. The file is `/media/<id>`. */
  attachment: z.looseObject({
    fieldKey: fieldKeySchema,
    mimeType: z.enum(["image/jpeg", "image/png", "application/pdf"]),
    /** SHA-256 of the file's bytes, in hexadecimal. */
    contentHash: z.hash("sha256"),
    byteCount: z.int().min(0),
    fileName: textSchema.optional(),
    caption: textSchema.optional(),
  }),
};
