import { A3_SECTION_KEYS } from "@taktwell/domain";

import { A3_SECTIONS } from "./a3Labels";
import type { ToolConfig } from "./types";

export const A3_TOOL: ToolConfig = {
  label: "A3",
  listTitle: "A3 reports",
  recordNoun: "A3",
  description: "Tell the story of a problem and its solution on a single page.",
  numberPrefix: "A3",
  tone: "info",
  tileIndex: 1,
  listRoute: "A3List",
  recordRoute: "A3",
  statuses: {
    draft: { label: "Draft", tone: "neutral", isOpen: true },
    in_progress: { label: "In progress", tone: "info", isOpen: true },
    closed: { label: "Closed", tone: "success", isOpen: false },
  },
  fieldLabels: {
    ...Object.fromEntries(
      A3_SECTION_KEYS.map((key) => [key, A3_SECTIONS[key].label]),
    ),
    title: "Title",
    status: "Status",
    ownerId: "Owner",
    sections: "Sections",
    linkedRcaId: "Root cause analysis",
  },
};
