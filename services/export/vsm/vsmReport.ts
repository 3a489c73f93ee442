import type { ReportDefinition } from "../types";
import { buildVsmPdf } from "./buildVsmPdf";
import { buildVsmSheets } from "./buildVsmSheets";

export const vsmReport: ReportDefinition<"vsm"> = {
  buildPdf: buildVsmPdf,
  buildSheets: buildVsmSheets,
};
