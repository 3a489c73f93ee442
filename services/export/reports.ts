import type { RootType } from "@/config/tools";

import { fmeaReport } from "./fmea/fmeaReport";
import { lotoProcedureReport } from "./loto/lotoProcedureReport";
import { lotoRunReport } from "./loto/lotoRunReport";
import { machineReport } from "./machines/machineReport";
import { msaReport } from "./msa/msaReport";
import { shiftReport } from "./oee/shiftReport";
import type { ReportDefinition } from "./types";

const REPORTS: { [Type in RootType]: ReportDefinition<Type> } = {
  fmea: fmeaReport,
  loto_procedure: lotoProcedureReport,
  loto_run: lotoRunReport,
  msa_study: msaReport,
  machine: machineReport,
  shift_log: shiftReport,
};

export function getReportDefinition<Type extends RootType>(
  type: Type,
): ReportDefinition<Type> {
  return REPORTS[type];
}
