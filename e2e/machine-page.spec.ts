import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { buildMachine } from "@/testing/homeRecords";
import { buildCharacteristic, STABLE_READINGS } from "@/testing/spcBuilders";

import { createSharedSite, seedRecords } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getField,
  getText,
  pressButton,
  pressTab,
} from "./support/screen";
import { signIn } from "./support/session";
import { expect, test } from "./support/test";

async function scanCode(phone: Page, text: string) {
  await getField(phone, "QR code text").fill(text);
  await phone.locator("form").getByRole("button", { name: "Scan" }).click();
}

test("a scanned label leads to a new subgroup, offline", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  const machineId = randomUUID();
  await seedRecords(site, [
    buildMachine(machineId, "Mill 2"),
    buildCharacteristic({ machineId }, randomUUID()),
  ]);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await pressTab(phone, "Machines");
  await pressButton(phone, "Print labels");
  const { Labels: labels } = await readExportedWorkbook(phone);
  await phone.context().setOffline(true);

  await pressButton(phone, "Scan a label");
  await scanCode(phone, "PART-2291");
  await expect(getText(phone, "This is not a Taktwell label")).toBeVisible();
  await scanCode(phone, String(labels?.[0]?.["QR code text"]));
  await pressButton(phone, "Add subgroup to Bore diameter");
  for (const [index, reading] of STABLE_READINGS.entries()) {
    await getField(phone, `Reading ${index + 1}`).fill(String(reading));
  }
  await pressButton(phone, "Save");

  await expect(getButton(phone, "Start shift")).toBeVisible();
  await pressButton(phone, /^Bore diameter/);
  await expect(getText(phone, "Collecting baseline (1/20)")).toBeVisible();
});

test("the label sheet holds six machines a page", async ({ openPhone }) => {
  const site = await createSharedSite();
  const names = Array.from({ length: 12 }, (_, index) => `Press ${index + 10}`);
  await seedRecords(
    site,
    names.map((name) => buildMachine(randomUUID(), name)),
  );
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await pressTab(phone, "Machines");

  await pressButton(phone, "Print labels");
  const { text, pageCount } = await readExportedPdf(phone, "labels");

  expect(text.match(/Press \d+/g)).toEqual(names);
  expect(pageCount).toBe(2);
});

test("the phone's own camera opens a label of another of my sites after a switch", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  const phone = await openPhone();
  await signIn(phone, site.owner);
  const otherSite = { ...site, id: randomUUID(), name: "North plant" };
  const machineId = randomUUID();
  await site.owner.client.post("/sites", {
    id: otherSite.id,
    name: otherSite.name,
    timezone: "Europe/London",
  });
  await seedRecords(otherSite, [buildMachine(machineId, "Oven 4")]);

  await phone.goto(`/open/${otherSite.id}/machine/${machineId}`);
  await expect(getText(phone, "This belongs to North plant")).toBeVisible();
  await pressButton(phone, "Switch site");

  await expect(getText(phone, "Oven 4")).toBeVisible();
  await pressButton(phone, "Go back");
  await expect(getButton(phone, "North plant, switch site")).toBeVisible();
});
