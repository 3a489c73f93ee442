import type { Page } from "@playwright/test";

import { createSharedSite } from "./support/api";
import { readExportedWorkbook } from "./support/exports";
import { createFmea } from "./support/fmea";
import {
  getButton,
  getField,
  openTool,
  pressButton,
  pressRadio,
} from "./support/screen";
import { signInOwnerAndEditor, startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

async function addFailureMode(
  phone: Page,
  name: string,
  [severity, occurrence, detection]: number[],
) {
  await pressButton(phone, "Add failure mode");
  await getField(phone, "Failure mode").fill(name);
  await pressRadio(phone, `Severity ${severity}`);
  await pressRadio(phone, `Occurrence ${occurrence}`);
  await pressRadio(phone, `Detection ${detection}`);
  await pressButton(phone, "Done");
}

const FLAGGED_ROW = /Torque too low.*120.*Needs action/;

test("check 1: S 8, O 5, D 3 gives a flagged RPN of 120 that survives a restart", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await createFmea(phone);

  await addFailureMode(phone, "Torque too low", [8, 5, 3]);
  await expect(getButton(phone, FLAGGED_ROW)).toBeVisible();
  await phone.reload();

  await expect(getButton(phone, FLAGGED_ROW)).toBeVisible();
});

test("check 12: the workbook has one row per failure mode and a numeric RPN", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await createFmea(phone);
  await addFailureMode(phone, "Torque too low", [8, 5, 3]);
  await addFailureMode(phone, "Seal lip folded", [6, 3, 4]);
  await expect(getButton(phone, /Seal lip folded.*72/)).toBeVisible();

  await pressButton(phone, "Export");
  const workbook = await readExportedWorkbook(phone);

  expect(workbook.FMEA).toMatchObject([
    { "Failure mode": "Torque too low", RPN: 120 },
    { "Failure mode": "Seal lip folded", RPN: 72 },
  ]);
});

test("a row entered on one phone appears on a second", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  const [firstPhone, secondPhone] = await signInOwnerAndEditor(openPhone, site);
  await createFmea(firstPhone);
  await openTool(secondPhone, "FMEA");
  await pressButton(secondPhone, /Gearbox assembly/);

  await addFailureMode(firstPhone, "Torque too low", [8, 5, 3]);

  await expect(getButton(secondPhone, FLAGGED_ROW)).toBeVisible();
});
