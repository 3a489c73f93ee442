import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";

import { countOpenRecords } from "./countOpenRecords";

function buildShiftLog(state: "running" | "closed"): NewRecord {
  const data = {
    start: "2026-01-12T06:00:00.000Z",
    end: "2026-01-12T14:00:00.000Z",
    plannedMin: 480,
    totalCount: 0,
    goodCount: 0,
    state,
  };
  return { type: "shift_log", parentId: "machine", data };
}

function seedShifts() {
  return seedLocalSite(createFakeServices(), [
    {
      type: "machine",
      id: "machine",
      data: { name: "Mill", idealCycleSec: 30 },
    },
    buildShiftLog("closed"),
    buildShiftLog("running"),
  ]);
}

it("counts the shifts that are not closed", async () => {
  const siteStore = await seedShifts();

  expect(await countOpenRecords(siteStore)).toMatchObject({ shift_log: 1 });
});

it("leaves out the shifts of a deleted machine", async () => {
  const siteStore = await seedShifts();

  await siteStore.writeRecords([{ kind: "delete", id: "machine" }]);

  expect(await countOpenRecords(siteStore)).toMatchObject({ shift_log: 0 });
});

it("loads no shift's tree", async () => {
  const siteStore = await seedShifts();
  const loadTrees = jest.spyOn(siteStore.records, "loadTrees");

  await countOpenRecords(siteStore);

  expect(loadTrees.mock.calls).toEqual([[["machine"]]]);
});
