import { DomainError } from "@taktwell/domain";
import { Mutex } from "async-mutex";

import type { StoredSite } from "@/services/database/siteRows";
import {
  listRemovedSites,
  type RemovedSite,
} from "@/services/sync/syncOverview";
import { countUnsentWork } from "@/services/sync/syncQueries";
import type { SyncListeners } from "@/services/sync/types";
import type { Site } from "@/types/sites";

import { eraseAccountData } from "./eraseAccountData";
import { openAccountWorkspace } from "./openAccountWorkspace";
import { openLocalWorkspace } from "./openLocalWorkspace";
import { publishSite } from "./siteList";
import type {
  AccountCredentials,
  AccountWorkspace,
  Workspace,
  WorkspaceListeners,
  WorkspaceServices,
} from "./types";

/** The open workspaces: the local one, and that of the signed-in account. */
export interface Workspaces {
  /** The account's sites, then the local-only ones. */
  listSites(): Promise<StoredSite[]>;
  getWorkspace(site: Pick<Site, "isShared">): Promise<Workspace>;
  /** Throws `no_account` when no account is open. */
  getAccount(): AccountWorkspace;
  /** Closes any other account first. It resolves without the network; sync starts in the background. */
  openAccount(credentials: AccountCredentials): Promise<void>;
  /** The account's data and unsent work stay on the phone, unless `shouldErase` is set. */
  closeAccount(options?: { shouldErase?: boolean }): Promise<void>;
  /** Resumes sync after a 401 or a password change. */
  replaceToken(token: string): void;
  /** Reads the account's site list from the server. Rejects with an `ApiError` when it cannot. */
  refreshSites(): Promise<void>;
  /** Resolves once the site belongs to the account; its records then sync in the background. */
  publishSite(localSiteId: string): Promise<void>;
  /** Counts the account's records and files that the server does not have. */
  countUnsentWork(): Promise<number>;
  /** Sites that the account has lost while it had unsent work in them. */
  listRemovedSites(): Promise<RemovedSite[]>;
  /** Resolves to true if nothing is left to pull, push or upload for the shared site. */
  syncNow(siteId: string): Promise<boolean>;
  /** The active site is the one that is long-polled. */
  setActiveSiteId(siteId: string | null): void;
}

function ignoreEvent(): void {}

export function createWorkspaces(
  services: WorkspaceServices,
  workspaceListeners: WorkspaceListeners,
): Workspaces {
  const listeners: SyncListeners = {
    onStatusChange: ignoreEvent,
    onSignInRequiredChange: ignoreEvent,
    onNotice: ignoreEvent,
    ...workspaceListeners,
  };
  const localWorkspace = openLocalWorkspace(services, listeners);
  const accountMutex = new Mutex();
  let account: AccountWorkspace | null = null;
  let activeSiteId: string | null = null;

  function getAccount(): AccountWorkspace {
    if (!account) throw new DomainError("no_account", "no account is open");
    return account;
  }

  async function closeOpenAccount(shouldErase = false): Promise<void> {
    const closingAccount = account;
    if (!closingAccount) return;
    account = null;
    listeners.onSitesChanged();
    try {
      if (shouldErase) await eraseAccountData(closingAccount);
    } finally {
      await closingAccount.close();
    }
  }

  return {
    getAccount,

    async listSites() {
      // Local sites are read first, so that a site in mid-publication is never missing.
      const localSites = await (await localWorkspace).listSites();
      const listedAccount = account;
      const storedSites = (await listedAccount?.listSites()) ?? [];
      const accountSites = listedAccount === account ? storedSites : [];
      const sharedIds = new Set(accountSites.map(({ site }) => site.id));
      return [
        ...accountSites,
        ...localSites.filter(({ site }) => !sharedIds.has(site.id)),
      ];
    },

    getWorkspace: async ({ isShared }) =>
      isShared ? getAccount() : localWorkspace,

    openAccount: (credentials) =>
      accountMutex.runExclusive(async () => {
        await closeOpenAccount();
        const local = await localWorkspace;
        account = await openAccountWorkspace(
          services,
          credentials,
          local,
          listeners,
        );
        account.engine.setActiveSiteId(activeSiteId);
        listeners.onSitesChanged();
      }),

    closeAccount: (options) =>
      accountMutex.runExclusive(() => closeOpenAccount(options?.shouldErase)),

    replaceToken: (token) => getAccount().replaceToken(token),
    refreshSites: async () => getAccount().refreshSites(),
    publishSite: async (siteId) =>
      publishSite(getAccount(), await localWorkspace, siteId),
    countUnsentWork: async () => account?.database.read(countUnsentWork) ?? 0,
    listRemovedSites: async () =>
      account?.database.read(listRemovedSites) ?? [],
    syncNow: async (siteId) => getAccount().engine.syncNow(siteId),

    setActiveSiteId(siteId) {
      activeSiteId = siteId;
      account?.engine.setActiveSiteId(siteId);
    },
  };
}
