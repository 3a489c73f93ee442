import { MAX_BATCH_WRITE_COUNT } from "@taktwell/domain";

import { ApiError, hasErrorCode } from "@/services/api/ApiError";
import { uploadFiles } from "@/services/media/uploadFiles";

import { createBackoff } from "./createBackoff";
import { createCoalescedTask } from "./createCoalescedTask";
import { createStatusReporter } from "./createStatusReporter";
import type { WriteQueue } from "./openWriteQueue";
import { pullChanges } from "./pullChanges";
import { pushWrites } from "./pushWrites";
import type { AccountContext, ConnectionState, SiteContext } from "./types";

/** Below the 30 to 60 seconds after which proxies close an idle request. */
const LONG_POLL_TIMEOUT_SEC = 25;

export interface SiteSyncHost {
  /** False after a 401 and once the site or account is closed. */
  canSync(): boolean;
  canRetry(): boolean;
  shouldPoll(): boolean;
  onPulled(): void;
  onSiteLost(): void;
}

function getConnectionState(failure: unknown): ConnectionState {
  if (!(failure instanceof ApiError)) return "failing";
  if (!failure.isFromServer) return "offline";
  return failure.code === "not_found" ? "site_missing" : "failing";
}

export type SiteSync = ReturnType<typeof createSiteSync>;

/** Schedules the pulls, pushes and uploads of one site. Each kind runs one at a time. */
export function createSiteSync(
  account: AccountContext,
  siteId: string,
  queue: WriteQueue,
  host: SiteSyncHost,
) {
  const reporter = createStatusReporter(account, siteId);
  const { reportStatus } = reporter;
  const context: SiteContext = { ...account, siteId, queue, reportStatus };
  const backoff = createBackoff(() => void syncNow());
  const pushState = {
    maxBatchCount: MAX_BATCH_WRITE_COUNT,
    hasUnpulledWrites: false,
  };
  let poll: { controller: AbortController; end: Promise<void> } | null = null;

  function handleFailure(error: unknown): void {
    if (!host.canSync()) return;
    if (!(error instanceof ApiError)) console.error("sync failed", error);
    reportStatus({
      connection: getConnectionState(error),
      progress: null,
    });
    if (host.canRetry()) backoff.scheduleRetry();
  }

  /** The task resolves to false, and schedules a retry, when work remains. */
  function createSyncTask(operation: () => Promise<boolean>) {
    return createCoalescedTask(async () => {
      if (!host.canSync()) return false;
      try {
        const isComplete = await operation();
        if (!isComplete && host.canRetry()) backoff.scheduleRetry();
        return isComplete;
      } catch (error) {
        handleFailure(error);
        return false;
      }
    });
  }

  async function pullOnce(timeoutSec: number, signal?: AbortSignal) {
    try {
      const hasRecovered = await pullChanges(context, {
        timeoutSec,
        signal,
        onProgress: (progress) => reportStatus({ progress }),
      });
      if (hasRecovered) void sendPendingWork();
    } catch (error) {
      if (hasErrorCode(error, "site_removed")) host.onSiteLost();
      throw error;
    }
    reportStatus({ connection: "online", progress: null });
    host.onPulled();
  }

  async function pollChanges(signal: AbortSignal): Promise<void> {
    try {
      while (!signal.aborted) await pullOnce(LONG_POLL_TIMEOUT_SEC, signal);
    } catch (error) {
      if (signal.aborted) return;
      poll = null;
      handleFailure(error);
    }
  }

  async function stopPolling(): Promise<void> {
    poll?.controller.abort();
    await poll?.end;
  }

  const pullTask = createSyncTask(async () => {
    await stopPolling();
    pushState.hasUnpulledWrites = false;
    await pullOnce(0);
    if (host.shouldPoll()) {
      const controller = new AbortController();
      poll = { controller, end: pollChanges(controller.signal) };
    }
    return true;
  });
  const pushTask = createSyncTask(() => pushWrites(context, pushState));
  const uploadTask = createSyncTask(() => uploadFiles(context));

  async function sendPendingWork(): Promise<boolean> {
    const results = await Promise.all([pushTask.run(), uploadTask.run()]);
    return results.every(Boolean);
  }

  /** The pull comes first, because only a pull detects that the server was restored. */
  async function syncNow(): Promise<boolean> {
    const isSynced =
      (await pullTask.run()) &&
      (await sendPendingWork()) &&
      (!pushState.hasUnpulledWrites || (await pullTask.run()));
    if (isSynced) backoff.resetDelay();
    await reporter.waitUntilReported();
    return isSynced;
  }

  reportStatus();
  return {
    context,
    /** Resolves to true if nothing is left to pull, push or upload. It never rejects. */
    syncNow,

    /** Sends local changes without delay. */
    requestSend(): void {
      reportStatus();
      const isPolling = poll !== null && !poll.controller.signal.aborted;
      void (isPolling ? sendPendingWork() : syncNow());
    },

    /** Ends the long poll and the retries; requests in flight continue. */
    pause(): void {
      poll?.controller.abort();
      backoff.cancelRetry();
    },

    /** `host.canSync` must already return false. */
    async close(): Promise<void> {
      const tasks = [pullTask, pushTask, uploadTask];
      await Promise.all(tasks.map((task) => task.waitUntilIdle()));
      await stopPolling();
      backoff.cancelRetry();
      await reporter.close();
    },
  };
}
