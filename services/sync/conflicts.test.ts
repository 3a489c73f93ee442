import { MS_PER_HOUR } from "@taktwell/domain";

import { stopTestPhones } from "@/testing/sync/startTestPhone";
import { createInMemoryTeam, startTwoPhones } from "@/testing/sync/testTeams";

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
  for (const phone of [ownerPhone, editorPhone]) {
    const conflicts = await (
      await phone.openSite()
    ).records.listRecords({ type: "conflict" });
    expect(conflicts.map(({ data }) => data.replacedValue)).toEqual([
      "Earlier",
    ]);
  }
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

  const conflicts = await (
    await ownerPhone.openSite()
  ).records.listRecords({ type: "conflict" });
  expect(conflicts.map(({ data }) => data.replacedValue)).toEqual(["Pump"]);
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

it("keeps the edits of a phone an hour slow and one a year fast, and lets later edits win", async () => {
  const { ownerPhone, editorPhone, id } =
    await startTwoPhones(createInMemoryTeam());
  ownerPhone.device.clock.advanceTime(-MS_PER_HOUR);
  editorPhone.device.clock.advanceTime(365 * 24 * MS_PER_HOUR);
  await editorPhone.updateRecord(id, { scope: "Fast phone" });
  await ownerPhone.updateRecord(id, { title: "Slow phone" });
  for (const phone of [editorPhone, ownerPhone, editorPhone])
    await phone.syncNow();
  expect((await editorPhone.getRecord(id))?.data).toEqual({
    title: "Slow phone",
    scope: "Fast phone",
  });

  ownerPhone.network.isOffline = true;
  await editorPhone.updateRecord(id, { title: "First" });
  await editorPhone.syncNow();
  ownerPhone.device.clock.advanceTime(60_000);
  await ownerPhone.updateRecord(id, { title: "A minute later" });
  ownerPhone.network.isOffline = false;
  await ownerPhone.syncNow();

  expect((await ownerPhone.getRecord(id))?.data).toMatchObject({
    title: "A minute later",
  });
});
