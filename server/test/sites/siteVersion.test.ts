import { eq } from "drizzle-orm";
import { Client } from "pg";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";

import { sites } from "../../src/database/tables/sites";
import {
  incrementSiteVersion,
  SITE_CHANGES_CHANNEL,
} from "../../src/sites/incrementSiteVersion";
import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function readVersions(siteId: string) {
  const [versions] = await server.database
    .select({ version: sites.version, settingsVersion: sites.settingsVersion })
    .from(sites)
    .where(eq(sites.id, siteId));
  return versions;
}

const SETTINGS_CHANGES: Record<string, (site: TestSite) => Promise<unknown>> = {
  "a site change": ({ siteId, owner }) =>
    owner.client.patch(`/sites/${siteId}`).send({ name: "Renamed" }),
  "a new person": ({ siteId, owner }) =>
    owner.client.post(`/sites/${siteId}/members`).send({ name: "Tom" }),
  "a removal": ({ siteId, owner, viewer }) =>
    owner.client.delete(`/sites/${siteId}/members/${viewer.memberId}`),
  "a changed name": ({ viewer }) =>
    viewer.client.patch("/me").send({ name: "Ana" }),
  "a deleted account": ({ viewer }) => viewer.client.delete("/me"),
};

it.each(Object.entries(SETTINGS_CHANGES))(
  "records the version of %s",
  async (_label, applyChange) => {
    const site = await buildSite(server);

    await applyChange(site);

    expect(await readVersions(site.siteId)).toEqual({
      version: 2,
      settingsVersion: 2,
    });
  },
);

it("leaves settingsVersion unchanged by other changes", async () => {
  const { siteId } = await buildSite(server);

  await server.database.transaction((transaction) =>
    incrementSiteVersion(transaction, siteId),
  );

  expect(await readVersions(siteId)).toEqual({
    version: 2,
    settingsVersion: 1,
  });
});

it("leaves the counter unchanged by a refused change", async () => {
  const { siteId, viewer } = await buildSite(server);

  await viewer.client.patch(`/sites/${siteId}`).send({ name: "x" }).expect(403);

  expect(await readVersions(siteId)).toEqual({
    version: 1,
    settingsVersion: 1,
  });
});

it("notifies listeners with the site id", async () => {
  const { siteId, owner } = await buildSite(server);
  const listener = new Client(server.databaseUrl);
  await listener.connect();
  onTestFinished(() => listener.end());
  const payloads: unknown[] = [];
  listener.on("notification", ({ payload }) => payloads.push(payload));
  await listener.query(`listen ${SITE_CHANGES_CHANNEL}`);

  await owner.client.patch(`/sites/${siteId}`).send({ name: "Renamed" });

  await vi.waitFor(() => expect(payloads).toEqual([siteId]), 10_000);
});
