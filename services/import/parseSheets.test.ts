import { type CellObject, utils, type WorkSheet, write } from "xlsx";

import { listPlannedData, planFileImport } from "@/testing/importFile";

import { parseSheets } from "./parseSheets";

const LONG_ROW_COUNT = 60_000;

function buildShortSheet(): WorkSheet {
  return utils.aoa_to_sheet([["Reading"], [1], [2]]);
}

function buildLongSheet(): WorkSheet {
  const rows = Array.from({ length: LONG_ROW_COUNT }, () => [1]);
  return utils.aoa_to_sheet(rows, { dense: true });
}

function writeSheets(...sheets: WorkSheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const sheet of sheets) utils.book_append_sheet(workbook, sheet);
  return write(workbook, { type: "buffer" });
}

async function importValues(content: string | Uint8Array) {
  const plan = await planFileImport("characteristic", content);
  return listPlannedData(plan, "subgroup").flatMap(({ values }) => values);
}

it("refuses a workbook whose only sheet is too long", async () => {
  await expect(importValues(writeSheets(buildLongSheet()))).rejects.toThrow(
    "50,000 rows",
  );
});

it("imports a short sheet beside one that is too long", async () => {
  expect(
    await importValues(writeSheets(buildLongSheet(), buildShortSheet())),
  ).toEqual([1, 2]);
});

it("refuses the long sheet when the user picks it", async () => {
  const bytes = writeSheets(buildLongSheet(), buildShortSheet());

  const plan = await planFileImport("characteristic", bytes, { sheetIndex: 0 });

  expect(plan).toMatchObject({
    status: "refused",
    message: expect.stringContaining("50,000 rows"),
  });
});

it("does not count the empty rows of a sheet's declared range", () => {
  const sheet = { ...buildShortSheet(), "!ref": `A1:A${LONG_ROW_COUNT}` };

  expect(parseSheets(writeSheets(sheet), { type: "workbook" })).toEqual([
    { name: "Sheet1", rows: [["Reading"], [1], [2]] },
  ]);
});

it("reads a workbook row that follows a long gap", async () => {
  const sheet = utils.sheet_add_aoa(buildShortSheet(), [[3]], {
    origin: LONG_ROW_COUNT,
  });

  expect(await importValues(writeSheets(sheet))).toEqual([1, 2, 3]);
});

it("reads a text row that follows a long gap", async () => {
  expect(
    await importValues(`Reading\n1${"\n".repeat(LONG_ROW_COUNT)}2`),
  ).toEqual([1, 2]);
});

it("does not read a formula without a stored result as 0", async () => {
  const formula: CellObject = { t: "n", f: "A2+1" };

  expect(
    await importValues(writeSheets({ ...buildShortSheet(), A3: formula })),
  ).toEqual([1]);
});
