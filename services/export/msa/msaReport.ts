import type { ReportDefinition } from "../types";
import { buildMsaPdf } from "./buildMsaPdf";
import { buildMsaSheets } from "./buildMsaSheets";

export const msaReport: ReportDefinition<"msa_study"> = {
  buildPdf: buildMsaPdf,
  buildSheets: buildMsaSheets,
};
