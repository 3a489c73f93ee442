import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { buildAuditRecord } from "@/testing/auditRecords";
import { createFakeServices } from "@/testing/createFakeServices";
import { buildMachine, buildOpenAction } from "@/testing/homeRecords";
import { LOTO_PROCEDURE } from "@/testing/lotoRecords";
import { buildDoneSteps, getTestId } from "@/testing/problemSolvingBuilders";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord, RecordData } from "@/types/records";

import { loadDeadlines } from "./loadDeadlines";

const NOW = "2026-03-02T12:00:00.000Z";
const MACHINE_ID = getTestId(1);
const COLLEAGUE_ID = getTestId(2);

/** `buildRecords` receives the current member's id. Its records are written one second apart. */
async function listDeadlines(
  buildRecords: (memberId: string) => NewRecord[],
  role: "owner" | "viewer" = "owner",
) {
  const services = createFakeServices();
  services.clock.freezeTime(NOW);
  const siteStore = await seedLocalSite(services, [
    buildMachine(MACHINE_ID, "Mill 2"),
  ]);
  for (const record of buildRecords(siteStore.site.memberId)) {
    services.clock.advanceTime(1_000);
    await siteStore.writeRecords([
      {
        kind: "create",
        record: { id: services.hashing.createUuid(), ...record },
      },
    ]);
  }
  const deadlines = await loadDeadlines(
    { ...siteStore, site: { ...siteStore.site, role } },
    Date.parse(NOW),
  );
  return deadlines.map(({ kind, due }) => [kind, due]);
}

function buildComplaint(data: Partial<RecordData<"report_8d">>): NewRecord {
  return {
    type: "report_8d",
    data: { ...buildEightD({}), source: "customer", receivedAt: NOW, ...data },
  };
}

function buildSchedule(
  intervalDays: number | null,
  ownerId: string,
): NewRecord {
  return {
    type: "five_s_schedule",
    data: { area: "Line 2", intervalDays, ownerId },
  };
}

describe("loadDeadlines", () => {
  it("lists only my open actions that have a due date", async () => {
    const deadlines = await listDeadlines((ownerId) => [
      buildOpenAction(MACHINE_ID, { ownerId, due: "2026-03-04" }),
      buildOpenAction(MACHINE_ID, { ownerId }),
      buildOpenAction(MACHINE_ID, {
        ownerId,
        due: "2026-03-05",
        status: "done",
      }),
      buildOpenAction(MACHINE_ID, { ownerId: COLLEAGUE_ID, due: "2026-03-06" }),
    ]);

    expect(deadlines).toEqual([["action", "2026-03-04"]]);
  });

  it("lists the containment of my complaint, 24 hours after its receipt", async () => {
    const deadlines = await listDeadlines(() => [
      buildComplaint({}),
      buildComplaint({ ownerId: COLLEAGUE_ID }),
    ]);

    expect(deadlines).toEqual([["containment", "2026-03-03T12:00:00.000Z"]]);
  });

  it("lists my unfinished step of a colleague's 8D", async () => {
    const deadlines = await listDeadlines((ownerId) => [
      buildComplaint({
        ownerId: COLLEAGUE_ID,
        steps: {
          ...buildDoneSteps([]),
          D2: { text: "Leak", ownerId, due: "2026-03-03", done: true },
          D4: { text: "", ownerId, due: "2026-03-09", done: false },
          D5: { text: "", due: "2026-03-16", done: false },
        },
      }),
    ]);

    expect(deadlines).toEqual([["eight_d_step", "2026-03-09"]]);
  });

  it("counts an audit interval from the area's last finished audit", async () => {
    const deadlines = await listDeadlines((ownerId) => [
      buildSchedule(7, ownerId),
      buildAuditRecord("line 2", "2026-02-26", () => 4),
      buildAuditRecord("Line 2", "2026-03-01", () => null),
      buildAuditRecord("Line 20", "2026-03-02", () => 4),
    ]);

    expect(deadlines).toEqual([["audit", "2026-03-05"]]);
  });

  it("makes an area without a finished audit due at once", async () => {
    const deadlines = await listDeadlines((ownerId) => [
      buildSchedule(7, ownerId),
    ]);

    expect(deadlines).toEqual([["audit", "2026-03-02"]]);
  });

  it("follows the later of two schedules of one area", async () => {
    const deadlines = await listDeadlines((ownerId) => [
      buildSchedule(7, ownerId),
      buildSchedule(null, ownerId),
    ]);

    expect(deadlines).toEqual([]);
  });

  it("lists the yearly review of my lockout procedure", async () => {
    const deadlines = await listDeadlines(() => [LOTO_PROCEDURE]);

    expect(deadlines).toEqual([["loto_review", "2027-03-02"]]);
  });

  it("lists nothing for a viewer", async () => {
    expect(await listDeadlines(() => [LOTO_PROCEDURE], "viewer")).toEqual([]);
  });
});
