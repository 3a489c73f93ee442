import type { ToolConfig } from "./types";

/** Nothing in LOTO has the success tone: green would read as permission to start work. */
export const LOTO_PROCEDURE_TOOL: ToolConfig = {
  label: "LOTO procedure",
  listTitle: "LOTO procedures",
  recordNoun: "procedure",
  description:
    "Write down a machine's energy sources and the steps that isolate them.",
  numberPrefix: "LP",
  tone: "danger",
  signatureTone: "info",
  listRoute: "LotoProcedureList",
  recordRoute: "LotoProcedure",
  statuses: {
    draft: { label: "Not approved", tone: "warning", isOpen: true },
    approved: { label: "Approved", tone: "info", isOpen: false },
  },
  fieldLabels: {
    equipment: "Equipment",
    machineId: "Machine",
    ownerId: "Owner",
    energySources: "Energy sources",
    type: "Energy type",
    isolationPoint: "Isolation point",
    magnitude: "Magnitude",
    steps: "Steps",
    text: "Step",
    requiresPhoto: "Photo required",
    energySourceId: "Energy source",
  },
};

export const LOTO_RUN_TOOL: ToolConfig = {
  label: "LOTO",
  listTitle: "Lockouts",
  recordNoun: "lockout",
  description:
    "Isolate a machine step by step, with photos, personal locks and signatures.",
  numberPrefix: "LO",
  tone: "danger",
  signatureTone: "info",
  tileIndex: 7,
  listRoute: "LotoRunList",
  recordRoute: "LotoRun",
  statuses: {
    started: { label: "Started", tone: "warning", isOpen: true },
    locked: { label: "Locked", tone: "danger", isOpen: true },
    verified: { label: "Verified", tone: "danger", isOpen: true },
    released: { label: "Released", tone: "neutral", isOpen: false },
    cancelled: { label: "Cancelled", tone: "neutral", isOpen: false },
  },
  fieldLabels: {
    procedure: "Procedure",
    procedureId: "Procedure",
    performerId: "Started by",
    startedAt: "Started",
    kind: "Event",
    memberId: "Person",
    reason: "Reason",
    checks: "Checks",
  },
};
