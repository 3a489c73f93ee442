import type { RootType } from "@/config/tools";

import { fmeaReport } from "./fmea/fmeaReport";
import type { ReportDefinition } from "./types";

const REPORTS: { [Type in RootType]: ReportDefinition<Type> } = {
  fmea: fmeaReport,
};

export function getReportDefinition<Type extends RootType>(
  type: Type,
): ReportDefinition<Type> {
  return REPORTS[type];
}
