import { assessFmea, getRevisedRatings } from "@taktwell/domain";

import { ACTION_PRIORITIES } from "@/config/tools/fmea";
import { fmeaDefinition } from "@/services/tools/fmea/fmeaDefinition";
import {
  type FmeaEntry,
  getFailureModeTitle,
  listFmeaEntries,
  sortByRpn,
} from "@/services/tools/fmea/listFmeaEntries";
import type { RecordTree } from "@/types/records";
import { formatNumber } from "@/utils/numbers";
import { listDescendants } from "@/utils/recordTree";

import { renderActionsSection } from "../actionExports";
import { type Content, html } from "../html";
import {
  renderMetricTiles,
  renderParagraph,
  renderPill,
  renderSection,
} from "../pdf/parts";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import { renderTable, type TableColumn } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import { prefixCaption } from "../prefixCaption";
import type { ExportContext } from "../types";

const RATING_COLUMN = { align: "center", widthPercent: 3 } as const;

const COLUMNS: TableColumn[] = [
  { header: "Item or function" },
  { header: "Failure mode" },
  { header: "Effect" },
  { header: "S", ...RATING_COLUMN },
  { header: "Cause" },
  { header: "O", ...RATING_COLUMN },
  { header: "Current control" },
  { header: "D", ...RATING_COLUMN },
  { header: "RPN", align: "center", widthPercent: 5 },
  { header: "AP", align: "center", widthPercent: 6 },
  { header: "Actions" },
  { header: "Revised S·O·D", align: "center", widthPercent: 7 },
];

function renderRevision({ row, revisedRpn }: FmeaEntry): Content {
  const ratings = Object.values(getRevisedRatings(row.data));
  if (ratings.every((rating) => rating === null)) return null;
  return html`<p>${ratings.map((rating) => rating ?? "–").join("·")}</p>
    <p><b>${revisedRpn}</b></p>`;
}

function renderCells(entry: FmeaEntry): Content[] {
  const {
    row: { data },
    rpn,
    flagReason,
    actionPriority,
    actions,
    needsAction,
  } = entry;
  return [
    data.item,
    html`<b>${data.failureMode}</b>`,
    data.effect,
    data.severity,
    data.cause,
    data.occurrence,
    data.control,
    data.detection,
    flagReason ? renderPill(formatNumber(rpn), "danger") : rpn,
    actionPriority && ACTION_PRIORITIES[actionPriority].label,
    needsAction
      ? renderPill("Needs action", "danger")
      : actions.map((action) => html`<p>${action.data.text}</p>`),
    renderRevision(entry),
  ];
}

export async function buildFmeaPdf(
  tree: RecordTree<"fmea">,
  context: ExportContext,
): Promise<PdfDocument> {
  const entries = sortByRpn(listFmeaEntries(tree, context.site));
  const { rowCount, flaggedCount, needsActionCount, highestRpn } =
    assessFmea(entries);
  const titlesByRowId = new Map(
    entries.map(({ row }) => [row.id, getFailureModeTitle(row)]),
  );
  const actions = entries.flatMap((entry) => entry.actions);
  const sourcesByParentId = new Map([
    ...titlesByRowId,
    ...actions.map(({ id, data }) => [id, data.text] as const),
  ]);
  const photos = await context.loadAttachments(
    listDescendants(tree, "attachment").map((attachment) =>
      prefixCaption(
        attachment,
        sourcesByParentId.get(attachment.parentId ?? ""),
      ),
    ),
  );
  const flagRule = `RPN ${context.site.rpnThreshold} or more, or severity 9 or more`;

  return {
    title: fmeaDefinition.getTitle(tree),
    subtitle: "Failure mode and effects analysis",
    orientation: "landscape",
    body: [
      renderMetricTiles([
        { label: "Failure modes", value: rowCount },
        { label: "Flagged", value: flaggedCount, detail: flagRule },
        {
          label: "Need action",
          value: needsActionCount,
          tone: needsActionCount > 0 ? "danger" : undefined,
        },
        { label: "Highest RPN", value: formatNumber(highestRpn) },
      ]),
      renderSection("Scope", renderParagraph(tree.root.data.scope)),
      renderSection(
        "Failure modes",
        renderTable({ columns: COLUMNS, rows: entries.map(renderCells) }),
        "Highest RPN first. AP is the AIAG-VDA Action Priority.",
      ),
      renderActionsSection(actions, context, ({ parentId }) =>
        titlesByRowId.get(parentId ?? ""),
      ),
      renderPhotosSection(photos, 4),
    ],
  };
}
