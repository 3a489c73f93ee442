import type { Page } from "@playwright/test";

import { BROWSER_STORAGE_KEYS } from "@/dev/browser/browserSettings";
import { LOTO_PROCEDURE, LOTO_PROCEDURE_ID } from "@/testing/lotoRecords";

import { createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import { chooseFile, getDemoPhotoPath } from "./support/files";
import { getButton, getText, openTool, pressButton } from "./support/screen";
import { signIn, signInOwnerAndEditor } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

const PHOTO_PATH = getDemoPhotoPath("isolator-lock");

async function signInToNewSite(phone: Page) {
  const site = await createSharedSite([LOTO_PROCEDURE]);
  await signIn(phone, site.owner);
}

async function startLockout(phone: Page) {
  await openTool(phone, "LOTO");
  await pressButton(phone, "New lockout");
  await phone.getByRole("radio", { name: /Press 3/ }).click();
  await pressButton(phone, "Start lockout");
  await pressButton(phone, "Start anyway");
}

async function waitForStep(phone: Page, position: number) {
  const card = phone.getByRole("group", { name: `Step ${position}, done` });
  await expect(card).toBeVisible();
}

async function photographStep(phone: Page, position: number) {
  await chooseFile(phone, "Photograph this step", PHOTO_PATH);
  await waitForStep(phone, position);
}

async function pressCheckbox(phone: Page, name: RegExp) {
  await phone.getByRole("checkbox", { name }).click();
}

async function lockAndVerify(phone: Page) {
  await startLockout(phone);
  await photographStep(phone, 1);
  await photographStep(phone, 2);
  await pressButton(phone, "Lock");
  await pressButton(phone, "Verify zero energy");
  await pressCheckbox(phone, /Electric 400 V/);
  await pressButton(phone, "Continue to sign");
  await confirmSignature(phone, "Fitter");
}

async function releaseLockout(phone: Page) {
  await pressButton(phone, "Start release");
  await pressCheckbox(phone, /^Tools are out/);
  await pressCheckbox(phone, /^Everyone is clear/);
  await pressButton(phone, "Continue");
  for (const position of [2, 1]) {
    await pressButton(phone, "Mark as undone");
    await waitForStep(phone, position);
  }
  await pressButton(phone, "Finish release");
  await pressCheckbox(phone, /^Everyone affected/);
  await pressButton(phone, "Continue to sign");
  await confirmSignature(phone, "Fitter");
}

test("checks 6 and 7: a denied camera keeps the run started, and Lock needs both photos", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInToNewSite(phone);
  await startLockout(phone);
  await phone.evaluate(
    (key) => localStorage.setItem(key, "denied"),
    BROWSER_STORAGE_KEYS.cameraPermission,
  );

  await pressButton(phone, "Photograph this step");
  await pressButton(phone, "Not now");
  await expect(getText(phone, "This step needs the camera")).toBeVisible();
  await expect(getText(phone, "Not locked yet")).toBeVisible();

  await pressButton(phone, "Open settings");
  await photographStep(phone, 1);
  await expect(getText(phone, "1 more photo needed")).toBeVisible();
  await expect(getButton(phone, "Lock")).toBeDisabled();

  await photographStep(phone, 2);
  await expect(getButton(phone, "Lock")).toBeEnabled();
});

test("a run ends with both signatures valid and exports, as does its procedure", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInToNewSite(phone);
  await lockAndVerify(phone);
  await releaseLockout(phone);
  await expect(getText(phone, /^This lockout is over/)).toBeVisible();
  await expect(getText(phone, "Signature valid")).toHaveCount(2);

  await pressButton(phone, "Export");
  const report = await readExportedPdf(phone);
  expect(report.text).toContain("Procedure revision 1");
  expect(report.text).toMatch(/\d\d:\d\d.* Olivia Owner Lockout released/);
  expect(report.html.match(/class="photo-frame"/g)).toHaveLength(2);
  expect(report.html.match(/alt="Signature of Olivia Owner"/g)).toHaveLength(2);
  expect(report.text).not.toContain("VOID");

  await pressButton(phone, "Export");
  const { Timeline: rows = [] } = await readExportedWorkbook(phone);
  expect(rows.filter((row) => row.Signature === "Valid")).toMatchObject([
    { What: "Zero energy verified" },
    { What: "Lockout released" },
  ]);

  await phone.goto(`/loto-procedures/${LOTO_PROCEDURE_ID}`);
  await pressButton(phone, "More");
  await pressButton(phone, "Approve");
  await confirmSignature(phone);
  await pressButton(phone, "Export");
  const placard = await readExportedPdf(phone, "placard");
  expect(placard.pageCount).toBe(1);
  expect(placard.text).toContain("Yearly review due");
});

test("group lockout: a colleague's lock blocks the release, and a late one locks the run again", async ({
  openPhone,
}) => {
  const site = await createSharedSite([LOTO_PROCEDURE]);
  const [ownerPhone, editorPhone] = await signInOwnerAndEditor(openPhone, site);
  await lockAndVerify(ownerPhone);

  await openTool(editorPhone, "LOTO");
  await pressButton(editorPhone, /1 lock on since/);
  await pressButton(editorPhone, "Add my lock");
  await expect(
    getText(ownerPhone, "Still locked by Eddie Editor"),
  ).toBeVisible();
  await expect(getButton(ownerPhone, "Start release")).toBeDisabled();

  await pressButton(editorPhone, "Remove my lock");
  await pressButton(editorPhone, "My lock is off");
  await expect(getButton(ownerPhone, "Start release")).toBeEnabled();

  await editorPhone.context().setOffline(true);
  await pressButton(editorPhone, "Add my lock");
  await releaseLockout(ownerPhone);
  await expect(getText(ownerPhone, /^This lockout is over/)).toBeVisible();
  await editorPhone.context().setOffline(false);

  for (const phone of [ownerPhone, editorPhone]) {
    await expect(getText(phone, "Stop. Energy may be back on")).toBeVisible();
    await expect(getText(phone, "1 on")).toBeVisible();
  }
});
