import { z } from "zod";

import { idSchema, instantSchema, textSchema } from "./fields";

const signatureTypeSchema = z.enum([
  "prepared",
  "approved",
  "verified",
  "released",
]);

/** The sections that a signature covers; null is the whole record. */
const signedSectionsSchema = z.array(z.string().max(100)).nullable();

export const signatureSchemas = {
  /** Immutable. Parent: the signed record. */
  signature: z.looseObject({
    /** The member whose account was used; `name` is who signed. */
    signerId: idSchema,
    name: textSchema,
    role: textSchema,
    signatureType: signatureTypeSchema,
    signedSections: signedSectionsSchema,
    revision: z.int().min(1),
    /** A PNG data URI, stored inline so that it cannot arrive after the record. */
    imageUrl: z.string().regex(/^data:image\/png;base64,[A-Za-z0-9+/]+=*$/),
    signedAt: instantSchema,
    /** SHA-256 of `toCanonicalJson(signedContent)`, in hexadecimal. */
    recordHash: z.hash("sha256"),
    signedContent: z.record(z.string(), z.unknown()),
  }),
  /** Immutable. Parent: the signed record. */
  signature_void: z.looseObject({ signatureId: idSchema }),
  /** Parent: the record to approve. The requester is `createdBy`. */
  approval: z.looseObject({
    approverId: idSchema,
    signedSections: signedSectionsSchema,
    message: textSchema,
    status: z.enum(["pending", "signed", "sent_back"]),
    reason: textSchema.optional(),
    decidedAt: instantSchema.nullish(),
  }),
};
