import { DomainError } from "@taktwell/domain";

import type { RootReference } from "@/services/database/findRoots";
import type { Attachment } from "@/services/media/createMediaFiles";
import {
  type AttachmentTarget,
  checkMediaSize,
} from "@/services/media/storeAttachmentFiles";
import type { PhotoResult } from "@/services/types";
import type { SiteStore } from "@/services/workspace/types";

import { openActiveSite } from "./openActiveSite";
import type { AppThunk } from "./types";

const CAPTURE_TARGET_KEY = "capture.target";
const PDF_SIGNATURE = "%PDF";

export type CaptureResult =
  { status: "added"; ids: string[] } | { status: "cancelled" | "denied" };

type StoredTarget = AttachmentTarget & { siteId: string };

async function attachPhotos(
  siteStore: SiteStore,
  target: AttachmentTarget,
  result: PhotoResult,
): Promise<CaptureResult> {
  if (result.status !== "picked") return result;
  const ids = await siteStore.addAttachments(
    target,
    result.uris.map((uri) => ({ uri, mimeType: "image/jpeg" })),
  );
  return { status: "added", ids };
}

/** The target is stored first, because Android may end the app while the picker is open. */
export function capturePhotos(
  source: "camera" | "library",
  target: AttachmentTarget,
): AppThunk<CaptureResult> {
  return async (dispatch, _getState, { services }) => {
    const { keyValueStore, photoPicker } = services;
    const siteStore = await dispatch(openActiveSite());
    const storedTarget: StoredTarget = { ...target, siteId: siteStore.site.id };
    await keyValueStore.setItem(
      CAPTURE_TARGET_KEY,
      JSON.stringify(storedTarget),
    );
    try {
      const result = await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.pickFromLibrary());
      return await attachPhotos(siteStore, target, result);
    } finally {
      await keyValueStore.removeItem(CAPTURE_TARGET_KEY);
    }
  };
}

/** Attaches the photo of a capture during which the app was ended, and says where it went. */
export function resumeCapture(): AppThunk<{
  root: RootReference;
  partId?: string;
} | null> {
  return async (dispatch, _getState, { services }) => {
    const { keyValueStore, photoPicker } = services;
    const storedText = await keyValueStore.getItem(CAPTURE_TARGET_KEY);
    if (!storedText) return null;
    const target = JSON.parse(storedText) as StoredTarget;
    const siteStore = await dispatch(openActiveSite());
    if (siteStore.site.id !== target.siteId) return null;

    const result = await photoPicker.getPendingPhoto();
    if (result) await attachPhotos(siteStore, target, result);
    await keyValueStore.removeItem(CAPTURE_TARGET_KEY);
    const { parentId, fieldKey } = target;
    if (result?.status !== "picked" || !parentId) return null;
    const [root] = await siteStore.records.findRoots([parentId]);
    if (!root) return null;
    const partId = fieldKey ?? (parentId === root.id ? undefined : parentId);
    return { root, partId };
  };
}

export function attachPdf(target: AttachmentTarget): AppThunk<CaptureResult> {
  return async (dispatch, _getState, { services }) => {
    const mimeType = "application/pdf";
    const picked = await services.documentPicker.pickDocument([mimeType]);
    if (!picked) return { status: "cancelled" };
    checkMediaSize(picked.byteCount);
    const header = (await picked.readBytes()).slice(0, PDF_SIGNATURE.length);
    if (String.fromCharCode(...header) !== PDF_SIGNATURE) {
      throw new DomainError(
        "unsupported_media_type",
        `${picked.name} must start with ${PDF_SIGNATURE}`,
      );
    }
    const siteStore = await dispatch(openActiveSite());
    const ids = await siteStore.addAttachments(target, [
      { uri: picked.uri, mimeType, fileName: picked.name },
    ]);
    return { status: "added", ids };
  };
}

/** Opens the share sheet. Resolves to false when the file is not on this phone and cannot be fetched. */
export function sharePdf(attachment: Attachment): AppThunk<boolean> {
  return async (dispatch, _getState, { services }) => {
    const { media } = await dispatch(openActiveSite());
    const dataUri = await media.getDataUri(attachment);
    if (!dataUri) return false;
    // A colleague's phone supplied the name, so it must not be able to name a path.
    const baseName = (attachment.data.fileName ?? "")
      .replace(/\.pdf$/i, "")
      .replace(/[^\p{L}\p{N} _-]+/gu, " ")
      .slice(0, 60)
      .trim();
    await services.sharing.shareFile({
      fileName: `${baseName || "Document"}.pdf`,
      fileType: "pdf",
      content: { base64: dataUri.slice(dataUri.indexOf(",") + 1) },
    });
    return true;
  };
}
