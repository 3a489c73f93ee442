import { getSiteDate, getTrailingPeriod } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";

import { createPeriodExport } from "../oee/createPeriodExport";
import type { ExportContext, ReportDefinition } from "../types";

const REPORT_DAY_COUNT = 30;

function createMachineExport(
  { root }: RecordTree<"machine">,
  { site, nowMs }: ExportContext,
) {
  const period = getTrailingPeriod(
    getSiteDate(nowMs, site.timezone),
    REPORT_DAY_COUNT,
  );
  return createPeriodExport(root.data.name, { machineId: root.id, period });
}

/** A machine's report is its recent OEE. */
export const machineReport: ReportDefinition<"machine"> = {
  buildPdf: (tree, context) =>
    createMachineExport(tree, context).buildPdf(context),
  buildSheets: (tree, context) =>
    createMachineExport(tree, context).buildSheets(context),
};
