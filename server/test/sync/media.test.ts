import { randomUUID } from "node:crypto";
import { readdir, rm } from "node:fs/promises";
import path from "node:path";

import { MAX_MEDIA_BYTES } from "@taktwell/domain";
import { describe, expect } from "vitest";

import { buildSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import type { TestServer } from "../support/startTestServer";
import { PNG_BYTES, uploadMedia } from "../support/syncRequests";

let fields: { siteId: string; attachmentId: string };
let url: string;

async function listFiles(server: TestServer) {
  const entries = await readdir(server.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

async function deleteFiles(server: TestServer) {
  for (const filePath of await listFiles(server)) await rm(filePath);
}

it.beforeEach(async ({ server, site }) => {
  fields = { siteId: site.siteId, attachmentId: randomUUID() };
  url = `/media/${fields.attachmentId}`;
  await deleteFiles(server);
});

describe("an upload", () => {
  it.for([
    { mimeType: "image/png", bytes: PNG_BYTES },
    {
      mimeType: "image/jpeg",
      bytes: Buffer.from("ffd8ffe000104a46494600", "hex"),
    },
    { mimeType: "application/pdf", bytes: Buffer.from("%PDF-1.7\n%%EOF") },
  ])(
    "is served as $mimeType by its content",
    async ({ mimeType, bytes }, { site }) => {
      const { body } = await uploadMedia(site.editor, fields, bytes);

      const response = await site.viewer.client
        .get(body.url)
        .responseType("blob");

      expect(body).toEqual({ url });
      expect([response.type, response.body]).toEqual([mimeType, bytes]);
    },
  );

  it.for([
    { name: "HTML", bytes: Buffer.from("<script>alert(1)</script>") },
    { name: "a GIF", bytes: Buffer.from("GIF89a") },
    { name: "an empty file", bytes: Buffer.alloc(0) },
  ])(
    "of $name gets 415 although it is declared as a JPEG",
    async ({ bytes }, { site }) => {
      const response = await uploadMedia(site.editor, fields, bytes);

      expectError(response, 415, "unsupported_media_type");
    },
  );

  it.for([
    { byteCount: MAX_MEDIA_BYTES, expectedStatus: 200 },
    { byteCount: MAX_MEDIA_BYTES + 1, expectedStatus: 413 },
  ])(
    "of $byteCount bytes gets $expectedStatus",
    async ({ byteCount, expectedStatus }, { site }) => {
      const response = await uploadMedia(
        site.editor,
        fields,
        Buffer.concat([PNG_BYTES], byteCount),
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("is stored once when it is repeated", async ({ server, site }) => {
    const responses = await Promise.all([
      uploadMedia(site.editor, fields),
      uploadMedia(site.editor, fields),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listFiles(server)).toHaveLength(1);
  });

  it("cannot replace an attachment's content", async ({ site }) => {
    await uploadMedia(site.editor, fields);

    const response = await uploadMedia(
      site.editor,
      fields,
      Buffer.from("%PDF-1.7"),
    );

    expect(response.body.code).toBe("record_immutable");
    expect((await site.viewer.client.get(url)).body).toEqual(PNG_BYTES);
  });

  it("gets 400 for an attachmentId that is a path", async ({ site }) => {
    const response = await uploadMedia(site.editor, {
      siteId: site.siteId,
      attachmentId: "../photo",
    });

    expect(response.status).toBe(400);
  });

  it("gets 400 without a file", async ({ site }) => {
    const response = await site.editor.client.post("/media").field(fields);

    expect(response.status).toBe(400);
  });
});

describe("a file that a restored backup lacks", () => {
  it.beforeEach(async ({ server, site }) => {
    await uploadMedia(site.editor, fields);
    await deleteFiles(server);
  });

  it("is reported missing by HEAD", async ({ site }) => {
    expect((await site.editor.client.head(url)).status).toBe(404);
  });

  it("can be uploaded again", async ({ site }) => {
    await uploadMedia(site.editor, fields);

    expect((await site.editor.client.head(url)).status).toBe(200);
  });
});

it("deletes the files of a deleted site, and no others", async ({
  server,
  site,
}) => {
  const otherSite = await buildSite(server);
  await uploadMedia(otherSite.owner, { ...fields, siteId: otherSite.siteId });
  await uploadMedia(site.editor, fields);

  await site.owner.client.delete(`/sites/${site.siteId}`).expect(204);

  expect(await listFiles(server)).toHaveLength(1);
  expect((await otherSite.owner.client.head(url)).status).toBe(200);
});
