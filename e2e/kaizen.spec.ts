import type { Page } from "@playwright/test";

import { createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  chooseFile,
  getDemoPhotoPath,
  waitUntilImageLoaded,
} from "./support/files";
import { getField, getText, openTool, pressButton } from "./support/screen";
import { signInOwnerAndEditor, startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

async function createKaizen(phone: Page) {
  await openTool(phone, "Kaizen");
  await pressButton(phone, "New Kaizen");
  await getField(phone, "Title").fill("Shadow board");
  await pressButton(phone, "Create Kaizen");
}

async function takePhoto(phone: Page, phase: "before" | "after") {
  await chooseFile(
    phone,
    `Take ${phase} photo`,
    getDemoPhotoPath(`bench-${phase}`),
  );
}

async function waitForBeforePhoto(phone: Page) {
  const photo = phone.locator('img[alt="Before photo"]');
  await waitUntilImageLoaded(photo);
}

test("check 9: a Kaizen with a photo created offline reaches a second phone after reconnecting", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  const [firstPhone, secondPhone] = await signInOwnerAndEditor(openPhone, site);
  await firstPhone.context().setOffline(true);
  await createKaizen(firstPhone);
  await takePhoto(firstPhone, "before");
  await waitForBeforePhoto(firstPhone);
  await openTool(secondPhone, "Kaizen");
  await expect(getText(secondPhone, /your first Kaizen/)).toBeVisible();

  await firstPhone.context().setOffline(false);

  await pressButton(secondPhone, /Shadow board/);
  await waitForBeforePhoto(secondPhone);
});

test("dragging the slider moves the divider between the photos", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await createKaizen(phone);
  await takePhoto(phone, "before");
  await takePhoto(phone, "after");
  const slider = phone.getByRole("slider", { name: "Before and after photos" });

  await slider.dragTo(slider, {
    sourcePosition: { x: 200, y: 100 },
    targetPosition: { x: 1, y: 100 },
    steps: 10,
  });

  await expect(slider).toHaveAttribute("aria-valuenow", "0");
});

test("the reports hold the photo and a change from 0 without a percentage", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await createKaizen(phone);
  await takePhoto(phone, "before");
  await waitForBeforePhoto(phone);

  await getField(phone, "Before value").fill("0");
  await getField(phone, "After value").fill("1,15");
  await expect(getText(phone, "Worse: up 1.15")).toBeVisible();

  await pressButton(phone, "Export");
  const { Kaizen: rows } = await readExportedWorkbook(phone);
  expect(rows).toMatchObject([{ Before: 0, After: 1.15, Change: 1.15 }]);
  expect(rows?.[0]).not.toHaveProperty(["Change (%)"]);
  await pressButton(phone, "Export");
  const { text, html } = await readExportedPdf(phone);
  expect(text).toContain("Worse: up 1.15");
  expect(html).toContain("data:image/jpeg;base64,");
});
