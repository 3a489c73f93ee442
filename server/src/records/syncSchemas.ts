import { HISTORY_KINDS, MAX_BATCH_WRITE_COUNT } from "@taktwell/domain";
import { z } from "zod";

import { memberSchema, siteSchema } from "../sites/siteSchemas";
import { idSchema, instantSchema } from "./schemas/fields";

const dataSchema = z.record(z.string(), z.unknown());
export const recordTypeSchema = z.string().regex(/^[a-z][a-z0-9_]{0,39}$/);

export const recordSchema = z
  .object({
    type: recordTypeSchema,
    id: idSchema,
    siteId: idSchema,
    parentId: idSchema.nullable(),
    version: z.int(),
    createdAt: instantSchema,
    createdBy: idSchema,
    updatedAt: instantSchema,
    updatedBy: idSchema,
    deletedAt: instantSchema.nullable(),
    /** Null in a tombstone: the record was erased after 30 days in the trash. */
    data: dataSchema.nullable(),
  })
  .meta({ id: "RecordEnvelope" });

export const putRecordSchema = z.object({
  siteId: idSchema,
  parentId: idSchema.nullable(),
  writeId: idSchema,
  base: z
    .object({ data: dataSchema, deletedAt: instantSchema.nullable() })
    .nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  data: dataSchema,
  /**
   * With a deletion: the device's pull cursor when the user deleted. A colleague's
   * edit of a descendant after that cursor becomes a conflict.
   */
  seenCursor: z.string().max(100).nullish(),
});

export const writeSchema = putRecordSchema
  .omit({ siteId: true })
  .extend({ type: recordTypeSchema, id: idSchema })
  .meta({ id: "RecordWrite" });

export const pushRequestSchema = z
  .object({ writes: z.array(writeSchema).max(MAX_BATCH_WRITE_COUNT) })
  .meta({ id: "PushRequest" });

export const pushResponseSchema = z
  .object({
    /** One result per write, in order: `record` or `version` with 200, `record` with 409, otherwise `error`. */
    results: z.array(
      z.object({
        status: z.int(),
        record: recordSchema.optional(),
        version: z.int().optional().meta({
          description:
            "With `Prefer: return=minimal`, replaces a `record` that equals the write and whose `createdBy` and `updatedBy` are `memberId`",
        }),
        error: z.object({ code: z.string(), message: z.string() }).optional(),
      }),
    ),
    /** The caller's member. */
    memberId: idSchema,
    serverTime: instantSchema,
  })
  .meta({ id: "PushResponse" });

export const changesResponseSchema = z
  .object({
    records: z.array(recordSchema),
    /** `site` and all `members` are present when either changed after `since`. */
    site: siteSchema.optional(),
    members: z.array(memberSchema).optional(),
    cursor: z.string(),
    hasMore: z.boolean(),
    /** Records after `cursor`, for the progress of a first sync. */
    remainingCount: z.int(),
    serverTime: instantSchema,
  })
  .meta({ id: "ChangesResponse" });

export const restorePointResponseSchema = z
  .object({
    /** The server lost every change of the caller's history above this version. */
    restoredVersion: z.int(),
  })
  .meta({ id: "RestorePointResponse" });

const historyEntrySchema = z
  .object({
    recordType: recordTypeSchema,
    recordId: idSchema,
    version: z.int(),
    memberId: idSchema,
    /** When the member made the change, which may be long before it synced. */
    updatedAt: instantSchema,
    kind: z.enum(HISTORY_KINDS),
    /** Empty for `created`. A value is absent where a field or list item was added or removed. */
    changes: z.array(
      z.object({
        path: z.array(z.string()),
        oldValue: z.unknown().optional(),
        newValue: z.unknown().optional(),
      }),
    ),
  })
  .meta({ id: "HistoryEntry" });

export const historyResponseSchema = z
  .object({
    /** Newest first. */
    entries: z.array(historyEntrySchema),
    /** The `cursor` query parameter of the next page; null on the last one. */
    nextCursor: z.string().nullable(),
  })
  .meta({ id: "HistoryResponse" });
