import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import {
  buildDeletion,
  buildEdit,
  buildSignatureWrite,
  buildWrite,
  pushWrite,
  pushWrites,
  type Write,
} from "../support/syncRequests";

const fmea = buildWrite();

describe("a signature", () => {
  it("may hold an image that is longer than a text field", async ({ site }) => {
    const imageUrl = `data:image/png;base64,${"A".repeat(2_000_000)}`;

    const result = await pushWrite(
      site.editor,
      buildSignatureWrite(fmea, site.editor.memberId, { imageUrl }),
    );

    expect(result?.status).toBe(200);
  });

  it("is refused in another member's name", async ({ site }) => {
    const result = await pushWrite(
      site.editor,
      buildSignatureWrite(fmea, site.owner.memberId),
    );

    expect(result).toMatchObject({
      status: 403,
      error: { code: "signer_mismatch" },
    });
  });

  it("is refused if the hash is not that of the signed content", async ({
    site,
  }) => {
    const write = buildSignatureWrite(fmea, site.editor.memberId, {
      signedContent: { title: "Other" },
    });

    const result = await pushWrite(site.editor, write);

    expect(result).toMatchObject({
      status: 422,
      error: { code: "hash_mismatch" },
    });
  });
});

describe.each([
  {
    type: "signature",
    buildRecord: (signerId: string) => buildSignatureWrite(fmea, signerId),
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

  it.beforeEach(async ({ site }) => {
    write = buildRecord(site.owner.memberId);
    await pushWrite(site.owner, write);
  });

  it("cannot be changed", async ({ site }) => {
    const result = await pushWrite(
      site.owner,
      buildEdit(write, { name: "Other" }),
    );

    expect(result?.error?.code).toBe("record_immutable");
  });

  it("cannot be deleted, even by an owner", async ({ site }) => {
    const response = await site.owner.client.delete(
      `/records/${write.type}/${write.id}`,
    );

    expectError(response, 422, "record_immutable");
  });

  it("accepts an identical write", async ({ site }) => {
    const result = await pushWrite(site.owner, {
      ...write,
      writeId: randomUUID(),
    });

    expect(result?.status).toBe(200);
  });
});

describe("a signed record", () => {
  it.for([
    { callerName: "owner", expectedStatus: 200 },
    { callerName: "editor", expectedStatus: 403 },
  ] as const)(
    "answers a deletion by its $callerName with $expectedStatus",
    async ({ callerName, expectedStatus }, { site }) => {
      await pushWrites(site.editor, [
        fmea,
        buildSignatureWrite(fmea, site.editor.memberId),
      ]);

      const result = await pushWrite(site[callerName], buildDeletion(fmea));

      expect(result?.status).toBe(expectedStatus);
    },
  );

  it("cannot be deleted by an editor through a parent in the same batch", async ({
    site,
  }) => {
    const child = buildWrite({ parentId: fmea.id });
    await pushWrite(
      site.editor,
      buildSignatureWrite(child, site.editor.memberId),
    );

    const results = await pushWrites(site.editor, [
      fmea,
      child,
      buildDeletion(fmea),
    ]);

    expect(results[2]?.error?.code).toBe("signed_record");
  });
});

describe("an approval", () => {
  let approval: Write;

  it.beforeEach(async ({ site }) => {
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
    await pushWrite(site.owner, approval);
  });

  describe.each(["signed", "sent_back"])("with status %s", (status) => {
    it("is accepted from its approver", async ({ site }) => {
      const result = await pushWrite(
        site.editor,
        buildEdit(approval, { status }),
      );

      expect(result?.record?.data?.status).toBe(status);
    });

    it("is refused from anyone else, even an owner", async ({ site }) => {
      const result = await pushWrite(
        site.owner,
        buildEdit(approval, { status }),
      );

      expect(result).toMatchObject({
        status: 403,
        error: { code: "not_approver" },
      });
    });

    it("cannot be created by anyone else", async ({ site }) => {
      const write = buildEdit(
        approval,
        { status },
        { id: randomUUID(), base: null },
      );

      expect((await pushWrite(site.owner, write))?.error?.code).toBe(
        "not_approver",
      );
    });
  });

  it("cannot get another approver", async ({ site }) => {
    const edit = buildEdit(approval, {
      approverId: site.owner.memberId,
      status: "signed",
    });

    expect((await pushWrite(site.owner, edit))?.error?.code).toBe(
      "immutable_field",
    );
  });
});
