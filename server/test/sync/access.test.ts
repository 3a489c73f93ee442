import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { buildSite, type TestSite } from "../support/builders";
import { it } from "../support/fixtures";
import {
  buildActionWrite,
  buildEdit,
  buildWrite,
  pullChanges,
  pushWrite,
  uploadMedia,
} from "../support/syncRequests";

describe.each([
  { callerName: "owner", readStatus: 200, writeStatus: 200 },
  { callerName: "editor", readStatus: 200, writeStatus: 200 },
  { callerName: "viewer", readStatus: 200, writeStatus: 403 },
  { callerName: "nonMember", readStatus: 404, writeStatus: 404 },
  { callerName: "anonymous", readStatus: 401, writeStatus: 401 },
] as const)("as $callerName", ({ callerName, readStatus, writeStatus }) => {
  const write = buildWrite();
  const recordPath = `/records/fmea/${write.id}`;

  it.beforeEach(async ({ site }) => {
    await pushWrite(site.owner, write);
  });

  it(`a pull gets ${readStatus}`, async ({ site }) => {
    const response = await site[callerName].client.get(
      `/sites/${site.siteId}/changes`,
    );

    expect(response.status).toBe(readStatus);
  });

  it(`a pushed write gets ${writeStatus}`, async ({ site }) => {
    const response = await site[callerName].client
      .post(`/sites/${site.siteId}/changes`)
      .send({ writes: [buildWrite()] });

    expect(response.body.results?.[0].status ?? response.status).toBe(
      writeStatus,
    );
  });

  it(`PUT gets ${writeStatus}`, async ({ site }) => {
    const response = await site[callerName].client
      .put(recordPath)
      .send({ ...buildEdit(write, { title: "Edited" }), siteId: site.siteId });

    expect(response.status).toBe(writeStatus);
  });

  it(`DELETE gets ${writeStatus}`, async ({ site }) => {
    const response = await site[callerName].client
      .delete(recordPath)
      .query({ siteId: site.siteId });

    expect(response.status).toBe(writeStatus);
  });

  it(`the history gets ${readStatus}`, async ({ site }) => {
    const response = await site[callerName].client
      .get(`${recordPath}/history`)
      .query({ siteId: site.siteId });

    expect(response.status).toBe(readStatus);
  });

  it(`an upload gets ${writeStatus}`, async ({ site }) => {
    const response = await uploadMedia(site[callerName], {
      siteId: site.siteId,
      attachmentId: randomUUID(),
    });

    expect(response.status).toBe(writeStatus);
  });

  it(`a download gets ${readStatus}`, async ({ site }) => {
    const attachmentId = randomUUID();
    await uploadMedia(site.owner, { siteId: site.siteId, attachmentId });

    const response = await site[callerName].client.get(
      `/media/${attachmentId}`,
    );

    expect(response.status).toBe(readStatus);
  });
});

describe("an id from another site", () => {
  const write = buildWrite();
  let otherSite: TestSite;

  it.beforeEach(async ({ server }) => {
    otherSite = await buildSite(server);
    await pushWrite(otherSite.owner, write);
  });

  it("names a separate record when it is written", async ({ site }) => {
    await pushWrite(site.owner, buildEdit(write, { title: "Overwritten" }));

    const { records } = await pullChanges(otherSite.owner);
    expect(records.map(({ data }) => data)).toEqual([write.data]);
  });

  it("does not return the other site's record for its writeId", async ({
    site,
  }) => {
    const data = { title: "Mine", scope: "" };

    const result = await pushWrite(site.owner, { ...write, data });

    expect(result?.record).toMatchObject({ siteId: site.siteId, data });
  });

  it("adds nothing to the other site when it is a parent", async ({ site }) => {
    await pushWrite(site.owner, buildActionWrite(write));

    const { records } = await pullChanges(otherSite.owner);
    expect(records).toHaveLength(1);
  });

  it("cannot be deleted", async ({ site }) => {
    const response = await site.owner.client.delete(
      `/records/fmea/${write.id}`,
    );

    expect(response.status).toBe(404);
  });

  it("has no history", async ({ site }) => {
    const response = await site.owner.client
      .get(`/records/fmea/${write.id}/history`)
      .query({ siteId: site.siteId });

    expect(response.status).toBe(404);
  });

  it("has no media", async ({ site }) => {
    const attachmentId = randomUUID();
    await uploadMedia(otherSite.owner, {
      siteId: otherSite.siteId,
      attachmentId,
    });

    const response = await site.owner.client.get(`/media/${attachmentId}`);

    expect(response.status).toBe(404);
  });
});
