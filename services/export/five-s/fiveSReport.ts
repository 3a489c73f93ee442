import type { ReportDefinition } from "../types";
import { buildAuditPdf } from "./buildAuditPdf";
import { buildAuditSheets } from "./buildAuditSheets";

export const fiveSReport: ReportDefinition<"audit_5s"> = {
  buildPdf: buildAuditPdf,
  buildSheets: buildAuditSheets,
};
