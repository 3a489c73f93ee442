import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { buildLocalSite } from "@/services/workspace/buildLocalSite";
import { addPhoto } from "@/testing/addPhoto";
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
} from "@/testing/sync/testTeams";

const VALID = { valid: 1, void: 0 };
const VOID = { valid: 0, void: 1 };

afterEach(stopTestPhones);

async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) await phone.syncNow();
}

/** Both phones have an FMEA with a row, a photo and an action. It is not signed yet. */
async function startWithFmea() {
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
  const photoId = await addPhoto(ownerPhone.device, ownerStore, rowId);
  await syncPhones(ownerPhone, editorPhone);
  return {
    ...team,
    ownerStore,
    rowId,
    actionId,
    photoId,
    signFmea: () => signRecord(ownerPhone.device, ownerStore, id),
    countOn: async (phone: TestPhone) =>
      countSignatures(await phone.openSite(), id),
  };
}

describe("a signature stays valid", () => {
  it("after sync to a second phone", async () => {
    const { ownerPhone, editorPhone, signFmea, countOn } =
      await startWithFmea();

    await signFmea();
    await syncPhones(ownerPhone, editorPhone);

    expect(await countOn(editorPhone)).toEqual(VALID);
  });

  it("when the content holds characters that the server cannot store", async () => {
    const { ownerPhone, editorPhone, id, signFmea, countOn } =
      await startWithFmea();
    await ownerPhone.updateRecord(id, { scope: "Line\u0000 1 \uD83D" });

    await signFmea();
    await syncPhones(ownerPhone, editorPhone);

    expect(await countOn(editorPhone)).toEqual(VALID);
  });

  it("after a photo that it covers is uploaded", async () => {
    const { ownerPhone, editorPhone, ownerStore, rowId, signFmea, countOn } =
      await startWithFmea();
    ownerPhone.network.isOffline = true;
    await addPhoto(ownerPhone.device, ownerStore, rowId);
    await signFmea();

    ownerPhone.network.isOffline = false;
    await syncPhones(ownerPhone, editorPhone);

    const { records, media } = await editorPhone.openSite();
    const photos = await records.listRecords({ type: "attachment" });
    expect(await Promise.all(photos.map(media.getDataUri))).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
    expect(await countOn(ownerPhone)).toEqual(VALID);
  });

  it("after an action is finished with a note and a photo", async () => {
    const { ownerPhone, ownerStore, actionId, signFmea, countOn } =
      await startWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(actionId, {
      status: "done",
      doneNote: "Fitted",
    });
    await addPhoto(ownerPhone.device, ownerStore, actionId);

    expect(await countOn(ownerPhone)).toEqual(VALID);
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
      VALID,
    );
  });

  it("when it arrives before its content, even if that phone writes meanwhile", async () => {
    const {
      ownerPhone,
      editorPhone,
      ownerStore,
      rowId,
      actionId,
      countOn,
      id,
    } = await startWithFmea();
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
    await syncPhones(ownerPhone, editorPhone);

    expect(await countOn(editorPhone)).toEqual(VALID);
  });
});

describe("a signature turns void", () => {
  it("after an edit", async () => {
    const { ownerPhone, id, signFmea, countOn } = await startWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(id, { scope: "Line 2" });

    expect(await countOn(ownerPhone)).toEqual(VOID);
  });

  it("after an FMEA row's edit", async () => {
    const { ownerPhone, rowId, signFmea, countOn } = await startWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(rowId, { severity: 3 });

    expect(await countOn(ownerPhone)).toEqual(VOID);
  });

  it("after a photo is replaced", async () => {
    const { ownerPhone, ownerStore, rowId, photoId, signFmea, countOn } =
      await startWithFmea();
    await signFmea();

    await ownerPhone.writeRecords([{ kind: "delete", id: photoId }]);
    await addPhoto(ownerPhone.device, ownerStore, rowId);

    expect(await countOn(ownerPhone)).toEqual(VOID);
  });

  it("on every phone after an edit that is then undone", async () => {
    const { ownerPhone, editorPhone, rowId, signFmea, countOn } =
      await startWithFmea();
    await signFmea();

    await ownerPhone.updateRecord(rowId, { severity: 3 });
    await ownerPhone.updateRecord(rowId, { severity: 8 });
    await syncPhones(ownerPhone, editorPhone);

    expect(await countOn(editorPhone)).toEqual(VOID);
  });

  it("with one void record, however many edits follow", async () => {
    const team = await startWithFmea();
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
    const team = await startWithFmea();
    const { ownerPhone, editorPhone, rowId } = team;
    editorPhone.network.isOffline = true;
    await editorPhone.updateRecord(rowId, { severity: 3 });
    await team.signFmea();
    await ownerPhone.syncNow();
    editorPhone.network.isOffline = false;
    await syncPhones(editorPhone, ownerPhone);
    return team;
  }

  it("voids the signature once it syncs", async () => {
    const { ownerPhone, countOn } = await signDuringOfflineEdit();

    expect(await countOn(ownerPhone)).toEqual(VOID);
  });

  it("does not revive the signature when it is undone", async () => {
    const { ownerPhone, editorPhone, rowId, countOn } =
      await signDuringOfflineEdit();

    await editorPhone.updateRecord(rowId, { severity: 8 });
    await syncPhones(editorPhone, ownerPhone);

    expect(await countOn(ownerPhone)).toEqual(VOID);
  });
});
