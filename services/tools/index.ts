import type { RootType } from "@/config/tools";

import { fmeaDefinition } from "./fmea/fmeaDefinition";
import { lotoProcedureDefinition } from "./loto/lotoProcedureDefinition";
import { lotoRunDefinition } from "./loto/lotoRunDefinition";
import { machineDefinition } from "./machines/machineDefinition";
import { msaDefinition } from "./msa/msaDefinition";
import { shiftDefinition } from "./oee/shiftDefinition";
import type { ToolDefinition } from "./types";

const TOOL_DEFINITIONS: { [Type in RootType]: ToolDefinition<Type> } = {
  fmea: fmeaDefinition,
  loto_procedure: lotoProcedureDefinition,
  loto_run: lotoRunDefinition,
  msa_study: msaDefinition,
  machine: machineDefinition,
  shift_log: shiftDefinition,
};

export function getToolDefinition<Type extends RootType>(
  type: Type,
): ToolDefinition<Type> {
  return TOOL_DEFINITIONS[type];
}
