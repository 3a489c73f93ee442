import {
  ASSISTANT_KINDS,
  ASSISTANT_RECORD_TYPES,
  type JsonObject,
} from "@taktwell/domain";
import { eq } from "drizzle-orm";
import { expect } from "vitest";

import { sites } from "../../src/database/tables/sites";
import {
  buildFmeaWrites,
  buildOverdueProcedureWrite,
  requestReply,
} from "../support/assistantRequests";
import { it } from "../support/fixtures";
import {
  buildActionWrite,
  buildDeletion,
  buildWrite,
  storeWrites,
  type Write,
} from "../support/syncRequests";

const range = { from: "2026-02-01", to: "2026-03-02" };

function buildRecord(type: string, data: JsonObject, parent?: Write): Write {
  return buildWrite({ type, data, parentId: parent?.id ?? null });
}

/** 80 minutes of setup in 400 planned, and an OEE of 80%. */
function buildShiftWrites(): [Write, Write, Write] {
  const machine = buildRecord("machine", {
    name: "Press 3",
    idealCycleSec: 60,
  });
  const start = "2026-03-01T20:00:00Z";
  const shift = buildRecord(
    "shift_log",
    {
      start,
      end: "2026-03-02T04:00:00Z",
      plannedMin: 400,
      totalCount: 320,
      goodCount: 320,
      state: "closed",
    },
    machine,
  );
  const stop = buildRecord(
    "downtime",
    { start, end: "2026-03-01T21:20:00Z", reason: "setup", note: "" },
    shift,
  );
  return [machine, shift, stop];
}

it.for(ASSISTANT_RECORD_TYPES)(
  "says that a site has no %s records, for every kind",
  async (recordType, { site }) => {
    for (const kind of ASSISTANT_KINDS) {
      expect(
        (await requestReply(site, { kind, recordType, range })).reply,
      ).toBe("There are no records in this period.");
    }
  },
);

it("counts the actions of an FMEA's rows", async ({ site }) => {
  const [fmea, row] = buildFmeaWrites();
  await storeWrites(site.owner, [fmea, row, buildActionWrite(row)]);

  expect((await requestReply(site, { recordId: fmea.id })).reply).toContain(
    "1 open action",
  );
});

it("leaves out a record that was created after the range", async ({ site }) => {
  await storeWrites(site.owner, buildFmeaWrites());

  expect(
    (await requestReply(site, { range: { ...range, to: "2026-03-01" } }))
      .findings,
  ).toEqual([]);
});

it("finds the largest loss of one shift", async ({ site }) => {
  const writes = buildShiftWrites();
  await storeWrites(site.owner, writes);

  const { reply } = await requestReply(site, {
    kind: "suggestions",
    recordType: "shift_log",
    recordId: writes[1].id,
  });

  expect(reply).toContain(
    "setup: 80 min in 1 shift. Halving it would add 10 points to an OEE of 80%",
  );
});

it.for<[string, number]>([
  ["Europe/London", 0],
  ["Asia/Calcutta", 1],
])(
  "dates a shift in the site's zone, %s",
  async ([timezone, expectedCount], { server, site }) => {
    await server.database
      .update(sites)
      .set({ timezone })
      .where(eq(sites.id, site.siteId));
    await storeWrites(site.owner, buildShiftWrites());

    const { findings } = await requestReply(site, {
      kind: "suggestions",
      recordType: "shift_log",
      range: { from: "2026-03-02", to: "2026-03-02" },
    });

    expect(findings).toHaveLength(expectedCount);
  },
);

it("leaves out the shifts of a machine in the trash", async ({ site }) => {
  const writes = buildShiftWrites();
  await storeWrites(site.owner, [...writes, buildDeletion(writes[0])]);

  const { findings } = await requestReply(site, {
    kind: "suggestions",
    recordType: "shift_log",
    range,
  });

  expect(findings).toEqual([]);
});

it("judges a range's subgroups by the baseline before the range", async ({
  site,
}) => {
  const characteristic = buildRecord("characteristic", {
    name: "Bore",
    unit: "mm",
    subgroupSize: 2,
  });
  const subgroups = Array.from({ length: 28 }, (_, index) =>
    buildRecord(
      "subgroup",
      {
        takenAt: new Date(Date.UTC(2026, 0, 12 + index)).toISOString(),
        values: index < 20 ? [9, 11] : [10, 12],
      },
      characteristic,
    ),
  );
  await storeWrites(site.owner, [characteristic, ...subgroups]);

  const { findings } = await requestReply(site, {
    kind: "trend",
    recordType: "characteristic",
    range,
  });

  expect(findings).toMatchObject([
    {
      text: expect.stringContaining("11 mm against a centre of 10 mm"),
      partId: subgroups.at(-1)?.id,
    },
  ]);
});

it("follows an area's audits by their dates", async ({ site }) => {
  const audits = [
    ["2026-02-20", 2],
    ["2026-01-10", 4],
    ["2026-02-10", 3],
  ].map(([date, score]) =>
    buildRecord("audit_5s", {
      area: "Line 1",
      date,
      scores: [{ id: "floor", category: "shine", question: "", score }],
    }),
  );
  await storeWrites(site.owner, audits);

  const { findings } = await requestReply(site, {
    kind: "trend",
    recordType: "audit_5s",
    range,
  });

  expect(findings[0]).toMatchObject({
    text: expect.stringContaining("4 → 3 → 2"),
    record: { id: audits[0]?.id },
  });
});

it("reports an overdue LOTO review although nothing changed in the range", async ({
  site,
}) => {
  await storeWrites(site.owner, [buildOverdueProcedureWrite()]);

  expect(
    (await requestReply(site, { recordType: "loto_run", range })).reply,
  ).toContain("10 days overdue");
});
