import { MAX_BATCH_BYTES } from "@taktwell/domain";

import { getEditedId } from "@/services/database/applyEdit";
import { buildFmeaEdits } from "@/testing/sync/buildFmeaEdits";
import { getPushedWrites } from "@/testing/sync/createTestNetwork";
import { startTestPhone, stopTestPhones } from "@/testing/sync/startTestPhone";
import {
  createInMemoryTeam,
  setMemberRole,
  startTwoPhones,
} from "@/testing/sync/testTeams";

import { resendRejectedWrites } from "./resendRejectedWrites";

afterEach(stopTestPhones);

async function startOfflinePhone() {
  const team = createInMemoryTeam();
  const phone = await startTestPhone(team, team.members[1]);
  phone.network.isOffline = true;
  const listServerTitles = () =>
    team.server.listRecords(team.siteId).map(({ data }) => data?.title);
  async function syncOnline() {
    phone.network.isOffline = false;
    return phone.syncNow();
  }
  return { team, phone, listServerTitles, syncOnline };
}

it("replays offline work in order", async () => {
  const { phone, listServerTitles, syncOnline } = await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(450));

  await syncOnline();

  expect(listServerTitles()).toEqual(
    Array.from({ length: 450 }, (_, index) => String(index)),
  );
});

it("keeps 20,000 queued edits over a restart, in keys under 100 kB and 6 MB in all", async () => {
  const { phone, listServerTitles, syncOnline } = await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(20_000));
  await phone.writeRecords(buildFmeaEdits(1));
  const lengths = [...phone.device.keyValueStore.items.values()].map(
    (text) => text.length,
  );

  await phone.restartApp();
  await syncOnline();

  expect(Math.max(...lengths)).toBeLessThan(100_000);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(6_000_000);
  expect(listServerTitles()).toHaveLength(20_001);
  expect(
    [...phone.device.keyValueStore.items.keys()].filter((key) =>
      key.startsWith("queue."),
    ),
  ).toEqual([]);
}, 180_000);

it("keeps each batch within the byte limit", async () => {
  const { phone, listServerTitles, syncOnline } = await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(150, "漢".repeat(20_000)));
  const byteCounts: number[] = [];
  phone.network.intercept = ({ data }) =>
    void byteCounts.push(Buffer.byteLength(data ?? ""));

  await syncOnline();

  expect(Math.max(...byteCounts)).toBeLessThan(MAX_BATCH_BYTES);
  expect(listServerTitles()).toHaveLength(150);
});

it("halves a batch that a proxy refuses with 413", async () => {
  const { phone, listServerTitles, syncOnline } = await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(100));
  phone.network.intercept = (config) =>
    getPushedWrites(config).length > 30
      ? { status: 413, body: "<html>" }
      : undefined;

  expect(await syncOnline()).toBe(true);
  expect(listServerTitles()).toEqual(
    Array.from({ length: 100 }, (_, index) => String(index)),
  );
});

it.each([
  ["a Wi-Fi portal's page", 200, "<html>Sign in</html>"],
  ["a Wi-Fi portal's JSON", 200, { isCaptive: true }],
  ["a proxy's 403", 403, "Forbidden"],
  ["a proxy's 404", 404, "Not found"],
  ["a proxy's 401", 401, "Unauthorized"],
  ["a rate limit", 429, { code: "rate_limited", message: "" }],
])("keeps the site and the write after %s", async (_name, status, body) => {
  const { phone, listServerTitles, syncOnline } = await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(1));
  phone.network.intercept = ({ method }) =>
    method === "post" ? { status, body } : undefined;
  expect(await syncOnline()).toBe(false);
  phone.network.intercept = () => ({ status, body });
  expect(await phone.syncNow()).toBe(false);

  phone.network.intercept = undefined;
  await phone.syncNow();

  expect(listServerTitles()).toEqual(["0"]);
});

