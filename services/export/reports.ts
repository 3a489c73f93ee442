import type { RootType } from "@/config/tools";

import { a3Report } from "./a3/a3Report";
import { eightDReport } from "./eight-d/eightDReport";
import { fiveSReport } from "./five-s/fiveSReport";
import { fmeaReport } from "./fmea/fmeaReport";
import { kaizenReport } from "./kaizen/kaizenReport";
import { lotoProcedureReport } from "./loto/lotoProcedureReport";
import { lotoRunReport } from "./loto/lotoRunReport";
import { machineReport } from "./machines/machineReport";
import { msaReport } from "./msa/msaReport";
import { shiftReport } from "./oee/shiftReport";
import { rcaReport } from "./rca/rcaReport";
import { spcReport } from "./spc/spcReport";
import type { ReportDefinition } from "./types";
import { vsmReport } from "./vsm/vsmReport";

const REPORTS: { [Type in RootType]: ReportDefinition<Type> } = {
  report_8d: eightDReport,
  report_a3: a3Report,
  rca: rcaReport,
  fmea: fmeaReport,
  characteristic: spcReport,
  loto_procedure: lotoProcedureReport,
  loto_run: lotoRunReport,
  msa_study: msaReport,
  machine: machineReport,
  audit_5s: fiveSReport,
  vsm: vsmReport,
  kaizen: kaizenReport,
  shift_log: shiftReport,
};

export function getReportDefinition<Type extends RootType>(
  type: Type,
): ReportDefinition<Type> {
  return REPORTS[type];
}
