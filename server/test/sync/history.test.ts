import { describe, expect } from "vitest";

import { historyResponseSchema } from "../../src/records/syncSchemas";
import type { TestSite } from "../support/builders";
import { it } from "../support/fixtures";
import {
  buildActionWrite,
  buildDeletion,
  buildEdit,
  buildWrite,
  LATER,
  pushWrite,
  pushWrites,
} from "../support/syncRequests";

const fmea = buildWrite();

async function getHistory(site: TestSite, query: object = {}) {
  const response = await site.viewer.client
    .get(`/records/fmea/${fmea.id}/history`)
    .query({ siteId: site.siteId, ...query })
    .expect(200);
  return historyResponseSchema.parse(response.body);
}

describe("the history", () => {
  it.beforeEach(async ({ site }) => {
    await pushWrite(site.owner, fmea);
  });

  it("lists who changed what and when, newest first", async ({ site }) => {
    await pushWrite(
      site.editor,
      buildEdit(fmea, { title: "Edited" }, { updatedAt: LATER }),
    );

    expect((await getHistory(site)).entries).toMatchObject([
      {
        kind: "edited",
        memberId: site.editor.memberId,
        updatedAt: LATER,
        changes: [
          { path: ["title"], oldValue: "Press line", newValue: "Edited" },
        ],
      },
      { kind: "created", memberId: site.owner.memberId },
    ]);
  });

  it("lists a deletion and a restoration, but no write that changed nothing", async ({
    site,
  }) => {
    const deletion = buildDeletion(fmea);
    await pushWrites(site.editor, [
      buildEdit(fmea, {}),
      deletion,
      buildEdit(deletion, {}, { deletedAt: null }),
    ]);

    const { entries } = await getHistory(site);

    expect(entries.map(({ kind }) => kind)).toEqual([
      "restored",
      "deleted",
      "created",
    ]);
  });

  it("includes descendants on request", async ({ site }) => {
    await pushWrite(site.editor, buildActionWrite(fmea));

    const { entries } = await getHistory(site, { includeDescendants: true });

    expect(entries.map(({ recordType }) => recordType)).toEqual([
      "action",
      "fmea",
    ]);
  });

  it("leaves out descendants by default", async ({ site }) => {
    await pushWrite(site.editor, buildActionWrite(fmea));

    expect((await getHistory(site)).entries).toHaveLength(1);
  });

  it("is paged", async ({ site }) => {
    const edits = Array.from({ length: 50 }, (_, index) =>
      buildEdit(fmea, { [`field${index}`]: index }),
    );
    await pushWrites(site.editor, edits);

    const firstPage = await getHistory(site);
    const secondPage = await getHistory(site, { cursor: firstPage.nextCursor });

    expect(firstPage.entries).toHaveLength(50);
    expect(secondPage).toMatchObject({
      entries: [{ kind: "created" }],
      nextCursor: null,
    });
  });
});
