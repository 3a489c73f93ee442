import { republishSite } from "@/services/workspace/siteList";
import { stopTestPhones, type TestPhone } from "@/testing/sync/startTestPhone";
import {
  createInMemoryTeam,
  startTwoPhones,
  syncInOrder,
} from "@/testing/sync/testTeams";

afterEach(stopTestPhones);

describe("after a backup is restored", () => {
  it("phones resend the records, edits and files that the server lost", async () => {
    const { ownerPhone, editorPhone, id, server, siteId } =
      await startTwoPhones(createInMemoryTeam({ pageSize: 1 }));
    const restoreBackup = server.createBackup(siteId);
    await editorPhone.updateRecord(id, { title: "Pump" });
    const photoId = await ownerPhone.addPhoto(id);
    await syncInOrder(editorPhone, ownerPhone, editorPhone);

    restoreBackup();
    await syncInOrder(ownerPhone, editorPhone, ownerPhone);

    expect(server.listRecords(siteId)).toMatchObject([
      { data: { title: "Pump" } },
      { id: photoId },
    ]);
    expect(server.listMediaIds(siteId)).toEqual([photoId]);
    expect(await ownerPhone.listRecords()).toEqual(
      await editorPhone.listRecords(),
    );
  });

  it("an unsent edit carries the lost edit before it", async () => {
    const { editorPhone, id, server, siteId } =
      await startTwoPhones(createInMemoryTeam());
    const restoreBackup = server.createBackup(siteId);
    await editorPhone.updateRecord(id, { title: "Pump" });
    await editorPhone.syncNow();
    editorPhone.network.isOffline = true;
    await editorPhone.updateRecord(id, { scope: "Line 2" });

    restoreBackup();
    await editorPhone.syncNow();
    editorPhone.network.isOffline = false;
    await editorPhone.syncNow();

    expect(server.listRecords(siteId)).toMatchObject([
      { data: { title: "Pump", scope: "Line 2" } },
    ]);
  });

  it("a colleague's edit that the backup contains replaces an older one without a conflict", async () => {
    const { ownerPhone, editorPhone, id, server, siteId } =
      await startTwoPhones(createInMemoryTeam());
    ownerPhone.network.isOffline = true;
    await editorPhone.updateRecord(id, { title: "Pump" });
    await editorPhone.syncNow();

    const restoreBackup = server.createBackup(siteId);
    restoreBackup();
    ownerPhone.network.isOffline = false;
    await ownerPhone.syncNow();

    expect(await ownerPhone.listRecords()).toMatchObject([
      { data: { title: "Pump" } },
    ]);
  });
});

describe("when a colleague's edit reaches the restored server before a lost edit", () => {
  async function readTitleAndConflicts(phone: TestPhone, id: string) {
    const { records } = await phone.openSite();
    const conflicts = await records.listRecords({
      type: "conflict",
      parentIds: [id],
    });
    const [fmea] = await records.listRecords({ type: "fmea" });
    return {
      title: fmea?.data.title,
      replacedTitles: conflicts.map(({ data }) => data.replacedValue),
    };
  }

  it("the lost edit is kept in a conflict if it is the earlier one", async () => {
    const { ownerPhone, editorPhone, id, server, siteId, serverClock } =
      await startTwoPhones(createInMemoryTeam());
    const restoreBackup = server.createBackup(siteId);
    await editorPhone.updateRecord(id, { title: "Pump" });
    await editorPhone.syncNow();
    editorPhone.network.isOffline = true;
    restoreBackup();
    serverClock.advanceTime(60_000);
    await ownerPhone.syncNow();
    await ownerPhone.updateRecord(id, { title: "Valve" });
    await ownerPhone.syncNow();

    editorPhone.network.isOffline = false;
    await editorPhone.syncNow();

    expect(await readTitleAndConflicts(editorPhone, id)).toEqual({
      title: "Valve",
      replacedTitles: ["Pump"],
    });
  });

  it("the colleague's edit is kept in a conflict if it is the earlier one", async () => {
    const { ownerPhone, editorPhone, id, server, siteId, serverClock } =
      await startTwoPhones(createInMemoryTeam());
    const restoreBackup = server.createBackup(siteId);
    ownerPhone.network.isOffline = true;
    await ownerPhone.updateRecord(id, { title: "Valve" });
    serverClock.advanceTime(60_000);
    await editorPhone.syncNow();
    await editorPhone.updateRecord(id, { title: "Pump" });
    await editorPhone.syncNow();
    editorPhone.network.isOffline = true;
    restoreBackup();
    ownerPhone.network.isOffline = false;
    await ownerPhone.syncNow();

    editorPhone.network.isOffline = false;
    await editorPhone.syncNow();

    expect(await readTitleAndConflicts(editorPhone, id)).toEqual({
      title: "Pump",
      replacedTitles: ["Valve"],
    });
  });
});

describe("after restoring a backup that is older than the site", () => {
  async function startPhonesWithoutSite() {
    const team = await startTwoPhones(createInMemoryTeam());
    const { ownerPhone, editorPhone, server, siteId } = team;
    await editorPhone.updateRecord(team.id, { title: "Pump" });
    const editorRecordId = await editorPhone.createRecord({
      type: "fmea",
      data: { title: "Press", scope: "" },
    });
    await syncInOrder(editorPhone, ownerPhone);
    server.eraseSite(siteId);
    await syncInOrder(editorPhone, ownerPhone);
    const resendSite = async (phone: TestPhone) => {
      await republishSite(phone.getApp().workspaces.getAccount(), siteId);
      await phone.syncNow();
    };
    return { ...team, editorRecordId, resendSite };
  }

  it("a phone keeps the site and reports it missing", async () => {
    const { editorPhone } = await startPhonesWithoutSite();

    expect(await editorPhone.listRecords()).toHaveLength(2);
    expect(editorPhone.getStatus()?.connection).toBe("site_missing");
  });

  it("an owner resends the site with the colleagues' records and names", async () => {
    const { ownerPhone, server, siteId, members, resendSite } =
      await startPhonesWithoutSite();

    await resendSite(ownerPhone);

    const titles = server.listRecords(siteId).map(({ data }) => data?.title);
    expect(titles.sort()).toEqual(["Press", "Pump"]);
    const [stored] = await ownerPhone.getApp().workspaces.listSites();
    expect(stored?.members).toContainEqual(
      expect.objectContaining({
        id: members[1].memberId,
        name: "Eddie Editor",
      }),
    );
  });

  it("an editor cannot resend the site", async () => {
    const { editorPhone, resendSite } = await startPhonesWithoutSite();

    await expect(resendSite(editorPhone)).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  it("a member who is invited again sends the work that was waiting", async () => {
    const {
      ownerPhone,
      editorPhone,
      editorRecordId,
      server,
      siteId,
      resendSite,
    } = await startPhonesWithoutSite();
    await editorPhone.updateRecord(editorRecordId, { scope: "Line 2" });
    await resendSite(ownerPhone);

    server.addMember(siteId, "eddie@example.test", "editor");
    await syncInOrder(editorPhone, ownerPhone);

    expect((await ownerPhone.getRecord(editorRecordId))?.data).toEqual({
      title: "Press",
      scope: "Line 2",
    });
  });
});
