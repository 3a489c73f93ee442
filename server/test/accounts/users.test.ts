import { eq } from "drizzle-orm";
import { expect } from "vitest";

import { sites } from "../../src/database/tables/sites";
import { signInAsNewUser } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import { signInByMail } from "../support/signInByMail";

it("shows a changed name in the site's member list", async ({ site }) => {
  const { siteId, owner, editor } = site;

  await editor.client
    .patch("/me")
    .send({ name: " Marek  Kowalski " })
    .expect(200);

  const response = await owner.client.get(`/sites/${siteId}/members`);
  expect(response.body.members).toContainEqual(
    expect.objectContaining({ id: editor.memberId, name: "Marek Kowalski" }),
  );
});

it.for([
  { label: "blank", name: " \u0000 " },
  { label: "longer than 200 characters", name: "x".repeat(201) },
])("refuses a name that is $label", async ({ name }, { server }) => {
  const { client } = await signInAsNewUser(server);

  expectError(await client.patch("/me").send({ name }), 400, "invalid_request");
});

it("revokes the sessions of a deleted account", async ({ server }) => {
  const { client } = await signInAsNewUser(server);

  await client.delete("/me").expect(204);

  await client.get("/me").expect(401);
});

it("keeps a deleted account's member id, without its name and e-mail address", async ({
  server,
  site,
}) => {
  const { siteId, owner, editor } = site;

  await editor.client.delete("/me").expect(204);

  const response = await owner.client.get(`/sites/${siteId}/members`);
  expect(response.body.members).toContainEqual({
    id: editor.memberId,
    name: "Former member",
    email: null,
    role: "editor",
    removedAt: server.clock.getTime().toISOString(),
  });
});

it("gives no site back to a new account with a deleted account's address", async ({
  server,
  site,
}) => {
  const { editor } = site;
  await editor.client.delete("/me").expect(204);

  const { client } = await signInByMail(server, editor.email);

  await client.get("/sites").expect(200, { sites: [] });
});

it("refuses to delete the only owner of a site that others use", async ({
  site,
}) => {
  const { siteId, owner } = site;

  expectError(await owner.client.delete("/me"), 409, "last_owner");

  const response = await owner.client.get("/sites");
  expect(response.body.sites).toMatchObject([{ id: siteId, role: "owner" }]);
});

it("erases a site together with its only account", async ({ server, site }) => {
  const { siteId, owner, editor, viewer } = site;
  await editor.client.delete("/me").expect(204);
  await viewer.client.delete("/me").expect(204);

  await owner.client.delete("/me").expect(204);

  expect(await server.database.$count(sites, eq(sites.id, siteId))).toBe(0);
});
