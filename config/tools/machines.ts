import type { ToolConfig } from "./types";

export const MACHINE_TOOL: ToolConfig = {
  label: "Machine",
  listTitle: "Machines",
  recordNoun: "machine",
  description:
    "One list of your equipment, for shifts, control charts and lockouts.",
  numberPrefix: "MC",
  tone: "info",
  listRoute: "Oee",
  recordRoute: "Machine",
  statuses: {
    in_service: { label: "In service", tone: "neutral", isOpen: false },
  },
  fieldLabels: {
    name: "Name",
    area: "Area",
    idealCycleSec: "Ideal cycle (seconds)",
    oeeTarget: "OEE target (1 is 100%)",
  },
};
