import { eq, isNull } from "drizzle-orm";

import { media } from "../database/tables/media";
import type { Dependencies } from "../dependencies";

/** Deletes the files of erased sites and records. A row is deleted last, so a failed run is resumed. */
export async function deleteOrphanedMedia({
  database,
  mediaStore,
}: Dependencies): Promise<void> {
  const orphans = await database
    .select({ fileKey: media.fileKey })
    .from(media)
    .where(isNull(media.siteId));
  for (const { fileKey } of orphans) {
    await mediaStore.deleteFile(fileKey);
    await database.delete(media).where(eq(media.fileKey, fileKey));
  }
}
