import type { ReportDefinition } from "../types";
import { buildEightDPdf } from "./buildEightDPdf";
import { buildEightDSheets } from "./buildEightDSheets";

export const eightDReport: ReportDefinition<"report_8d"> = {
  buildPdf: buildEightDPdf,
  buildSheets: buildEightDSheets,
};
