import { Semaphore } from "async-mutex";

import { ApiError } from "@/services/api/ApiError";
import type { ApiClient } from "@/services/api/createApiClient";
import { downloadMedia } from "@/services/api/mediaCalls";
import type { Hashing } from "@/services/types";

import type { Attachment, MediaFiles } from "./createMediaFiles";

/** Leaves connections free for the long poll, a push and an upload. */
const MAX_PARALLEL_DOWNLOADS = 2;

/**
 * Both functions download and cache a file that is not on this phone. They
 * resolve to null when the server is unreachable or does not have it yet.
 */
export interface MediaReader {
  /** For display. The URI must not be stored. */
  getFileUri(attachment: Attachment): Promise<string | null>;
  /** For reports, because iOS does not load local files in print HTML. */
  getDataUri(attachment: Attachment): Promise<string | null>;
}

/** `client` is null for local-only sites. */
export function createMediaReader(
  files: MediaFiles,
  hashing: Hashing,
  client: ApiClient | null,
): MediaReader {
  const semaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  const requestById = new Map<string, Promise<boolean>>();

  async function fetchFile(attachment: Attachment): Promise<boolean> {
    if (await files.hasFile(attachment)) return true;
    if (!client) return false;
    try {
      const bytes = await semaphore.runExclusive(() =>
        downloadMedia(client, attachment),
      );
      // A Wi-Fi portal's page or a truncated body must not be cached as the file.
      const contentHash = await hashing.hashBytes(bytes);
      if (contentHash !== attachment.data.contentHash) return false;
      await files.fileStore.writeBytes(files.getPath(attachment), bytes);
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }

  function ensureFile(attachment: Attachment): Promise<boolean> {
    const { id } = attachment;
    const request =
      requestById.get(id) ??
      fetchFile(attachment).finally(() => requestById.delete(id));
    requestById.set(id, request);
    return request;
  }

  return {
    getFileUri: async (attachment) =>
      (await ensureFile(attachment))
        ? files.fileStore.getFileUri(files.getPath(attachment))
        : null,
    getDataUri: async (attachment) =>
      (await ensureFile(attachment)) ? files.readDataUri(attachment) : null,
  };
}
