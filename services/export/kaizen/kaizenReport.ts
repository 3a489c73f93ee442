import type { ReportDefinition } from "../types";
import { buildKaizenPdf } from "./buildKaizenPdf";
import { buildKaizenSheets } from "./buildKaizenSheets";

export const kaizenReport: ReportDefinition<"kaizen"> = {
  buildPdf: buildKaizenPdf,
  buildSheets: buildKaizenSheets,
};
