import { MAX_MEDIA_BYTES } from "@taktwell/domain";

import { stopTestPhones, type TestPhone } from "@/testing/sync/startTestPhone";
import { createInMemoryTeam, startTwoPhones } from "@/testing/sync/testTeams";

afterEach(stopTestPhones);

async function openFirstPhoto(phone: TestPhone) {
  const { records, media } = await phone.openSite();
  const [attachment] = await records.listRecords({ type: "attachment" });
  if (!attachment) throw new Error("the phone has no attachment");
  return { attachment, media };
}

describe("when the connection fails at the 12th of 25 photos", () => {
  async function interruptUploads() {
    const team = await startTwoPhones(createInMemoryTeam());
    const { editorPhone, id, server, siteId } = team;
    const { network } = editorPhone;
    network.isOffline = true;
    for (let index = 0; index < 25; index++) await editorPhone.addPhoto(id);
    await editorPhone.syncNow();
    network.isOffline = false;
    network.intercept = ({ url }) =>
      url === "/media" && server.listMediaIds(siteId).length === 11
        ? { status: 502, body: "" }
        : undefined;
    await editorPhone.syncNow();
    return team;
  }

  it("the other 14 count as unsent although every record is sent", async () => {
    const { editorPhone } = await interruptUploads();

    expect(editorPhone.getStatus()).toMatchObject({
      waitingCount: 0,
      unsentCount: 14,
    });
  });

  it("the next sync delivers them", async () => {
    const { editorPhone, server, siteId } = await interruptUploads();

    editorPhone.network.intercept = undefined;
    await editorPhone.syncNow();

    expect(server.listMediaIds(siteId)).toHaveLength(25);
    expect(editorPhone.getStatus()?.unsentCount).toBe(0);
  });
});

it("leaves one record and one photo when the replies are lost", async () => {
  const { editorPhone, id, server, siteId } =
    await startTwoPhones(createInMemoryTeam());
  editorPhone.network.lostReplyCount = 2;

  const photoId = await editorPhone.addPhoto(id);
  await editorPhone.syncNow();
  await editorPhone.syncNow();

  expect(editorPhone.network.lostReplyCount).toBe(0);
  expect(server.listRecords(siteId)).toMatchObject([{ id }, { id: photoId }]);
  expect(server.listMediaIds(siteId)).toEqual([photoId]);
});

it("shows and uploads an unsent photo after the cache is cleared and the document directory moves", async () => {
  const { editorPhone, id, server, siteId } =
    await startTwoPhones(createInMemoryTeam());
  const { fileStore } = editorPhone.device;
  editorPhone.network.isOffline = true;
  const photoId = await editorPhone.addPhoto(id);

  fileStore.temporaryFiles.clear();
  fileStore.getFileUri = async (path) => `file:///moved/${path}`;
  await editorPhone.restartApp();
  const { attachment, media } = await openFirstPhoto(editorPhone);
  expect(await media.getFileUri(attachment)).toMatch(
    /^file:\/\/\/moved\/media\//,
  );
  editorPhone.network.isOffline = false;
  await editorPhone.syncNow();

  expect(server.listMediaIds(siteId)).toEqual([photoId]);
});

it("marks a file that the server refuses as failed, and uploads the next", async () => {
  const { editorPhone, id, server, siteId } =
    await startTwoPhones(createInMemoryTeam());

  await editorPhone.addPhoto(id, new TextEncoder().encode("not a photo"));
  const photoId = await editorPhone.addPhoto(id);
  await editorPhone.syncNow();

  expect(server.listMediaIds(siteId)).toEqual([photoId]);
  expect(editorPhone.getStatus()).toMatchObject({
    failedUploadCount: 1,
    waitingUploadCount: 0,
  });
});

it("no longer counts a failed upload once its attachment is removed", async () => {
  const { editorPhone, id } = await startTwoPhones(createInMemoryTeam());
  const fileId = await editorPhone.addPhoto(id, Uint8Array.from([1, 2, 3]));
  await editorPhone.syncNow();

  await editorPhone.writeRecords([{ kind: "delete", id: fileId }]);
  await editorPhone.syncNow();

  expect(editorPhone.getStatus()?.failedUploadCount).toBe(0);
});

it("refuses a file over 15 MB at once and keeps no copy", async () => {
  const { editorPhone, id } = await startTwoPhones(createInMemoryTeam());

  await expect(
    editorPhone.addPhoto(id, new Uint8Array(MAX_MEDIA_BYTES + 1)),
  ).rejects.toMatchObject({
    code: "file_too_large",
  });
  expect(editorPhone.device.fileStore.files.size).toBe(0);
});

describe("a colleague's photo", () => {
  async function receivePhoto() {
    const { ownerPhone, editorPhone, id } =
      await startTwoPhones(createInMemoryTeam());
    await ownerPhone.addPhoto(id, Uint8Array.from([0xff, 0xd8, 0xff]));
    await ownerPhone.syncNow();
    await editorPhone.syncNow();
    return {
      network: editorPhone.network,
      ...(await openFirstPhoto(editorPhone)),
    };
  }

  it("is fetched once and then available offline", async () => {
    const { network, attachment, media } = await receivePhoto();
    await media.getFileUri(attachment);

    network.isOffline = true;

    expect(await media.getDataUri(attachment)).toBe(
      "data:image/jpeg;base64,/9j/",
    );
  });

  it("is null while it cannot be fetched", async () => {
    const { network, attachment, media } = await receivePhoto();

    network.isOffline = true;

    expect(await media.getDataUri(attachment)).toBeNull();
  });

  it("is not replaced by a Wi-Fi portal's page", async () => {
    const { network, attachment, media } = await receivePhoto();

    network.intercept = () => ({
      status: 200,
      body: new TextEncoder().encode("<html>").buffer,
    });

    expect(await media.getDataUri(attachment)).toBeNull();
  });
});
