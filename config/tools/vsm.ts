import type { ToolConfig } from "./types";

export const VSM_TOOL: ToolConfig = {
  label: "VSM",
  listTitle: "Value stream maps",
  recordNoun: "value stream map",
  description: "Time each step of a process and see how much of it is waiting.",
  numberPrefix: "VS",
  tone: "success",
  tileIndex: 9,
  listRoute: "VsmList",
  recordRoute: "Vsm",
  statuses: {
    current_state: { label: "Current state", tone: "info", isOpen: true },
    future_state: { label: "Future state", tone: "violet", isOpen: true },
  },
  fieldLabels: {
    name: "Name",
    ownerId: "Owner",
    dailyDemand: "Daily demand",
    workingSecPerDay: "Working time a day (seconds)",
    currentStateId: "Current state",
    steps: "Steps",
    cycleSec: "Cycle time (seconds)",
    waitSec: "Wait (seconds)",
    valueAdding: "Adds value",
    operators: "Operators",
    inventory: "Inventory",
  },
};
