import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { buildLocalSite } from "@/services/workspace/buildLocalSite";
import { countSignatures, signRecord } from "@/testing/signRecord";
import {
  startTestPhone,
  stopTestPhones,
  type TestPhone,
} from "@/testing/sync/startTestPhone";
import {
  createInMemoryTeam,
  listServerRecords,
  startTwoPhones,
  syncInOrder,
} from "@/testing/sync/testTeams";

const ONE_VALID = { valid: 1, void: 0 };
const ONE_VOID = { valid: 0, void: 1 };

afterEach(stopTestPhones);

/** Both phones have an FMEA with a row, a photo and an action. It is not signed yet. */
async function startPhonesWithFmea() {
  const team = await startTwoPhones(createInMemoryTeam());
  const { ownerPhone, editorPhone, id } = team;
  const ownerStore = await ownerPhone.openSite();
  const rowId = await ownerPhone.createRecord({
    type: "fmea_row",
    parentId: id,
    data: { ...EMPTY_FMEA_ROW, failureMode: "Torque too low", severity: 8 },
  });
  const actionId = await ownerPhone.createRecord({
    type: "action",
    parentId: rowId,
    data: { text: "Add a torque check", status: "open" },
  });
  const photoId = await ownerPhone.addPhoto(rowId);
  await syncInOrder(ownerPhone, editorPhone);
  return {
    ...team,
    ownerStore,
    rowId,
    actionId,
    photoId,
    signFmea: () => signRecord(ownerPhone.device, ownerStore, id),
    countSignaturesOn: async (phone: TestPhone) =>
      countSignatures(await phone.openSite(), id),
  };
}

describe("a signature stays valid", () => {
  it("after sync to a second phone", async () => {
    const { ownerPhone, editorPhone, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();

    await signFmea();
    await syncInOrder(ownerPhone, editorPhone);

    expect(await countSignaturesOn(editorPhone)).toEqual(ONE_VALID);
  });

  it("when the content holds characters that the server cannot store", async () => {
    const { ownerPhone, editorPhone, id, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await ownerPhone.updateRecord(id, { scope: "Line\u0000 1 \uD83D" });

    await signFmea();
    await syncInOrder(ownerPhone, editorPhone);

    expect(await countSignaturesOn(editorPhone)).toEqual(ONE_VALID);
  });

  it("after a photo that it covers is uploaded", async () => {
    const { ownerPhone, editorPhone, rowId, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    ownerPhone.network.isOffline = true;
    await ownerPhone.addPhoto(rowId);
    await signFmea();

    ownerPhone.network.isOffline = false;
    await syncInOrder(ownerPhone, editorPhone);

    const { records, media } = await editorPhone.openSite();
    const photos = await records.listRecords({ type: "attachment" });
    expect(await Promise.all(photos.map(media.getDataUri))).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VALID);
  });

  it("after an action is finished with a note and a photo", async () => {
    const { ownerPhone, actionId, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(actionId, {
      status: "done",
      doneNote: "Fitted",
    });
    await ownerPhone.addPhoto(actionId);

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VALID);
  });

  it("after its local site is published", async () => {
    const team = createInMemoryTeam();
    const phone = await startTestPhone(team, team.members[0]);
    const { workspaces } = phone.getApp();
    const localSite = buildLocalSite(phone.device, {
      name: "Shed",
      timezone: "UTC",
      memberName: "Olivia Owner",
    });
    const siteId = localSite.site.id;
    await (await workspaces.getWorkspace(localSite.site)).saveSite(localSite);
    const localStore = await phone.openSite(siteId);
    const id = phone.device.hashing.createUuid();
    await localStore.writeRecords([
      {
        kind: "create",
        record: { type: "fmea", id, data: { title: "Gearbox", scope: "" } },
      },
    ]);
    await signRecord(phone.device, localStore, id);

    await workspaces.publishSite(siteId);
    await workspaces.syncNow(siteId);

    const secondPhone = await startTestPhone(
      { ...team, siteId },
      team.members[0],
    );
    expect(await countSignatures(await secondPhone.openSite(), id)).toEqual(
      ONE_VALID,
    );
  });

  it("when it arrives before its content, even if that phone writes meanwhile", async () => {
    const {
      ownerPhone,
      editorPhone,
      ownerStore,
      rowId,
      actionId,
      countSignaturesOn,
      id,
    } = await startPhonesWithFmea();
    ownerPhone.network.isOffline = true;
    await ownerPhone.updateRecord(rowId, { severity: 9 });
    const editorStore = await editorPhone.openSite();
    // The editor stores a signature over content that only the owner's phone has.
    await signRecord(
      editorPhone.device,
      { ...editorStore, records: ownerStore.records },
      id,
    );
    await editorPhone.updateRecord(actionId, { status: "done" });

    ownerPhone.network.isOffline = false;
    await syncInOrder(ownerPhone, editorPhone);

    expect(await countSignaturesOn(editorPhone)).toEqual(ONE_VALID);
  });
});

describe("a signature turns void", () => {
  it("after an edit", async () => {
    const { ownerPhone, id, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(id, { scope: "Line 2" });

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VOID);
  });

  it("after an FMEA row's edit", async () => {
    const { ownerPhone, rowId, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(rowId, { severity: 3 });

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VOID);
  });

  it("after a photo is replaced", async () => {
    const { ownerPhone, rowId, photoId, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await signFmea();

    await ownerPhone.writeRecords([{ kind: "delete", id: photoId }]);
    await ownerPhone.addPhoto(rowId);

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VOID);
  });

  it("on every phone after an edit that is then undone", async () => {
    const { ownerPhone, editorPhone, rowId, signFmea, countSignaturesOn } =
      await startPhonesWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(rowId, { severity: 3 });
    await ownerPhone.updateRecord(rowId, { severity: 8 });
    await syncInOrder(ownerPhone, editorPhone);

    expect(await countSignaturesOn(editorPhone)).toEqual(ONE_VOID);
  });

  it("with one void record, however many edits follow", async () => {
    const team = await startPhonesWithFmea();
    await team.signFmea();

    await team.ownerPhone.updateRecord(team.rowId, { severity: 3 });
    await team.ownerPhone.updateRecord(team.rowId, { severity: 4 });
    await team.ownerPhone.syncNow();

    const serverRecords = await listServerRecords(team);
    expect(
      serverRecords.filter(({ type }) => type === "signature_void"),
    ).toHaveLength(1);
  });
});

describe("a colleague's offline edit", () => {
  async function signDuringOfflineEdit() {
    const team = await startPhonesWithFmea();
    const { ownerPhone, editorPhone, rowId } = team;
    editorPhone.network.isOffline = true;
    await editorPhone.updateRecord(rowId, { severity: 3 });
    await team.signFmea();
    await ownerPhone.syncNow();
    editorPhone.network.isOffline = false;
    await syncInOrder(editorPhone, ownerPhone);
    return team;
  }

  it("voids the signature once it syncs", async () => {
    const { ownerPhone, countSignaturesOn } = await signDuringOfflineEdit();

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VOID);
  });

  it("does not revive the signature when it is undone", async () => {
    const { ownerPhone, editorPhone, rowId, countSignaturesOn } =
      await signDuringOfflineEdit();

    await editorPhone.updateRecord(rowId, { severity: 8 });
    await syncInOrder(editorPhone, ownerPhone);

    expect(await countSignaturesOn(ownerPhone)).toEqual(ONE_VOID);
  });
});
