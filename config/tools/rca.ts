import type { ToolConfig } from "./types";

export const RCA_TOOL: ToolConfig = {
  label: "Root cause",
  listTitle: "Root cause analyses",
  recordNoun: "analysis",
  description: "Find out why it failed, with 5 Whys or a fishbone diagram.",
  numberPrefix: "RC",
  tone: "info",
  tileIndex: 2,
  listRoute: "RcaList",
  recordRoute: "Rca",
  statuses: {
    no_root_cause: { label: "No root cause yet", tone: "info", isOpen: true },
    root_cause_found: {
      label: "Root cause found",
      tone: "success",
      isOpen: false,
    },
  },
  fieldLabels: {
    problem: "Problem",
    mode: "Method",
    ownerId: "Owner",
    whys: "Whys",
    causes: "Causes",
    category: "Category",
    text: "Text",
    rootWhyId: "Root cause",
    rootCauseId: "Root cause",
  },
};
