import { readFile } from "node:fs/promises";

import { sumValues } from "@taktwell/domain";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import type { RootType } from "@/config/tools";
import { buildRecordTree } from "@/dev/demo/buildRecordTree";
import { getToolDefinition } from "@/services/tools";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import {
  RECORD_TYPE_COUNT,
  SITE_ID,
  VALID_SIGNATURE_COUNTS,
} from "@/testing/fixtures/version-1/expectedContent";
import type { SiteRecord } from "@/types/records";
import { isTreeOfType } from "@/utils/recordTree";

import { startTestServer, type TestServer } from "./support/startTestServer";
import {
  buildWrite,
  type SiteCaller,
  pullChanges,
  pushWrite,
} from "./support/syncRequests";
import { findSchemaViolation } from "../src/records/findSchemaViolation";

const OWNER_LOGIN = {
  email: "owner@taktwell.test",
  password: "version one password",
};

let server: TestServer;
let owner: SiteCaller;
let records: SiteRecord[];

function countValidSignatures(type: RootType, rootId: string): number {
  const tree = buildRecordTree(records, rootId);
  if (!isTreeOfType(tree, type))
    throw new Error(`record ${rootId} must be of type ${type}`);
  const definition = getToolDefinition(type);
  const linkedTrees = (definition.getLinkedIds?.(tree.root) ?? []).flatMap(
    (id) => (id ? buildRecordTree(records, id) : []),
  );
  return getSignatureStatus({ ...tree, linkedTrees }, definition)
    .validSignatures.length;
}

beforeAll(async () => {
  server = await startTestServer(
    {},
    await readFile("test/fixtures/version-1.sql", "utf8"),
  );
  const login = await server.anonymous
    .post("/auth/login")
    .send(OWNER_LOGIN)
    .expect(200);
  owner = { client: server.createClient(login.body.token), siteId: SITE_ID };
  records = (await owner.client.get(`/sites/${SITE_ID}/changes`).expect(200))
    .body.records;
});

afterAll(() => server.stop());

describe("a server database from version 1", () => {
  it("keeps the owner's site and role", async () => {
    const { body } = await owner.client.get("/sites").expect(200);

    expect(body.sites).toMatchObject([
      { id: SITE_ID, name: "Riverside plant", role: "owner" },
    ]);
  });

  it("keeps a record of every type", () => {
    expect(new Set(records.map(({ type }) => type)).size).toBe(
      RECORD_TYPE_COUNT,
    );
  });

  it("holds only records that pass their schema", () => {
    const violations = records.flatMap(
      ({ type, data }) => findSchemaViolation(type, data) ?? [],
    );

    expect(violations).toEqual([]);
  });

  it.each(VALID_SIGNATURE_COUNTS)(
    "keeps the signatures of a %s valid",
    (type, expectedCount) => {
      const counts = records
        .filter((record) => record.type === type)
        .map(({ id }) => countValidSignatures(type, id));

      expect(sumValues(counts)).toBe(expectedCount);
    },
  );

  it("continues the change feed with a new write", async () => {
    const { cursor } = await pullChanges(owner);
    const write = buildWrite();

    await pushWrite(owner, write);

    expect((await pullChanges(owner, { since: cursor })).records).toMatchObject(
      [{ id: write.id }],
    );
  });
});
