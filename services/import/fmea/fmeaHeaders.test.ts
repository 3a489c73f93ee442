import { listPlannedData, planFileImport } from "@/testing/importFile";

async function importRows(...lines: string[]) {
  return listPlannedData(
    await planFileImport("fmea", lines.join("\n")),
    "fmea_row",
  );
}

it("does not import the lower rows of a header that is merged downwards", async () => {
  const rows = await importRows(
    "Failure mode,Effect,Severity,Occurrence,Detection,S",
    "Failure mode,Effect,Severity,Occurrence,Detection,e",
    "Failure mode,Effect,Severity,Occurrence,Detection,v",
    "Leak,Oil loss,8,5,3,",
  );

  expect(rows).toMatchObject([{ failureMode: "Leak" }]);
});

it("does not take a first row that mentions a field for part of the header", async () => {
  const rows = await importRows(
    "Component,Failure mode,Effect,Remark",
    "Sensor,No output,No measurement,A spare keeps the control running",
  );

  expect(rows).toMatchObject([{ failureMode: "No output", control: "" }]);
});

it("does not join a repeated controls column to the current controls", async () => {
  const rows = await importRows(
    "Failure mode,Controls,S,Controls",
    "Leak,Audit,8,Planned sensor",
  );

  expect(rows).toMatchObject([{ control: "Audit" }]);
});

it("reads recommended controls as an action", async () => {
  const plan = await planFileImport(
    "fmea",
    "Failure mode,Recommended controls\nLeak,Add a sensor",
  );

  expect(listPlannedData(plan, "action")).toMatchObject([
    { text: "Add a sensor" },
  ]);
});

it.each(["Problem", "Type of failure", "Potential Failiure Mode"])(
  "reads the header %j as the failure mode",
  async (header) => {
    expect(await importRows(`${header},S`, "Leak,8")).toMatchObject([
      { failureMode: "Leak", occurrence: null },
    ]);
  },
);
