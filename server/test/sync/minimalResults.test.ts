import { describe, expect } from "vitest";

import { pushResponseSchema } from "../../src/records/syncSchemas";
import type { TestMember } from "../support/builders";
import { it } from "../support/fixtures";
import {
  buildEdit,
  buildWrite,
  storeWrites,
  type Write,
} from "../support/syncRequests";

async function pushMinimal({ client, siteId }: TestMember, write: Write) {
  const response = await client
    .post(`/sites/${siteId}/changes`)
    .set("Prefer", "return=minimal")
    .send({ writes: [write] })
    .expect(200);
  const { results, memberId } = pushResponseSchema.parse(response.body);
  return { result: results[0], memberId };
}

describe("with Prefer: return=minimal, the result", () => {
  it("has only the version of a record that is stored as sent", async ({
    site,
  }) => {
    const response = await pushMinimal(site.editor, buildWrite());

    expect(response).toEqual({
      result: { status: 200, version: 2 },
      memberId: site.editor.memberId,
    });
  });

  it("has the record when its text was sanitized", async ({ site }) => {
    const write = buildWrite({ data: { title: "Press\u0000", scope: "" } });

    const { result } = await pushMinimal(site.editor, write);

    expect(result?.record?.data?.title).toBe("Press");
  });

  it("has the record when its time was clamped", async ({ site }) => {
    const write = buildWrite({ updatedAt: "2999-01-01T00:00:00.000Z" });

    const { result } = await pushMinimal(site.editor, write);

    expect(result?.record?.updatedAt).toMatch(/^2026/);
  });

  it("has the record when a colleague created it", async ({ site }) => {
    const write = buildWrite();
    await storeWrites(site.owner, [write]);

    const edit = buildEdit(write, { title: "Press 3" });
    const { result } = await pushMinimal(site.editor, edit);

    expect(result?.record?.createdBy).toBe(site.owner.memberId);
  });

  it("has the record when the write was merged", async ({ site }) => {
    const write = buildWrite();
    await storeWrites(site.editor, [write]);
    await storeWrites(site.owner, [buildEdit(write, { scope: "Coining" })]);

    const edit = buildEdit(write, { title: "Press 3" });
    const { result } = await pushMinimal(site.editor, edit);

    expect(result?.record?.data).toEqual({
      title: "Press 3",
      scope: "Coining",
    });
  });
});
