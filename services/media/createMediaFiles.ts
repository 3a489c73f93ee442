import type { FileStore } from "@/services/types";
import type { SiteRecord } from "@/types/records";

export type Attachment = SiteRecord<"attachment">;
export type MediaType = Attachment["data"]["mimeType"];

const EXTENSIONS: Record<MediaType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
};

export type MediaFiles = ReturnType<typeof createMediaFiles>;

/** The media directory of one workspace. A file's path follows from its attachment's id. */
export function createMediaFiles(fileStore: FileStore, workspaceKey: string) {
  const buildPath = (id: string, extension: string) =>
    `media/${workspaceKey}/${id}.${extension}`;

  const getPath = (attachment: { id: string; data: { mimeType: MediaType } }) =>
    buildPath(attachment.id, EXTENSIONS[attachment.data.mimeType]);

  return {
    fileStore,
    getPath,

    hasFile: (attachment: Attachment) => fileStore.hasFile(getPath(attachment)),

    async readDataUri(attachment: Attachment): Promise<string> {
      const base64 = await fileStore.readBase64(getPath(attachment));
      return `data:${attachment.data.mimeType};base64,${base64}`;
    },

    /** Deletes the files of the attachments among `records`, which may be tombstones. */
    async deleteFiles(records: { id: string; type: string }[]): Promise<void> {
      for (const { id, type } of records) {
        if (type !== "attachment") continue;
        for (const extension of Object.values(EXTENSIONS)) {
          const path = buildPath(id, extension);
          if (await fileStore.hasFile(path)) await fileStore.deleteFile(path);
        }
      }
    },
  };
}
