import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { buildSite, type TestSite } from "../support/builders";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildDeletion,
  buildEdit,
  buildSignatureWrite,
  buildWrite,
  pushWrite,
  pushWrites,
  type Write,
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

describe("a signature", () => {
  it("may hold an image that is longer than a text field", async () => {
    const imageUrl = `data:image/png;base64,${"A".repeat(2_000_000)}`;

    const result = await pushWrite(
      site.editor,
      siteId,
      buildSignatureWrite(fmea, site.editor.memberId, { imageUrl }),
    );

    expect(result?.status).toBe(200);
  });

  it("is refused in another member's name", async () => {
    const result = await pushWrite(
      site.editor,
      siteId,
      buildSignatureWrite(fmea, site.owner.memberId),
    );

    expect(result).toMatchObject({
      status: 403,
      error: { code: "signer_mismatch" },
    });
  });

  it("is refused if the hash is not that of the signed content", async () => {
    const write = buildSignatureWrite(fmea, site.editor.memberId, {
      signedContent: { title: "Other" },
    });

    const result = await pushWrite(site.editor, siteId, write);

    expect(result).toMatchObject({
      status: 422,
      error: { code: "hash_mismatch" },
    });
  });
});

describe.each([
  {
    type: "signature",
    buildRecord: () => buildSignatureWrite(fmea, site.owner.memberId),
  },
  {
    type: "signature_void",
    buildRecord: () =>
      buildWrite({
        type: "signature_void",
        parentId: fmea.id,
        data: { signatureId: randomUUID() },
      }),
  },
])("a stored $type", ({ buildRecord }) => {
  let write: Write;

  beforeEach(async () => {
    write = buildRecord();
    await pushWrite(site.owner, siteId, write);
  });

  it("cannot be changed", async () => {
    const result = await pushWrite(
      site.owner,
      siteId,
      buildEdit(write, { name: "Other" }),
    );

    expect(result?.error?.code).toBe("record_immutable");
  });

  it("cannot be deleted, even by an owner", async () => {
    const response = await site.owner.client.delete(
      `/records/${write.type}/${write.id}`,
    );

    expect([response.status, response.body.code]).toEqual([
      422,
      "record_immutable",
    ]);
  });

  it("accepts an identical write", async () => {
    const result = await pushWrite(site.owner, siteId, {
      ...write,
      writeId: randomUUID(),
    });

    expect(result?.status).toBe(200);
  });
});

describe("a signed record", () => {
  it.each([
    { callerName: "owner", expectedStatus: 200 },
    { callerName: "editor", expectedStatus: 403 },
  ] as const)(
    "answers a deletion by its $callerName with $expectedStatus",
    async ({ callerName, expectedStatus }) => {
      await pushWrites(site.editor, siteId, [
        fmea,
        buildSignatureWrite(fmea, site.editor.memberId),
      ]);

      const result = await pushWrite(
        site[callerName],
        siteId,
        buildDeletion(fmea),
      );

      expect(result?.status).toBe(expectedStatus);
    },
  );

  it("cannot be deleted by an editor through a parent in the same batch", async () => {
    const child = buildWrite({ parentId: fmea.id });
    await pushWrite(
      site.editor,
      siteId,
      buildSignatureWrite(child, site.editor.memberId),
    );

    const results = await pushWrites(site.editor, siteId, [
      fmea,
      child,
      buildDeletion(fmea),
    ]);

    expect(results[2]?.error?.code).toBe("signed_record");
  });
});

describe("an approval", () => {
  let approval: Write;

  beforeEach(async () => {
    approval = buildWrite({
      type: "approval",
      parentId: fmea.id,
      data: {
        approverId: site.editor.memberId,
        signedSections: null,
        message: "",
        status: "pending",
      },
    });
    await pushWrite(site.owner, siteId, approval);
  });

  describe.each(["signed", "sent_back"])("with status %s", (status) => {
    it("is accepted from its approver", async () => {
      const result = await pushWrite(
        site.editor,
        siteId,
        buildEdit(approval, { status }),
      );

      expect(result?.record?.data?.status).toBe(status);
    });

    it("is refused from anyone else, even an owner", async () => {
      const result = await pushWrite(
        site.owner,
        siteId,
        buildEdit(approval, { status }),
      );

      expect(result).toMatchObject({
        status: 403,
        error: { code: "not_approver" },
      });
    });

    it("cannot be created by anyone else", async () => {
      const write = buildEdit(
        approval,
        { status },
        { id: randomUUID(), base: null },
      );

      expect((await pushWrite(site.owner, siteId, write))?.error?.code).toBe(
        "not_approver",
      );
    });
  });

  it("cannot get another approver", async () => {
    const edit = buildEdit(approval, {
      approverId: site.owner.memberId,
      status: "signed",
    });

    expect((await pushWrite(site.owner, siteId, edit))?.error?.code).toBe(
      "immutable_field",
    );
  });
});
