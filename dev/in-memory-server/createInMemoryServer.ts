import { randomUUID } from "node:crypto";

import { formatCursor, type Role, type StoredRecord } from "@taktwell/domain";
import { Mutex } from "async-mutex";

import type { Clock } from "@/services/types";
import { getCurrentInstant } from "@/utils/dates";

import { accountRoutes, renameUser, toUser } from "./accountRoutes";
import { assistantRoute } from "./assistantRoute";
import { changesRoute } from "./changesRoute";
import { createHttpAdapter } from "./createHttpAdapter";
import { mediaRoutes } from "./mediaRoutes";
import { recordRoutes } from "./recordRoutes";
import { siteRoutes, toSite, updateMember } from "./siteRoutes";
import {
  createMember,
  createSession,
  createSite,
  findOrCreateUser,
  notifyListeners,
  type ServerState,
  type SiteSettings,
  type SiteState,
} from "./state";

const ROUTES = [
  ...accountRoutes,
  ...siteRoutes,
  ...recordRoutes,
  changesRoute,
  ...mediaRoutes,
  assistantRoute,
];

function copySite(site: SiteState): SiteState {
  return {
    ...site,
    settings: { ...site.settings },
    members: site.members.map((member) => ({ ...member })),
    records: new Map(site.records),
    writeLog: [...site.writeLog],
    media: new Map(site.media),
  };
}

/**
 * A stand-in for the API in app tests. It decides writes with the same domain
 * rules as the real server, but does not validate bodies or record schemas.
 */
export function createInMemoryServer({
  clock,
  pageSize = 1000,
}: {
  clock: Clock;
  /** Records per page of the changes feed. */
  pageSize?: number;
}) {
  const state: ServerState = {
    getTime: () => getCurrentInstant(clock),
    pageSize,
    mutex: new Mutex(),
    users: new Map(),
    userIdsByToken: new Map(),
    sites: new Map(),
    deletedSites: new Map(),
    changeListeners: new Set(),
  };

  function getSite(siteId: string): SiteState {
    const site = state.sites.get(siteId);
    if (!site) throw new Error(`siteId ${siteId} does not exist`);
    return site;
  }

  /** Returns the site as `email` sees it, with that member's `memberId` and `role`. */
  function addMember(
    siteId: string,
    email: string,
    role: Role,
    memberId?: string,
  ) {
    const site = getSite(siteId);
    const user = findOrCreateUser(state, email);
    return toSite({
      site,
      member: createMember(state, site, user, role, memberId),
    });
  }

  return {
    httpAdapter: createHttpAdapter(ROUTES, state),
    addMember,

    /** Returns a new session, like a sign-in. */
    addUser(account: { email: string; name: string; password?: string }) {
      const user = findOrCreateUser(state, account.email);
      renameUser(state, user, account.name);
      user.password = account.password ?? null;
      return { token: createSession(state, user.id), user: toUser(user) };
    },

    /** Returns the site as its owner sees it. */
    addSite(
      ownerEmail: string,
      {
        memberId,
        ...settings
      }: Partial<SiteSettings> & { memberId?: string } = {},
    ) {
      const site = createSite(state, settings);
      return addMember(site.settings.id, ownerEmail, "owner", memberId);
    },

    setRole(siteId: string, memberId: string, role: Role): void {
      updateMember(state, getSite(siteId), memberId, { role });
    },

    removeMember(siteId: string, memberId: string): void {
      updateMember(state, getSite(siteId), memberId, {
        removedAt: state.getTime(),
      });
    },

    revokeToken(token: string): void {
      state.userIdsByToken.delete(token);
      notifyListeners(state);
    },

    listRecords(siteId: string): StoredRecord[] {
      return JSON.parse(JSON.stringify([...getSite(siteId).records.values()]));
    },

    listMediaIds(siteId: string): string[] {
      return [...getSite(siteId).media.keys()];
    },

    /** Has the effect of restoring a backup that is older than the site. */
    eraseSite(siteId: string): void {
      state.sites.delete(siteId);
      notifyListeners(state);
    },

    /** Returns a function that restores the site as it is now and resets its cursors. */
    createBackup(siteId: string): () => void {
      const backup = copySite(getSite(siteId));
      return () => {
        state.sites.set(siteId, {
          ...copySite(backup),
          epoch: randomUUID(),
          restoredCursor: formatCursor(backup),
        });
        notifyListeners(state);
      };
    },
  };
}