describe("a write on which the server keeps failing", () => {
  async function failOnFourthWrite() {
    const setup = await startOfflinePhone();
    const edits = buildFmeaEdits(10);
    const failingId = edits.map(getEditedId)[3];
    await setup.phone.writeRecords(edits);
    setup.phone.network.intercept = (config) =>
      getPushedWrites(config).some(({ id }) => id === failingId)
        ? { status: 500, body: { code: "internal_error", message: "" } }
        : undefined;
    await setup.syncOnline();
    return setup;
  }

  it("does not block the other writes", async () => {
    const { listServerTitles } = await failOnFourthWrite();

    expect(listServerTitles().join("")).toBe("012456789");
  });

  it("is shown after three attempts", async () => {
    const { phone } = await failOnFourthWrite();

    await phone.syncNow();
    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({
      waitingCount: 1,
      stalledCount: 1,
    });
  });

  it("is sent once the server recovers", async () => {
    const { phone, listServerTitles } = await failOnFourthWrite();

    phone.network.intercept = undefined;

    expect(await phone.syncNow()).toBe(true);
    expect(listServerTitles()).toHaveLength(10);
  });
});

it("pauses on 401, keeps the queue and resumes with a new token", async () => {
  const { team, phone, listServerTitles, syncOnline } =
    await startOfflinePhone();
  await phone.writeRecords(buildFmeaEdits(1));
  team.server.revokeToken(team.members[1].token);
  await syncOnline();
  expect(phone.events.isSignInRequired).toBe(true);

  const { token } = team.server.addUser({
    email: "eddie@example.test",
    name: "Eddie Editor",
  });
  phone.getApp().workspaces.replaceToken(token);
  await phone.syncNow();

  expect(phone.events.isSignInRequired).toBe(false);
  expect(listServerTitles()).toEqual(["0"]);
});

describe("a demoted editor's offline work", () => {
  async function rejectOfflineWork() {
    const setup = await startTwoPhones(createInMemoryTeam());
    const { editorPhone, id, members } = setup;
    editorPhone.network.isOffline = true;
    await editorPhone.updateRecord(id, { title: "Pump" });
    const photoId = await editorPhone.addPhoto(id);
    await setMemberRole(setup, members[1], "viewer");
    editorPhone.network.isOffline = false;
    await editorPhone.syncNow();
    return { ...setup, photoId };
  }

  it("leaves the queue, is rolled back and stays readable", async () => {
    const { editorPhone, id } = await rejectOfflineWork();

    expect(await editorPhone.listRecords()).toMatchObject([
      { id, data: { title: "Gearbox" } },
    ]);
    expect(await editorPhone.listRejectedWrites()).toMatchObject([
      { code: "forbidden", record: { data: { title: "Pump" } } },
      { code: "forbidden", record: { type: "attachment" } },
    ]);
    expect(editorPhone.getStatus()).toMatchObject({
      unsentCount: 0,
      rejectedCount: 2,
      failedUploadCount: 0,
    });
  });

  it("can be sent again after a promotion, without undoing later changes", async () => {
    const setup = await rejectOfflineWork();
    const { ownerPhone, editorPhone, id, siteId, server, photoId } = setup;
    await ownerPhone.updateRecord(id, { scope: "Line 2" });
    await ownerPhone.syncNow();
    await setMemberRole(setup, setup.members[1], "editor");
    await editorPhone.syncNow();

    const { context } = await editorPhone
      .getApp()
      .workspaces.getAccount()
      .engine.getSiteSync(siteId);
    await resendRejectedWrites(
      context,
      await editorPhone.listRejectedWrites(),
      editorPhone.writeRecords,
    );
    await editorPhone.syncNow();

    expect(server.listRecords(siteId)).toMatchObject([
      { data: { title: "Pump", scope: "Line 2" } },
      { id: photoId },
    ]);
    expect(server.listMediaIds(siteId)).toEqual([photoId]);
    expect(await editorPhone.listRejectedWrites()).toEqual([]);
  });
});
