import { randomUUID } from "node:crypto";

import { buildFmeaEdits } from "@/testing/sync/buildFmeaEdits";
import { startTestPhone, stopTestPhones } from "@/testing/sync/startTestPhone";
import {
  createInMemoryTeam,
  startTwoPhones,
  syncInOrder,
} from "@/testing/sync/testTeams";
import { waitUntil } from "@/testing/sync/waitUntil";
import { getCurrentInstant } from "@/utils/dates";

import { shareRejectedWrites } from "./rejectedWriteActions";

afterEach(stopTestPhones);

it("delivers an edit to a second phone by long poll", async () => {
  const { ownerPhone, editorPhone } =
    await startTwoPhones(createInMemoryTeam());

  await ownerPhone.writeRecords(buildFmeaEdits(1));

  await waitUntil(async () => (await editorPhone.listRecords()).length === 2);
  expect(editorPhone.getStatus()?.connection).toBe("online");
});

it("stops polling in the background and syncs on return", async () => {
  const { ownerPhone, editorPhone } =
    await startTwoPhones(createInMemoryTeam());
  const { connectivity } = editorPhone.getApp().services;
  connectivity.setInForeground(false);
  await ownerPhone.writeRecords(buildFmeaEdits(1));
  await ownerPhone.syncNow();
  expect(await editorPhone.listRecords()).toHaveLength(1);

  connectivity.setInForeground(true);

  await waitUntil(async () => (await editorPhone.listRecords()).length === 2);
});

it("retries automatically when the server is reachable again", async () => {
  const { editorPhone, server, siteId } =
    await startTwoPhones(createInMemoryTeam());
  editorPhone.network.isOffline = true;
  await editorPhone.writeRecords(buildFmeaEdits(1));
  await editorPhone.syncNow();
  expect(editorPhone.getStatus()).toMatchObject({
    connection: "offline",
    unsentCount: 1,
  });

  editorPhone.network.isOffline = false;

  await waitUntil(() => server.listRecords(siteId).length === 2);
});

it("reports the progress of a first sync", async () => {
  const team = createInMemoryTeam({ pageSize: 10 });
  const ownerPhone = await startTestPhone(team, team.members[0]);
  await ownerPhone.writeRecords(buildFmeaEdits(25));
  await ownerPhone.syncNow();

  const phone = await startTestPhone(team, team.members[1]);

  expect(phone.events.statuses.map(({ progress }) => progress)).toContainEqual({
    loadedCount: 10,
    totalCount: 25,
  });
  expect(phone.getStatus()).toMatchObject({
    progress: null,
    lastPullStartedAt: expect.any(String),
  });
});

it("calls a record confirmed only after a complete pull has followed its acknowledgement", async () => {
  const { editorPhone, id } = await startTwoPhones(createInMemoryTeam());
  const getSyncState = async () =>
    (await (await editorPhone.openSite()).getSyncStates([id]))[id];
  editorPhone.getApp().services.connectivity.setInForeground(false);
  editorPhone.network.isOffline = true;
  await editorPhone.updateRecord(id, { title: "Pump" });
  await editorPhone.syncNow();
  expect(await getSyncState()).toBe("waiting");

  let hasPushed = false;
  editorPhone.network.isOffline = false;
  editorPhone.network.intercept = ({ method }) => {
    hasPushed ||= method === "post";
    return hasPushed && method === "get"
      ? { status: 503, body: "" }
      : undefined;
  };
  await editorPhone.syncNow();
  expect(await getSyncState()).toBe("acknowledged");

  editorPhone.network.intercept = undefined;
  await editorPhone.syncNow();
  expect(await getSyncState()).toBe("confirmed");
});

it("stores a record type of a later release", async () => {
  const { ownerPhone, editorPhone, id, siteId, serverClock } =
    await startTwoPhones(createInMemoryTeam());
  const { client } = ownerPhone.getApp().workspaces.getAccount();
  const now = getCurrentInstant(serverClock);
  const planId = randomUUID();
  await client.put(`/records/control_plan/${planId}`, {
    siteId,
    parentId: id,
    writeId: randomUUID(),
    base: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    data: { gauge: "BG-07" },
  });

  await editorPhone.syncNow();

  expect(await editorPhone.getRecord(planId)).toMatchObject({
    type: "control_plan",
    data: { gauge: "BG-07" },
  });
});

it("keeps a field of a later release through an edit", async () => {
  const { ownerPhone, editorPhone, id, siteId, server } =
    await startTwoPhones(createInMemoryTeam());
  await ownerPhone.updateRecord(id, { laterField: 7 });
  await syncInOrder(ownerPhone, editorPhone);

  await editorPhone.updateRecord(id, { title: "Pump" });
  await editorPhone.syncNow();

  expect(server.listRecords(siteId)).toMatchObject([
    { data: { title: "Pump", laterField: 7 } },
  ]);
});

it("erases a tombstone's record and file", async () => {
  const { editorPhone, id, serverClock } =
    await startTwoPhones(createInMemoryTeam());
  const photoId = await editorPhone.addPhoto(id);
  await editorPhone.syncNow();
  const tombstone = {
    ...(await editorPhone.getRecord(photoId)),
    version: 99,
    data: null,
  };
  const body = {
    records: [tombstone],
    cursor: "next",
    hasMore: false,
    serverTime: getCurrentInstant(serverClock),
  };
  editorPhone.getApp().services.connectivity.setInForeground(false);
  editorPhone.network.intercept = () => ({ status: 200, body });

  await editorPhone.syncNow();

  expect(await editorPhone.getRecord(photoId)).toBeUndefined();
  expect(editorPhone.device.fileStore.files.size).toBe(0);
});

describe("after a member with unsent work is removed", () => {
  async function removeEditor() {
    const { editorPhone, id, server, siteId, members } =
      await startTwoPhones(createInMemoryTeam());
    editorPhone.network.isOffline = true;
    await editorPhone.updateRecord(id, { title: "Pump" });
    await editorPhone.addPhoto(id);
    server.removeMember(siteId, members[1].memberId);
    editorPhone.network.isOffline = false;
    await editorPhone.syncNow();
    return { editorPhone, siteId, workspaces: editorPhone.getApp().workspaces };
  }

  it("the phone drops the site and lists it as removed", async () => {
    const { editorPhone, siteId, workspaces } = await removeEditor();

    expect(await workspaces.listSites()).toEqual([]);
    expect(await editorPhone.listRecords()).toEqual([]);
    expect(await workspaces.listRemovedSites()).toEqual([
      { siteId, siteName: "Harbour works", unsentCount: 2 },
    ]);
  });

  it("the unsent work can be shared as a file", async () => {
    const { editorPhone, workspaces } = await removeEditor();
    const shareFile = jest.fn();

    await shareRejectedWrites(
      workspaces.getAccount(),
      { shareFile },
      await editorPhone.listRejectedWrites(),
    );

    expect(JSON.parse(shareFile.mock.calls[0][0].content.text)).toMatchObject([
      { record: { data: { title: "Pump" } } },
      { file: expect.stringMatching(/^data:image\/jpeg;base64,/) },
    ]);
  });
});

it("drops a site that its owner has deleted", async () => {
  const { ownerPhone, editorPhone, siteId } =
    await startTwoPhones(createInMemoryTeam());

  await ownerPhone
    .getApp()
    .workspaces.getAccount()
    .client.delete(`/sites/${siteId}`);
  await editorPhone.syncNow();

  expect(await editorPhone.getApp().workspaces.listSites()).toEqual([]);
});
