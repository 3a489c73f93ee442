import type { SpcChartType } from "@taktwell/domain";

import type { ToolConfig } from "./types";

export const SPC_TOOL: ToolConfig = {
  label: "SPC",
  listTitle: "Control charts",
  recordNoun: "characteristic",
  description:
    "Chart a measurement or a defect count and see when the process drifts.",
  numberPrefix: "SPC",
  tone: "violet",
  tileIndex: 4,
  listRoute: "SpcList",
  recordRoute: "Characteristic",
  statuses: {
    out_of_control: { label: "Out of control", tone: "danger", isOpen: true },
    collecting_baseline: {
      label: "Collecting baseline",
      tone: "neutral",
      isOpen: false,
    },
    in_control: { label: "In control", tone: "success", isOpen: false },
  },
  fieldLabels: {
    name: "Name",
    unit: "Unit",
    chartType: "Chart",
    lsl: "Lower specification limit",
    usl: "Upper specification limit",
    subgroupSize: "Subgroup size",
    frozenLimits: "Control limits",
    machineId: "Machine",
    ownerId: "Owner",
    startsAt: "Phase start",
    frozen: "Frozen limits",
    frozenAt: "Frozen",
    limits: "Limits",
    xbarLcl: "Lower control limit",
    xbarCl: "Centre line",
    xbarUcl: "Upper control limit",
    rLcl: "Lower range limit",
    rCl: "Mean range",
    rUcl: "Upper range limit",
    centerLine: "Centre line",
    baseline: "Baseline",
    firstTakenAt: "From",
    lastTakenAt: "To",
    subgroupCount: "Subgroups",
    takenAt: "Time",
    values: "Readings",
    defectCount: "Defects",
    sampleSize: "Sample size",
    lot: "Lot",
    note: "Note",
    exclusionReason: "Reason for exclusion",
    acknowledgement: "Acknowledgement",
    acknowledgedAt: "Time",
    cause: "Cause",
  },
};

interface ChartTypeConfig {
  label: string;
  description: string;
  /** What one point is called: "subgroup". */
  entryNoun: string;
  /** `name` reads in a sentence; `title` heads the chart. */
  location: { name: string; title: string };
  dispersion?: { name: string; title: string };
  /** The entry fields of an attribute chart. */
  countLabel?: string;
  sizeLabel?: string;
}

export const SPC_CHARTS: Record<SpcChartType, ChartTypeConfig> = {
  xbar_r: {
    label: "Mean and range (X̄-R)",
    description: "Measure 2 to 10 parts each time",
    entryNoun: "subgroup",
    location: { name: "Mean", title: "Mean (X̄)" },
    dispersion: { name: "Range", title: "Range (R)" },
  },
  individuals: {
    label: "Individuals (I-MR)",
    description: "One reading for each batch",
    entryNoun: "reading",
    location: { name: "Reading", title: "Individuals (I)" },
    dispersion: { name: "Moving range", title: "Moving range (MR)" },
  },
  p: {
    label: "Share defective (p)",
    description: "Count the bad parts in a sample",
    entryNoun: "sample",
    location: { name: "Share defective", title: "Share defective (p)" },
    countLabel: "Defective parts",
    sizeLabel: "Parts inspected",
  },
  c: {
    label: "Defect count (c)",
    description: "Count defects in samples of one size",
    entryNoun: "sample",
    location: { name: "Defect count", title: "Defect count (c)" },
    countLabel: "Defects",
  },
  u: {
    label: "Defects per unit (u)",
    description: "Count defects in samples of any size",
    entryNoun: "sample",
    location: { name: "Defect rate", title: "Defects per unit (u)" },
    countLabel: "Defects",
    sizeLabel: "Units inspected",
  },
};

export const SPC_UNIT_PRESETS = {
  metric: ["mm", "µm", "g", "N·m", "°C", "bar"],
  imperial: ["in", "thou", "oz", "lbf·ft", "°F", "psi"],
};
