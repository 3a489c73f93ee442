import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { signInAsNewUser } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";

function buildSiteRequest(overrides: object = {}) {
  return {
    id: randomUUID(),
    name: "Riverside",
    timezone: "Europe/London",
    ...overrides,
  };
}

it("creates a site with default settings and the caller as its owner", async ({
  server,
}) => {
  const { client } = await signInAsNewUser(server);
  const request = buildSiteRequest();

  await client.post("/sites").send(request).expect(200);

  expect((await client.get("/sites")).body.sites).toEqual([
    {
      ...request,
      rpnThreshold: 100,
      units: "metric",
      paperSize: "a4",
      createdAt: server.clock.getTime().toISOString(),
      role: "owner",
      memberId: expect.any(String),
    },
  ]);
});

it("keeps the ids, settings and creation time of a published site", async ({
  server,
}) => {
  const { client } = await signInAsNewUser(server);
  const request = buildSiteRequest({
    memberId: randomUUID(),
    rpnThreshold: 80,
    units: "imperial",
    paperSize: "letter",
    createdAt: "2025-11-03T06:30:00.123Z",
  });

  const response = await client.post("/sites").send(request);

  expect(response.body.site).toEqual({ ...request, role: "owner" });
});

it("creates one site when the same request arrives twice", async ({
  server,
}) => {
  const { client } = await signInAsNewUser(server);
  const request = buildSiteRequest();

  const [first, second] = await Promise.all([
    client.post("/sites").send(request).expect(200),
    client.post("/sites").send(request).expect(200),
  ]);

  expect(second.body).toEqual(first.body);
  await client.get("/sites").expect({ sites: [first.body.site] });
});

it.for(["editor", "nonMember"] as const)(
  "refuses an existing site's id from its %s",
  async (caller, { site }) => {
    const request = buildSiteRequest({
      id: site.siteId,
      memberId: site.owner.memberId,
    });

    const response = await site[caller].client.post("/sites").send(request);

    expectError(response, 409, "id_in_use");
  },
);

it.for([
  { name: "  " },
  { timezone: "Europe/Atlantis" },
  { rpnThreshold: 0 },
  { rpnThreshold: 1001 },
  { units: "cubits" },
  { id: "1" },
])("refuses a site with %j", async (overrides, { server }) => {
  const { client } = await signInAsNewUser(server);

  const response = await client
    .post("/sites")
    .send(buildSiteRequest(overrides));

  expectError(response, 400, "invalid_request");
});

it("lists a site only to its members", async ({ site }) => {
  const { nonMember } = site;

  await nonMember.client.get("/sites").expect(200, { sites: [] });
});

it("changes only the given settings", async ({ site }) => {
  const { siteId, owner, viewer } = site;

  await owner.client.patch(`/sites/${siteId}`).send({ rpnThreshold: 150 });

  expect((await viewer.client.get("/sites")).body.sites).toMatchObject([
    { name: "Test plant", rpnThreshold: 150, units: "metric", role: "viewer" },
  ]);
});

it("removes a deleted site from every member's list", async ({ site }) => {
  const { siteId, owner, editor } = site;

  await owner.client.delete(`/sites/${siteId}`).expect(204);

  await editor.client.get("/sites").expect(200, { sites: [] });
});
