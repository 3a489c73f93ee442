import { describe, expect } from "vitest";

import { buildEmail, buildSite, type TestSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";

const OWNER_ONLY = { owner: 200, editor: 403, viewer: 403 };
const OWNER_ONLY_NO_CONTENT = { ...OWNER_ONLY, owner: 204 };
const ANY_MEMBER = { owner: 200, editor: 200, viewer: 200 };

interface SiteRoute {
  method: "get" | "post" | "patch" | "delete";
  /** Relative to `/sites/:siteId`. */
  path: string;
  body?: object;
  statuses: typeof OWNER_ONLY;
}

const SITE_ROUTES: SiteRoute[] = [
  {
    method: "patch",
    path: "",
    body: { name: "Renamed" },
    statuses: OWNER_ONLY,
  },
  { method: "delete", path: "", statuses: OWNER_ONLY_NO_CONTENT },
  { method: "get", path: "/members", statuses: ANY_MEMBER },
  {
    method: "post",
    path: "/members",
    body: { name: "Tom" },
    statuses: OWNER_ONLY,
  },
  {
    method: "patch",
    path: "/members/:memberId",
    body: { name: "Tim" },
    statuses: OWNER_ONLY,
  },
  {
    method: "delete",
    path: "/members/:memberId",
    statuses: OWNER_ONLY_NO_CONTENT,
  },
  { method: "get", path: "/invites", statuses: OWNER_ONLY },
  {
    method: "post",
    path: "/invites",
    body: { email: "new@plant.test", role: "owner" },
    statuses: OWNER_ONLY,
  },
  {
    method: "delete",
    path: "/invites/:inviteId",
    statuses: OWNER_ONLY_NO_CONTENT,
  },
];

/** Adds a person and an invite to the site, and returns `path` with their ids. */
async function resolvePath({ siteId, owner }: TestSite, path: string) {
  const member = await owner.client
    .post(`/sites/${siteId}/members`)
    .send({ name: "Tom" });
  const invite = await owner.client
    .post(`/sites/${siteId}/invites`)
    .send({ email: buildEmail(), role: "viewer" });
  return path
    .replace(":memberId", member.body.member.id)
    .replace(":inviteId", invite.body.invite.id);
}

describe.each(SITE_ROUTES)(
  "$method /sites/:siteId$path",
  ({ method, path, body, statuses }) => {
    it.for([
      ["owner", statuses.owner],
      ["editor", statuses.editor],
      ["viewer", statuses.viewer],
      ["nonMember", 404],
      ["anonymous", 401],
    ] as const)(
      "answers %s with %i",
      async ([caller, expectedStatus], { site }) => {
        const url = `/sites/${site.siteId}${await resolvePath(site, path)}`;

        await site[caller].client[method](url)
          .send(body)
          .expect(expectedStatus);
      },
    );

    it("answers the owner of another site with not_found", async ({
      server,
      site,
    }) => {
      const otherSite = await buildSite(server);
      const url = `/sites/${site.siteId}${await resolvePath(site, path)}`;

      const response = await otherSite.owner.client[method](url).send(body);

      expectError(response, 404, "not_found");
    });

    it("answers a removed owner with not_found", async ({ site }) => {
      const url = `/sites/${site.siteId}${await resolvePath(site, path)}`;
      const memberUrl = `/sites/${site.siteId}/members/${site.editor.memberId}`;
      await site.owner.client
        .patch(memberUrl)
        .send({ role: "owner" })
        .expect(200);
      await site.owner.client.delete(memberUrl).expect(204);

      const response = await site.editor.client[method](url).send(body);

      expectError(response, 404, "not_found");
    });
  },
);

it.for(SITE_ROUTES.filter(({ path }) => path.includes(":")))(
  "does not find another site's id in $method $path",
  async ({ method, path, body }, { server, site }) => {
    const { siteId, owner } = site;
    const otherSite = await buildSite(server);
    const url = `/sites/${siteId}${await resolvePath(otherSite, path)}`;

    expectError(await owner.client[method](url).send(body), 404, "not_found");
  },
);

it("leaves another site's member unchanged when their id is reused", async ({
  server,
  site,
}) => {
  const { siteId, owner } = site;
  const otherSite = await buildSite(server);
  const id = otherSite.editor.memberId;

  await owner.client
    .post(`/sites/${siteId}/members`)
    .send({ id, name: "Tom" })
    .expect(200);
  await owner.client.delete(`/sites/${siteId}/members/${id}`).expect(204);

  const response = await otherSite.editor.client.get("/sites");
  expect(response.body.sites).toMatchObject([
    { id: otherSite.siteId, role: "editor" },
  ]);
});

it.for([
  ["get", "/sites"],
  ["post", "/sites"],
  ["post", "/invites/accept"],
  ["post", "/auth/logout"],
  ["get", "/me"],
  ["patch", "/me"],
  ["delete", "/me"],
  ["put", "/me/password"],
] as const)(
  "refuses %s %s without a token",
  async ([method, path], { server }) => {
    expectError(await server.anonymous[method](path), 401, "unauthenticated");
  },
);
