import { File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/types";

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), {
      overwrite: true,
    });
  },
  async writeBytes(path, bytes) {
    prepareDestination(path).write(bytes);
  },
  readBytes: async (path) => resolveFile(path).bytes(),
  readBase64: async (path) => resolveFile(path).base64(),
  hasFile: async (path) => resolveFile(path).exists,
  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  getFileUri: async (path) => resolveFile(path).uri,
};
