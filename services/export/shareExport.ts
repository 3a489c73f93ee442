import type { Services } from "@/services/types";

import { buildExportFileName } from "./buildExportFileName";
import { buildReportContext } from "./buildReportContext";
import { writeWorkbook } from "./excel/writeWorkbook";
import { renderReport } from "./pdf/renderReport";
import type { Exportable, ExportContext, ExportFormat } from "./types";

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
) {
  if (format === "xlsx") {
    const sheets = await exportable.buildSheets(context);
    return { base64: writeWorkbook(sheets, context.site.timezone) };
  }
  const { html, layout } = await renderExportPdf(exportable, context);
  return { uri: await services.pdfPrinter.printToFile(html, layout) };
}

export async function shareExport(
  services: Pick<Services, "pdfPrinter" | "sharing">,
  exportable: Exportable,
  format: ExportFormat,
  context: ExportContext,
): Promise<void> {
  await services.sharing.shareFile({
    fileName: buildExportFileName(exportable.fileNameParts, format),
    fileType: format,
    content: await buildContent(services, exportable, format, context),
  });
}
