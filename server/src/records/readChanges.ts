import { formatCursor, parseCursor } from "@taktwell/domain";
import type { z } from "zod";

import type { Dependencies } from "../dependencies";
import { loadFeedState } from "./loadFeedState";
import type { SiteCaller } from "./runWriteBatch";
import { selectPage } from "./selectPage";
import type { changesResponseSchema } from "./syncSchemas";
import { ApiError } from "../http/ApiError";
import { listMembers, toSite } from "../sites/siteResponses";

export interface ChangesPage {
  /** The response body. */
  json: string;
  isEmpty: boolean;
}

function getSinceVersion(
  since: string | undefined,
  epoch: string,
  siteVersion: number,
): number {
  if (!since) return 0;
  const cursor = parseCursor(since);
  if (cursor?.epoch === epoch && cursor.version <= siteVersion)
    return cursor.version;
  throw new ApiError(
    "cursor_reset",
    `since "${since}" is not a cursor of the current database; pull without since`,
  );
}

export async function readChanges(
  { database, clock }: Dependencies,
  caller: SiteCaller,
  since: string | undefined,
): Promise<ChangesPage> {
  // Everything up to site.version has committed. A record that changes after this
  // read moves above it, and is therefore after the returned cursor.
  const { site, member, epoch } = await loadFeedState(database, caller);
  const sinceVersion = getSinceVersion(since, epoch, site.version);
  const { recordsJson, lastVersion, remainingCount } =
    sinceVersion === site.version
      ? { recordsJson: "", lastVersion: null, remainingCount: 0 }
      : await selectPage(database, site.id, sinceVersion, site.version);
  const hasMore = remainingCount > 0;
  const hasSettings = !since || site.settingsVersion > sinceVersion;
  const metadata: Omit<z.infer<typeof changesResponseSchema>, "records"> = {
    site: hasSettings ? toSite(site, member) : undefined,
    members: hasSettings ? await listMembers(database, site.id) : undefined,
    cursor: formatCursor({
      epoch,
      version: hasMore ? Number(lastVersion) : site.version,
    }),
    hasMore,
    remainingCount,
    serverTime: clock.getTime().toISOString(),
  };
  return {
    json: `{"records":[${recordsJson}],${JSON.stringify(metadata).slice(1)}`,
    isEmpty: recordsJson === "" && !hasSettings,
  };
}
