import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { resetCursors } from "../../src/records/resetCursors";
import type { TestSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import {
  buildWrite,
  type Caller,
  pullChanges,
  pushWrite,
} from "../support/syncRequests";

describe("a pull by a caller who is not a member", () => {
  const requestChanges = (site: TestSite, { client }: Caller) =>
    client.get(`/sites/${site.siteId}/changes`);
  const deleteSite = (site: TestSite) =>
    site.owner.client.delete(`/sites/${site.siteId}`).expect(204);
  const removeEditor = (site: TestSite) =>
    site.owner.client
      .delete(`/sites/${site.siteId}/members/${site.editor.memberId}`)
      .expect(204);

  it("gets site_removed after the member's removal", async ({ site }) => {
    await removeEditor(site);

    expectError(await requestChanges(site, site.editor), 404, "site_removed");
  });

  it("gets site_removed after the site's deletion", async ({ site }) => {
    await deleteSite(site);

    expectError(await requestChanges(site, site.editor), 404, "site_removed");
  });

  it("gets the same not_found for a live and a deleted site if they never were one", async ({
    site,
  }) => {
    const liveResponse = await requestChanges(site, site.nonMember);
    await deleteSite(site);
    const deletedResponse = await requestChanges(site, site.nonMember);

    expectError(liveResponse, 404, "not_found");
    expect(deletedResponse.body).toEqual(liveResponse.body);
  });

  it("gets not_found for a removal that a restored backup contains", async ({
    server,
    site,
  }) => {
    await removeEditor(site);
    await resetCursors(server.database);

    expectError(await requestChanges(site, site.editor), 404, "not_found");
  });
});

describe("the restore point", () => {
  const requestRestorePoint = (
    site: TestSite,
    { client }: Caller,
    since: string,
  ) => client.get(`/sites/${site.siteId}/restore-point`).query({ since });

  it("is the last version before the reset", async ({ server, site }) => {
    const { cursor } = await pullChanges(site.viewer);
    const result = await pushWrite(site.owner, buildWrite());
    await resetCursors(server.database);
    await pushWrite(site.owner, buildWrite());

    const response = await requestRestorePoint(site, site.viewer, cursor);

    expect(response.body).toEqual({ restoredVersion: result?.record?.version });
  });

  it("is 0 for a cursor from before an earlier reset", async ({
    server,
    site,
  }) => {
    const { cursor } = await pullChanges(site.viewer);
    await resetCursors(server.database);
    await resetCursors(server.database);

    const response = await requestRestorePoint(site, site.viewer, cursor);

    expect(response.body).toEqual({ restoredVersion: 0 });
  });

  it("is hidden from a non-member", async ({ site }) => {
    expectError(
      await requestRestorePoint(site, site.nonMember, "0.1"),
      404,
      "not_found",
    );
  });
});

it("creates a site that is sent back with the names of its people", async ({
  site,
}) => {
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

  const { members } = await pullChanges({ client, siteId: id });
  expect(members).toContainEqual({ ...person, email: null, role: "viewer" });
});
