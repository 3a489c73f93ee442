import { screen, waitFor } from "@testing-library/react-native";

import { renderLocalSite } from "@/testing/renderApp";
import { fillField, openTool, pressButton } from "@/testing/screenActions";
import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
  STABLE_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

const OUT_OF_CONTROL_SUBGROUPS = buildSubgroups(21, (hour) =>
  hour === 20 ? { values: HIGH_READINGS } : {},
);

async function openChart(subgroups: NewRecord[], site?: Partial<Site>) {
  const { siteStore } = await renderLocalSite({
    records: [buildCharacteristic(), ...subgroups],
    site,
  });
  await openTool("SPC");
  await pressButton(/Bore diameter/);
  return siteStore;
}

async function fillReadings(readings: (number | string)[]) {
  for (const [index, reading] of readings.entries()) {
    await fillField(`Reading ${index + 1}`, String(reading));
  }
}

async function addSubgroup(readings: (number | string)[]) {
  await pressButton("Add subgroup");
  await fillReadings(readings);
  await pressButton("Save");
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectChart(summary: RegExp) {
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
}

it("check 2: collects a baseline at 19 subgroups and shows limits at 20", async () => {
  await openChart(buildSubgroups(19));
  await expectText("Collecting baseline (19/20)");

  await addSubgroup(STABLE_READINGS);

  await expectChart(/^Mean.*20 points, limits 8\.8 to 11\.2/);
  await expectText("Trial limits");
});

it("check 3: a mean above the frozen upper limit is marked and counted on Home", async () => {
  await openChart(buildSubgroups(20));
  await pressButton("Freeze limits");
  await expectText(/^Limits frozen \S/);

  await addSubgroup(HIGH_READINGS);

  await expectChart(/^Mean.*limits 8\.8 to 11\.2, 1 out of control/);
  await pressButton("Go back");
  await pressButton("Go back");
  expect(
    await screen.findByRole("button", { name: "SPC, 1 open" }),
  ).toBeOnTheScreen();
});

it("blocks the save when one of five readings is blank", async () => {
  const { records } = await openChart([]);

  await addSubgroup([9, 10, "", 10, 10]);

  await expectText("Enter all 5 readings.");
  expect(await records.countRecords({ type: "subgroup" })).toBe(0);
});

it("stores 1,15 as 1.15", async () => {
  const { records } = await openChart([]);

  await addSubgroup(["1,15", 1, 1, 1, 1]);

  await expectText("Collecting baseline (1/20)");
  expect(await records.listRecords({ type: "subgroup" })).toMatchObject([
    { data: { values: [1.15, 1, 1, 1, 1] } },
  ]);
});

it("says that a reading is outside specification while it is typed", async () => {
  await openChart([]);
  await pressButton("Add subgroup");

  await fillReadings([10, 13.5]);

  await expectText("Reading 2 is outside specification");
});

it("asks before it discards typed readings", async () => {
  await openChart([]);
  await pressButton("Add subgroup");
  await fillReadings([10]);

  await pressButton("Go back");

  await expectText("Discard what you entered?");
});

it("closes an alert only with a cause", async () => {
  await openChart(OUT_OF_CONTROL_SUBGROUPS);
  await pressButton(/^Out of control/);
  await pressButton("Acknowledge");
  await expectText("Say what caused it.");

  await fillField("Cause", "Worn reamer");
  await pressButton("Acknowledge");

  await expectText("Every alert is acknowledged");
});

it("evaluates the rules again after a correction", async () => {
  await openChart(OUT_OF_CONTROL_SUBGROUPS);
  await pressButton(/^Mean 12\.0/);
  await pressButton("Correct");

  await fillReadings(STABLE_READINGS);
  await pressButton("Save");

  await expectChart(/^Mean.*21 points.*0 out of control/);
});

it("starts a new baseline when the limits are unfrozen", async () => {
  await openChart(buildSubgroups(20));
  await pressButton("Freeze limits");
  await pressButton(/^Control limits/);

  await pressButton(/^Unfreeze limits/);
  await pressButton("Unfreeze");

  await expectText("Collecting baseline (0/20)");
  await expectChart(/^Mean.*limits 8\.8 to 11\.2/);
});

it("explains a mean range of 0 and hides capability", async () => {
  await openChart(buildSubgroups(20, () => ({ values: [10, 10, 10, 10, 10] })));

  await expectText("No variation");
  expect(screen.queryByText("Cpk")).toBeNull();
});

it("fixes the subgroup size once the chart has data", async () => {
  await openChart(buildSubgroups(1));
  await expectText("Collecting baseline (1/20)");

  await pressButton("More");
  await pressButton("Edit characteristic");

  await expectText("5 readings");
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: /^Subgroup size/ })).toBeNull(),
  );
});

it("shows a viewer the chart without edit controls", async () => {
  await openChart(buildSubgroups(20), { role: "viewer" });

  await expectChart(/^Mean.*20 points/);
  expect(screen.queryByRole("button", { name: /^(Add|Freeze)/ })).toBeNull();
});
