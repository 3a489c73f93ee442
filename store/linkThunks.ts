import {
  type AlertReference,
  buildAlertFollowUp,
} from "@/services/links/alertFollowUps";
import type {
  AttachmentTarget,
  PickedFile,
} from "@/services/media/storeAttachmentFiles";
import type { NewRecord, SiteRecord } from "@/types/records";

import { openActiveSite } from "./openActiveSite";
import type { AppThunk } from "./types";

export function prepareAlertFollowUp(
  type: "report_8d" | "rca",
  alert: AlertReference,
): AppThunk<NewRecord<"report_8d" | "rca">> {
  return async (dispatch) =>
    buildAlertFollowUp(await dispatch(openActiveSite()), type, alert);
}

/** Skips a file that is not on this phone and cannot be fetched. */
export function copyAttachments(
  attachments: SiteRecord<"attachment">[],
  target: AttachmentTarget,
): AppThunk<void> {
  return async (dispatch) => {
    const siteStore = await dispatch(openActiveSite());
    const files: PickedFile[] = [];
    for (const attachment of attachments) {
      const uri = await siteStore.media.getFileUri(attachment);
      const { mimeType, fileName } = attachment.data;
      if (uri) files.push({ uri, mimeType, fileName });
    }
    if (files.length > 0) await siteStore.addAttachments(target, files);
  };
}
