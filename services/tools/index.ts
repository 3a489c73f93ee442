import type { RootType } from "@/config/tools";

import { fmeaDefinition } from "./fmea/fmeaDefinition";
import { machineDefinition } from "./machines/machineDefinition";
import type { ToolDefinition } from "./types";

const TOOL_DEFINITIONS: { [Type in RootType]: ToolDefinition<Type> } = {
  fmea: fmeaDefinition,
  machine: machineDefinition,
};

export function getToolDefinition<Type extends RootType>(
  type: Type,
): ToolDefinition<Type> {
  return TOOL_DEFINITIONS[type];
}
