import { randomUUID } from "node:crypto";

import { buildMachine } from "@/testing/homeRecords";

import { createSharedSite, seedRecords } from "./support/api";
import { readExportedPdf } from "./support/exports";
import { getButton, getText, pressButton, pressTab } from "./support/screen";
import { signIn } from "./support/session";
import { expect, test } from "./support/test";

test("the label sheet holds six machines a page", async ({ openPhone }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Press ${index + 10}`);
  const site = await createSharedSite(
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
