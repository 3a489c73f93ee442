import { randomUUID } from "node:crypto";

import type { Role } from "@taktwell/domain";
import { screen, waitFor } from "@testing-library/react-native";

import { createInMemoryServer } from "@/dev/in-memory-server";
import { createApiClient } from "@/services/api/createApiClient";
import { sendWrites } from "@/services/api/syncCalls";
import {
  type Account,
  saveAccount,
  saveToken,
} from "@/services/session/accountStorage";
import { createWorkspaces } from "@/services/workspace/createWorkspaces";
import { PREFERENCES_KEY } from "@/store/sessionThunks";
import type { NewRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";

import { createFakeServices, type FakeServices } from "./createFakeServices";
import { renderApp } from "./renderApp";

export const SHARED_SITE_USERS = {
  owner: { email: "olivia@harbour.test", name: "Olivia Owner" },
  editor: { email: "eddie@harbour.test", name: "Eddie Editor" },
  viewer: { email: "vera@harbour.test", name: "Vera Viewer" },
};

/** Fixed, so that seeded records can refer to members. */
export const SHARED_SITE_MEMBER_IDS = {
  owner: "00000000-0000-4000-8000-000000000001",
  editor: "00000000-0000-4000-8000-000000000002",
  viewer: "00000000-0000-4000-8000-000000000003",
};

interface SharedSiteOptions {
  role?: Role;
  /** Written by the owner, parents first. */
  records?: NewRecord[];
  /** Its `httpAdapter` is replaced. */
  services?: FakeServices;
}

/** Stores a signed-in account whose site is already pulled, and makes that site the active one. */
async function seedSession(
  services: FakeServices,
  { token, user }: { token: string; user: Account["user"] },
  siteId: string,
) {
  const serverUrl = services.defaultServerUrl;
  const account: Account = {
    serverUrl,
    user,
    signedInAt: new Date(0).toISOString(),
  };
  await saveAccount(services, account);
  await saveToken(services, account, token);
  await services.keyValueStore.setItem(
    PREFERENCES_KEY,
    JSON.stringify({ activeSiteId: siteId }),
  );
  const workspaces = createWorkspaces(services, {
    onRecordsChanged() {},
    onSitesChanged() {},
  });
  await workspaces.openAccount({ serverUrl, userId: user.id, token });
  await workspaces.refreshSites();
  await waitFor(async () =>
    expect(await workspaces.syncNow(siteId)).toBe(true),
  );
  await workspaces.closeAccount();
}

/** Starts the app on Home of a site on an in-memory server, which has one member of each role. */
export async function renderSharedSite({
  role = "owner",
  records = [],
  services = createFakeServices(),
}: SharedSiteOptions = {}) {
  const server = createInMemoryServer({ clock: services.clock });
  let isReachable = true;
  const { httpAdapter: rejectRequest } = createFakeServices();
  services.httpAdapter = (config) =>
    (isReachable ? server.httpAdapter : rejectRequest)(config);

  const sessions = {
    owner: server.addUser(SHARED_SITE_USERS.owner),
    editor: server.addUser(SHARED_SITE_USERS.editor),
    viewer: server.addUser(SHARED_SITE_USERS.viewer),
  };
  const { id: siteId } = server.addSite(SHARED_SITE_USERS.owner.email, {
    name: "Harbour works",
    timezone: "Europe/London",
    memberId: SHARED_SITE_MEMBER_IDS.owner,
  });
  for (const memberRole of ["editor", "viewer"] as const) {
    const { email } = SHARED_SITE_USERS[memberRole];
    const memberId = SHARED_SITE_MEMBER_IDS[memberRole];
    server.addMember(siteId, email, memberRole, memberId);
  }

  /** Creates records on the server, as a colleague's phone would. */
  async function pushRecords(newRecords: NewRecord[], author: Role = "owner") {
    const client = createApiClient(server, {
      serverUrl: services.defaultServerUrl,
      getToken: () => sessions[author].token,
    });
    const now = getCurrentInstant(services.clock);
    const writes = newRecords.map((record) => ({
      ...record,
      id: record.id ?? randomUUID(),
      parentId: record.parentId ?? null,
      writeId: randomUUID(),
      base: null,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    }));
    const { results } = await sendWrites(client, siteId, writes);
    expect(results.filter(({ status }) => status !== 200)).toEqual([]);
  }

  /** Switches airplane mode. */
  function setOnline(isOnline: boolean) {
    isReachable = isOnline;
    services.connectivity.setConnected(isOnline);
  }

  if (records.length > 0) await pushRecords(records);
  await seedSession(services, sessions[role], siteId);
  renderApp(services);
  await screen.findByRole("tab", { name: "Home" });
  const { token } = sessions[role];
  return { services, server, siteId, token, pushRecords, setOnline };
}
