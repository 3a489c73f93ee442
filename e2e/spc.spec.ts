import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
  STABLE_READINGS,
} from "@/testing/spcBuilders";
import type { RecordData } from "@/types/records";

import { createSharedSite, seedRecords, type TestSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
} from "./support/screen";
import { signIn, startOfflineSite, waitUntilSynced } from "./support/session";
import { fillReadings } from "./support/spc";
import { expect, test } from "./support/test";

async function seedChart(
  site: TestSite,
  data: Partial<RecordData<"characteristic">>,
  subgroupCount: number,
  getData?: Parameters<typeof buildSubgroups>[1],
) {
  const id = randomUUID();
  await seedRecords(site, [
    buildCharacteristic(data, id),
    ...buildSubgroups(subgroupCount, getData, id),
  ]);
}

const openChart = (phone: Page, name: string) =>
  pressButton(phone, new RegExp(`^SPC-.*${name}`));
const getChart = (phone: Page, summary: RegExp) =>
  phone.getByRole("img", { name: summary });

test("checks 2 and 3: limits appear at 20 subgroups, and a high mean then raises an alert", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  await seedChart(site, {}, 19);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "SPC");
  await openChart(phone, "Bore diameter");
  await expect(getText(phone, "Collecting baseline (19/20)")).toBeVisible();

  await pressButton(phone, "Add subgroup");
  await fillReadings(phone, STABLE_READINGS);
  await pressButton(phone, "Save");
  await expect(
    getChart(phone, /^Mean.*limits 8\.8 to 11\.2, 0 out of control/),
  ).toBeVisible();

  await pressButton(phone, "Freeze limits");
  await pressButton(phone, "Add subgroup");
  await fillReadings(phone, HIGH_READINGS);
  await expect(
    getText(phone, "Mean is above the upper control limit."),
  ).toBeVisible();
  await pressButton(phone, "Save");
  const chart = getChart(
    phone,
    /^Mean.*limits 8\.8 to 11\.2, 1 out of control/,
  );
  const violationMark = chart.locator('polygon[fill="#DC2626"]');
  await expect(violationMark).toHaveCount(1);

  // The chart's press target lies over the mark.
  await violationMark.click({ force: true });
  await expect(
    getButton(
      phone,
      /11 · 12 · 13 · 12 · 12 mm.*above the upper control limit/,
    ),
  ).toBeVisible();

  await pressButton(phone, "Export");
  const { text } = await readExportedPdf(phone);
  expect(text).toContain("Out of control: 1 open alert.");

  await pressButton(phone, "Go back");
  await pressButton(phone, "Go back");
  await expect(getButton(phone, "SPC, 1 open")).toBeVisible();
  await waitUntilSynced(phone);
});

test("entry blocks a blank, and takes a decimal comma and a negative reading offline", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await openTool(phone, "SPC");
  await pressButton(phone, "New characteristic");
  await getField(phone, "Name").fill("Face offset");
  await pressButton(phone, "Create chart");
  await pressButton(phone, "Add subgroup");

  await fillReadings(phone, ["1,15", "0.4", "0", "1"]);
  await pressButton(phone, "Change sign of Reading 2");
  await pressButton(phone, "Save");
  await expect(getText(phone, "Enter all 5 readings.")).toBeVisible();

  await getField(phone, "Reading 4").press("Enter");
  await expect(getField(phone, "Reading 5")).toBeFocused();
  await phone.keyboard.type("2");
  await pressButton(phone, "Save and next");
  await expect(getText(phone, "0 of 5 readings")).toBeVisible();
  await pressButton(phone, "Go back");
  await pressButton(phone, "Export");

  expect((await readExportedWorkbook(phone)).Subgroups).toMatchObject([
    {
      "Reading 1": 1.15,
      "Reading 2": -0.4,
      "Reading 3": 0,
      "Reading 5": 2,
      Mean: 0.75,
    },
  ]);
});

// Each baseline alternates between two values around its centre line.
const OTHER_CHARTS = [
  {
    chartType: "individuals",
    getData: (hour: number) => ({ values: [9 + 2 * (hour % 2)] }),
    entry: { "Reading 1": "16" },
    summary: /^Individuals.*limits 4\.7 to 15\.3, 1 out of control/,
  },
  {
    chartType: "p",
    getData: (hour: number) => ({
      values: [],
      defectCount: 9 + 2 * (hour % 2),
      sampleSize: 100,
    }),
    entry: { "Defective parts": "20", "Parts inspected": "100" },
    summary: /^Share defective.*limits 1\.00% to 19\.00%, 1 out of control/,
  },
  {
    chartType: "c",
    getData: (hour: number) => ({
      values: [],
      defectCount: 15 + 2 * (hour % 2),
    }),
    entry: { Defects: "29" },
    summary: /^Defect count.*limits 4\.00 to 28\.00, 1 out of control/,
  },
  {
    chartType: "u",
    getData: (hour: number) => ({
      values: [],
      defectCount: 15 + 2 * (hour % 2),
      sampleSize: 4,
    }),
    entry: { Defects: "90", "Units inspected": "16" },
    summary: /^Defects per unit.*limits 2\.50 to 5\.50, 1 out of control/,
  },
] as const;

test("individuals, p, c and u charts each take an entry, raise an alert and export", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  for (const { chartType, getData } of OTHER_CHARTS) {
    await seedChart(
      site,
      { name: `Chart ${chartType} of line 1`, chartType, subgroupSize: 1 },
      20,
      getData,
    );
  }
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "SPC");

  for (const { chartType, entry, summary } of OTHER_CHARTS) {
    await openChart(phone, `Chart ${chartType} of line 1`);
    await pressButton(phone, /^Add (reading|sample)$/);
    for (const [label, text] of Object.entries(entry))
      await getField(phone, label).fill(text);
    await pressButton(phone, "Save");

    await expect(getChart(phone, summary)).toBeVisible();
    await expect(getButton(phone, /^Out of control/)).toBeVisible();
    await pressButton(phone, "Export");
    const { Subgroups: rows } = await readExportedWorkbook(phone);
    expect(rows?.[20]?.["Rule broken"]).toContain(
      "above the upper control limit",
    );
    await pressButton(phone, "Go back");
  }
});
