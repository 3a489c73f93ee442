import { readFile } from "node:fs/promises";

import { type Page, test } from "@playwright/test";
import { extractText } from "unpdf";
import { read, utils } from "xlsx";

import { pressButton } from "./screen";

async function downloadExport(
  phone: Page,
  format: "PDF" | "Excel",
): Promise<Buffer> {
  const sheet = phone.getByRole("dialog", { name: "Export" });
  const download = phone.waitForEvent("download");
  await pressButton(sheet, new RegExp(`^${format}`));
  return readFile(await (await download).path());
}

/** Picks Excel in the open export sheet. Returns each sheet's rows, keyed by header. */
export async function readExportedWorkbook(
  phone: Page,
): Promise<Record<string, Record<string, unknown>[]>> {
  const workbook = read(await downloadExport(phone, "Excel"), {
    cellDates: true,
  });
  return Object.fromEntries(
    Object.entries(workbook.Sheets).map(([name, sheet]) => [
      name,
      utils.sheet_to_json(sheet),
    ]),
  );
}

/** Picks PDF in the open export sheet and prints it to `<name>.pdf` in the test's output directory. */
export async function readExportedPdf(phone: Page, name = "report") {
  const reportHtml = String(await downloadExport(phone, "PDF"));
  const printPage = await phone.context().newPage();
  await printPage.setContent(reportHtml);
  const pdf = await printPage.pdf({
    path: test.info().outputPath(`${name}.pdf`),
    preferCSSPageSize: true,
    printBackground: true,
  });
  await printPage.close();
  const { text, totalPages } = await extractText(new Uint8Array(pdf), {
    mergePages: true,
  });
  return {
    text: text.replace(/\s+/g, " "),
    pageCount: totalPages,
    html: reportHtml,
  };
}
