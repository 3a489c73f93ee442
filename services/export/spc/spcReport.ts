import type { ReportDefinition } from "../types";
import { buildSpcPdf } from "./buildSpcPdf";
import { buildSpcSheets } from "./buildSpcSheets";

export const spcReport: ReportDefinition<"characteristic"> = {
  buildPdf: buildSpcPdf,
  buildSheets: buildSpcSheets,
};
