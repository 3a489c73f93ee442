import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { resetCursors } from "../../src/records/resetCursors";
import { buildSite, type TestSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildWrite,
  type Caller,
  pullChanges,
  pushWrite,
} from "../support/syncRequests";

let server: TestServer;
let site: TestSite;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  site = await buildSite(server);
});

describe("a pull by a caller who is not a member", () => {
  const requestChanges = ({ client }: Caller) =>
    client.get(`/sites/${site.siteId}/changes`);
  const deleteSite = () =>
    site.owner.client.delete(`/sites/${site.siteId}`).expect(204);
  const removeEditor = () =>
    site.owner.client
      .delete(`/sites/${site.siteId}/members/${site.editor.memberId}`)
      .expect(204);

  it("gets site_removed after the member's removal", async () => {
    await removeEditor();

    expectError(await requestChanges(site.editor), 404, "site_removed");
  });

  it("gets site_removed after the site's deletion", async () => {
    await deleteSite();

    expectError(await requestChanges(site.editor), 404, "site_removed");
  });

  it("gets the same not_found for a live and a deleted site if they never were one", async () => {
    const liveResponse = await requestChanges(site.nonMember);
    await deleteSite();
    const deletedResponse = await requestChanges(site.nonMember);

    expectError(liveResponse, 404, "not_found");
    expect(deletedResponse.body).toEqual(liveResponse.body);
  });

  it("gets not_found for a removal that a restored backup contains", async () => {
    await removeEditor();
    await resetCursors(server.database);

    expectError(await requestChanges(site.editor), 404, "not_found");
  });
});

describe("the restore point", () => {
  const requestRestorePoint = ({ client }: Caller, since: string) =>
    client.get(`/sites/${site.siteId}/restore-point`).query({ since });

  it("is the last version before the reset", async () => {
    const { cursor } = await pullChanges(site.viewer, site.siteId);
    const result = await pushWrite(site.owner, site.siteId, buildWrite());
    await resetCursors(server.database);
    await pushWrite(site.owner, site.siteId, buildWrite());

    const response = await requestRestorePoint(site.viewer, cursor);

    expect(response.body).toEqual({ restoredVersion: result?.record?.version });
  });

  it("is 0 for a cursor from before an earlier reset", async () => {
    const { cursor } = await pullChanges(site.viewer, site.siteId);
    await resetCursors(server.database);
    await resetCursors(server.database);

    const response = await requestRestorePoint(site.viewer, cursor);

    expect(response.body).toEqual({ restoredVersion: 0 });
  });

  it("is hidden from a non-member", async () => {
    expectError(
      await requestRestorePoint(site.nonMember, "0.1"),
      404,
      "not_found",
    );
  });
});

it("creates a site that is sent back with the names of its people", async () => {
  const { client } = site.owner;
  const id = randomUUID();
  const person = { id: randomUUID(), name: "Eddie Editor", removedAt: null };

  await client
    .post("/sites")
    .send({
      id,
      name: "Harbour works",
      timezone: "UTC",
      namedMembers: [person],
    })
    .expect(200);

  const { members } = await pullChanges(site.owner, id);
  expect(members).toContainEqual({ ...person, email: null, role: "viewer" });
});
