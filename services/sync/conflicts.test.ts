import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@taktwell/domain";

import { stopTestPhones, type TestPhone } from "@/testing/sync/startTestPhone";
import {
  createInMemoryTeam,
  startTwoPhones,
  syncInOrder,
} from "@/testing/sync/testTeams";

afterEach(stopTestPhones);

/** The editor changes `editorFields` offline, then the owner changes `ownerFields`, then both sync. */
async function editConcurrently(
  editorFields: Record<string, string>,
  ownerFields: Record<string, string>,
) {
  const setup = await startTwoPhones(createInMemoryTeam());
  const { ownerPhone, editorPhone, id } = setup;
  editorPhone.network.isOffline = true;
  await editorPhone.updateRecord(id, editorFields);
  for (const clock of [
    setup.serverClock,
    ownerPhone.device.clock,
    editorPhone.device.clock,
  ]) {
    clock.advanceTime(MS_PER_HOUR);
  }
  await ownerPhone.updateRecord(id, ownerFields);
  await ownerPhone.syncNow();
  editorPhone.network.isOffline = false;
  await editorPhone.syncNow();
  await ownerPhone.syncNow();
  return setup;
}

async function listReplacedValues(phone: TestPhone) {
  const { records } = await phone.openSite();
  const conflicts = await records.listRecords({ type: "conflict" });
  return conflicts.map(({ data }) => data.replacedValue);
}

it("keeps both people's work when they edit different fields", async () => {
  const { ownerPhone, editorPhone, id } = await editConcurrently(
    { scope: "Line 2" },
    { title: "Pump" },
  );

  expect((await ownerPhone.getRecord(id))?.data).toEqual({
    title: "Pump",
    scope: "Line 2",
  });
  expect(await editorPhone.listRecords()).toEqual(
    await ownerPhone.listRecords(),
  );
  expect(editorPhone.events.notices).toEqual([]);
});

it("keeps the later value of one field, and gives both people the replaced one", async () => {
  const { ownerPhone, editorPhone, id } = await editConcurrently(
    { title: "Earlier" },
    { title: "Later" },
  );

  expect((await editorPhone.getRecord(id))?.data).toMatchObject({
    title: "Later",
  });
  expect(await listReplacedValues(ownerPhone)).toEqual(["Earlier"]);
  expect(await listReplacedValues(editorPhone)).toEqual(["Earlier"]);
});

it("tells the person whose write lost", async () => {
  const { editorPhone, siteId } = await editConcurrently(
    { title: "Earlier" },
    { title: "Later" },
  );

  expect(editorPhone.events.notices).toEqual([{ kind: "conflict", siteId }]);
});

it("reports a conflict when a form saves over a pulled value that it did not show", async () => {
  const { ownerPhone, editorPhone, id, siteId } =
    await startTwoPhones(createInMemoryTeam());
  const seenData = { title: "Gearbox", scope: "Line 1" };
  await ownerPhone.updateRecord(id, { title: "Pump" });
  await ownerPhone.syncNow();
  await editorPhone.syncNow();

  await editorPhone.writeRecords([
    {
      kind: "update",
      id,
      seenData,
      editedData: { ...seenData, title: "Valve" },
    },
  ]);
  await editorPhone.syncNow();
  await ownerPhone.syncNow();

  expect(await listReplacedValues(ownerPhone)).toEqual(["Pump"]);
  expect(ownerPhone.events.notices).toEqual([{ kind: "conflict", siteId }]);
});

it("creates no conflict from one person's saves while a write is unanswered", async () => {
  const { editorPhone, id, server, siteId } =
    await startTwoPhones(createInMemoryTeam());
  editorPhone.network.lostReplyCount = 1;

  for (const title of ["P", "Pu", "Pump"])
    await editorPhone.updateRecord(id, { title });
  await editorPhone.syncNow();
  await editorPhone.syncNow();

  expect(server.listRecords(siteId).map(({ data }) => data?.title)).toEqual([
    "Pump",
  ]);
});

it("counts a colleague's deletion of an edited record as a problem", async () => {
  const { ownerPhone, editorPhone, id } =
    await startTwoPhones(createInMemoryTeam());
  editorPhone.network.isOffline = true;
  await editorPhone.updateRecord(id, { title: "Pump" });
  await ownerPhone.writeRecords([{ kind: "delete", id }]);
  await ownerPhone.syncNow();

  editorPhone.network.isOffline = false;
  await editorPhone.syncNow();

  expect(editorPhone.getStatus()?.deletedEditCount).toBe(1);
  expect(await editorPhone.getRecord(id)).toMatchObject({
    deletedAt: expect.any(String),
    data: { title: "Pump" },
  });
});

describe("with one phone an hour slow and one a year fast", () => {
  async function editWithSkewedClocks() {
    const team = await startTwoPhones(createInMemoryTeam());
    const { ownerPhone, editorPhone, id } = team;
    ownerPhone.device.clock.advanceTime(-MS_PER_HOUR);
    editorPhone.device.clock.advanceTime(365 * MS_PER_DAY);
    await editorPhone.updateRecord(id, { scope: "Fast phone" });
    await ownerPhone.updateRecord(id, { title: "Slow phone" });
    await syncInOrder(editorPhone, ownerPhone, editorPhone);
    return team;
  }

  it("the edits of both are kept", async () => {
    const { editorPhone, id } = await editWithSkewedClocks();

    expect((await editorPhone.getRecord(id))?.data).toEqual({
      title: "Slow phone",
      scope: "Fast phone",
    });
  });

  it("the slow phone's later edit wins", async () => {
    const { ownerPhone, editorPhone, id } = await editWithSkewedClocks();
    ownerPhone.network.isOffline = true;
    await editorPhone.updateRecord(id, { title: "First" });
    await editorPhone.syncNow();

    ownerPhone.device.clock.advanceTime(MS_PER_MINUTE);
    await ownerPhone.updateRecord(id, { title: "A minute later" });
    ownerPhone.network.isOffline = false;
    await ownerPhone.syncNow();

    expect((await ownerPhone.getRecord(id))?.data).toMatchObject({
      title: "A minute later",
    });
  });
});
