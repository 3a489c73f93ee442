import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { historyResponseSchema } from "../../src/records/syncSchemas";
import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildActionWrite,
  buildDeletion,
  buildEdit,
  buildWrite,
  LATER,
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

async function getHistory(query: object = {}) {
  const response = await site.viewer.client
    .get(`/records/fmea/${fmea.id}/history`)
    .query({ siteId, ...query })
    .expect(200);
  return historyResponseSchema.parse(response.body);
}

describe("the history", () => {
  beforeEach(async () => {
    await pushWrite(site.owner, siteId, fmea);
  });

  it("lists who changed what and when, newest first", async () => {
    await pushWrite(
      site.editor,
      siteId,
      buildEdit(fmea, { title: "Edited" }, { updatedAt: LATER }),
    );

    expect((await getHistory()).entries).toMatchObject([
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

  it("lists a deletion and a restoration, but no write that changed nothing", async () => {
    const deletion = buildDeletion(fmea);
    await pushWrites(site.editor, siteId, [
      buildEdit(fmea, {}),
      deletion,
      buildEdit(deletion, {}, { deletedAt: null }),
    ]);

    const { entries } = await getHistory();

    expect(entries.map(({ kind }) => kind)).toEqual([
      "restored",
      "deleted",
      "created",
    ]);
  });

  it("includes descendants on request", async () => {
    await pushWrite(site.editor, siteId, buildActionWrite(fmea));

    const { entries } = await getHistory({ includeDescendants: true });

    expect(entries.map(({ recordType }) => recordType)).toEqual([
      "action",
      "fmea",
    ]);
    expect((await getHistory()).entries).toHaveLength(1);
  });

  it("is paged", async () => {
    const edits = Array.from({ length: 50 }, (_, index) =>
      buildEdit(fmea, { [`field${index}`]: index }),
    );
    await pushWrites(site.editor, siteId, edits);

    const firstPage = await getHistory();
    const secondPage = await getHistory({ cursor: firstPage.nextCursor });

    expect(firstPage.entries).toHaveLength(50);
    expect(secondPage).toMatchObject({
      entries: [{ kind: "created" }],
      nextCursor: null,
    });
  });
});
