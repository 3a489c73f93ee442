import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildActionWrite,
  buildEdit,
  buildWrite,
  EARLIER,
  pullChanges,
  pullRecords,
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

describe("a write", () => {
  it("is pulled exactly as it was acknowledged", async () => {
    const write = buildWrite();

    const result = await pushWrite(site.editor, siteId, write);

    expect(result?.record).toEqual({
      type: "fmea",
      id: write.id,
      siteId,
      parentId: null,
      version: 2,
      createdAt: EARLIER,
      createdBy: site.editor.memberId,
      updatedAt: EARLIER,
      updatedBy: site.editor.memberId,
      deletedAt: null,
      data: write.data,
    });
    expect((await pullChanges(site.viewer, siteId)).records).toEqual([
      result?.record,
    ]);
  });

  it("is accepted before its parent has arrived", async () => {
    const result = await pushWrite(
      site.editor,
      siteId,
      buildActionWrite(buildWrite()),
    );

    expect(result?.status).toBe(200);
  });

  it("keeps an unknown type and an unknown field", async () => {
    const writes = [
      buildWrite({ type: "constructor", data: { torqueNm: [1.5, null] } }),
      buildWrite({ data: { title: "", scope: "", team: { lead: "Ana" } } }),
    ];

    await pushWrites(site.editor, siteId, writes);

    const { records } = await pullChanges(site.viewer, siteId);
    expect(records.map(({ data }) => data)).toEqual(
      writes.map(({ data }) => data),
    );
  });

  it("is stored without the characters that jsonb rejects", async () => {
    await pushWrite(
      site.editor,
      siteId,
      buildWrite({ data: { title: "a\u0000b\uD800", scope: "\\u0000 🔧" } }),
    );

    const [record] = await pullRecords(site.viewer, siteId, "fmea");
    expect(record?.data).toEqual({ title: "ab\uFFFD", scope: "\\u0000 🔧" });
  });

  it("treats an upper-case id as the same record", async () => {
    const write = buildWrite();
    const edit = buildEdit(
      write,
      { title: "Edited" },
      { id: write.id.toUpperCase() },
    );

    await pushWrites(site.editor, siteId, [write, edit]);

    expect(await pullRecords(site.viewer, siteId, "fmea")).toMatchObject([
      { data: { title: "Edited" } },
    ]);
  });

  it.each([{ type: "report_8d_draft" }, { parentId: randomUUID() }])(
    "cannot change %o",
    async (changes) => {
      const write = buildWrite();

      const results = await pushWrites(site.editor, siteId, [
        write,
        buildEdit(write, {}, changes),
      ]);

      expect(results[1]).toMatchObject({
        status: 422,
        error: { code: "immutable_field" },
      });
    },
  );

  it("cannot make a record its own ancestor", async () => {
    const childId = randomUUID();
    const parent = buildWrite({ parentId: childId });

    const results = await pushWrites(site.editor, siteId, [
      parent,
      buildWrite({ id: childId, parentId: parent.id }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 422]);
  });
});

describe("a batch", () => {
  it("stores the valid writes around invalid ones", async () => {
    const results = await pushWrites(site.editor, siteId, [
      buildWrite(),
      { id: "not a write" },
      buildWrite({ data: { title: 7 } }),
      buildWrite({ data: { title: "", scope: "", "a\u0000": 1 } }),
      buildWrite({ createdAt: "0000-01-01T00:00:00Z" }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      200, 400, 422, 422, 200,
    ]);
    expect(await pullRecords(site.viewer, siteId, "fmea")).toHaveLength(2);
  });

  it("may be empty", async () => {
    expect(await pushWrites(site.editor, siteId, [])).toEqual([]);
  });
});

describe("a resend after a lost reply", () => {
  it("changes nothing and returns the current record", async () => {
    const write = buildWrite();
    await pushWrite(site.editor, siteId, write);
    const current = await pushWrite(
      site.owner,
      siteId,
      buildEdit(write, { title: "Edited" }),
    );

    const result = await pushWrite(site.editor, siteId, write);

    expect(result).toEqual(current);
    expect((await pullChanges(site.owner, siteId)).records).toEqual([
      current?.record,
    ]);
  });

  it("is recognized within one batch", async () => {
    const write = buildWrite();

    const results = await pushWrites(site.editor, siteId, [write, write]);

    expect(results[1]).toEqual(results[0]);
  });

  it("is acknowledged although its author has been demoted", async () => {
    const write = buildWrite();
    await pushWrite(site.editor, siteId, write);
    await site.owner.client
      .patch(`/sites/${siteId}/members/${site.editor.memberId}`)
      .send({ role: "viewer" })
      .expect(200);

    const results = await pushWrites(site.editor, siteId, [
      write,
      buildWrite(),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 403]);
  });
});

describe("limits", () => {
  it.each([
    { length: 20_000, expectedStatus: 200 },
    { length: 20_001, expectedStatus: 422 },
  ])(
    "a text of $length characters gets $expectedStatus",
    async ({ length, expectedStatus }) => {
      const result = await pushWrite(
        site.editor,
        siteId,
        buildWrite({ data: { title: "x".repeat(length), scope: "" } }),
      );

      expect(result?.status).toBe(expectedStatus);
    },
  );

  it("a record is measured in UTF-8 bytes", async () => {
    const data = { lines: Array<string>(20).fill("漢".repeat(20_000)) };

    const result = await pushWrite(
      site.editor,
      siteId,
      buildWrite({ type: "memo", data }),
    );

    expect(result?.error).toEqual({
      code: "limit_exceeded",
      message: expect.stringContaining("1048576 bytes"),
    });
  });

  it.each([
    {
      name: "201 writes",
      writes: Array.from({ length: 201 }, () => buildWrite()),
    },
    {
      name: "over 8 MB",
      writes: [buildWrite({ data: { title: "x".repeat(8 * 1024 * 1024) } })],
    },
  ])("a batch of $name gets 413", async ({ writes }) => {
    const response = await site.editor.client
      .post(`/sites/${siteId}/changes`)
      .send({ writes });

    expect([response.status, response.body.code]).toEqual([
      413,
      "payload_too_large",
    ]);
  });
});
