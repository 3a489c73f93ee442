import { randomUUID } from "node:crypto";

import { listIndices, MS_PER_DAY } from "@taktwell/domain";
import * as fc from "fast-check";

import { createRecordExport } from "@/services/export/createRecordExport";
import { writeWorkbook } from "@/services/export/excel/writeWorkbook";
import { createFakeServices } from "@/testing/createFakeServices";
import { listPlannedData, planFileImport } from "@/testing/importFile";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";

import type { ImportType } from "./importKinds";

const ROOT_ID = "00000000-0000-4000-8000-000000000001";
const OPTIONS = { seed: 20270110, numRuns: 25 };

const textArbitrary = fc.oneof(
  fc.constantFrom("", "=1+1", "007", "None", "1,5", "two\nlines"),
  fc.string({ unit: "grapheme", maxLength: 12 }).map((text) => text.trim()),
);
const ratingArbitrary = fc.option(fc.integer({ min: 1, max: 10 }));
const readingArbitrary = fc
  .integer({ min: -1e9, max: 1e9 })
  .map((value) => value / 1000);

function buildArray<Item>(item: fc.Arbitrary<Item>, length: number) {
  return fc.array(item, { minLength: length, maxLength: length });
}

async function exportAndImport(type: ImportType, newRecords: NewRecord[]) {
  const { site, records } = await seedLocalSite(
    createFakeServices(),
    newRecords,
  );
  const [tree] = await records.loadTrees([ROOT_ID]);
  if (!tree) throw new Error(`newRecords has no root with id ${ROOT_ID}`);
  const context = {
    site,
    records,
    nowMs: 0,
    getMemberName: () => null,
    loadAttachments: async () => [],
  };
  const sheets = await createRecordExport(tree).buildSheets(context);
  return planFileImport(
    type,
    Buffer.from(await writeWorkbook(sheets, site.timezone), "base64"),
  );
}

it("imports an exported FMEA unchanged", async () => {
  const rowArbitrary = fc.record({
    item: textArbitrary,
    failureMode: textArbitrary.filter(Boolean),
    effect: textArbitrary,
    severity: ratingArbitrary,
    cause: textArbitrary,
    occurrence: ratingArbitrary,
    control: textArbitrary,
    detection: ratingArbitrary,
    revisedSeverity: ratingArbitrary,
    revisedOccurrence: ratingArbitrary,
    revisedDetection: ratingArbitrary,
  });
  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { minLength: 1 }),
    async (rows) => {
      const expectedRows = rows.map((row, position) => ({ ...row, position }));

      const plan = await exportAndImport("fmea", [
        {
          type: "fmea",
          id: ROOT_ID,
          data: { title: "Gearbox", scope: "Line 1" },
        },
        ...expectedRows.map((data): NewRecord => ({
          type: "fmea_row",
          parentId: ROOT_ID,
          data,
        })),
      ]);

      expect(listPlannedData(plan, "fmea")).toEqual([
        { title: "Gearbox", scope: "Line 1" },
      ]);
      expect(listPlannedData(plan, "fmea_row")).toEqual(expectedRows);
    },
  );
  await fc.assert(property, OPTIONS);
});

it("imports an exported FMEA's actions with their dates and status", async () => {
  const rowId = randomUUID();
  const row = {
    item: "",
    failureMode: "Bent",
    effect: "",
    severity: 9,
    cause: "",
    occurrence: 2,
    control: "",
    detection: 2,
  };
  const actions = [
    { text: "Order a die\nand fit it", status: "open", due: "2027-02-01" },
    {
      text: "Train",
      status: "done",
      doneAt: "2026-07-01T09:00:00.000Z",
      doneNote: "All shifts",
    },
  ] as const;

  const plan = await exportAndImport("fmea", [
    { type: "fmea", id: ROOT_ID, data: { title: "Gearbox", scope: "" } },
    { type: "fmea_row", id: rowId, parentId: ROOT_ID, data: row },
    ...actions.map((data): NewRecord => ({
      type: "action",
      parentId: rowId,
      data,
    })),
  ]);

  expect(listPlannedData(plan, "action")).toEqual(
    expect.arrayContaining(
      actions.map((action) => expect.objectContaining(action)),
    ),
  );
});

it("imports exported subgroups unchanged", async () => {
  const seriesArbitrary = fc.integer({ min: 2, max: 10 }).chain((size) =>
    fc.array(
      fc.record({
        values: buildArray(readingArbitrary, size),
        lot: textArbitrary,
        note: textArbitrary,
      }),
      { minLength: 1 },
    ),
  );
  const property = fc.asyncProperty(seriesArbitrary, async (series) => {
    const characteristic = {
      name: "Bore",
      unit: "mm",
      lsl: 0,
      usl: 1.5,
      subgroupSize: series[0]?.values.length ?? 0,
    };
    const subgroups = series.map((subgroup, index) => ({
      ...subgroup,
      takenAt: new Date(
        Date.parse("2026-03-20T08:15:30.250Z") + index * 3 * MS_PER_DAY,
      ).toISOString(),
    }));

    const plan = await exportAndImport("characteristic", [
      { type: "characteristic", id: ROOT_ID, data: characteristic },
      ...subgroups.map((data): NewRecord => ({
        type: "subgroup",
        parentId: ROOT_ID,
        data,
      })),
    ]);

    expect(listPlannedData(plan, "characteristic")).toMatchObject([
      characteristic,
    ]);
    expect(listPlannedData(plan, "subgroup")).toMatchObject(subgroups);
  });
  await fc.assert(property, OPTIONS);
});

it("imports an exported Gage R&R study unchanged", async () => {
  const studyArbitrary = fc
    .record({
      parts: fc.integer({ min: 2, max: 10 }),
      operators: fc.integer({ min: 2, max: 3 }),
      trials: fc.integer({ min: 2, max: 3 }),
    })
    .chain((size) =>
      buildArray(
        buildArray(buildArray(readingArbitrary, size.trials), size.operators),
        size.parts,
      ).map((readings) => ({ ...size, readings })),
    );
  const property = fc.asyncProperty(studyArbitrary, async (study) => {
    const operatorNames = listIndices(study.operators).map(
      (index) => ["Zoë", "Ann", "李"][index] ?? "",
    );
    const data = {
      ...study,
      gauge: "BG-07",
      feature: "Bore",
      unit: "mm",
      tolerance: 0.08,
      operatorNames,
    };

    const plan = await exportAndImport("msa_study", [
      { type: "msa_study", id: ROOT_ID, data },
    ]);

    expect(listPlannedData(plan, "msa_study")).toEqual([data]);
  });
  await fc.assert(property, OPTIONS);
});
