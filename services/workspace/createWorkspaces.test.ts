import { MS_PER_DAY } from "@taktwell/domain";

import { addPhoto } from "@/testing/addPhoto";
import { buildFmeaEdits } from "@/testing/sync/buildFmeaEdits";
import { startTestPhone, stopTestPhones } from "@/testing/sync/startTestPhone";
import { createInMemoryTeam, startTwoPhones } from "@/testing/sync/testTeams";

import { buildLocalSite } from "./buildLocalSite";

afterEach(stopTestPhones);

/** A signed-in phone with a local-only site that holds an FMEA and its photo. */
async function startPhoneWithLocalSite() {
  const team = createInMemoryTeam();
  const phone = await startTestPhone(team, team.members[0]);
  const stored = buildLocalSite(phone.device, {
    name: "Annex",
    timezone: "Europe/London",
    memberName: "Olivia",
  });
  const site = { ...stored.site, rpnThreshold: 80 };
  await (
    await phone.getApp().workspaces.getWorkspace(site)
  ).saveSite({ ...stored, site });
  const store = await phone.openSite(site.id);
  const id = phone.device.hashing.createUuid();
  await store.writeRecords([
    {
      kind: "create",
      record: { type: "fmea", id, data: { title: "Gearbox", scope: "" } },
    },
  ]);
  const photoId = await addPhoto(phone.device, store, id);
  return { server: team.server, phone, site, store, id, photoId };
}

describe("publishing a local-only site", () => {
  it("keeps its records, ids, settings and photos", async () => {
    const { server, phone, site, id, photoId } =
      await startPhoneWithLocalSite();
    const { workspaces } = phone.getApp();

    await workspaces.publishSite(site.id);
    await workspaces.syncNow(site.id);

    expect(
      server
        .listRecords(site.id)
        .map((record) => [record.id, record.createdBy])
        .sort(),
    ).toEqual(
      [
        [id, site.memberId],
        [photoId, site.memberId],
      ].sort(),
    );
    expect(server.listMediaIds(site.id)).toEqual([photoId]);
    expect((await phone.openSite(site.id)).site).toMatchObject({
      isShared: true,
      rpnThreshold: 80,
    });
    expect(phone.device.fileStore.files.size).toBe(1);
  });

  it("loses no edit that is made meanwhile", async () => {
    const { server, phone, site, store } = await startPhoneWithLocalSite();
    const { workspaces } = phone.getApp();

    const publication = workspaces.publishSite(site.id);
    for (const edit of buildFmeaEdits(30)) await store.writeRecords([edit]);
    await publication;
    await store.writeRecords(buildFmeaEdits(1));
    await workspaces.syncNow(site.id);

    expect(server.listRecords(site.id)).toHaveLength(33);
  });

  it("leaves the site local when the server is unreachable", async () => {
    const { phone, site } = await startPhoneWithLocalSite();
    phone.network.isOffline = true;

    await expect(
      phone.getApp().workspaces.publishSite(site.id),
    ).rejects.toMatchObject({ code: "server_unreachable" });
    expect((await phone.openSite(site.id)).site.isShared).toBe(false);
  });

  it.each([0, 3, 6, 7, 8, 12, 16, 20])(
    "resumes after a crash at storage write %i",
    async (writeCount) => {
      const { server, phone, site, photoId } = await startPhoneWithLocalSite();
      const app = phone.getApp();
      app.crashAfterWrites(writeCount);
      void app.workspaces.publishSite(site.id);
      await app.crash;

      await phone.restartApp();
      const { workspaces } = phone.getApp();
      await workspaces.refreshSites();
      await workspaces.syncNow(site.id);

      expect(server.listRecords(site.id)).toHaveLength(2);
      expect(server.listMediaIds(site.id)).toEqual([photoId]);
      expect(
        await (await workspaces.getWorkspace({ isShared: false })).listSites(),
      ).toEqual([]);
    },
  );
});

describe("the trash of a local-only site", () => {
  async function restartAfterDeletion(dayCount: number) {
    const { phone, site, store, id } = await startPhoneWithLocalSite();
    await store.writeRecords([{ kind: "delete", id }]);
    phone.device.clock.advanceTime(dayCount * MS_PER_DAY);
    await phone.restartApp();
    return { phone, store: await phone.openSite(site.id) };
  }

  it("still holds a record after 29 days", async () => {
    const { store } = await restartAfterDeletion(29);

    expect(await store.listTrash()).toMatchObject([
      { root: { title: "Gearbox" } },
    ]);
  });

  it("is purged at start-up after 30 days, with children and files", async () => {
    const { phone, store } = await restartAfterDeletion(30);

    expect(await store.listTrash()).toEqual([]);
    expect(await store.records.countRecords({ type: "attachment" })).toBe(0);
    expect(phone.device.fileStore.files.size).toBe(0);
  });
});

it("hides one account's unsent work from the next, and sends it when the first returns", async () => {
  const { editorPhone, id, members, server, siteId } =
    await startTwoPhones(createInMemoryTeam());
  const { workspaces } = editorPhone.getApp();
  editorPhone.network.isOffline = true;
  await editorPhone.updateRecord(id, { title: "Pump" });
  expect(await workspaces.countUnsentWork()).toBe(1);

  await workspaces.openAccount(members[2]);
  editorPhone.network.isOffline = false;
  await workspaces.refreshSites();
  await editorPhone.syncNow();
  expect((await editorPhone.getRecord(id))?.data).toMatchObject({
    title: "Gearbox",
  });

  await workspaces.openAccount(members[1]);
  await editorPhone.syncNow();
  expect(server.listRecords(siteId)).toMatchObject([
    { updatedBy: members[1].memberId, data: { title: "Pump" } },
  ]);
});

it("keeps the same account id on another server apart", async () => {
  const { editorPhone, members } = await startTwoPhones(createInMemoryTeam());
  const { workspaces } = editorPhone.getApp();
  editorPhone.network.isOffline = true;

  await workspaces.openAccount({
    ...members[1],
    serverUrl: "http://127.0.0.1:4001",
  });

  expect(await workspaces.listSites()).toEqual([]);
});

it("erases a deleted account's records and files", async () => {
  const { editorPhone, id, members } =
    await startTwoPhones(createInMemoryTeam());
  const { workspaces } = editorPhone.getApp();
  editorPhone.network.isOffline = true;
  await editorPhone.addPhoto(id);

  await workspaces.closeAccount({ shouldErase: true });
  await workspaces.openAccount(members[1]);

  expect(await editorPhone.listRecords()).toEqual([]);
  expect(await workspaces.countUnsentWork()).toBe(0);
  expect(editorPhone.device.fileStore.files.size).toBe(0);
});
