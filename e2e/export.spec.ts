import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import type { RecordData } from "@/types/records";

import { createSharedSite, seedRecords } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import { getButton, openTool, pressButton } from "./support/screen";
import { signIn } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

const ROW_COUNT = 200;
const LITERAL_TEXTS = [
  "=1+1",
  "<script>alert(1)</script>",
  "007",
  "Ölpumpe Ржавчина",
];

async function seedAndOpenFmea(
  phone: Page,
  rows: Partial<RecordData<"fmea_row">>[],
) {
  const id = randomUUID();
  const site = await createSharedSite([
    { type: "fmea", id, data: { title: "Gearbox assembly", scope: "Line 1" } },
  ]);
  await seedRecords(
    site,
    rows.map((row, position) => ({
      type: "fmea_row",
      parentId: id,
      data: { ...EMPTY_FMEA_ROW, ...row, position },
    })),
  );
  await signIn(phone, site.owner);
  await openTool(phone, "FMEA");
  await pressButton(phone, /Gearbox assembly/);
  await expect(getButton(phone, "Add failure mode")).toBeVisible();
}

test("a 200-row FMEA prints every row, with the header on every page", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await seedAndOpenFmea(
    phone,
    Array.from({ length: ROW_COUNT }, (_, index) => ({
      item: "Tighten cover bolts",
      failureMode: `Fault #${index + 1}`,
      effect: "Oil leaks at the cover in service",
      severity: (index % 10) + 1,
      cause: "Wrench out of adjustment",
      occurrence: (index % 7) + 1,
      control: "Torque monitor on the spindle",
      detection: (index % 9) + 1,
    })),
  );

  await pressButton(phone, "Export");
  const { text, pageCount } = await readExportedPdf(phone);

  expect(pageCount).toBeGreaterThan(1);
  expect(new Set(text.match(/Fault #\d+/g)).size).toBe(ROW_COUNT);
  expect(text.match(/Current control/gi)).toHaveLength(pageCount);
});

test("a signed report prints offline with its signer and hash", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await seedAndOpenFmea(phone, [{ failureMode: "Torque too low" }]);
  await phone.context().setOffline(true);
  await pressButton(phone, "Sign");
  await confirmSignature(phone, "Quality manager");
  await expect(getButton(phone, "Edit")).toBeVisible();

  await pressButton(phone, "Export");
  const { text } = await readExportedPdf(phone);

  expect(text).toMatch(
    /Valid.*Olivia Owner Quality manager.*Revision 1 SHA-256 [\da-f]{8}/i,
  );
});

test("formulas, markup and leading zeros stay text in both formats", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await seedAndOpenFmea(
    phone,
    LITERAL_TEXTS.map((failureMode) => ({ failureMode })),
  );

  await pressButton(phone, "Export");
  const { text } = await readExportedPdf(phone);
  await pressButton(phone, "Export");
  const workbook = await readExportedWorkbook(phone);

  expect(workbook.FMEA?.map((row) => row["Failure mode"])).toEqual(
    LITERAL_TEXTS,
  );
  // A narrow column may break a long word across lines.
  for (const literalText of LITERAL_TEXTS) {
    expect(text.replaceAll(" ", "")).toContain(literalText.replaceAll(" ", ""));
  }
});
