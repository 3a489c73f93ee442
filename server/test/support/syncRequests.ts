import { createHash, randomUUID } from "node:crypto";

import { toCanonicalJson, type JsonObject } from "@taktwell/domain";
import type { Agent } from "supertest";
import { expect } from "vitest";
import type { z } from "zod";

import {
  changesResponseSchema,
  pushResponseSchema,
  type writeSchema,
} from "../../src/records/syncSchemas";

export type Write = z.infer<typeof writeSchema>;

export interface Caller {
  client: Agent;
}

export interface SiteCaller extends Caller {
  siteId: string;
}

/** Both are before the start of the test clock, so neither is clamped. */
export const EARLIER = "2026-03-02T07:00:00.000Z";
export const LATER = "2026-03-02T07:30:00.000Z";

export const PNG_BYTES = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

export function buildWrite(overrides: Partial<Write> = {}): Write {
  return {
    type: "fmea",
    id: randomUUID(),
    parentId: null,
    writeId: randomUUID(),
    base: null,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    deletedAt: null,
    data: { title: "Press line", scope: "Stamping" },
    ...overrides,
  };
}

/** A write whose base is the content of `previous`. */
export function buildEdit(
  previous: Write,
  changes: JsonObject,
  overrides: Partial<Write> = {},
): Write {
  return {
    ...previous,
    writeId: randomUUID(),
    base: { data: previous.data, deletedAt: previous.deletedAt },
    data: { ...previous.data, ...changes },
    ...overrides,
  };
}

export function buildDeletion(
  previous: Write,
  overrides: Partial<Write> = {},
): Write {
  return buildEdit(
    previous,
    {},
    { deletedAt: LATER, updatedAt: LATER, ...overrides },
  );
}

export function buildActionWrite(parent: Write): Write {
  return buildWrite({
    type: "action",
    parentId: parent.id,
    data: { text: "Add a sensor", status: "open" },
  });
}

export function buildSignatureWrite(
  parent: Write,
  signerId: string,
  changes: JsonObject = {},
): Write {
  return buildWrite({
    type: "signature",
    parentId: parent.id,
    data: {
      signerId,
      name: "Dana Okafor",
      role: "Quality manager",
      signatureType: "approved",
      signedSections: null,
      revision: 1,
      imageUrl: `data:image/png;base64,${PNG_BYTES.toString("base64")}`,
      signedAt: EARLIER,
      recordHash: createHash("sha256")
        .update(toCanonicalJson(parent.data))
        .digest("hex"),
      signedContent: parent.data,
      ...changes,
    },
  });
}

export async function pushWrites(
  { client, siteId }: SiteCaller,
  writes: unknown[],
) {
  const response = await client
    .post(`/sites/${siteId}/changes`)
    .send({ writes })
    .expect(200);
  return pushResponseSchema.parse(response.body).results;
}

export async function pushWrite(caller: SiteCaller, write: Write) {
  const [result] = await pushWrites(caller, [write]);
  return result;
}

/** Pushes `writes` and expects that the server accepts each one. */
export async function storeWrites(caller: SiteCaller, writes: Write[]) {
  const results = await pushWrites(caller, writes);
  expect(results.filter(({ status }) => status !== 200)).toEqual([]);
}

export async function pullChanges(
  { client, siteId }: SiteCaller,
  query: { since?: string; timeoutSec?: number } = {},
) {
  const response = await client
    .get(`/sites/${siteId}/changes`)
    .query(query)
    .expect(200);
  return changesResponseSchema.parse(response.body);
}

export async function pullRecords(caller: SiteCaller, type: string) {
  const { records } = await pullChanges(caller);
  return records.filter((record) => record.type === type);
}

export function uploadMedia(
  { client }: Caller,
  fields: { siteId: string; attachmentId: string; recordId?: string },
  bytes: Buffer = PNG_BYTES,
) {
  return client
    .post("/media")
    .field({ recordType: "fmea", recordId: randomUUID(), ...fields })
    .attach("file", bytes, {
      filename: "photo.jpg",
      contentType: "image/jpeg",
    });
}
