import type { ReportAttachment } from "@/services/export/pdf/renderPhotoGrid";
import type { ExportContext } from "@/services/export/types";

import { openActiveSite } from "./openActiveSite";
import { selectActiveSite } from "./sessionSlice";
import type { AppThunk } from "./types";

/** `onProgress` receives the number of attachments read so far. */
export function createExportContext(
  onProgress?: (attachmentCount: number) => void,
): AppThunk<ExportContext> {
  return async (dispatch, getState, { services }) => {
    const siteStore = await dispatch(openActiveSite());
    const members = selectActiveSite(getState())?.members ?? [];
    let attachmentCount = 0;
    return {
      site: siteStore.site,
      records: siteStore.records,
      nowMs: services.clock.getTimeMs(),
      getMemberName: (memberId) =>
        members.find(({ id }) => id === memberId)?.name ?? null,
      async loadAttachments(attachments) {
        const results: ReportAttachment[] = [];
        for (const attachment of attachments) {
          const {
            mimeType,
            fileName = "Document.pdf",
            caption = "",
          } = attachment.data;
          results.push(
            mimeType === "application/pdf"
              ? { kind: "pdf", fileName }
              : {
                  kind: "photo",
                  caption,
                  dataUri: await siteStore.media.getDataUri(attachment),
                },
          );
          attachmentCount += 1;
          onProgress?.(attachmentCount);
        }
        return results;
      },
    };
  };
}
