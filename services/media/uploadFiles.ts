import { ApiError } from "@/services/api/ApiError";
import { hasMedia, uploadMedia } from "@/services/api/mediaCalls";
import type { SiteContext } from "@/services/sync/types";

import {
  deleteUploads,
  markUploadFailed,
  type PendingUpload,
  selectUploads,
} from "./uploadRows";

const PERMANENT_STATUSES = [400, 403, 409, 410, 413, 415, 422];

/** Returns the code of a failure that a retry cannot fix, or null. */
function getPermanentErrorCode(error: unknown): string | null {
  if (!(error instanceof ApiError) || error.status === null) return null;
  // A proxy's size limit is as permanent as the server's.
  if (error.status === 413) return "payload_too_large";
  return error.isFromServer && PERMANENT_STATUSES.includes(error.status)
    ? error.code
    : null;
}

/** Returns an error code, or null when nothing is left to do for the file. */
async function uploadFile(
  { client, files, services, siteId }: SiteContext,
  { attachment, parentType, isResend }: PendingUpload,
): Promise<string | null> {
  const { id, parentId, type, data } = attachment;
  if (!(await files.hasFile(attachment)))
    return isResend ? null : "file_missing";
  if (isResend && (await hasMedia(client, attachment))) return null;

  const body = new FormData();
  body.append("siteId", siteId);
  body.append("recordType", parentType ?? type);
  body.append("recordId", parentId ?? id);
  body.append("attachmentId", id);
  await services.uploader.appendFile(
    body,
    files.getPath(attachment),
    data.mimeType,
  );
  await uploadMedia(client, body);
  return null;
}

/**
 * Uploads the waiting files one at a time. Returns false when the server failed
 * on one; that file goes behind the others in the next run.
 */
export async function uploadFiles(context: SiteContext): Promise<boolean> {
  const { database, siteId } = context;
  const uploads = await database.read((sql) => selectUploads(sql, siteId));
  for (const upload of uploads.filter(({ errorCode }) => errorCode === null)) {
    const { attachment } = upload;
    let errorCode: string | null;
    try {
      errorCode = await uploadFile(context, upload);
    } catch (error) {
      errorCode = getPermanentErrorCode(error);
      if (errorCode === null) {
        await database.transact((sql) =>
          markUploadFailed(sql, attachment, null),
        );
        if (error instanceof ApiError && error.status !== null) return false;
        throw error;
      }
    }
    await database.transact((sql) =>
      errorCode === null
        ? deleteUploads(sql, siteId, [attachment.id])
        : markUploadFailed(sql, attachment, errorCode),
    );
    context.reportStatus();
  }
  return true;
}
