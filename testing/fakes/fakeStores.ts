import type {
  FileStore,
  KeyValueStore,
  TokenStore,
  Uploader,
} from "@/services/types";

export function createFakeKeyValueStore() {
  const items = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  return { ...store, items };
}

function checkTokenKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`key must match [A-Za-z0-9._-]+: received "${key}"`);
  }
  return key;
}

/** Rejects the same keys as expo-secure-store. */
export function createFakeTokenStore() {
  const tokens = new Map<string, string>();
  const store: TokenStore = {
    getToken: async (key) => tokens.get(checkTokenKey(key)) ?? null,
    setToken: async (key, token) => void tokens.set(checkTokenKey(key), token),
    deleteToken: async (key) => void tokens.delete(checkTokenKey(key)),
  };
  return { ...store, tokens };
}

const DOCUMENTS_URI = "file:///documents/";

function getFileBytes(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`no file exists at "${key}"`);
  return bytes;
}

/** `temporaryFiles` maps the URIs that the pickers return to their content. */
export function createFakeFileStore(temporaryFiles: Map<string, Uint8Array>) {
  const files = new Map<string, Uint8Array>();
  const store: FileStore = {
    importFile: async (sourceUri, path) =>
      void files.set(
        path,
        files.get(sourceUri.replace(DOCUMENTS_URI, "")) ??
          getFileBytes(temporaryFiles, sourceUri),
      ),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    readBytes: async (path) => getFileBytes(files, path),
    readBase64: async (path) =>
      Buffer.from(getFileBytes(files, path)).toString("base64"),
    hasFile: async (path) => files.has(path),
    deleteFile: async (path) => void files.delete(path),
    getFileUri: async (path) => DOCUMENTS_URI + path,
  };
  return { ...store, files, temporaryFiles };
}

export function createBlobUploader(fileStore: FileStore): Uploader {
  return {
    async appendFile(body, path, mimeType) {
      const bytes = new Uint8Array(await fileStore.readBytes(path));
      const fileName = path.slice(path.lastIndexOf("/") + 1);
      body.append("file", new Blob([bytes], { type: mimeType }), fileName);
    },
  };
}
