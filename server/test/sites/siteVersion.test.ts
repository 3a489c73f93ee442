import { eq } from "drizzle-orm";
import { Client } from "pg";
import { expect, onTestFinished, vi } from "vitest";

import { sites } from "../../src/database/tables/sites";
import {
  incrementSiteVersion,
  SITE_CHANGES_CHANNEL,
} from "../../src/sites/incrementSiteVersion";
import type { TestSite } from "../support/builders";
import { it } from "../support/fixtures";
import type { TestServer } from "../support/startTestServer";
import { WAIT_TIMEOUT_MS } from "../support/waitTimeout";

async function readVersions(server: TestServer, siteId: string) {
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

it.for(Object.entries(SETTINGS_CHANGES))(
  "records the version of %s",
  async ([_label, applyChange], { server, site }) => {
    await applyChange(site);

    expect(await readVersions(server, site.siteId)).toEqual({
      version: 2,
      settingsVersion: 2,
    });
  },
);

it("leaves settingsVersion unchanged by other changes", async ({
  server,
  site,
}) => {
  const { siteId } = site;

  await server.database.transaction((transaction) =>
    incrementSiteVersion(transaction, siteId),
  );

  expect(await readVersions(server, siteId)).toEqual({
    version: 2,
    settingsVersion: 1,
  });
});

it("leaves the counter unchanged by a refused change", async ({
  server,
  site,
}) => {
  const { siteId, viewer } = site;

  await viewer.client.patch(`/sites/${siteId}`).send({ name: "x" }).expect(403);

  expect(await readVersions(server, siteId)).toEqual({
    version: 1,
    settingsVersion: 1,
  });
});

it("notifies listeners with the site id", async ({ server, site }) => {
  const { siteId, owner } = site;
  const listener = new Client(server.databaseUrl);
  await listener.connect();
  onTestFinished(() => listener.end());
  const payloads: unknown[] = [];
  listener.on("notification", ({ payload }) => payloads.push(payload));
  await listener.query(`listen ${SITE_CHANGES_CHANNEL}`);

  await owner.client.patch(`/sites/${siteId}`).send({ name: "Renamed" });

  await vi.waitFor(() => expect(payloads).toEqual([siteId]), WAIT_TIMEOUT_MS);
});
