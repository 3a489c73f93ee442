import { describe, expect } from "vitest";

import type { TestSite } from "../support/builders";
import { it } from "../support/fixtures";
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

const fmea = buildWrite();
const action = buildActionWrite(fmea);

it.beforeEach(async ({ site }) => {
  await pushWrites(site.editor, [fmea, action]);
});

function pullConflicts(site: TestSite) {
  return pullRecords(site.viewer, "conflict");
}

describe("concurrent edits", () => {
  it("of different fields are both kept", async ({ site }) => {
    await pushWrite(
      site.owner,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );

    const result = await pushWrite(
      site.editor,
      buildEdit(fmea, { scope: "Editor" }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { data: { title: "Owner", scope: "Editor" } },
    });
    expect(await pullConflicts(site)).toEqual([]);
  });

  it("of one field answer the earlier one with 409 and keep its value in a conflict", async ({
    site,
  }) => {
    await pushWrite(
      site.owner,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );

    const response = await site.editor.client
      .put(`/records/fmea/${fmea.id}`)
      .send({ ...buildEdit(fmea, { title: "Editor" }), siteId: site.siteId });

    expect([response.status, response.body.record.data.title]).toEqual([
      409,
      "Owner",
    ]);
    expect(await pullConflicts(site)).toMatchObject([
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

  it("of one field answer the later one with 200 and keep the stored value in a conflict", async ({
    site,
  }) => {
    await pushWrite(site.owner, buildEdit(fmea, { title: "Owner" }));

    const result = await pushWrite(
      site.editor,
      buildEdit(fmea, { title: "Editor" }, { updatedAt: LATER }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { data: { title: "Editor" } },
    });
    expect(await pullConflicts(site)).toMatchObject([
      {
        data: { replacedValue: "Owner", replacedMemberId: site.owner.memberId },
      },
    ]);
  });

  it("create one conflict when the losing write is resent", async ({
    site,
  }) => {
    await pushWrite(
      site.owner,
      buildEdit(fmea, { title: "Owner" }, { updatedAt: LATER }),
    );
    const edit = buildEdit(fmea, { title: "Editor" });
    await pushWrite(site.editor, edit);

    const result = await pushWrite(site.editor, edit);

    expect(result?.status).toBe(409);
    expect(await pullConflicts(site)).toHaveLength(1);
  });
});

describe("a clock that runs ahead", () => {
  const updatedAt = "2099-01-01T00:00:00Z";

  it("is clamped to the server's time", async ({ server, site }) => {
    const result = await pushWrite(
      site.editor,
      buildWrite({ createdAt: updatedAt, updatedAt }),
    );

    const serverTime = server.clock.getTime().toISOString();
    expect(result?.record).toMatchObject({
      createdAt: serverTime,
      updatedAt: serverTime,
    });
  });

  it("does not win against a later edit", async ({ server, site }) => {
    await pushWrite(
      site.editor,
      buildEdit(fmea, { title: "Skewed" }, { updatedAt }),
    );
    server.clock.advanceTime(1000);
    const edit = buildEdit(
      fmea,
      { title: "Correct" },
      { updatedAt: server.clock.getTime().toISOString() },
    );

    const result = await pushWrite(site.owner, edit);

    expect(result?.record?.data?.title).toBe("Correct");
  });
});

describe("a write without a base", () => {
  it("creates no conflict if it equals the stored content", async ({
    site,
  }) => {
    const result = await pushWrite(
      site.owner,
      buildWrite({ id: fmea.id, updatedAt: LATER }),
    );

    expect(result).toMatchObject({
      status: 200,
      record: { updatedAt: EARLIER },
    });
    expect(await pullConflicts(site)).toEqual([]);
  });

  it("keeps the whole replaced record in a conflict", async ({ site }) => {
    const data = { title: "Other", scope: "Other" };

    await pushWrite(
      site.owner,
      buildWrite({ id: fmea.id, data, updatedAt: LATER }),
    );

    expect(await pullConflicts(site)).toMatchObject([
      { data: { path: [], replacedValue: fmea.data, winningValue: data } },
    ]);
  });
});

describe("a deletion", () => {
  function buildExpectedConflict(site: TestSite) {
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
    it("creates a conflict when the edit arrives first", async ({ site }) => {
      const { cursor } = await pullChanges(site.owner);
      await pushWrite(site.editor, edit);

      await pushWrite(site.owner, buildDeletion(fmea, { seenCursor: cursor }));

      expect(await pullConflicts(site)).toMatchObject([
        buildExpectedConflict(site),
      ]);
    });

    it("creates a conflict and stores the edit when the deletion arrives first", async ({
      site,
    }) => {
      await pushWrite(site.owner, buildDeletion(fmea));

      const result = await pushWrite(site.editor, edit);

      expect(result).toMatchObject({
        status: 409,
        record: { data: edit.data },
      });
      expect(await pullConflicts(site)).toMatchObject([
        buildExpectedConflict(site),
      ]);
    });
  });

  it("creates no conflict for edits that its author had pulled", async ({
    site,
  }) => {
    const { cursor } = await pullChanges(site.owner);

    await pushWrite(site.owner, buildDeletion(fmea, { seenCursor: cursor }));

    expect(await pullConflicts(site)).toEqual([]);
  });

  it("creates one conflict for many edits by one member", async ({ site }) => {
    await pushWrite(site.owner, buildDeletion(fmea));

    await pushWrites(site.editor, [
      buildActionWrite(fmea),
      buildActionWrite(fmea),
    ]);
    await pushWrite(site.editor, buildActionWrite(fmea));

    expect(await pullConflicts(site)).toHaveLength(1);
  });

  it("through DELETE is stamped with the server's time and keeps the data", async ({
    server,
    site,
  }) => {
    const response = await site.editor.client.delete(
      `/records/fmea/${fmea.id}`,
    );

    expect(response.body.record).toMatchObject({
      deletedAt: server.clock.getTime().toISOString(),
      data: fmea.data,
    });
  });

  it("is undone by a write that clears deletedAt", async ({ site }) => {
    const deletion = buildDeletion(fmea);
    await pushWrite(site.owner, deletion);

    const result = await pushWrite(
      site.editor,
      buildEdit(deletion, {}, { deletedAt: null }),
    );

    expect(result).toMatchObject({ status: 200, record: { deletedAt: null } });
  });
});
