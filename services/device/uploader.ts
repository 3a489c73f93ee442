import { File, Paths } from "expo-file-system";

import type { Uploader } from "@/services/types";

declare global {
  interface FormData {
    /** React Native streams such a part from disk; the DOM types omit it. */
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

export const uploader: Uploader = {
  async appendFile(body, path, mimeType) {
    const file = new File(Paths.document, path);
    // Android would report a missing file as a network error.
    if (!file.exists) throw new Error(`no file exists at path "${path}"`);
    body.append("file", { uri: file.uri, name: file.name, type: mimeType });
  },
};
