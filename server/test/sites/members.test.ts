import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { listAccountMembers } from "../../src/sites/memberRows";
import type { TestSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";

function getMemberUrl(siteId: string, memberId: string): string {
  return `/sites/${siteId}/members/${memberId}`;
}

async function addNamedMember({ siteId, owner }: TestSite, id = randomUUID()) {
  await owner.client
    .post(`/sites/${siteId}/members`)
    .send({ id, name: "Tom Becker" })
    .expect(200);
  return id;
}

async function promoteEditorToOwner({ siteId, owner, editor }: TestSite) {
  await owner.client
    .patch(getMemberUrl(siteId, editor.memberId))
    .send({ role: "owner" })
    .expect(200);
}

it("adds a person by name once, however often the id is sent", async ({
  site,
}) => {
  const id = await addNamedMember(site);

  await addNamedMember(site, id);

  const response = await site.owner.client.get(`/sites/${site.siteId}/members`);
  expect(response.body.members).toHaveLength(4);
  expect(response.body.members).toContainEqual({
    id,
    name: "Tom Becker",
    email: null,
    role: "viewer",
    removedAt: null,
  });
});

it("refuses an account's member id for a person added by name", async ({
  site,
}) => {
  const { siteId, owner, editor } = site;

  const response = await owner.client
    .post(`/sites/${siteId}/members`)
    .send({ id: editor.memberId, name: "Tom" });

  expectError(response, 409, "id_in_use");
});

it("gives no role to a person without an account", async ({ site }) => {
  const memberId = await addNamedMember(site);

  const response = await site.owner.client
    .patch(getMemberUrl(site.siteId, memberId))
    .send({ role: "owner" });

  expectError(response, 422, "account_required");
});

it("does not let an owner rename another account", async ({ site }) => {
  const { siteId, owner, editor } = site;

  const response = await owner.client
    .patch(getMemberUrl(siteId, editor.memberId))
    .send({ name: "Tom" });

  expectError(response, 403, "forbidden");
});

it("does not let an editor promote themselves", async ({ site }) => {
  const { siteId, editor } = site;

  const response = await editor.client
    .patch(getMemberUrl(siteId, editor.memberId))
    .send({ role: "owner" });

  expectError(response, 403, "forbidden");
});

it("does not let the only owner step down", async ({ site }) => {
  const { siteId, owner } = site;

  const response = await owner.client
    .patch(getMemberUrl(siteId, owner.memberId))
    .send({ role: "editor" });

  expectError(response, 409, "last_owner");
  await owner.client.get(`/sites/${siteId}/invites`).expect(200);
});

it("does not let the only owner leave", async ({ site }) => {
  const { siteId, owner } = site;

  const response = await owner.client.delete(
    getMemberUrl(siteId, owner.memberId),
  );

  expectError(response, 409, "last_owner");
});

it("lets an owner leave after transferring ownership", async ({ site }) => {
  const { siteId, owner, editor } = site;
  await promoteEditorToOwner(site);

  await owner.client.delete(getMemberUrl(siteId, owner.memberId)).expect(204);

  await editor.client.get(`/sites/${siteId}/invites`).expect(200);
});

it("keeps one owner when two demote each other at the same time", async ({
  server,
  site,
}) => {
  const { siteId, owner, editor } = site;
  await promoteEditorToOwner(site);

  await Promise.all([
    owner.client
      .patch(getMemberUrl(siteId, editor.memberId))
      .send({ role: "viewer" }),
    editor.client
      .patch(getMemberUrl(siteId, owner.memberId))
      .send({ role: "viewer" }),
  ]);

  const members = await listAccountMembers(server.database, siteId);
  expect(members.filter(({ role }) => role === "owner")).toHaveLength(1);
});

it("lets a viewer leave", async ({ site }) => {
  const { siteId, viewer } = site;

  await viewer.client.delete(getMemberUrl(siteId, viewer.memberId)).expect(204);

  await viewer.client.get("/sites").expect(200, { sites: [] });
});

it("keeps a removed member in the list, marked as removed", async ({
  server,
  site,
}) => {
  const { siteId, owner, editor } = site;

  await owner.client.delete(getMemberUrl(siteId, editor.memberId)).expect(204);

  const response = await owner.client.get(`/sites/${siteId}/members`);
  expect(response.body.members).toContainEqual(
    expect.objectContaining({
      id: editor.memberId,
      removedAt: server.clock.getTime().toISOString(),
    }),
  );
});
