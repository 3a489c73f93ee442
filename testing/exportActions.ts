import { waitFor } from "@testing-library/react-native";
import { read, utils } from "xlsx";

import type { FakeServices } from "./createFakeServices";
import { pressButton } from "./screenActions";

/** Exports the open screen to Excel. Returns the rows of one sheet, keyed by header. */
export async function exportSheetRows(
  { sharing }: FakeServices,
  sheetName: string,
): Promise<unknown[]> {
  await pressButton("Export");
  await pressButton(/^Excel/);
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const content = sharing.sharedFiles[0]?.content;
  if (!content || !("base64" in content)) {
    throw new Error(
      `content must be base64, received ${JSON.stringify(content)}`,
    );
  }
  const workbook = read(content.base64, { type: "base64" });
  return utils.sheet_to_json(workbook.Sheets[sheetName] ?? {});
}

/** Exports the open screen to PDF. Returns the HTML that was printed. */
export async function exportReportHtml({
  pdfPrinter,
  sharing,
}: FakeServices): Promise<string> {
  await pressButton("Export");
  await pressButton(/^PDF/);
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return pdfPrinter.printJobs[0]?.html ?? "";
}
