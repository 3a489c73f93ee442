import { createCoalescedTask } from "./createCoalescedTask";
import { selectPullState } from "./pullStateRows";
import { selectSyncCounts } from "./syncQueries";
import type { AccountContext, SiteSyncStatus } from "./types";

type Activity = Pick<SiteSyncStatus, "connection" | "progress">;

/** Combines what one site's sync is doing with the counts in the database. */
export function createStatusReporter(
  { database, listeners }: AccountContext,
  siteId: string,
) {
  const activity: Activity = { connection: "connecting", progress: null };
  let isClosed = false;

  const task = createCoalescedTask(async () => {
    if (isClosed) return;
    try {
      // The activity is read first, so that "online" never comes with older counts.
      const { connection, progress } = activity;
      const stored = await database.read(async (sql) => ({
        ...(await selectSyncCounts(sql, siteId)),
        lastPullStartedAt: (await selectPullState(sql, siteId))
          .lastPullStartedAt,
      }));
      listeners.onStatusChange({ siteId, connection, progress, ...stored });
    } catch (error) {
      console.error("reading the sync status failed", error);
    }
  });

  return {
    reportStatus(change: Partial<Activity> = {}): void {
      Object.assign(activity, change);
      void task.run();
    },
    waitUntilReported: task.waitUntilIdle,
    close(): Promise<void> {
      isClosed = true;
      return task.waitUntilIdle();
    },
  };
}
