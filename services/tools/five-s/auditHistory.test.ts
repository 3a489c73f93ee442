import { buildAuditRecord } from "@/testing/auditRecords";
import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";

import { listEarlierAudits, listLatestAudits } from "./auditHistory";

const AUDITS = [
  buildAuditRecord("Line 1", "2026-04-01", () => 4),
  buildAuditRecord("line 1 ", "2026-02-01", () => 3),
  buildAuditRecord("Line 1", "2026-01-01", () => 2),
  buildAuditRecord("Line 1", "2026-03-01", (index) => (index < 5 ? 5 : null)),
  buildAuditRecord("Line 1", "2026-05-01", () => 5),
  buildAuditRecord("Line 10", "2026-03-15", () => 1),
  buildAuditRecord("Line 1 stores", "2026-03-20", () => 1),
];

it("lists the finished earlier audits of one area, oldest first", async () => {
  const { records } = await seedLocalSite(createFakeServices(), AUDITS);
  const aprilAudits = await records.listRecords({
    type: "audit_5s",
    dataEquals: { date: "2026-04-01" },
  });

  const histories = await Promise.all(
    aprilAudits.map((audit) => listEarlierAudits(records, audit)),
  );

  expect(histories.flat().map(({ audit }) => audit.data.date)).toEqual([
    "2026-01-01",
    "2026-02-01",
  ]);
});

it("lists the latest audit of each area once", async () => {
  const { records } = await seedLocalSite(createFakeServices(), AUDITS);

  const latestAudits = await listLatestAudits(records);

  expect(latestAudits.map(({ data }) => [data.area, data.date])).toEqual([
    ["Line 1", "2026-05-01"],
    ["Line 1 stores", "2026-03-20"],
    ["Line 10", "2026-03-15"],
  ]);
});
