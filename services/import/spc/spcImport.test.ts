import type { ImportSettings } from "@/services/import/types";
import { listPlannedData, planFileImport } from "@/testing/importFile";

const planSpc = (text: string, settings?: Partial<ImportSettings>) =>
  planFileImport("characteristic", text, settings);

async function importSubgroups(
  text: string,
  settings?: Partial<ImportSettings>,
) {
  return listPlannedData(await planSpc(text, settings), "subgroup");
}

describe("layouts", () => {
  it("ignores the label and derived columns of one subgroup per row", async () => {
    const subgroups = await importSubgroups(
      "Sample,Lot,1,2,Mean,Range\n1,007,4,6,5,2",
    );

    expect(subgroups).toMatchObject([{ values: [4, 6], lot: "007" }]);
  });

  it("groups single readings by label", async () => {
    const subgroups = await importSubgroups(
      "diameter,sample\n5.5,B\n6.5,B\n7.5,A\n8.5,A",
    );

    expect(subgroups).toMatchObject([
      { values: [5.5, 6.5] },
      { values: [7.5, 8.5] },
    ]);
  });

  it("does not shift later subgroups when a reading grouped by size is faulty", async () => {
    const subgroups = await importSubgroups("Value\n1\nbroken\n3\n4", {
      subgroupSize: 2,
    });

    expect(subgroups).toMatchObject([{ values: [3, 4] }]);
  });

  it("lists the rows of a short last subgroup", async () => {
    const plan = await planSpc("Value\n1\n2\n3", { subgroupSize: 2 });

    expect(plan).toMatchObject({
      problems: [{ rowNumber: 4, isRowSkipped: true }],
    });
  });

  it("lists a row with an empty cell instead of reading 0", async () => {
    const plan = await planSpc("X1,X2\n1,\n3,4");

    expect(plan).toMatchObject({
      problems: [
        { rowNumber: 2, column: "B X2", message: "The cell is empty." },
      ],
    });
  });

  it("lists a row that an unquoted decimal comma has shifted", async () => {
    const plan = await planSpc("X1,X2\n1,5,2\n3,4");

    expect(plan).toMatchObject({
      problems: [{ rowNumber: 2, isRowSkipped: true }],
    });
  });

  it("leaves out a reading column that is empty throughout", async () => {
    expect(await importSubgroups("X1,X2,X3\n4,6,")).toMatchObject([
      { values: [4, 6] },
    ]);
  });

  it("orders readings by the number in their header", async () => {
    expect(await importSubgroups("X2,X1\n6,4")).toMatchObject([
      { values: [4, 6] },
    ]);
  });

  it("groups single readings that share a time", async () => {
    const subgroups = await importSubgroups(
      "Time,Diameter\n06:15,5\n06:15,6\n06:30,7\n06:30,8",
    );

    expect(subgroups).toMatchObject([{ values: [5, 6] }, { values: [7, 8] }]);
  });

  it("makes a p chart of counts with sample sizes", async () => {
    const plan = await planSpc("Defectives,Inspected\n2,50");

    expect(listPlannedData(plan, "characteristic")).toMatchObject([
      { chartType: "p" },
    ]);
  });
});

describe("numbers", () => {
  it.each(["(0.5)", "0.5-", "－０．５", "-5E-1"])(
    "reads %s as -0.5",
    async (text) => {
      expect(await importSubgroups(`Value\n${text}`)).toMatchObject([
        { values: [-0.5] },
      ]);
    },
  );

  it("asks what 1,234 means", async () => {
    expect(await planSpc("X1;X2\n1,234;1,250")).toEqual({
      status: "ambiguous",
      setting: "decimalSeparator",
      example: "1,234",
    });
  });

  it("reads 1,234 as a decimal when another cell proves the comma", async () => {
    expect(await importSubgroups("X1;X2\n1,234;1,25")).toMatchObject([
      { values: [1.234, 1.25] },
    ]);
  });

  it("reads 1,234 as thousands when another cell proves the point", async () => {
    expect(await importSubgroups("X1;X2\n1,234;1,250.5")).toMatchObject([
      { values: [1234, 1250.5] },
    ]);
  });
});

describe("times", () => {
  it.each([
    "2026-07-14 15:30",
    "2026-07-14T14:30:00Z",
    "2026-07-14T16:30:00+02:00",
    "14/07/2026 15:30",
    "7/14/26 3:30 PM",
    "14.07.2026 15:30:00",
    "14-Jul-26 15:30",
    "Tuesday, July 14, 2026 3:30 pm",
  ])("reads %s in the site's time zone", async (time) => {
    expect(await importSubgroups(`Time;Value\n${time};1`)).toMatchObject([
      { takenAt: "2026-07-14T14:30:00.000Z" },
    ]);
  });

  it("joins a date column and a time column", async () => {
    expect(
      await importSubgroups("Date,Time,Value\n2026-01-05,08:15,1"),
    ).toMatchObject([{ takenAt: "2026-01-05T08:15:00.000Z" }]);
  });

  it("uses the offset after a clock change on the same day", async () => {
    expect(
      await importSubgroups("Time,Value\n2026-03-29 06:00,1"),
    ).toMatchObject([{ takenAt: "2026-03-29T05:00:00.000Z" }]);
  });

  it("asks what 03/04/2026 means", async () => {
    expect(await planSpc("Date,Value\n03/04/2026,1")).toMatchObject({
      status: "ambiguous",
      setting: "dateOrder",
    });
  });

  it("keeps file order among rows of one date", async () => {
    const [first, second] = await importSubgroups(
      "Date,Value\n2026-01-05,9\n2026-01-05,8",
    );

    expect([first?.takenAt, second?.takenAt]).toEqual([
      "2026-01-05T00:00:00.000Z",
      "2026-01-05T00:00:00.001Z",
    ]);
  });

  it("lists a date that does not exist", async () => {
    const plan = await planSpc("Date,Value\n2026-02-30,1\n2026-02-28,2");

    expect(plan).toMatchObject({
      problems: [{ rowNumber: 2, isRowSkipped: true }],
    });
  });
});
