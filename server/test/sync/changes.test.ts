import { describe, expect } from "vitest";

import { resetCursors } from "../../src/records/resetCursors";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import { startLongPoll } from "../support/startLongPoll";
import {
  buildWrite,
  pullChanges,
  pushWrite,
  pushWrites,
} from "../support/syncRequests";

describe("a pull", () => {
  it("without a cursor includes the site and its members", async ({ site }) => {
    const page = await pullChanges(site.viewer);

    expect(page.site).toMatchObject({
      id: site.siteId,
      role: "viewer",
      memberId: site.viewer.memberId,
    });
    expect(page.members).toHaveLength(3);
  });

  it("with a cursor returns only later changes", async ({ site }) => {
    await pushWrite(site.editor, buildWrite());
    const { cursor } = await pullChanges(site.viewer);
    const write = buildWrite();
    await pushWrite(site.editor, write);

    const page = await pullChanges(site.viewer, { since: cursor });

    expect(page.records.map(({ id }) => id)).toEqual([write.id]);
    expect(page.site).toBeUndefined();
  });

  it("is paged by bytes", async ({ site }) => {
    const data = { lines: Array<string>(40).fill("x".repeat(20_000)) };
    const writes = Array.from({ length: 5 }, () =>
      buildWrite({ type: "memo", data }),
    );
    await pushWrites(site.editor, writes);

    const firstPage = await pullChanges(site.viewer);
    const secondPage = await pullChanges(site.viewer, {
      since: firstPage.cursor,
    });

    expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 2 });
    expect(secondPage).toMatchObject({ hasMore: false, remainingCount: 0 });
    expect(
      [...firstPage.records, ...secondPage.records].map(({ id }) => id),
    ).toEqual(writes.map(({ id }) => id));
  });

  it("is compressed", async ({ site }) => {
    await pushWrites(
      site.editor,
      Array.from({ length: 20 }, () => buildWrite()),
    );

    const response = await site.viewer.client
      .get(`/sites/${site.siteId}/changes`)
      .set("Accept-Encoding", "gzip");

    expect(response.headers["content-encoding"]).toBe("gzip");
  });

  it("gets cursor_reset for a cursor from before a reset", async ({
    server,
    site,
  }) => {
    const { cursor } = await pullChanges(site.viewer);
    await resetCursors(server.database);

    const response = await site.viewer.client
      .get(`/sites/${site.siteId}/changes`)
      .query({ since: cursor });

    expectError(response, 409, "cursor_reset");
  });
});

describe("a long poll", () => {
  it("returns an empty page on timeout", async ({ site }) => {
    const { cursor } = await pullChanges(site.viewer);

    const page = await pullChanges(site.viewer, {
      since: cursor,
      timeoutSec: 0.05,
    });

    expect(page).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it("returns a write as soon as it commits", async ({ server, site }) => {
    const { response } = await startLongPoll(server, site.viewer);
    const write = buildWrite();

    await pushWrite(site.editor, write);

    expect((await response).body.records).toMatchObject([{ id: write.id }]);
  });

  it("returns a change of the caller's role", async ({ server, site }) => {
    const { response } = await startLongPoll(server, site.viewer);

    await site.owner.client
      .patch(`/sites/${site.siteId}/members/${site.viewer.memberId}`)
      .send({ role: "editor" });

    expect((await response).body.site.role).toBe("editor");
  });

  it("ends with 404 when the caller is removed", async ({ server, site }) => {
    const { response } = await startLongPoll(server, site.viewer);

    await site.owner.client.delete(
      `/sites/${site.siteId}/members/${site.viewer.memberId}`,
    );

    expect((await response).status).toBe(404);
  });

  it("returns a write that committed while the listener was disconnected", async ({
    server,
    site,
  }) => {
    const { response } = await startLongPoll(server, site.viewer);
    const { rowCount } = await server.database.$client.query(
      "select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );

    await pushWrite(site.editor, buildWrite());

    expect(rowCount).toBe(1);
    expect((await response).body.records).toHaveLength(1);
  });
});
