import { DomainError, MAX_MEDIA_BYTES } from "@taktwell/domain";

import type { Hashing } from "@/services/types";
import type { NewRecord } from "@/types/records";

import type { MediaFiles, MediaType } from "./createMediaFiles";

export interface AttachmentTarget {
  /** Null for the report logo. */
  parentId: string | null;
  fieldKey?: string | null;
}

/** A picker's temporary file. */
export interface PickedFile {
  uri: string;
  mimeType: MediaType;
  fileName?: string;
}

export type NewAttachment = NewRecord<"attachment"> & { id: string };

export function checkMediaSize(byteCount: number): void {
  if (byteCount <= MAX_MEDIA_BYTES) return;
  throw new DomainError(
    "file_too_large",
    `byteCount must be at most ${MAX_MEDIA_BYTES}, received ${byteCount}`,
  );
}

/**
 * Copies picked files out of the cache, which the system may clear, and passes
 * their records to `saveRecords`. The copies are deleted if anything fails.
 */
export async function storeAttachmentFiles(
  { files, hashing }: { files: MediaFiles; hashing: Hashing },
  { parentId, fieldKey = null }: AttachmentTarget,
  pickedFiles: PickedFile[],
  saveRecords: (records: NewAttachment[]) => Promise<void>,
): Promise<string[]> {
  // Records of one write are listed by id, so ascending ids keep the picked order.
  const ids = pickedFiles.map(() => hashing.createUuid()).sort();
  const records: NewAttachment[] = [];
  try {
    for (const [index, { uri, mimeType, fileName }] of pickedFiles.entries()) {
      const id = ids[index] ?? hashing.createUuid();
      const path = files.getPath({ id, data: { mimeType } });
      await files.fileStore.importFile(uri, path);
      const bytes = await files.fileStore.readBytes(path);
      const byteCount = bytes.length;
      checkMediaSize(byteCount);
      const contentHash = await hashing.hashBytes(bytes);
      const data = { fieldKey, mimeType, contentHash, byteCount, fileName };
      records.push({ type: "attachment", id, parentId, data });
    }
    await saveRecords(records);
    return ids;
  } catch (error) {
    await files.deleteFiles(ids.map((id) => ({ id, type: "attachment" })));
    throw error;
  }
}
