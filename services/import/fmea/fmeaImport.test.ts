import { utils, write } from "xlsx";

import { listPlannedData, planFileImport } from "@/testing/importFile";

const HEADER = "Item,Failure mode,Effect,S,Cause,O,Control,D,RPN";

function buildAiagWorkbook(): Uint8Array {
  const sheet = utils.aoa_to_sheet([
    ["PROCESS FMEA"],
    ["Process name:", "Gearbox assembly"],
    [],
    [
      "Process Step / Function",
      "Potential Failure Mode",
      "Potential Effect(s) of Failure",
      "S E V",
      "Potential Cause(s)",
      "OCC",
      "Current Process Controls",
      null,
      "DET",
      "R.P.N.",
      "Recommended Action(s)",
      "Action Results",
    ],
    [
      null,
      null,
      null,
      null,
      null,
      null,
      "Prevention",
      "Detection",
      null,
      null,
      null,
      "Actions Taken",
      "SEV",
      "OCC",
      "DET",
      "RPN",
    ],
    [
      "Tighten",
      "Torque low",
      "Leak",
      8,
      "Worn wrench",
      5,
      "Calibration",
      "Monitor",
      3,
      120,
      "Add a check",
      "Added",
      8,
      2,
      2,
      32,
    ],
    [null, null, null, null, "Wrong setting", 2, null, "Audit", 4, 64, "None"],
  ]);
  sheet["!merges"] = ["G4:H4", "L4:P4", "A6:A7", "B6:B7", "C6:C7", "D6:D7"].map(
    utils.decode_range,
  );
  return new Uint8Array(
    write(utils.book_new(sheet), { type: "array", bookType: "xlsx" }),
  );
}

describe("a workbook in the AIAG layout", () => {
  it("reads a two-row header with repeated rating columns", async () => {
    const [row] = listPlannedData(
      await planFileImport("fmea", buildAiagWorkbook()),
      "fmea_row",
    );

    expect(row).toMatchObject({
      item: "Tighten",
      failureMode: "Torque low",
      effect: "Leak",
      severity: 8,
      occurrence: 5,
      control: "Calibration\nMonitor",
      detection: 3,
      revisedSeverity: 8,
      revisedOccurrence: 2,
      revisedDetection: 2,
    });
  });

  it("carries merged cells down", async () => {
    const rows = listPlannedData(
      await planFileImport("fmea", buildAiagWorkbook()),
      "fmea_row",
    );

    expect(rows[1]).toMatchObject({
      failureMode: "Torque low",
      severity: 8,
      cause: "Wrong setting",
    });
  });

  it("takes the title from the title block", async () => {
    const plan = await planFileImport("fmea", buildAiagWorkbook());

    expect(listPlannedData(plan, "fmea")).toMatchObject([
      { title: "Gearbox assembly" },
    ]);
  });

  it("makes an action of a recommendation, but not of “None”", async () => {
    const plan = await planFileImport("fmea", buildAiagWorkbook());

    expect(listPlannedData(plan, "action")).toMatchObject([
      { text: "Add a check", status: "done", doneNote: "Added" },
    ]);
  });
});

it("continues the failure mode above where a CSV file lost its merges", async () => {
  const plan = await planFileImport(
    "fmea",
    `${HEADER}\nPress,Bent,Jam,6,Die,3,Eye,4,72\n,,,,Feed,2,Eye,4,48`,
  );

  expect(listPlannedData(plan, "fmea_row")[1]).toMatchObject({
    item: "Press",
    failureMode: "Bent",
    severity: 6,
    occurrence: 2,
  });
});

it("does not give a new failure mode the ratings above it", async () => {
  const plan = await planFileImport(
    "fmea",
    `${HEADER}\nPress,Bent,Jam,6,Die,3,Eye,4,72\n,Cracked,,,,,,,`,
  );

  expect(listPlannedData(plan, "fmea_row")[1]).toMatchObject({
    severity: null,
    occurrence: null,
    detection: null,
  });
});

it("points out an RPN that differs from S × O × D", async () => {
  const plan = await planFileImport(
    "fmea",
    `${HEADER}\nPress,Bent,Jam,8,Die,5,Eye,3,100`,
  );

  expect(plan).toMatchObject({
    problems: [
      {
        rowNumber: 2,
        column: "I RPN",
        message: "The file says “100”, but S × O × D is 120.",
      },
    ],
  });
});

it("lists a rating outside 1 to 10", async () => {
  const plan = await planFileImport(
    "fmea",
    `${HEADER}\nPress,Bent,Jam,11,Die,5,Eye,3,`,
  );

  expect(plan).toMatchObject({
    problems: [{ rowNumber: 2, column: "D S", isRowSkipped: false }],
  });
});

it("lists a repeated header and a footnote as left out", async () => {
  const plan = await planFileImport(
    "fmea",
    `${HEADER}\nPress,Bent,Jam,8,Die,5,Eye,3,120\n${HEADER}\nChecked by QA`,
  );

  expect(plan).toMatchObject({
    problems: [
      { rowNumber: 3, isRowSkipped: true },
      { rowNumber: 4, isRowSkipped: true },
    ],
  });
});

it("keeps accents and other scripts", async () => {
  const plan = await planFileImport(
    "fmea",
    "Fehlerart;B;A;E\nÖl fehlt, 漏れ;8;5;3",
  );

  expect(listPlannedData(plan, "fmea_row")).toMatchObject([
    { failureMode: "Öl fehlt, 漏れ", severity: 8, occurrence: 5, detection: 3 },
  ]);
});
