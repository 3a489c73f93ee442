import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from "vitest";

import { resetCursors } from "../../src/records/resetCursors";
import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildWrite,
  pullChanges,
  pushWrite,
  pushWrites,
} from "../support/syncRequests";

let server: TestServer;
let site: TestSite;
let siteId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  site = await buildSite(server);
  siteId = site.siteId;
});

describe("a pull", () => {
  it("without a cursor includes the site and its members", async () => {
    const page = await pullChanges(site.viewer, siteId);

    expect(page.site).toMatchObject({
      id: siteId,
      role: "viewer",
      memberId: site.viewer.memberId,
    });
    expect(page.members).toHaveLength(3);
  });

  it("with a cursor returns only later changes", async () => {
    await pushWrite(site.editor, siteId, buildWrite());
    const { cursor } = await pullChanges(site.viewer, siteId);
    const write = buildWrite();
    await pushWrite(site.editor, siteId, write);

    const page = await pullChanges(site.viewer, siteId, { since: cursor });

    expect(page.records.map(({ id }) => id)).toEqual([write.id]);
    expect(page.site).toBeUndefined();
  });

  it("is paged by bytes", async () => {
    const data = { lines: Array<string>(40).fill("x".repeat(20_000)) };
    const writes = Array.from({ length: 5 }, () =>
      buildWrite({ type: "memo", data }),
    );
    await pushWrites(site.editor, siteId, writes);

    const firstPage = await pullChanges(site.viewer, siteId);
    const secondPage = await pullChanges(site.viewer, siteId, {
      since: firstPage.cursor,
    });

    expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 2 });
    expect(secondPage).toMatchObject({ hasMore: false, remainingCount: 0 });
    expect(
      [...firstPage.records, ...secondPage.records].map(({ id }) => id),
    ).toEqual(writes.map(({ id }) => id));
  });

  it("is compressed", async () => {
    await pushWrites(
      site.editor,
      siteId,
      Array.from({ length: 20 }, () => buildWrite()),
    );

    const response = await site.viewer.client
      .get(`/sites/${siteId}/changes`)
      .set("Accept-Encoding", "gzip");

    expect(response.headers["content-encoding"]).toBe("gzip");
  });

  it("gets cursor_reset for a cursor from before a reset", async () => {
    const { cursor } = await pullChanges(site.viewer, siteId);
    await resetCursors(server.database);

    const response = await site.viewer.client
      .get(`/sites/${siteId}/changes`)
      .query({ since: cursor });

    expect([response.status, response.body.code]).toEqual([
      409,
      "cursor_reset",
    ]);
  });
});

describe("a long poll", () => {
  const timeoutSec = 60;

  /** Resolves once the server has subscribed, with the response still pending. */
  async function startPoll() {
    const { cursor } = await pullChanges(site.viewer, siteId);
    const subscribeToSite = vi.spyOn(
      server.dependencies.changeListener,
      "subscribeToSite",
    );
    const response = Promise.resolve(
      site.viewer.client
        .get(`/sites/${siteId}/changes`)
        .query({ since: cursor, timeoutSec }),
    );
    await vi.waitUntil(() => subscribeToSite.mock.calls.length > 0, {
      timeout: 20_000,
    });
    subscribeToSite.mockRestore();
    return { response };
  }

  it("returns an empty page on timeout", async () => {
    const { cursor } = await pullChanges(site.viewer, siteId);

    const page = await pullChanges(site.viewer, siteId, {
      since: cursor,
      timeoutSec: 0.05,
    });

    expect(page).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it("returns a write as soon as it commits", async () => {
    const { response } = await startPoll();
    const write = buildWrite();

    await pushWrite(site.editor, siteId, write);

    expect((await response).body.records).toMatchObject([{ id: write.id }]);
  });

  it("returns a change of the caller's role", async () => {
    const { response } = await startPoll();

    await site.owner.client
      .patch(`/sites/${siteId}/members/${site.viewer.memberId}`)
      .send({ role: "editor" });

    expect((await response).body.site.role).toBe("editor");
  });

  it("ends with 404 when the caller is removed", async () => {
    const { response } = await startPoll();

    await site.owner.client.delete(
      `/sites/${siteId}/members/${site.viewer.memberId}`,
    );

    expect((await response).status).toBe(404);
  });

  it("returns a write that committed while the listener was disconnected", async () => {
    const { response } = await startPoll();
    const { rowCount } = await server.database.$client.query(
      "select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );

    await pushWrite(site.editor, siteId, buildWrite());

    expect(rowCount).toBe(1);
    expect((await response).body.records).toHaveLength(1);
  });
});
