import type { Dependencies } from "../dependencies";
import { readChanges, type ChangesPage } from "./readChanges";
import type { SiteCaller } from "./runWriteBatch";

interface PollOptions {
  since: string | undefined;
  timeoutMs: number;
  /** Aborted when the client disconnects. */
  signal: AbortSignal;
}

/**
 * Returns the first page that is not empty, or an empty one on timeout or
 * shutdown. It holds no database connection while it waits.
 */
export async function pollChanges(
  dependencies: Dependencies,
  caller: SiteCaller,
  { since, timeoutMs, signal }: PollOptions,
): Promise<ChangesPage> {
  const { changeListener } = dependencies;
  let isExpired = timeoutMs === 0;
  let endWait = () => {};
  function expirePoll() {
    isExpired = true;
    endWait();
  }
  const timer = setTimeout(expirePoll, timeoutMs);
  signal.addEventListener("abort", expirePoll);
  const unsubscribe = changeListener.subscribeToSite(caller.siteId, () =>
    endWait(),
  );
  try {
    for (;;) {
      // Created before the read, so that a commit during the read is not missed.
      const notification = new Promise<void>((resolve) => {
        endWait = resolve;
      });
      const page = await readChanges(dependencies, caller, since);
      if (!page.isEmpty || isExpired || changeListener.isClosed()) return page;
      await notification;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
