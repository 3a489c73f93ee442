import type { Page } from "@playwright/test";

import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getField,
  getText,
  openTool,
  pressButton,
  pressTab,
} from "./support/screen";
import { startOfflineSite } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

const LAST_FITTING_LINE_COUNT = 23;

async function createReport(phone: Page) {
  await startOfflineSite(phone);
  await openTool(phone, "A3");
  await pressButton(phone, "New A3");
  await getField(phone, "Title").fill("Shorter die change");
  await pressButton(phone, "Create A3");
}

function buildLines(lineCount: number): string {
  return Array.from(
    { length: lineCount },
    (_, index) => `Finding ${index + 1}.`,
  ).join("\n");
}

test("a signed A3 with an action prints on one page, as previewed", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createReport(phone);
  await getField(phone, "Goal").fill("23 minutes or less");
  await pressButton(phone, "Add action");
  await getField(phone, "What needs doing").fill("Build a die cart");
  await pressButton(phone, "Save action");
  await pressButton(phone, "Sign");
  await confirmSignature(phone);

  await pressButton(phone, "Preview page");
  await pressTab(phone, "Whole page");
  const previewHtml = await phone
    .getByTitle("Report preview")
    .getAttribute("srcdoc");
  await pressButton(phone, "Export");
  const { html, text, pageCount } = await readExportedPdf(phone);

  expect(html).toBe(previewHtml);
  expect(pageCount).toBe(1);
  expect(text).toMatch(/23 minutes or less.*Build a die cart.*Valid/);
  await pressButton(phone, "Export");
  expect((await readExportedWorkbook(phone)).A3).toContainEqual({
    Section: "Goal",
    Text: "23 minutes or less",
  });
});

test("the editor warns before the PDF needs a second page, and no text is cut", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createReport(phone);
  const field = getField(phone, "Current state");

  await field.fill(buildLines(LAST_FITTING_LINE_COUNT + 1));
  await expect(
    getText(phone, "Current state is too long for one page"),
  ).toBeVisible();
  await field.fill(buildLines(LAST_FITTING_LINE_COUNT));
  await expect(getText(phone, /· Fits one page$/)).toBeVisible();
  await pressButton(phone, "Export");
  expect((await readExportedPdf(phone, "full-page")).pageCount).toBe(1);

  await field.fill(buildLines(50));
  await expect(getText(phone, /· Over one page$/)).toBeVisible();
  await pressButton(phone, "Export");
  const { text, pageCount } = await readExportedPdf(phone, "two-pages");
  expect(pageCount).toBe(2);
  expect(text.match(/Finding \d+\./g)).toHaveLength(50);
});
