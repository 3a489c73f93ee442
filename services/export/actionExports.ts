import { getDueState, getSiteDate } from "@taktwell/domain";

import type { SiteRecord } from "@/types/records";
import { formatDate, getInstantDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import type { Sheet } from "./excel/types";
import { type Content, type Markup } from "./html";
import { renderSection } from "./pdf/parts";
import {
  renderActionsTable,
  type ReportAction,
} from "./pdf/renderActionsTable";
import type { ExportContext } from "./types";

type Action = SiteRecord<"action">;
/** Names the record or part that an action belongs to. */
type GetSource = (action: Action) => string | null | undefined;

const STATUS_LABELS = { open: "Open", overdue: "Overdue", done: "Done" };

function getActionStatus(
  { data }: Action,
  { site, nowMs }: ExportContext,
): ReportAction["status"] {
  const dueState = getDueState(data, getSiteDate(nowMs, site.timezone));
  return dueState === "overdue" ? "overdue" : data.status;
}

export function renderActions(
  actions: Action[],
  context: ExportContext,
  getSource?: GetSource,
): Markup {
  return renderActionsTable(
    actions.map((action) => {
      const { text, ownerId, due, doneAt, doneNote } = action.data;
      return {
        text,
        ownerName: context.getMemberName(ownerId),
        dueDate: due ? formatDate(due) : null,
        status: getActionStatus(action, context),
        doneDate:
          doneAt && formatDate(getInstantDate(doneAt, context.site.timezone)),
        note: joinDetails(getSource?.(action), doneNote),
      };
    }),
  );
}

/** Renders nothing when there are no actions. */
export function renderActionsSection(
  actions: Action[],
  context: ExportContext,
  getSource?: GetSource,
): Content {
  return (
    actions.length > 0 &&
    renderSection("Actions", renderActions(actions, context, getSource))
  );
}

export function buildActionsSheet(
  actions: Action[],
  context: ExportContext,
  getSource?: GetSource,
): Sheet {
  return {
    name: "Actions",
    columns: [
      { header: "Action", width: 48, type: "text" },
      { header: "For", width: 32, type: "text" },
      { header: "Owner", width: 20, type: "text" },
      { header: "Due", width: 12, type: "date" },
      { header: "Status", width: 10, type: "text" },
      { header: "Done", width: 18, type: "datetime" },
      { header: "Note", width: 36, type: "text" },
    ],
    rows: actions.map((action) => [
      action.data.text,
      getSource?.(action),
      context.getMemberName(action.data.ownerId),
      action.data.due,
      STATUS_LABELS[getActionStatus(action, context)],
      action.data.doneAt,
      action.data.doneNote,
    ]),
  };
}
