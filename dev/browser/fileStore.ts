import type { FileStore, Uploader } from "@/services/types";

const STORE_NAME = "files";
const objectUrls = new Map<string, string>();
let database: Promise<IDBDatabase> | undefined;

function openFileDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open("taktwell-files");
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runRequest<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  database ??= openFileDatabase();
  const transaction = (await database).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await runRequest<Uint8Array<ArrayBuffer> | undefined>(
    "readonly",
    (store) => store.get(path),
  );
  if (!bytes) throw new Error(`no file exists at path "${path}"`);
  return bytes;
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await runRequest("readwrite", (store) => store.put(bytes, path));
  objectUrls.delete(path);
}

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  },
  writeBytes,
  readBytes,
  async readBase64(path) {
    const bytes = await readBytes(path);
    return btoa(
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
    );
  },
  hasFile: async (path) =>
    (await runRequest("readonly", (store) => store.count(path))) > 0,
  async deleteFile(path) {
    await runRequest("readwrite", (store) => store.delete(path));
    objectUrls.delete(path);
  },
  async getFileUri(path) {
    const url =
      objectUrls.get(path) ??
      URL.createObjectURL(new Blob([await readBytes(path)]));
    objectUrls.set(path, url);
    return url;
  },
};

export const uploader: Uploader = {
  async appendFile(body, path, mimeType) {
    const blob = new Blob([await readBytes(path)], { type: mimeType });
    body.append("file", blob, path.slice(path.lastIndexOf("/") + 1));
  },
};
