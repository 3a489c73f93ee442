import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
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

describe("a write", () => {
  it("is pulled exactly as it was acknowledged", async ({ site }) => {
    const write = buildWrite();

    const result = await pushWrite(site.editor, write);

    expect(result?.record).toEqual({
      type: "fmea",
      id: write.id,
      siteId: site.siteId,
      parentId: null,
      version: 2,
      createdAt: EARLIER,
      createdBy: site.editor.memberId,
      updatedAt: EARLIER,
      updatedBy: site.editor.memberId,
      deletedAt: null,
      data: write.data,
    });
    expect((await pullChanges(site.viewer)).records).toEqual([result?.record]);
  });

  it("is accepted before its parent has arrived", async ({ site }) => {
    const result = await pushWrite(site.editor, buildActionWrite(buildWrite()));

    expect(result?.status).toBe(200);
  });

  it("keeps an unknown type and an unknown field", async ({ site }) => {
    const writes = [
      buildWrite({ type: "constructor", data: { torqueNm: [1.5, null] } }),
      buildWrite({ data: { title: "", scope: "", team: { lead: "Ana" } } }),
    ];

    await pushWrites(site.editor, writes);

    const { records } = await pullChanges(site.viewer);
    expect(records.map(({ data }) => data)).toEqual(
      writes.map(({ data }) => data),
    );
  });

  it("is stored without the characters that jsonb rejects", async ({
    site,
  }) => {
    await pushWrite(
      site.editor,
      buildWrite({ data: { title: "a\u0000b\uD800", scope: "\\u0000 🔧" } }),
    );

    const [record] = await pullRecords(site.viewer, "fmea");
    expect(record?.data).toEqual({ title: "ab\uFFFD", scope: "\\u0000 🔧" });
  });

  it("treats an upper-case id as the same record", async ({ site }) => {
    const write = buildWrite();
    const edit = buildEdit(
      write,
      { title: "Edited" },
      { id: write.id.toUpperCase() },
    );

    await pushWrites(site.editor, [write, edit]);

    expect(await pullRecords(site.viewer, "fmea")).toMatchObject([
      { data: { title: "Edited" } },
    ]);
  });

  it.for([{ type: "report_8d_draft" }, { parentId: randomUUID() }])(
    "cannot change %o",
    async (changes, { site }) => {
      const write = buildWrite();

      const results = await pushWrites(site.editor, [
        write,
        buildEdit(write, {}, changes),
      ]);

      expect(results[1]).toMatchObject({
        status: 422,
        error: { code: "immutable_field" },
      });
    },
  );

  it("cannot make a record its own ancestor", async ({ site }) => {
    const childId = randomUUID();
    const parent = buildWrite({ parentId: childId });

    const results = await pushWrites(site.editor, [
      parent,
      buildWrite({ id: childId, parentId: parent.id }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 422]);
  });
});

describe("a batch", () => {
  it("stores the valid writes around invalid ones", async ({ site }) => {
    const results = await pushWrites(site.editor, [
      buildWrite(),
      { id: "not a write" },
      buildWrite({ data: { title: 7 } }),
      buildWrite({ data: { title: "", scope: "", "a\u0000": 1 } }),
      buildWrite({ createdAt: "0000-01-01T00:00:00Z" }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      200, 400, 422, 422, 200,
    ]);
    expect(await pullRecords(site.viewer, "fmea")).toHaveLength(2);
  });

  it("may be empty", async ({ site }) => {
    expect(await pushWrites(site.editor, [])).toEqual([]);
  });
});

describe("a resend after a lost reply", () => {
  it("changes nothing and returns the current record", async ({ site }) => {
    const write = buildWrite();
    await pushWrite(site.editor, write);
    const current = await pushWrite(
      site.owner,
      buildEdit(write, { title: "Edited" }),
    );

    const result = await pushWrite(site.editor, write);

    expect(result).toEqual(current);
    expect((await pullChanges(site.owner)).records).toEqual([current?.record]);
  });

  it("is recognized within one batch", async ({ site }) => {
    const write = buildWrite();

    const results = await pushWrites(site.editor, [write, write]);

    expect(results[1]).toEqual(results[0]);
  });

  it("is acknowledged although its author has been demoted", async ({
    site,
  }) => {
    const write = buildWrite();
    await pushWrite(site.editor, write);
    await site.owner.client
      .patch(`/sites/${site.siteId}/members/${site.editor.memberId}`)
      .send({ role: "viewer" })
      .expect(200);

    const results = await pushWrites(site.editor, [write, buildWrite()]);

    expect(results.map(({ status }) => status)).toEqual([200, 403]);
  });
});

describe("limits", () => {
  it.for([
    { length: 20_000, expectedStatus: 200 },
    { length: 20_001, expectedStatus: 422 },
  ])(
    "a text of $length characters gets $expectedStatus",
    async ({ length, expectedStatus }, { site }) => {
      const result = await pushWrite(
        site.editor,
        buildWrite({ data: { title: "x".repeat(length), scope: "" } }),
      );

      expect(result?.status).toBe(expectedStatus);
    },
  );

  it("a record is measured in UTF-8 bytes", async ({ site }) => {
    const data = { lines: Array<string>(20).fill("漢".repeat(20_000)) };

    const result = await pushWrite(
      site.editor,
      buildWrite({ type: "memo", data }),
    );

    expect(result?.error).toEqual({
      code: "limit_exceeded",
      message: expect.stringContaining("1048576 bytes"),
    });
  });

  it.for([
    {
      name: "201 writes",
      writes: Array.from({ length: 201 }, () => buildWrite()),
    },
    {
      name: "over 8 MB",
      writes: [buildWrite({ data: { title: "x".repeat(8 * 1024 * 1024) } })],
    },
  ])("a batch of $name gets 413", async ({ writes }, { site }) => {
    const response = await site.editor.client
      .post(`/sites/${site.siteId}/changes`)
      .send({ writes });

    expectError(response, 413, "payload_too_large");
  });
});
