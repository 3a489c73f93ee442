import type { ToolConfig } from "./types";

export const FMEA_TOOL: ToolConfig = {
  label: "FMEA",
  listTitle: "FMEAs",
  recordNoun: "FMEA",
  description:
    "List what could fail, rate the risk and act on the worst before it happens.",
  numberPrefix: "FM",
  tone: "info",
  tileIndex: 3,
  listRoute: "FmeaList",
  recordRoute: "Fmea",
  statuses: {
    needs_action: { label: "Needs action", tone: "danger", isOpen: true },
    actions_open: { label: "Actions open", tone: "info", isOpen: true },
    under_control: { label: "Under control", tone: "success", isOpen: false },
  },
  fieldLabels: {
    title: "Title",
    scope: "Scope",
    ownerId: "Owner",
    item: "Item or function",
    failureMode: "Failure mode",
    effect: "Effect",
    severity: "Severity",
    cause: "Cause",
    occurrence: "Occurrence",
    control: "Current control",
    detection: "Detection",
    revisedSeverity: "Revised severity",
    revisedOccurrence: "Revised occurrence",
    revisedDetection: "Revised detection",
    position: "Position",
  },
};

export const ACTION_PRIORITIES = {
  high: { label: "High", tone: "danger" },
  medium: { label: "Medium", tone: "warning" },
  low: { label: "Low", tone: "neutral" },
} as const;
