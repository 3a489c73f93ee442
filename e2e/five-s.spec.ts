import { buildAuditRecord } from "@/testing/auditRecords";

import { createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getText,
  openTool,
  pressButton,
  pressRadio,
} from "./support/screen";
import { signIn } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

test("check 8: editing a score of a signed audit shows Void and the next revision", async ({
  openPhone,
}) => {
  const site = await createSharedSite([
    buildAuditRecord("Line 1", "2020-01-15", () => 4),
  ]);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "5S");
  await pressButton(phone, /Line 1/);
  await pressButton(phone, "Sign audit");
  await confirmSignature(phone);
  await expect(getText(phone, "Signed by Olivia Owner")).toBeVisible();

  await pressButton(phone, "Question 1: 4 Good");
  await pressButton(phone, "Edit");
  await pressButton(phone, "Void and edit");
  await pressRadio(phone, "5 Excellent");

  await expect(getText(phone, "101 of 125 points")).toBeVisible();
  await expect(getText(phone, "Void")).toBeVisible();
  await expect(getButton(phone, "Sign revision 2")).toBeVisible();
  await pressButton(phone, "Export");
  const { text } = await readExportedPdf(phone);
  // The stamp is letter-spaced, which text extraction reads as spaces.
  expect(text).toMatch(/V ?O ?I ?D/);
  expect(text).toContain("Revision 2");
});

test("a clean audit takes 28 taps and is compared with the previous one", async ({
  openPhone,
}) => {
  const site = await createSharedSite([
    buildAuditRecord("Line 1", "2020-01-15", () => 2),
    buildAuditRecord("Line 1", "2020-02-15", () => 3),
  ]);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "5S");

  await pressButton(phone, "New 5S audit");
  await pressButton(phone, "Line 1");
  await pressButton(phone, "Start audit");
  await expect(getText(phone, "Last audit: 3")).toBeVisible();
  const answerLabels = [
    "Does not apply here",
    ...Array<string>(24).fill("4 Good"),
  ];
  for (const [index, label] of answerLabels.entries()) {
    await getText(phone, `5S audit · ${index + 1} of 25`).waitFor();
    await pressRadio(phone, label);
  }

  await expect(getText(phone, "96 of 120 points")).toBeVisible();
  await expect(getText(phone, /^Up 20 from 60% on /)).toBeVisible();
  await expect(
    phone.getByRole("img", { name: /^Trend: 40% .*, 60% .*, 80% / }),
  ).toBeVisible();
  await pressButton(phone, "Export");
  const workbook = await readExportedWorkbook(phone);
  expect(workbook.Results).toMatchObject([
    { Total: 0.8, Sort: 4 },
    { Total: 0.6 },
    { Total: 0.4 },
  ]);
  expect(workbook.Answers?.[0]).not.toHaveProperty("Score");
});
