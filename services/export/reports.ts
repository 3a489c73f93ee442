import type { RootType } from "@/config/tools";

import { fmeaReport } from "./fmea/fmeaReport";
import { machineReport } from "./machines/machineReport";
import type { ReportDefinition } from "./types";

const REPORTS: { [Type in RootType]: ReportDefinition<Type> } = {
  fmea: fmeaReport,
  machine: machineReport,
};

export function getReportDefinition<Type extends RootType>(
  type: Type,
): ReportDefinition<Type> {
  return REPORTS[type];
}
