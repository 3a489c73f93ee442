import type { KaizenStatus } from "@taktwell/domain";

import type { StatusConfig, ToolConfig } from "./types";

export const KAIZEN_STATUS_CONFIGS: Record<KaizenStatus, StatusConfig> = {
  idea: { label: "Idea", tone: "neutral", isOpen: true },
  planned: { label: "Planned", tone: "violet", isOpen: true },
  in_progress: { label: "In progress", tone: "info", isOpen: true },
  done: { label: "Done", tone: "success", isOpen: false },
};

export const KAIZEN_TOOL: ToolConfig = {
  label: "Kaizen",
  listTitle: "Kaizen projects",
  recordNoun: "Kaizen",
  description:
    "Take an improvement from idea to done, with the before and after to prove it.",
  numberPrefix: "KZ",
  tone: "success",
  tileIndex: 10,
  listRoute: "KaizenList",
  recordRoute: "Kaizen",
  statuses: KAIZEN_STATUS_CONFIGS,
  fieldLabels: {
    title: "Title",
    problem: "Problem",
    ownerId: "Owner",
    metricName: "What you measure",
    unit: "Unit",
    betterDirection: "Better when",
    beforeValue: "Before",
    targetValue: "Target",
    afterValue: "After",
    yearlySaving: "Yearly saving",
    status: "Status",
    loss: "Loss",
    beforeShiftCount: "Shifts before",
    changedAt: "Change made",
  },
};
