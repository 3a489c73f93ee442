import { selectSites } from "@/services/database/siteRows";

import { createSiteSync, type SiteSync } from "./createSiteSync";
import { dropSite } from "./dropSite";
import { openWriteQueue } from "./openWriteQueue";
import type { AccountContext } from "./types";

export interface SyncEngineHost {
  /** False while the server refuses the token. */
  isSignedIn(): boolean;
  /** The app entered the foreground or the network changed. */
  onResume(): void;
  onPulled(siteId: string): void;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/**
 * Syncs every site of one account. Only the active site is long-polled, because
 * phones allow about five connections to one host.
 */
export function createSyncEngine(
  account: AccountContext,
  host: SyncEngineHost,
) {
  const { services, accountKey, database } = account;
  const siteSyncs = new Map<string, Promise<SiteSync>>();
  const removals = new Map<string, Promise<void>>();
  let activeSiteId: string | null = null;
  let isInForeground = true;
  let isConnected: boolean | undefined;
  let isClosed = false;

  async function openSiteSync(siteId: string): Promise<SiteSync> {
    const keyPrefix = `queue.${accountKey}.${siteId}.`;
    const queue = await openWriteQueue(services.keyValueStore, keyPrefix);
    const canSync = () =>
      !isClosed && !removals.has(siteId) && host.isSignedIn();
    return createSiteSync(account, siteId, queue, {
      canSync,
      canRetry: () => canSync() && isInForeground,
      shouldPoll: () => canSync() && isInForeground && siteId === activeSiteId,
      onPulled: () => host.onPulled(siteId),
      onSiteLost() {
        removeSite(siteId).catch((error: unknown) => {
          console.error("removeSite failed", error);
        });
      },
    });
  }

  function getSiteSync(siteId: string): Promise<SiteSync> {
    const siteSync = siteSyncs.get(siteId) ?? openSiteSync(siteId);
    siteSyncs.set(siteId, siteSync);
    return siteSync;
  }

  function removeSite(siteId: string): Promise<void> {
    const removal =
      removals.get(siteId) ??
      getSiteSync(siteId)
        .then(async (siteSync) => {
          await siteSync.close();
          await dropSite(siteSync.context);
        })
        .finally(() => {
          siteSyncs.delete(siteId);
          removals.delete(siteId);
        });
    removals.set(siteId, removal);
    return removal;
  }

  async function syncNow(siteId: string): Promise<boolean> {
    const isSynced = await (await getSiteSync(siteId)).syncNow();
    await Promise.allSettled([removals.get(siteId)]);
    return isSynced;
  }

  function pauseSite(siteId: string): void {
    void siteSyncs.get(siteId)?.then((siteSync) => siteSync.pause());
  }

  const unsubscribeFunctions = [
    services.connectivity.subscribeToForeground((isNowInForeground) => {
      const hasReturned = isNowInForeground && !isInForeground;
      isInForeground = isNowInForeground;
      if (hasReturned) host.onResume();
      if (!isInForeground) [...siteSyncs.keys()].forEach(pauseSite);
    }),
    // A disconnection also starts a sync: only its failure shows that the server is unreachable.
    services.connectivity.subscribeToConnection((isNowConnected) => {
      const hasChanged = isConnected === !isNowConnected;
      isConnected = isNowConnected;
      if (hasChanged) host.onResume();
    }),
  ];

  return {
    getSiteSync,
    removeSite,
    syncNow,

    /** Starts a sync of every stored site, and does not wait for it. */
    async startSyncs(): Promise<void> {
      for (const { site } of await database.read(selectSites)) {
        if (!isClosed) void (await getSiteSync(site.id)).syncNow();
      }
    },

    setActiveSiteId(siteId: string | null): void {
      if (siteId === activeSiteId) return;
      const previousSiteId = activeSiteId;
      activeSiteId = siteId;
      for (const id of [previousSiteId, siteId]) {
        if (id && siteSyncs.has(id)) void syncNow(id);
      }
    },

    /** Abort the client's requests first, or this waits for them. */
    async close(): Promise<void> {
      isClosed = true;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      await Promise.allSettled(removals.values());
      for (const siteSync of siteSyncs.values()) await (await siteSync).close();
    },
  };
}
