import type { ToolConfig } from "./types";

export const MSA_TOOL: ToolConfig = {
  label: "Gage R&R",
  listTitle: "Gage R&R studies",
  recordNoun: "study",
  description:
    "Find out whether a gauge, and the people who use it, can be trusted.",
  numberPrefix: "GR",
  tone: "violet",
  tileIndex: 5,
  listRoute: "MsaList",
  recordRoute: "Msa",
  statuses: {
    incomplete: { label: "Incomplete", tone: "neutral", isOpen: true },
    acceptable: { label: "Acceptable", tone: "success", isOpen: false },
    conditional: { label: "Conditional", tone: "warning", isOpen: false },
    unacceptable: { label: "Unacceptable", tone: "danger", isOpen: false },
    low_resolution: {
      label: "Gauge too coarse",
      tone: "warning",
      isOpen: false,
    },
  },
  fieldLabels: {
    gauge: "Gauge",
    feature: "What is measured",
    unit: "Unit",
    tolerance: "Tolerance",
    parts: "Parts",
    operators: "Operators",
    trials: "Trials",
    operatorNames: "Operator names",
    readings: "Readings",
    ownerId: "Owner",
  },
};
