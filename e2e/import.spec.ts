import type { Page } from "@playwright/test";
import { utils, write } from "xlsx";

import { chooseFile } from "./support/files";
import { getButton, getText, openTool, pressButton } from "./support/screen";
import { startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

async function previewFile(
  phone: Page,
  name: string,
  content: string | Buffer,
) {
  await chooseFile(phone, "Choose a file", {
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
  await pressButton(phone, "Preview");
}

async function startImport(phone: Page, toolLabel: string) {
  await startOfflineSite(phone);
  await openTool(phone, toolLabel);
  await pressButton(phone, "Import a spreadsheet");
}

test("an FMEA workbook with a title block and merged cells is imported", async ({
  openPhone,
}) => {
  const sheet = utils.aoa_to_sheet([
    ["Process:", "Gearbox assembly"],
    [],
    [
      "Process step",
      "Potential failure mode",
      "Sev",
      "Cause",
      "Occ",
      "Det",
      "RPN",
    ],
    ["Tighten", "Torque too low", 8, "Worn wrench", 5, 3, 100],
    [null, null, null, "Wrong setting", 2, 4, 64],
  ]);
  sheet["!merges"] = ["A4:A5", "B4:B5", "C4:C5"].map(utils.decode_range);
  const phone = await openPhone();
  await startImport(phone, "FMEA");

  await previewFile(
    phone,
    "pfmea.xlsx",
    write(utils.book_new(sheet), { type: "buffer" }),
  );
  await expect(
    getText(phone, "The file says “100”, but S × O × D is 120."),
  ).toBeVisible();
  await pressButton(phone, "Import");
  await pressButton(phone, "Open");

  await expect(getButton(phone, /Torque too low.*120/)).toBeVisible();
  await expect(getButton(phone, /Torque too low.*64/)).toBeVisible();
});

test("SPC readings make a characteristic, and a second file can be added and undone", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startImport(phone, "SPC");
  await previewFile(
    phone,
    "Bore.csv",
    "Date;X1;X2\r\n03/04/2026;74,03;74,01\r\n04/04/2026;73,99;74,02\r\n",
  );
  await pressButton(phone, "3 Apr 2026");
  await pressButton(phone, "Import");
  await pressButton(phone, "Open");
  await expect(
    getText(phone, "Collecting baseline (2/20)").first(),
  ).toBeVisible();

  await pressButton(phone, "More");
  await pressButton(phone, "Import readings");
  await previewFile(phone, "More.csv", "Value\n74.00\n74.01");
  await pressButton(phone, "Import");
  await pressButton(phone, "Open");
  await expect(
    getText(phone, "Collecting baseline (3/20)").first(),
  ).toBeVisible();

  await pressButton(phone, "More");
  await pressButton(phone, "Import readings");
  await pressButton(phone, "Undo More.csv");
  await pressButton(phone, "Undo import");
  await pressButton(phone, "Go back");
  await expect(
    getText(phone, "Collecting baseline (2/20)").first(),
  ).toBeVisible();
});

test("Gage R&R readings with trials in columns give the study's result", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startImport(phone, "Gage R&R");

  await previewFile(
    phone,
    "BG-07.csv",
    "Operator,Part,Trial 1,Trial 2\nAnn,1,1.0,1.2\nAnn,2,2.0,2.2\nBo,1,1.3,1.5\nBo,2,2.3,2.5",
  );
  await pressButton(phone, "Import");
  await pressButton(phone, "Open");

  await expect(getText(phone, "34.7%").first()).toBeVisible();
});
