import { readFileSync } from "node:fs";

import { MAX_BATCH_WRITE_COUNT, sumValues } from "@taktwell/domain";

import { findSchemaViolation } from "@/server/src/records/findSchemaViolation";
import { selectRecords } from "@/services/database/recordRows";
import { prepareBatch } from "@/services/sync/prepareBatch";
import { createFakeServices } from "@/testing/createFakeServices";
import device from "@/testing/fixtures/version-1/device.json";
import {
  RECORD_TYPE_COUNT,
  SITE_ID,
  VALID_SIGNATURE_COUNTS,
} from "@/testing/fixtures/version-1/expectedContent";
import { countSignatures } from "@/testing/signRecord";
import type { SiteRecord } from "@/types/records";
import { isRecordOfType } from "@/utils/recordTree";

import { createWorkspaces, type Workspaces } from "./createWorkspaces";
import type { SiteStore } from "./types";

const DUMP_PATH = require.resolve("@/testing/fixtures/version-1/account.sql");

let workspaces: Workspaces;
let siteStore: SiteStore;
let records: SiteRecord[];

async function restoreDevice() {
  const services = createFakeServices();
  const sql = await services.openDatabase(device.databaseFileName);
  await sql.execAsync(readFileSync(DUMP_PATH, "utf8"));
  for (const [key, value] of Object.entries(device.keyValues)) {
    await services.keyValueStore.setItem(key, value);
  }
  for (const [path, base64] of Object.entries(device.filesBase64)) {
    await services.fileStore.writeBytes(path, Buffer.from(base64, "base64"));
  }
  return services;
}

beforeAll(async () => {
  workspaces = createWorkspaces(await restoreDevice(), {
    onRecordsChanged() {},
    onSitesChanged() {},
  });
  await workspaces.openAccount({
    serverUrl: device.serverUrl,
    userId: device.userId,
    token: null,
  });
  const account = workspaces.getAccount();
  const [storedSite] = await account.listSites();
  if (!storedSite) throw new Error("the fixture's site was not read back");
  siteStore = account.openSite(storedSite.site);
  records = await account.database.read((sql) =>
    selectRecords(sql, "FROM records AS record", []),
  );
});

afterAll(() => workspaces.closeAccount());

describe("a phone database from version 1", () => {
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
    async (type, expectedCount) => {
      const roots = records.filter((record) => record.type === type);
      const counts = await Promise.all(
        roots.map(({ id }) => countSignatures(siteStore, id)),
      );

      expect(sumValues(counts.map(({ valid }) => valid))).toBe(expectedCount);
    },
  );

  it("lists an offline edit in the summaries", async () => {
    const summaries = await siteStore.summaries.listSummaries({
      types: ["machine"],
    });

    expect(summaries).toContainEqual(
      expect.objectContaining({ title: "Press 3 (renamed offline)" }),
    );
  });

  it("keeps the keys of the write queue", async () => {
    const { context } = await workspaces
      .getAccount()
      .engine.getSiteSync(SITE_ID);

    expect(context.queue.peekIds(Infinity)).toHaveLength(2);
  });

  it("prepares the queued writes in their order", async () => {
    const { context } = await workspaces
      .getAccount()
      .engine.getSiteSync(SITE_ID);

    expect(
      await prepareBatch(context, MAX_BATCH_WRITE_COUNT, new Set()),
    ).toMatchObject([
      {
        type: "machine",
        data: { name: "Press 3 (renamed offline)" },
        base: { data: { name: "Press 3 (400 t)" } },
      },
      { type: "attachment", base: null },
    ]);
  });

  it("finds the file of the photo that is not uploaded yet", async () => {
    const photo = records.find(
      ({ type, version }) => type === "attachment" && version === 0,
    );
    if (!photo || !isRecordOfType(photo, "attachment"))
      throw new Error("the unsent attachment was not read back");

    expect(await siteStore.media.getDataUri(photo)).toBe(
      `data:image/jpeg;base64,${Object.values(device.filesBase64)[0]}`,
    );
  });
});
