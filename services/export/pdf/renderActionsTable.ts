import type { Tone } from "@/config/theme";

import { html, type Markup } from "../html";
import { renderPill } from "./parts";
import { renderTable } from "./renderTable";

/** Dates are already formatted for the reader. */
export interface ReportAction {
  text: string;
  ownerName: string | null;
  dueDate: string | null;
  status: "open" | "overdue" | "done";
  doneDate?: string | null;
  /** A second line under the text, such as the source or the closing note. */
  note?: string | null;
}

const STATUS_PILLS: Record<
  ReportAction["status"],
  [label: string, tone: Tone]
> = {
  open: ["Open", "info"],
  overdue: ["Overdue", "danger"],
  done: ["Done", "success"],
};

function renderSecondLine(text: string | null | undefined) {
  return text && html`<p class="muted">${text}</p>`;
}

export function renderActionsTable(
  actions: ReportAction[],
  emptyText = "No actions",
): Markup {
  return renderTable({
    columns: [
      { header: "Action" },
      { header: "Owner", widthPercent: 20 },
      { header: "Due", widthPercent: 16 },
      { header: "Status", widthPercent: 16 },
    ],
    rows: actions.map((action) => [
      [action.text, renderSecondLine(action.note)],
      action.ownerName ?? "–",
      action.dueDate ?? "–",
      [
        renderPill(...STATUS_PILLS[action.status]),
        renderSecondLine(action.doneDate),
      ],
    ]),
    emptyText,
  });
}
