import type { Role } from "@taktwell/domain";

import { createInMemoryServer } from "@/dev/in-memory-server";
import { createApiClient } from "@/services/api/createApiClient";
import { fetchChanges } from "@/services/api/syncCalls";
import type { ServerRecord } from "@/services/sync/pendingWriteRows";

import {
  startTestPhone,
  type TestMember,
  type TestPhone,
  type TestTeam,
} from "./startTestPhone";
import { createFakeClock } from "../fakes/fakeEnvironment";

export function createInMemoryTeam({ pageSize = 1000 } = {}) {
  const serverClock = createFakeClock();
  const server = createInMemoryServer({ clock: serverClock, pageSize });
  const site = server.addSite("olivia@example.test", { name: "Harbour works" });

  function signIn(name: string, email: string, memberId?: string): TestMember {
    const { token, user } = server.addUser({ email, name });
    return {
      serverUrl: "http://127.0.0.1:4000",
      userId: user.id,
      token,
      memberId: memberId ?? server.addMember(site.id, email, "editor").memberId,
    };
  }

  const team: TestTeam = {
    httpAdapter: server.httpAdapter,
    siteId: site.id,
    members: [
      signIn("Olivia Owner", "olivia@example.test", site.memberId),
      signIn("Eddie Editor", "eddie@example.test"),
      signIn("Erin Editor", "erin@example.test"),
    ],
  };
  return { ...team, server, serverClock };
}

/** Starts the owner's and an editor's phone, both with one synced FMEA. */
export async function startTwoPhones<Team extends TestTeam>(team: Team) {
  const ownerPhone = await startTestPhone(team, team.members[0]);
  const id = await ownerPhone.createRecord({
    type: "fmea",
    data: { title: "Gearbox", scope: "Line 1" },
  });
  await ownerPhone.syncNow();
  const editorPhone = await startTestPhone(team, team.members[1]);
  return { ...team, ownerPhone, editorPhone, id };
}

export async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.syncNow();
}

function createOwnerClient({ httpAdapter, members: [owner] }: TestTeam) {
  return createApiClient(
    { httpAdapter },
    { ...owner, getToken: () => owner.token },
  );
}

export async function setMemberRole(
  team: TestTeam,
  { memberId }: TestMember,
  role: Role,
) {
  await createOwnerClient(team).patch(
    `/sites/${team.siteId}/members/${memberId}`,
    { role },
  );
}

/** Ordered by id. */
export async function listServerRecords(
  team: TestTeam,
): Promise<ServerRecord[]> {
  const client = createOwnerClient(team);
  const records: ServerRecord[] = [];
  let page: { cursor: string | null; hasMore: boolean } = {
    cursor: null,
    hasMore: true,
  };
  while (page.hasMore) {
    const nextPage = await fetchChanges(client, team.siteId, {
      cursor: page.cursor,
      timeoutSec: 0,
    });
    records.push(...nextPage.records);
    page = nextPage;
  }
  return records.sort((left, right) => (left.id < right.id ? -1 : 1));
}
