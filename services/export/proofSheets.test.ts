import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";
import { createFakeServices } from "@/testing/createFakeServices";
import { buildProofRecords, REPORT_ID } from "@/testing/linkedRecords";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";
import { isTreeOfType } from "@/utils/recordTree";

import { createRecordExport } from "./createRecordExport";
import { createInterimExport } from "./eight-d/createInterimExport";
import type { Sheet } from "./excel/types";

async function openRecord(id: string, newRecords: NewRecord[]) {
  const { site, records } = await seedLocalSite(
    createFakeServices(),
    newRecords,
  );
  const [tree] = await records.loadTrees([id]);
  if (!tree) throw new Error(`newRecords has no root with id ${id}`);
  const context = {
    site,
    records,
    nowMs: 0,
    getMemberName: () => null,
    loadAttachments: async () => [],
  };
  return { tree, context };
}

async function exportSheet(
  sheetName: string,
  id: string,
  newRecords: NewRecord[],
): Promise<Sheet["rows"] | undefined> {
  const { tree, context } = await openRecord(id, newRecords);
  const sheets = await createRecordExport(tree).buildSheets(context);
  return sheets.find(({ name }) => name === sheetName)?.rows;
}

describe("the workbook of an 8D with 20 subgroups before its fix and 25 after", () => {
  const records = buildProofRecords(25);

  it("gives the verdict and the clean count", async () => {
    expect(await exportSheet("Proof", REPORT_ID, records)).toEqual(
      expect.arrayContaining([
        ["Verdict", "Proved"],
        ["Clean points", 25],
      ]),
    );
  });

  it("compares both sides in numbers", async () => {
    // (13 − 10) / (3 × 2 / 2.326)
    const expectedCpk = expect.closeTo(1.163, 3);

    expect(await exportSheet("Before and after", REPORT_ID, records)).toEqual(
      expect.arrayContaining([
        ["Points", 20, 25],
        ["Cpk", expectedCpk, expectedCpk],
      ]),
    );
  });

  it("lists each subgroup with its side of the fix", async () => {
    const rows = await exportSheet("Proof points", REPORT_ID, records);

    expect(rows?.map(([side]) => side)).toEqual([
      ...Array(20).fill("Before"),
      ...Array(25).fill("After"),
    ]);
  });

  it("leaves the proof out of the interim report", async () => {
    const { tree, context } = await openRecord(REPORT_ID, records);
    if (!isTreeOfType(tree, "report_8d"))
      throw new Error(`root must be a report_8d, received ${tree.root.type}`);

    const sheets = await createInterimExport(tree).buildSheets(context);

    expect(sheets.map(({ name }) => name)).not.toContain("Proof");
  });
});

it("gives a Kaizen's loss per shift since its change", async () => {
  const [kaizenId, machineId, shiftId] = [
    getTestId(1),
    getTestId(2),
    getTestId(3),
  ];
  const start = "2026-01-12T06:00:00.000Z";
  const loss = {
    machineId,
    reason: "setup" as const,
    beforeShiftCount: 4,
    changedAt: start,
  };

  const rows = await exportSheet("From the shift logs", kaizenId, [
    {
      type: "kaizen",
      id: kaizenId,
      data: buildKaizen({ title: "Changeover", loss }),
    },
    {
      type: "machine",
      id: machineId,
      data: { name: "Mill 2", idealCycleSec: 30 },
    },
    {
      type: "shift_log",
      id: shiftId,
      parentId: machineId,
      data: {
        start,
        end: "2026-01-12T14:00:00.000Z",
        plannedMin: 480,
        totalCount: 0,
        goodCount: 0,
        state: "closed",
      },
    },
    {
      type: "downtime",
      parentId: shiftId,
      data: {
        start,
        end: "2026-01-12T06:30:00.000Z",
        reason: "setup",
        note: "",
      },
    },
  ]);

  expect(rows).toContainEqual(["Loss since (min/shift)", 30]);
});
