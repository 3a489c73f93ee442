import type { Services } from "@/services/types";
import { formatCount } from "@/utils/numbers";

import { buildExportFileName } from "./buildExportFileName";
import { buildReportContext } from "./buildReportContext";
import { writeWorkbook } from "./excel/writeWorkbook";
import { renderReport } from "./pdf/renderReport";
import type { Exportable, ExportContext, ExportFormat } from "./types";

export interface ExportStep {
  label: string;
  /** From 1 to `stepCount`. */
  number: number;
  stepCount: number;
}

/** A step can block the thread, so the export waits until the screen has drawn it. */
type ShowStep = (step: ExportStep) => Promise<void>;

export async function renderExportPdf(
  exportable: Exportable,
  context: ExportContext,
) {
  return renderReport(
    await exportable.buildPdf(context),
    await buildReportContext(exportable, context),
  );
}

async function buildContent(
  services: Pick<Services, "pdfPrinter">,
  exportable: Exportable,
  format: ExportFormat,
  context: ExportContext,
  showStep: ShowStep,
) {
  if (format === "xlsx") {
    await showStep({ label: "Collecting the data", number: 1, stepCount: 3 });
    const sheets = await exportable.buildSheets(context);
    const rowCount = sheets.reduce((sum, { rows }) => sum + rows.length, 0);
    const label = `Adding ${formatCount(rowCount, "row")}`;
    await showStep({ label, number: 2, stepCount: 3 });
    const base64 = await writeWorkbook(sheets, context.site.timezone, () =>
      showStep({ label: "Saving the workbook", number: 3, stepCount: 3 }),
    );
    return { base64 };
  }
  await showStep({ label: "Laying out the report", number: 1, stepCount: 2 });
  const { html, layout } = await renderExportPdf(exportable, context);
  await showStep({ label: "Saving the PDF", number: 2, stepCount: 2 });
  return { uri: await services.pdfPrinter.printToFile(html, layout) };
}

export async function shareExport(
  services: Pick<Services, "pdfPrinter" | "sharing">,
  exportable: Exportable,
  format: ExportFormat,
  context: ExportContext,
  showStep: ShowStep = async () => undefined,
): Promise<void> {
  await services.sharing.shareFile({
    fileName: buildExportFileName(exportable.fileNameParts, format),
    fileType: format,
    content: await buildContent(
      services,
      exportable,
      format,
      context,
      showStep,
    ),
  });
}
