import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";

function buildShiftLog(id: string, parentId: string): NewRecord {
  const data = {
    start: "2026-01-12T06:00:00.000Z",
    end: "2026-01-12T14:00:00.000Z",
    plannedMin: 480,
    product: "Housing 42",
    totalCount: 480,
    goodCount: 480,
    state: "closed" as const,
  };
  return { type: "shift_log", id, parentId, data };
}

async function seedShifts() {
  const { records, summaries, writeRecords } = await seedLocalSite(
    createFakeServices(),
    [
      {
        type: "machine",
        id: "mill",
        data: { name: "Mill", idealCycleSec: 30 },
      },
      { type: "machine", id: "saw", data: { name: "Saw", idealCycleSec: 30 } },
      buildShiftLog("mill-shift", "mill"),
      buildShiftLog("saw-shift", "saw"),
    ],
  );
  const searchShifts = (searchText: string) =>
    summaries.listSummaries({ types: ["shift_log"], searchText });
  const updateMill = (editedData: { name?: string; idealCycleSec?: number }) =>
    writeRecords([{ kind: "update", id: "mill", seenData: {}, editedData }]);
  await searchShifts("");
  return { records, summaries, searchShifts, updateMill };
}

it("finds a shift by words from its machine's name and its product", async () => {
  const { searchShifts } = await seedShifts();

  expect(await searchShifts("mill housing")).toMatchObject([
    { id: "mill-shift", title: "Mill · Housing 42" },
  ]);
});

it("finds and titles a shift by its machine's new name", async () => {
  const { searchShifts, updateMill } = await seedShifts();

  await updateMill({ name: "Lathe" });

  expect(await searchShifts("lathe")).toMatchObject([
    { title: "Lathe · Housing 42" },
  ]);
});

it("does not find a shift by its machine's old name", async () => {
  const { searchShifts, updateMill } = await seedShifts();

  await updateMill({ name: "Lathe" });

  expect(await searchShifts("mill")).toEqual([]);
});

it("uses the machine's current cycle time for a shift without its own", async () => {
  const { searchShifts, updateMill } = await seedShifts();

  await updateMill({ idealCycleSec: 45 });

  expect(await searchShifts("mill")).toMatchObject([
    { detail: { result: { oee: 0.75 } } },
  ]);
});

it("recalculates no shift after a change to its machine", async () => {
  const { records, summaries, updateMill } = await seedShifts();
  await updateMill({ name: "Lathe" });
  const loadTrees = jest.spyOn(records, "loadTrees");

  await summaries.countSummaries({ types: ["shift_log"] });

  expect(loadTrees).not.toHaveBeenCalled();
});
