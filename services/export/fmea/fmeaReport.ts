import type { ReportDefinition } from "../types";
import { buildFmeaPdf } from "./buildFmeaPdf";
import { buildFmeaSheets } from "./buildFmeaSheets";

export const fmeaReport: ReportDefinition<"fmea"> = {
  buildPdf: buildFmeaPdf,
  buildSheets: buildFmeaSheets,
};
