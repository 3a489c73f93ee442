import type {
  DocumentPicker,
  PhotoPicker,
  PhotoResult,
  PickedDocument,
} from "@/services/types";

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0];

function addTemporaryFile(
  temporaryFiles: Map<string, Uint8Array>,
  name: string,
  bytes: Uint8Array,
): string {
  const uri = `file:///cache/${temporaryFiles.size}/${name}`;
  temporaryFiles.set(uri, bytes);
  return uri;
}

interface FakePhotoPicker extends PhotoPicker {
  settingsOpenCount: number;
  /** The next `getPendingPhoto` call returns and clears it. */
  pendingResult: PhotoResult | null;
  /** Without `bytes`, each photo has different content. */
  createPhoto(bytes?: Uint8Array): PhotoResult;
  queueResult(result: PhotoResult): void;
}

/** With no queued result, the user picks one new photo. */
export function createFakePhotoPicker(temporaryFiles: Map<string, Uint8Array>) {
  const results: PhotoResult[] = [];
  const takeResult = async () => results.shift() ?? picker.createPhoto();

  const picker: FakePhotoPicker = {
    settingsOpenCount: 0,
    pendingResult: null,
    createPhoto(bytes) {
      const content =
        bytes ??
        Uint8Array.from([
          ...JPEG_HEADER,
          ...Buffer.from(`photo ${temporaryFiles.size}`),
        ]);
      const uri = addTemporaryFile(temporaryFiles, "photo.jpg", content);
      return { status: "picked", uris: [uri] };
    },
    queueResult: (result) => void results.push(result),
    takePhoto: takeResult,
    pickFromLibrary: takeResult,
    async getPendingPhoto() {
      const result = picker.pendingResult;
      picker.pendingResult = null;
      return result;
    },
    async openPermissionSettings() {
      picker.settingsOpenCount += 1;
    },
  };
  return picker;
}

interface FakeDocumentPicker extends DocumentPicker {
  queueDocument(name: string, content: string | Uint8Array): void;
}

/** With no queued document, the user cancels. */
export function createFakeDocumentPicker(
  temporaryFiles: Map<string, Uint8Array>,
): FakeDocumentPicker {
  const documents: PickedDocument[] = [];
  return {
    queueDocument(name, content) {
      const bytes = Uint8Array.from(
        typeof content === "string" ? Buffer.from(content) : content,
      );
      documents.push({
        uri: addTemporaryFile(temporaryFiles, name, bytes),
        name,
        byteCount: bytes.length,
        readBytes: async () => bytes,
      });
    },
    pickDocument: async () => documents.shift() ?? null,
  };
}
