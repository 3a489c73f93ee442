import type { DowntimeReason, ShiftState } from "@taktwell/domain";

import type { StatusConfig, ToolConfig } from "./types";

export const SHIFT_STATUSES: Record<ShiftState, StatusConfig> = {
  running: { label: "Running", tone: "success", isOpen: true },
  stopped: { label: "Stopped", tone: "danger", isOpen: true },
  closed: { label: "Closed", tone: "neutral", isOpen: false },
};

export const OEE_TOOL: ToolConfig = {
  label: "OEE",
  listTitle: "OEE",
  recordNoun: "shift",
  description:
    "See how much planned time becomes good parts, and where the rest goes.",
  numberPrefix: "SH",
  tone: "violet",
  tileIndex: 6,
  listRoute: "Oee",
  recordRoute: "Shift",
  statuses: SHIFT_STATUSES,
  fieldLabels: {
    start: "Start",
    end: "End",
    plannedMin: "Planned minutes",
    idealCycleSec: "Ideal cycle (seconds)",
    product: "Product",
    totalCount: "Total count",
    goodCount: "Good count",
    state: "State",
    reason: "Reason",
    note: "Note",
  },
};

const REASON_LABELS: Record<DowntimeReason, string> = {
  breakdown: "Breakdown",
  setup: "Setup",
  material: "Material",
  minor_stop: "Minor stop",
  other: "Other",
};

export function getReasonLabel(reason: DowntimeReason | null): string {
  return reason ? REASON_LABELS[reason] : "No reason";
}
