import { fitPhotoSize, JPEG_QUALITY } from "@/services/device/photoFormat";
import type {
  DocumentPicker,
  PhotoPicker,
  PhotoResult,
} from "@/services/types";

import { BROWSER_STORAGE_KEYS, isCameraDenied } from "./browserSettings";

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple, hidden: true });
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection() {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");

  // JPEG has no alpha channel; transparent pixels would turn black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
}

async function choosePhotos(multiple: boolean): Promise<PhotoResult> {
  const files = await chooseFiles("image/*", multiple);
  if (files.length === 0) return { status: "cancelled" };
  return {
    status: "picked",
    uris: await Promise.all(files.map(convertToJpeg)),
  };
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () =>
    isCameraDenied() ? { status: "denied" } : choosePhotos(false),
  pickFromLibrary: () => choosePhotos(true),
  getPendingPhoto: async () => null,
  /** Simulates a user who allows the camera in the system settings. */
  openPermissionSettings: async () =>
    localStorage.removeItem(BROWSER_STORAGE_KEYS.cameraPermission),
};

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes.join(","), false);
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
