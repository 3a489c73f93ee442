import type { RecordData } from "@/types/records";

import { getDemoId } from "./createDemoBuilder";

function buildStep(id: string, text: string, energySourceId?: string) {
  return {
    id,
    text,
    requiresPhoto: energySourceId !== undefined,
    energySourceId: energySourceId ?? null,
  };
}

export const DEMO_PROCEDURES: Record<
  "press-3" | "mill-2" | "oven-2",
  RecordData<"loto_procedure">
> = {
  "press-3": {
    equipment: "Press 3",
    machineId: getDemoId("machine-press-3"),
    energySources: [
      {
        id: "electric",
        type: "electric",
        magnitude: "400 V",
        isolationPoint: "Isolator Q1",
      },
      {
        id: "hydraulic",
        type: "hydraulic",
        magnitude: "180 bar",
        isolationPoint: "Valve V2",
      },
    ],
    steps: [
      buildStep("stop", "Tell the operators and stop the press"),
      buildStep("isolator", "Open and lock isolator Q1", "electric"),
      buildStep("valve", "Close and lock valve V2", "hydraulic"),
      buildStep("bleed", "Fit the ram block and bleed the accumulator"),
    ],
  },
  "mill-2": {
    equipment: "Mill 2",
    machineId: getDemoId("machine-mill-2"),
    energySources: [
      {
        id: "electric",
        type: "electric",
        magnitude: "400 V",
        isolationPoint: "Main switch",
      },
      {
        id: "air",
        type: "pneumatic",
        magnitude: "6 bar",
        isolationPoint: "Valve A4",
      },
    ],
    steps: [
      buildStep("stop", "Tell the operators and park the spindle"),
      buildStep("switch", "Turn off and lock the main switch", "electric"),
      buildStep("air", "Close, vent and lock valve A4", "air"),
    ],
  },
  "oven-2": {
    equipment: "Oven 2",
    machineId: getDemoId("machine-oven-2"),
    energySources: [
      {
        id: "electric",
        type: "electric",
        magnitude: "400 V",
        isolationPoint: "Isolator Q7",
      },
      {
        id: "gas",
        type: "chemical",
        magnitude: "20 mbar gas",
        isolationPoint: "Gas cock G1",
      },
      {
        id: "heat",
        type: "thermal",
        magnitude: "220 °C",
        isolationPoint: "Chamber",
      },
    ],
    steps: [
      buildStep("stop", "Tell the operators and end the cycle"),
      buildStep("gas", "Close and lock gas cock G1", "gas"),
      buildStep("cool", "Let the chamber cool below 40 °C", "heat"),
      buildStep("isolator", "Open and lock isolator Q7", "electric"),
    ],
  },
};
