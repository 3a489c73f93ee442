import type { ToolConfig } from "./types";

export const FIVE_S_TOOL: ToolConfig = {
  label: "5S",
  listTitle: "5S audits",
  recordNoun: "5S audit",
  description:
    "Walk an area, score what you see and leave with photos and actions.",
  numberPrefix: "5S",
  tone: "success",
  tileIndex: 8,
  listRoute: "FiveSList",
  recordRoute: "FiveS",
  statuses: {
    in_progress: { label: "In progress", tone: "info", isOpen: true },
    unsigned: { label: "Not signed", tone: "warning", isOpen: true },
    signed: { label: "Signed", tone: "success", isOpen: false },
  },
  fieldLabels: {
    area: "Area",
    date: "Date",
    ownerId: "Auditor",
    checklistId: "Checklist",
    scores: "Answers",
    category: "Category",
    question: "Question",
    hint: "Hint",
    score: "Score",
    note: "Note",
  },
};
