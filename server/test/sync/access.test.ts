import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildActionWrite,
  buildEdit,
  buildWrite,
  pullChanges,
  pushWrite,
  uploadMedia,
} from "../support/syncRequests";

let server: TestServer;
let site: TestSite;
let siteId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  site = await buildSite(server);
  siteId = site.siteId;
});

describe.each([
  { callerName: "owner", readStatus: 200, writeStatus: 200 },
  { callerName: "editor", readStatus: 200, writeStatus: 200 },
  { callerName: "viewer", readStatus: 200, writeStatus: 403 },
  { callerName: "nonMember", readStatus: 404, writeStatus: 404 },
  { callerName: "anonymous", readStatus: 401, writeStatus: 401 },
] as const)("as $callerName", ({ callerName, readStatus, writeStatus }) => {
  const write = buildWrite();
  const recordPath = `/records/fmea/${write.id}`;

  beforeEach(async () => {
    await pushWrite(site.owner, siteId, write);
  });

  it(`a pull gets ${readStatus}`, async () => {
    const response = await site[callerName].client.get(
      `/sites/${siteId}/changes`,
    );

    expect(response.status).toBe(readStatus);
  });

  it(`a pushed write gets ${writeStatus}`, async () => {
    const response = await site[callerName].client
      .post(`/sites/${siteId}/changes`)
      .send({ writes: [buildWrite()] });

    expect(response.body.results?.[0].status ?? response.status).toBe(
      writeStatus,
    );
  });

  it(`PUT gets ${writeStatus}`, async () => {
    const response = await site[callerName].client
      .put(recordPath)
      .send({ ...buildEdit(write, { title: "Edited" }), siteId });

    expect(response.status).toBe(writeStatus);
  });

  it(`DELETE gets ${writeStatus}`, async () => {
    const response = await site[callerName].client
      .delete(recordPath)
      .query({ siteId });

    expect(response.status).toBe(writeStatus);
  });

  it(`the history gets ${readStatus}`, async () => {
    const response = await site[callerName].client
      .get(`${recordPath}/history`)
      .query({ siteId });

    expect(response.status).toBe(readStatus);
  });

  it(`an upload gets ${writeStatus}`, async () => {
    const response = await uploadMedia(site[callerName], {
      siteId,
      attachmentId: randomUUID(),
    });

    expect(response.status).toBe(writeStatus);
  });

  it(`a download gets ${readStatus}`, async () => {
    const attachmentId = randomUUID();
    await uploadMedia(site.owner, { siteId, attachmentId });

    const response = await site[callerName].client.get(
      `/media/${attachmentId}`,
    );

    expect(response.status).toBe(readStatus);
  });
});

describe("an id from another site", () => {
  const write = buildWrite();
  let otherSite: TestSite;

  beforeEach(async () => {
    otherSite = await buildSite(server);
    await pushWrite(otherSite.owner, otherSite.siteId, write);
  });

  it("names a separate record when it is written", async () => {
    await pushWrite(
      site.owner,
      siteId,
      buildEdit(write, { title: "Overwritten" }),
    );

    const { records } = await pullChanges(otherSite.owner, otherSite.siteId);
    expect(records.map(({ data }) => data)).toEqual([write.data]);
  });

  it("does not return the other site's record for its writeId", async () => {
    const data = { title: "Mine", scope: "" };

    const result = await pushWrite(site.owner, siteId, { ...write, data });

    expect(result?.record).toMatchObject({ siteId, data });
  });

  it("adds nothing to the other site when it is a parent", async () => {
    await pushWrite(site.owner, siteId, buildActionWrite(write));

    const { records } = await pullChanges(otherSite.owner, otherSite.siteId);
    expect(records).toHaveLength(1);
  });

  it("cannot be deleted", async () => {
    const response = await site.owner.client.delete(
      `/records/fmea/${write.id}`,
    );

    expect(response.status).toBe(404);
  });

  it("has no history", async () => {
    const response = await site.owner.client
      .get(`/records/fmea/${write.id}/history`)
      .query({ siteId });

    expect(response.status).toBe(404);
  });

  it("has no media", async () => {
    const attachmentId = randomUUID();
    await uploadMedia(otherSite.owner, {
      siteId: otherSite.siteId,
      attachmentId,
    });

    const response = await site.owner.client.get(`/media/${attachmentId}`);

    expect(response.status).toBe(404);
  });
});
