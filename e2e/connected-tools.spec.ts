import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { buildMachine } from "@/testing/homeRecords";
import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
  STABLE_READINGS,
} from "@/testing/spcBuilders";

import { addMember, createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
  pressRadio,
  pressTab,
} from "./support/screen";
import { signIn } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { fillReadings } from "./support/spc";
import { expect, test } from "./support/test";

function createSiteWithAlert() {
  return createSharedSite([
    buildCharacteristic(),
    ...buildSubgroups(21, (hour) => ({
      lot: `L${hour}`,
      ...(hour === 20 && { values: HIGH_READINGS }),
    })),
    { type: "fmea", data: { title: "Gearbox housing", scope: "" } },
  ]);
}

/** Goes from D6 to the chart, adds the subgroup, and returns. */
async function addSubgroup(phone: Page, readings: number[]) {
  await pressButton(phone, "Open chart");
  await pressButton(phone, "Add subgroup");
  await fillReadings(phone, readings);
  await pressButton(phone, "Save");
  await expect(getButton(phone, "Add subgroup")).toBeVisible();
  await pressButton(phone, "Go back");
}

test("an alert leads offline to an 8D whose fix the chart proves, and a later alert marks it recurred", async ({
  openPhone,
}) => {
  test.slow();
  const site = await createSiteWithAlert();
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await phone.context().setOffline(true);

  await test.step("start the 8D from the alert", async () => {
    await openTool(phone, "SPC");
    await pressButton(phone, /^SPC-.*Bore diameter/);
    await pressButton(phone, "Start 8D");
    await expect(
      getButton(phone, /^Started from.*Bore diameter/),
    ).toBeVisible();
    await expect(getText(phone, "L20")).toBeVisible();
    for (const stepKey of ["D0", "D1", "D2", "D3"])
      await pressButton(phone, `Mark ${stepKey} done`);
    await pressTab(phone, "D4 Cause");
  });

  await test.step("find the root cause and add it to the FMEA", async () => {
    await pressButton(phone, "New analysis: Why it happened");
    await pressButton(phone, "Create analysis");
    await pressButton(phone, "Ask why");
    await getField(phone, "Why 1").fill("The reamer was worn");
    await pressButton(phone, "Root cause: Why 1");
    await pressButton(phone, "Update FMEA");
    await pressButton(phone, /^Gearbox housing/);
    await pressButton(phone, "Add a new row");
    await expect(getField(phone, "Cause")).toHaveValue("The reamer was worn");
    for (const rating of ["Severity 7", "Occurrence 2", "Detection 3"])
      await pressRadio(phone, rating);
    await pressButton(phone, "Done");
    await pressButton(phone, "Go back");
    await pressButton(phone, "Mark D4 done");
  });

  await test.step("add the corrective action", async () => {
    await pressButton(phone, "Add action");
    await getField(phone, "What needs doing").fill("Replace the reamer");
    await pressButton(phone, "Save action");
    await pressButton(phone, "Mark D5 done");
  });

  await test.step("prove the fix with clean subgroups", async () => {
    await pressButton(phone, "Prove the fix");
    await getField(phone, "Clean subgroups needed").fill("2");
    await pressButton(phone, "Start counting");
    await addSubgroup(phone, STABLE_READINGS);
    await expect(getText(phone, "1 of 2 clean subgroups")).toBeVisible();
    await expect(getText(phone, "Pending")).toBeVisible();
    await addSubgroup(phone, STABLE_READINGS);
    await expect(getText(phone, "Proved")).toBeVisible();
    await pressButton(phone, "Mark D6 done");
  });

  await test.step("sign, close and export", async () => {
    await expect(getText(phone, "Updated")).toBeVisible();
    await pressButton(phone, "Mark D7 done");
    await pressButton(phone, "Mark D8 done");
    await pressButton(phone, "Sign");
    await confirmSignature(phone);
    await pressButton(phone, "Close 8D");
    await expect(getButton(phone, "Reopen 8D")).toBeVisible();
    await pressButton(phone, "Export");
    expect((await readExportedPdf(phone)).text).toMatch(
      /L20.*The reamer was worn.*Replace the reamer.*Proved: 2 of 2 clean subgroups.*Added: RPN 42.*Valid/,
    );
  });

  await test.step("a later alert marks it recurred and leaves the signature valid", async () => {
    await pressTab(phone, /^D6/);
    await addSubgroup(phone, HIGH_READINGS);
    await expect(getText(phone, "Recurred")).toBeVisible();
    await pressButton(phone, "Export");
    expect((await readExportedPdf(phone, "recurred")).text).toMatch(
      /Recurred: 2 of 2.*Valid/,
    );
  });

  await test.step("a second phone sees the recurrence on Home", async () => {
    await phone.context().setOffline(false);
    const secondPhone = await openPhone();
    await signIn(secondPhone, await addMember(site, "Eddie Editor", "editor"));
    await expect(
      getButton(secondPhone, /A closed 8D has recurred/),
    ).toBeVisible();
  });
});

async function scanCode(phone: Page, text: string) {
  await getField(phone, "QR code text").fill(text);
  await phone.locator("form").getByRole("button", { name: "Scan" }).click();
}

test("a scanned label leads to a new subgroup, offline", async ({
  openPhone,
}) => {
  const machineId = randomUUID();
  const site = await createSharedSite([
    buildMachine(machineId, "Mill 2"),
    buildCharacteristic({ machineId }),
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
  await fillReadings(phone, STABLE_READINGS);
  await pressButton(phone, "Save");

  await expect(getButton(phone, "Start shift")).toBeVisible();
  await pressButton(phone, /^Bore diameter/);
  await expect(getText(phone, "Collecting baseline (1/20)")).toBeVisible();
});
