import { and, eq, isNull } from "drizzle-orm";

import { media } from "../database/tables/media";
import { members } from "../database/tables/members";
import type { Dependencies } from "../dependencies";
import type { MediaFile } from "./createFileMediaStore";
import { ApiError } from "../http/ApiError";

/** Searches the user's sites only. Without `siteId`, the earliest upload of the id is taken. */
export async function openMedia(
  { database, mediaStore }: Dependencies,
  userId: string,
  { id, siteId }: { id: string; siteId?: string },
): Promise<MediaFile & { mimeType: string }> {
  const [row] = await database
    .select({ fileKey: media.fileKey, mimeType: media.mimeType })
    .from(media)
    .innerJoin(members, eq(members.siteId, media.siteId))
    .where(
      and(
        eq(media.attachmentId, id),
        siteId ? eq(media.siteId, siteId) : undefined,
        eq(members.userId, userId),
        isNull(members.removedAt),
      ),
    )
    .orderBy(media.createdAt)
    .limit(1);
  const file = row && (await mediaStore.openFile(row.fileKey));
  if (!row || !file)
    throw new ApiError("not_found", `media ${id} was not found`);
  return { ...file, mimeType: row.mimeType };
}
