import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildActionWrite,
  buildDeletion,
  buildEdit,
  buildWrite,
  EARLIER,
  LATER,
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

const fmea = buildWrite();
const action = buildActionWrite(fmea);

beforeEach(async () => {
  await pushWrites(site.editor, siteId, [fmea, action]);
});

function pullConflicts() {
  return pullRecords(site.viewer, siteId, "conflict");
}

describe("concurrent edits", () => {
  it("of different fields are both kept", async () => {
    await pushWrite(
      site.owner,
      siteId,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );

    const result = await pushWrite(
      site.editor,
      siteId,
      buildEdit(fmea, { scope: "Editor" }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { data: { title: "Owner", scope: "Editor" } },
    });
    expect(await pullConflicts()).toEqual([]);
  });

  it("of one field answer the earlier one with 409 and keep its value in a conflict", async () => {
    await pushWrite(
      site.owner,
      siteId,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );

    const response = await site.editor.client
      .put(`/records/fmea/${fmea.id}`)
      .send({ ...buildEdit(fmea, { title: "Editor" }), siteId });

    expect([response.status, response.body.record.data.title]).toEqual([
      409,
      "Owner",
    ]);
    expect(await pullConflicts()).toMatchObject([
      {
        parentId: fmea.id,
        data: {
          kind: "replaced_value",
          path: ["title"],
          replacedValue: "Editor",
          winningValue: "Owner",
          replacedMemberId: site.editor.memberId,
          winningMemberId: site.owner.memberId,
          resolvedAt: null,
        },
      },
    ]);
  });

  it("of one field answer the later one with 200 and keep the stored value in a conflict", async () => {
    await pushWrite(site.owner, siteId, buildEdit(fmea, { title: "Owner" }));

    const result = await pushWrite(
      site.editor,
      siteId,
      buildEdit(fmea, { title: "Editor" }, { updatedAt: LATER }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { data: { title: "Editor" } },
    });
    expect(await pullConflicts()).toMatchObject([
      {
        data: { replacedValue: "Owner", replacedMemberId: site.owner.memberId },
      },
    ]);
  });

  it("create one conflict when the losing write is resent", async () => {
    await pushWrite(
      site.owner,
      siteId,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );
    const edit = buildEdit(fmea, { title: "Editor" });
    await pushWrite(site.editor, siteId, edit);

    const result = await pushWrite(site.editor, siteId, edit);

    expect(result?.status).toBe(409);
    expect(await pullConflicts()).toHaveLength(1);
  });
});

describe("a clock that runs ahead", () => {
  const updatedAt = "2099-01-01T00:00:00Z";

  it("is clamped to the server's time", async () => {
    const result = await pushWrite(
      site.editor,
      siteId,
      buildWrite({ createdAt: updatedAt, updatedAt }),
    );

    const serverTime = server.clock.getTime().toISOString();
    expect(result?.record).toMatchObject({
      createdAt: serverTime,
      updatedAt: serverTime,
    });
  });

  it("does not win against a later edit", async () => {
    await pushWrite(
      site.editor,
      siteId,
      buildEdit(fmea, { title: "Skewed" }, { updatedAt }),
    );
    server.clock.advanceTime(1000);
    const edit = buildEdit(
      fmea,
      { title: "Correct" },
      { updatedAt: server.clock.getTime().toISOString() },
    );

    const result = await pushWrite(site.owner, siteId, edit);

    expect(result?.record?.data?.title).toBe("Correct");
  });
});

describe("a write without a base", () => {
  it("creates no conflict if it equals the stored content", async () => {
    const result = await pushWrite(
      site.owner,
      siteId,
      buildWrite({ id: fmea.id, updatedAt: LATER }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { updatedAt: EARLIER },
    });
    expect(await pullConflicts()).toEqual([]);
  });

  it("keeps the whole replaced record in a conflict", async () => {
    const data = { title: "Other", scope: "Other" };

    await pushWrite(
      site.owner,
      siteId,
      buildWrite({ id: fmea.id, data, updatedAt: LATER }),
    );

    expect(await pullConflicts()).toMatchObject([
      { data: { path: [], replacedValue: fmea.data, winningValue: data } },
    ]);
  });
});

describe("a deletion", () => {
  function buildExpectedConflict() {
    return {
      parentId: fmea.id,
      data: {
        kind: "deleted_after_edit",
        replacedMemberId: site.editor.memberId,
        winningMemberId: site.owner.memberId,
      },
    };
  }

  describe.each([
    { name: "the record", edit: buildEdit(fmea, { title: "Edited" }) },
    { name: "a child", edit: buildEdit(action, { text: "Edited" }) },
    { name: "a new grandchild", edit: buildActionWrite(action) },
  ])("that meets an edit of $name", ({ edit }) => {
    it("creates a conflict when the edit arrives first", async () => {
      const { cursor } = await pullChanges(site.owner, siteId);
      await pushWrite(site.editor, siteId, edit);

      await pushWrite(
        site.owner,
        siteId,
        buildDeletion(fmea, { seenCursor: cursor }),
      );

      expect(await pullConflicts()).toMatchObject([buildExpectedConflict()]);
    });

    it("creates a conflict and stores the edit when the deletion arrives first", async () => {
      await pushWrite(site.owner, siteId, buildDeletion(fmea));

      const result = await pushWrite(site.editor, siteId, edit);

      expect(result).toMatchObject({
        status: 409,
        record: { data: edit.data },
      });
      expect(await pullConflicts()).toMatchObject([buildExpectedConflict()]);
    });
  });

  it("creates no conflict for edits that its author had pulled", async () => {
    const { cursor } = await pullChanges(site.owner, siteId);

    await pushWrite(
      site.owner,
      siteId,
      buildDeletion(fmea, { seenCursor: cursor }),
    );

    expect(await pullConflicts()).toEqual([]);
  });

  it("creates one conflict for many edits by one member", async () => {
    await pushWrite(site.owner, siteId, buildDeletion(fmea));

    await pushWrites(site.editor, siteId, [
      buildActionWrite(fmea),
      buildActionWrite(fmea),
    ]);
    await pushWrite(site.editor, siteId, buildActionWrite(fmea));

    expect(await pullConflicts()).toHaveLength(1);
  });

  it("through DELETE is stamped with the server's time and keeps the data", async () => {
    const response = await site.editor.client.delete(
      `/records/fmea/${fmea.id}`,
    );

    expect(response.body.record).toMatchObject({
      deletedAt: server.clock.getTime().toISOString(),
      data: fmea.data,
    });
  });

  it("is undone by a write that clears deletedAt", async () => {
    const deletion = buildDeletion(fmea);
    await pushWrite(site.owner, siteId, deletion);

    const result = await pushWrite(
      site.editor,
      siteId,
      buildEdit(deletion, {}, { deletedAt: null }),
    );

    expect(result).toMatchObject({ status: 200, record: { deletedAt: null } });
  });
});
