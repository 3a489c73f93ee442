import { ROOT_TYPES } from "@/config/tools";
import { ApiError } from "@/services/api/ApiError";
import { openDatabase } from "@/services/database/openDatabase";
import {
  selectSite,
  selectSites,
  upsertSite,
} from "@/services/database/siteRows";
import { writeRecords } from "@/services/database/writeRecords";
import { createMediaFiles } from "@/services/media/createMediaFiles";
import { createMediaReader } from "@/services/media/createMediaReader";
import { createCoalescedTask } from "@/services/sync/createCoalescedTask";
import { createSyncEngine } from "@/services/sync/createSyncEngine";
import { openServerClock } from "@/services/sync/openServerClock";
import { trackEdits } from "@/services/sync/trackEdits";
import type { SyncListeners } from "@/services/sync/types";

import { createAccountSession } from "./createAccountSession";
import { createSiteOpener } from "./createSiteOpener";
import type { LocalWorkspace } from "./openLocalWorkspace";
import { finishInterruptedMoves, refreshSiteList } from "./siteList";
import type {
  AccountCredentials,
  AccountWorkspace,
  WorkspaceServices,
} from "./types";

const ACCOUNT_KEY_LENGTH = 24;

/** Opens the data of one account on one server, and starts to sync it. It needs no network. */
export async function openAccountWorkspace(
  services: WorkspaceServices,
  credentials: AccountCredentials,
  localWorkspace: LocalWorkspace,
  listeners: SyncListeners,
): Promise<AccountWorkspace> {
  const { hashing } = services;
  const accountKey = (
    await hashing.hashText(`${credentials.serverUrl} ${credentials.userId}`)
  ).slice(0, ACCOUNT_KEY_LENGTH);
  const clock = await openServerClock(services, accountKey);
  const database = await openDatabase(services, `account-${accountKey}.db`);
  const files = createMediaFiles(services.fileStore, accountKey);
  const session = createAccountSession(services, credentials, listeners);
  const { client } = session;
  let isClosed = false;

  /** Background work ends with the workspace, and an unreachable server is not an error. */
  function runInBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (isClosed || error instanceof ApiError) return;
      console.error("background sync work failed", error);
    });
  }

  /** Recalculates stale summaries, so that the first list after a pull opens at once. */
  async function warmSummaries(siteId: string): Promise<void> {
    const { stored, rows } = await database.read(async (sql) => ({
      stored: await selectSite(sql, siteId),
      rows: await sql.getAllAsync<{ type: string }>(
        "SELECT DISTINCT type FROM stale_summaries WHERE site_id = ?",
        [siteId],
      ),
    }));
    for (const type of ROOT_TYPES) {
      if (isClosed || !stored || !rows.some((row) => row.type === type))
        continue;
      await workspace
        .openSite(stored.site)
        .summaries.countSummaries({ types: [type] });
    }
  }

  const refreshTask = createCoalescedTask(async () => {
    if (!isClosed) await refreshSiteList(workspace, localWorkspace);
  });

  function resumeSync(): void {
    runInBackground(engine.startSyncs());
    if (session.isSignedIn()) runInBackground(refreshTask.run());
  }

  const engine = createSyncEngine(
    { services, accountKey, database, client, clock, files, listeners },
    {
      isSignedIn: session.isSignedIn,
      onResume: resumeSync,
      onPulled: (siteId) => runInBackground(warmSummaries(siteId)),
    },
  );

  const workspace: AccountWorkspace = {
    database,
    files,
    client,
    engine,
    listSites: () => database.read(selectSites),
    removeSite: engine.removeSite,

    async saveSite(storedSite) {
      await database.transact((sql) => upsertSite(sql, storedSite));
      listeners.onSitesChanged();
      runInBackground(engine.syncNow(storedSite.site.id));
    },

    openSite: createSiteOpener({
      database,
      files,
      hashing,
      media: createMediaReader(files, hashing, client),
      async writeRecords(site, edits, onProgress) {
        const { context, requestSend } = await engine.getSiteSync(site.id);
        const change = await writeRecords(
          database,
          {
            clock,
            hashing,
            onProgress,
            trackEdits: (sql, edited) => trackEdits(sql, context, edited),
          },
          site,
          edits,
        );
        requestSend();
        listeners.onRecordsChanged(change);
      },
    }),

    replaceToken(token) {
      session.replaceToken(token);
      resumeSync();
    },

    async refreshSites() {
      await refreshTask.run();
      await engine.startSyncs();
    },

    async close() {
      isClosed = true;
      session.close();
      await engine.close();
      await refreshTask.waitUntilIdle();
      await database.close();
    },
  };

  await finishInterruptedMoves(workspace, localWorkspace);
  resumeSync();
  return workspace;
}
