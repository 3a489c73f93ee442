import { read } from "xlsx";

import type { CellFormat, Sheet, SheetCell } from "./types";
import { writeWorkbook } from "./writeWorkbook";

function buildSheet(
  name: string,
  type: CellFormat["type"] = "text",
  cells: SheetCell[] = [],
): Sheet {
  return {
    name,
    columns: [{ header: "Value", width: 24, type }],
    rows: cells.map((cell) => [cell]),
  };
}

async function readBack(sheets: Sheet[]) {
  return read(await writeWorkbook(sheets, "Europe/Berlin"), {
    type: "base64",
    cellStyles: true,
  });
}

async function readCell(
  type: CellFormat["type"],
  cell: SheetCell,
): Promise<unknown> {
  return (await readBack([buildSheet("Rows", type, [cell])])).Sheets.Rows?.A2;
}

it.each(["=1+1", "<script>", "007", "2026-03-02", "溶接\nשלום", "_x0041_"])(
  "keeps %j as text",
  async (text) => {
    expect(await readCell("text", text)).toMatchObject({ t: "s", v: text });
  },
);

it.each([
  ["number", 0, "0"],
  ["percent", 0.853, "85.3%"],
  ["date", "2026-03-02", "2026-03-02"],
  ["date", "2026-03-02T23:30:00Z", "2026-03-03"],
  ["datetime", "2026-01-15T12:00:00Z", "2026-01-15 13:00"],
  ["datetime", "2026-07-15T12:00:00Z", "2026-07-15 14:00"],
] as const)(
  "writes the %s %j as a number shown as %s",
  async (type, value, expectedText) => {
    expect(await readCell(type, value)).toMatchObject({
      t: "n",
      w: expectedText,
    });
  },
);

it("lets a cell override its column's type", async () => {
  expect(
    await readCell("text", { type: "number", format: "0.00", value: 1.5 }),
  ).toMatchObject({ t: "n", w: "1.50" });
});

it("keeps other text in a date column as text", async () => {
  expect(await readCell("date", "Week 3")).toMatchObject({
    t: "s",
    v: "Week 3",
  });
});

it.each([null, NaN, Infinity])(
  "leaves the cell empty for %s",
  async (value) => {
    expect(await readCell("number", value)).toBeUndefined();
  },
);

it("ends text at Excel's limit with an ellipsis", async () => {
  expect(await readCell("text", "a".repeat(40_000))).toMatchObject({
    v: `${"a".repeat(32_766)}…`,
  });
});

it("sets the column widths and a filter over every row", async () => {
  expect(
    (await readBack([buildSheet("Rows", "number", [1, 2])])).Sheets.Rows,
  ).toMatchObject({
    "!autofilter": { ref: "A1:A3" },
    "!cols": [{ wch: 24 }],
  });
});

it("makes sheet names valid and unique", async () => {
  const names = [
    "a/b [c]",
    "A B C",
    "History",
    "",
    "x".repeat(40),
    "x".repeat(41),
  ];

  expect(
    (await readBack(names.map((name) => buildSheet(name)))).SheetNames,
  ).toEqual([
    "a b c",
    "A B C (2)",
    "History (2)",
    "Sheet",
    "x".repeat(31),
    `${"x".repeat(27)} (2)`,
  ]);
});
