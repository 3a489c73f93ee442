import { DomainError } from "@taktwell/domain";

import type { AttachmentTarget } from "@/services/media/storeAttachmentFiles";
import {
  attachPdf,
  capturePhotos,
  type CaptureResult,
} from "@/store/attachmentThunks";
import type { AppThunk } from "@/store/types";
import { getFileErrorMessage } from "@/utils/syncMessages";

import { useConfirmation } from "./useConfirmation";
import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";
import { useToast } from "./useToast";

const FAILURE_MESSAGE =
  "Not added. Check the phone's free space and try again.";

/**
 * Adds photos or a PDF to a record. No function rejects: a denied permission is
 * explained in a dialog, and a failure is shown as a toast and counts as cancelled.
 */
export function useAttachmentCapture() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { photoPicker } = useServices();

  async function explainDenial(subject: string) {
    const shouldOpenSettings = await requestConfirmation({
      title: `Taktwell cannot use ${subject}`,
      message: "Allow access in your phone's settings, then try again.",
      confirmLabel: "Open settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) await photoPicker.openPermissionSettings();
  }

  async function runCapture(
    thunk: AppThunk<CaptureResult>,
    subject: string,
  ): Promise<CaptureResult> {
    try {
      const result = await dispatch(thunk);
      if (result.status === "denied") await explainDenial(subject);
      return result;
    } catch (error) {
      const isRefusal = error instanceof DomainError;
      if (!isRefusal) console.error("adding an attachment failed", error);
      const message = isRefusal
        ? getFileErrorMessage(error.code, FAILURE_MESSAGE)
        : FAILURE_MESSAGE;
      showToast({ message, isError: true });
      return { status: "cancelled" };
    }
  }

  return {
    takePhoto: (target: AttachmentTarget) =>
      runCapture(capturePhotos("camera", target), "the camera"),
    pickPhotos: (target: AttachmentTarget) =>
      runCapture(capturePhotos("library", target), "your photos"),
    pickPdf: (target: AttachmentTarget) =>
      runCapture(attachPdf(target), "your files"),
  };
}
