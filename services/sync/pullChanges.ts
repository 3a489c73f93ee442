import { hasErrorCode } from "@/services/api/ApiError";
import {
  type ChangesRequest,
  fetchChanges,
  fetchRestoredVersion,
} from "@/services/api/syncCalls";

import { startRecovery } from "./backupRecovery";
import { selectPullState } from "./pullStateRows";
import { storePage } from "./storePage";
import type { PullProgress, SiteContext } from "./types";

export interface PullOptions extends Omit<ChangesRequest, "cursor"> {
  onProgress(progress: PullProgress): void;
}

async function fetchPage(context: SiteContext, request: ChangesRequest) {
  const { client, siteId, clock, database } = context;
  try {
    const page = await fetchChanges(client, siteId, request);
    await clock.observeServerTime(page.serverTime);
    return page;
  } catch (error) {
    if (!request.cursor || !hasErrorCode(error, "cursor_reset")) throw error;
    const version = await fetchRestoredVersion(client, siteId, request.cursor);
    await database.transact((sql) => startRecovery(sql, siteId, version));
    return fetchPage(context, { ...request, cursor: null, timeoutSec: 0 });
  }
}

/**
 * Pulls until the server has no more. Only one call may run per site. Returns
 * true if it completed a recovery, which leaves writes to push.
 */
export async function pullChanges(
  context: SiteContext,
  { timeoutSec, signal, onProgress }: PullOptions,
): Promise<boolean> {
  const { database, siteId } = context;
  const { cursor } = await database.read((sql) => selectPullState(sql, siteId));
  let page = await fetchPage(context, { cursor, timeoutSec, signal });
  // A long poll starts to read when the server answers it.
  const startedAt = page.serverTime;
  let loadedCount = 0;
  while (page.hasMore) {
    loadedCount += page.records.length;
    onProgress({ loadedCount, totalCount: loadedCount + page.remainingCount });
    [page] = await Promise.all([
      fetchPage(context, { cursor: page.cursor, timeoutSec: 0, signal }),
      storePage(context, page, startedAt),
    ]);
  }
  return storePage(context, page, startedAt);
}
