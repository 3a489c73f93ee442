import { randomUUID } from "node:crypto";

import { MS_PER_DAY } from "@taktwell/domain";
import { eq } from "drizzle-orm";
import { describe, expect } from "vitest";

import { requireRow } from "../../src/database/requireRow";
import { media } from "../../src/database/tables/media";
import { purgeTrash } from "../../src/records/purgeTrash";
import { it } from "../support/fixtures";
import {
  buildActionWrite,
  buildDeletion,
  buildEdit,
  buildWrite,
  pullChanges,
  pushWrite,
  pushWrites,
  uploadMedia,
} from "../support/syncRequests";

const fmea = buildWrite();
const action = buildActionWrite(fmea);
const grandchild = buildActionWrite(action);
const otherFmea = buildWrite();
const attachmentId = randomUUID();

it.beforeEach(async ({ site }) => {
  await pushWrites(site.editor, [
    fmea,
    action,
    grandchild,
    otherFmea,
    buildDeletion(fmea),
  ]);
  await uploadMedia(site.editor, {
    siteId: site.siteId,
    attachmentId,
    recordId: action.id,
  });
});

it("keeps a record that has been in the trash for less than 30 days", async ({
  server,
  site,
}) => {
  server.clock.advanceTime(30 * MS_PER_DAY - 1);

  await purgeTrash(server.dependencies);

  const { records } = await pullChanges(site.viewer);
  expect(records.filter(({ data }) => data !== null)).toHaveLength(4);
});

describe("after 30 days in the trash", () => {
  let cursor: string;
  let fileKey: string;

  it.beforeEach(async ({ server, site }) => {
    ({ cursor } = await pullChanges(site.viewer));
    ({ fileKey } = requireRow(
      await server.database
        .select()
        .from(media)
        .where(eq(media.siteId, site.siteId)),
    ));
    server.clock.advanceTime(30 * MS_PER_DAY);
    await purgeTrash(server.dependencies);
  });

  it("the record and its descendants are pulled as tombstones", async ({
    site,
  }) => {
    const { records } = await pullChanges(site.viewer, {
      since: cursor,
    });

    expect(records.map(({ id }) => id).sort()).toEqual(
      [fmea.id, action.id, grandchild.id].sort(),
    );
    expect(records).toMatchObject(
      Array(3).fill({ data: null, deletedAt: expect.any(String) }),
    );
  });

  it("the history is erased", async ({ site }) => {
    const response = await site.viewer.client
      .get(`/records/fmea/${fmea.id}/history`)
      .query({ siteId: site.siteId, includeDescendants: true });

    expect(response.body.entries).toEqual([]);
  });

  it("the media file is erased", async ({ server }) => {
    expect(await server.dependencies.mediaStore.openFile(fileKey)).toBeNull();
  });

  it("a write to it or below it gets 410", async ({ site }) => {
    const results = await pushWrites(site.editor, [
      buildEdit(fmea, { title: "Edited" }),
      buildActionWrite(fmea),
    ]);

    expect(results).toMatchObject(
      Array(2).fill({ status: 410, error: { code: "record_erased" } }),
    );
  });

  it("an upload for it gets 410", async ({ site }) => {
    const response = await uploadMedia(site.editor, {
      siteId: site.siteId,
      attachmentId,
      recordId: action.id,
    });

    expect(response.status).toBe(410);
  });

  it("the next write is pulled after the tombstones", async ({ site }) => {
    const page = await pullChanges(site.viewer);
    await pushWrite(site.editor, buildEdit(otherFmea, { title: "Edited" }));

    const { records } = await pullChanges(site.viewer, {
      since: page.cursor,
    });

    expect(records).toMatchObject([{ id: otherFmea.id }]);
  });
});
