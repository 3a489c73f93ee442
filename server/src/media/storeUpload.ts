import { createHash } from "node:crypto";

import { and, eq, inArray, isNull } from "drizzle-orm";
import { fileTypeFromBuffer } from "file-type";

import type { Upload } from "./readUpload";
import type { Database } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";
import { media } from "../database/tables/media";
import { records } from "../database/tables/records";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";
import { attachmentSchemas } from "../records/schemas/attachments";

const mimeTypeSchema = attachmentSchemas.attachment.shape.mimeType;

async function detectMimeType(bytes: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(bytes);
  const { data: mimeType } = mimeTypeSchema.safeParse(fileType?.mime);
  if (mimeType) return mimeType;
  throw new ApiError(
    "unsupported_media_type",
    `file must be one of ${mimeTypeSchema.options.join(", ")}: received ${fileType?.mime ?? "unknown content"}`,
  );
}

async function checkNotErased(
  database: Database,
  { siteId, recordId, attachmentId }: Upload,
): Promise<void> {
  const [tombstone] = await database
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.siteId, siteId),
        inArray(records.id, [recordId, attachmentId]),
        isNull(records.data),
      ),
    );
  if (tombstone) {
    throw new ApiError(
      "record_erased",
      `record ${tombstone.id} was erased from the trash`,
    );
  }
}

/** Idempotent. An attachment's content never changes, because signatures cover its hash. */
export async function storeUpload(
  { database, mediaStore, clock }: Dependencies,
  upload: Upload,
): Promise<void> {
  const { bytes, ...fields } = upload;
  const mimeType = await detectMimeType(bytes);
  const contentHash = createHash("sha256").update(bytes).digest("hex");
  await checkNotErased(database, upload);
  // The row comes first, so that no file exists that a purge cannot find.
  const row = requireRow(
    await database
      .insert(media)
      .values({ ...fields, mimeType, contentHash, createdAt: clock.getTime() })
      // The update changes nothing; it makes RETURNING yield the existing row.
      .onConflictDoUpdate({
        target: [media.attachmentId, media.siteId],
        set: { attachmentId: fields.attachmentId },
      })
      .returning(),
  );
  if (row.contentHash !== contentHash) {
    throw new ApiError(
      "record_immutable",
      `attachment ${fields.attachmentId} has other content: expected SHA-256 ${row.contentHash}, received ${contentHash}`,
    );
  }
  await mediaStore.writeFile(row.fileKey, bytes);
}
