import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { buildMachine } from "@/testing/homeRecords";

import { createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getField,
  getText,
  pressButton,
  pressRadio,
  pressTab,
} from "./support/screen";
import { signInOwnerAndEditor, startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

async function createMachine(phone: Page) {
  await startOfflineSite(phone);
  await pressTab(phone, "Machines");
  await pressButton(phone, "New machine");
  await getField(phone, "Name").fill("Mill 2");
  await getField(phone, "Ideal cycle").fill("30");
  await pressButton(phone, "Add machine");
}

async function fillCounts(phone: Page, totalCount: number, goodCount: number) {
  await getField(phone, "Total count").fill(String(totalCount));
  await getField(phone, "Good count").fill(String(goodCount));
}

async function startShift(phone: Page) {
  await pressButton(phone, "Start shift");
  await pressButton(phone, "Start");
  await expect(getButton(phone, "Stop")).toBeVisible();
}

test("check 4: a logged shift shows and exports 87.5%, 83.3%, 95.0% and 69.3%", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createMachine(phone);
  await pressButton(phone, "Log a shift");
  await getField(phone, "Planned minutes").fill("480");
  await fillCounts(phone, 700, 665);
  await pressButton(phone, "Add stop");
  await pressRadio(phone, "Breakdown");
  await getField(phone, "Duration").fill("60");
  await pressButton(phone, "Save stop");

  await pressButton(phone, "Save shift");

  for (const name of [
    "Availability 87.5%",
    "Performance 83.3%",
    "Quality 95.0%",
  ]) {
    await expect(phone.getByRole("group", { name })).toBeVisible();
  }
  await expect(phone.getByRole("img", { name: "OEE 69.3%" })).toBeVisible();
  await pressButton(phone, "Export");
  const { text } = await readExportedPdf(phone, "shift");
  expect(text).toMatch(/69\.3%.*87\.5%.*83\.3%.*95\.0%/);
  await pressButton(phone, "Export");
  expect((await readExportedWorkbook(phone)).Shifts).toMatchObject([
    { Machine: "Mill 2", Availability: 0.875, "Downtime min": 60 },
  ]);
});

test("check 5: a good count above the total is blocked with a field error", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createMachine(phone);
  await pressButton(phone, "Log a shift");
  await fillCounts(phone, 700, 701);

  await pressButton(phone, "Save shift");

  await expect(
    getText(phone, "Good count cannot be more than the total."),
  ).toBeVisible();
  await expect(getField(phone, "Good count")).toHaveValue("701");
});

test("a live shift's stop survives a restart, and Run closes it", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createMachine(phone);
  await startShift(phone);
  await pressButton(phone, "Stop");
  await pressRadio(phone, "Material");
  await expect(getButton(phone, /^Material Since/)).toBeVisible();

  await phone.reload();

  await expect(getButton(phone, /^Material Since/)).toBeVisible();
  await pressButton(phone, "Run");
  await expect(getText(phone, "Running")).toBeVisible();
  await expect(getButton(phone, /^Material .* to /)).toBeVisible();
});

test("two phones that each start a shift offline are asked which to keep, then share it live", async ({
  openPhone,
}) => {
  const site = await createSharedSite([buildMachine(randomUUID(), "Mill 2")]);
  const [firstPhone, secondPhone] = await signInOwnerAndEditor(openPhone, site);
  for (const phone of [firstPhone, secondPhone]) {
    await pressTab(phone, "Machines");
    await pressButton(phone, /^Mill 2/);
    await phone.context().setOffline(true);
    await startShift(phone);
  }

  await firstPhone.context().setOffline(false);
  await secondPhone.context().setOffline(false);
  await pressButton(secondPhone, "Keep the other");
  await pressButton(firstPhone, "Stop");

  await expect(getButton(secondPhone, "Run")).toBeVisible();
  await expect(getButton(firstPhone, "Keep this one")).toBeHidden();
});
