import { MAX_IMPORT_BYTES } from "@taktwell/domain";
import { zipSync } from "fflate";
import { CFB } from "xlsx";

import { listPlannedData, planFileImport } from "@/testing/importFile";

async function importValues(text: string) {
  const plan = await planFileImport("characteristic", text);
  return listPlannedData(plan, "subgroup").map(({ values }) => values);
}

it.each([
  ["commas", "X1,X2\n1.5,2.25\n-3,0\n"],
  ["semicolons and decimal commas", "X1;X2\n1,5;2,25\n-3;0\n"],
  ["tabs", "X1\tX2\n1,5\t2,25\n-3\t0"],
  ["quoted decimal commas", 'X1,X2\n"1,5","2,25"\n-3,0'],
  ["a byte-order mark", "\uFEFFX1,X2\n1.5,2.25\n-3,0"],
  ["mixed line endings", "X1,X2\r\n1.5,2.25\r-3,0\n"],
  ["letter case and stray spaces", " x1 , x2\n 1.5 , 2.25 \n\u22123,0"],
  ["a title and empty rows", "Bore, line 1\n\nX1;X2\n;\n1,5;2,25\n\n-3;0\n;;"],
  ["no header", "1,5;2,25\n-3;0"],
])("reads the same readings from a file with %s", async (_variant, text) => {
  expect(await importValues(text)).toEqual([
    [1.5, 2.25],
    [-3, 0],
  ]);
});

it("does not split a single column at its decimal commas", async () => {
  expect(await importValues("Diameter\n74,03\n74,01")).toEqual([
    [74.03],
    [74.01],
  ]);
});

function buildEncryptedWorkbook(): Uint8Array {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "/encryption", [0]);
  return Uint8Array.from(CFB.write(container, { type: "buffer" }));
}

it.each([
  [
    "a file over 10 MB",
    "big.csv",
    new Uint8Array(MAX_IMPORT_BYTES + 1),
    "over 10 MB",
  ],
  [
    "another kind of file",
    "report.pdf",
    Buffer.from("%PDF-1.7"),
    "not an Excel or CSV file",
  ],
  ["a renamed file", "report.xlsx", Buffer.from("%PDF-1.7"), "is not one"],
  [
    "a damaged workbook",
    "cut.xlsx",
    Buffer.from("PK\u0003\u0004cut"),
    "damaged",
  ],
  [
    "an archive that is no workbook",
    "letter.xlsx",
    zipSync({ "word/document.xml": new Uint8Array(1) }),
    "not an Excel workbook",
  ],
  [
    "an encrypted workbook",
    "secret.xlsx",
    buildEncryptedWorkbook(),
    "password",
  ],
  ["another encoding", "old.csv", Buffer.from("Maß", "latin1"), "CSV UTF-8"],
  [
    "an open quotation mark",
    "open.csv",
    Buffer.from('X1,X2\n1,"2\n3,4'),
    "Row 2",
  ],
  ["an empty file", "empty.csv", Buffer.from("\n\n"), "empty"],
  [
    "too many rows",
    "long.csv",
    Buffer.from("1\n".repeat(60_000)),
    "50,000 rows",
  ],
])("refuses %s and says why", async (_case, name, bytes, reason) => {
  await expect(
    planFileImport("characteristic", bytes, {}, name),
  ).rejects.toThrow(reason);
});
