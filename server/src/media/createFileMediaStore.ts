import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";

export interface MediaFile {
  byteCount: number;
  /** The caller must consume or destroy it. */
  stream: Readable;
}

/** Keys are UUIDs that the server generates. */
export interface MediaStore {
  /** Atomic and durable: a reader sees the whole file or none. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist. */
  openFile(key: string): Promise<MediaFile | null>;
  /** Also succeeds if the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ENOENT";
}

export function createFileMediaStore(mediaDirectory: string): MediaStore {
  // A subdirectory per key prefix keeps each directory small.
  const getFilePath = (key: string) =>
    path.join(mediaDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, bytes) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async openFile(key) {
      try {
        const handle = await open(getFilePath(key));
        const { size } = await handle.stat();
        return { byteCount: size, stream: handle.createReadStream() };
      } catch (error) {
        if (isMissingFileError(error)) return null;
        throw error;
      }
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
