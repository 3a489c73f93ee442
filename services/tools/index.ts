import type { RootType } from "@/config/tools";

import { a3Definition } from "./a3/a3Definition";
import { eightDDefinition } from "./eight-d/eightDDefinition";
import { fiveSDefinition } from "./five-s/fiveSDefinition";
import { fmeaDefinition } from "./fmea/fmeaDefinition";
import { kaizenDefinition } from "./kaizen/kaizenDefinition";
import { lotoProcedureDefinition } from "./loto/lotoProcedureDefinition";
import { lotoRunDefinition } from "./loto/lotoRunDefinition";
import { machineDefinition } from "./machines/machineDefinition";
import { msaDefinition } from "./msa/msaDefinition";
import { shiftDefinition } from "./oee/shiftDefinition";
import { rcaDefinition } from "./rca/rcaDefinition";
import { spcDefinition } from "./spc/spcDefinition";
import type { ToolDefinition } from "./types";
import { vsmDefinition } from "./vsm/vsmDefinition";

const TOOL_DEFINITIONS: { [Type in RootType]: ToolDefinition<Type> } = {
  report_8d: eightDDefinition,
  report_a3: a3Definition,
  rca: rcaDefinition,
  fmea: fmeaDefinition,
  characteristic: spcDefinition,
  loto_procedure: lotoProcedureDefinition,
  loto_run: lotoRunDefinition,
  msa_study: msaDefinition,
  machine: machineDefinition,
  audit_5s: fiveSDefinition,
  vsm: vsmDefinition,
  kaizen: kaizenDefinition,
  shift_log: shiftDefinition,
};

export function getToolDefinition<Type extends RootType>(
  type: Type,
): ToolDefinition<Type> {
  return TOOL_DEFINITIONS[type];
}
