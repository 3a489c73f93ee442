import { FIVE_S_CATEGORY_LABELS, isLowAuditScore } from "@taktwell/domain";

import {
  buildAreaTrend,
  buildRadarOverPrevious,
} from "@/services/tools/five-s/auditCharts";
import {
  type AssessedAudit,
  listEarlierAudits,
  toAssessedAudit,
} from "@/services/tools/five-s/auditHistory";
import {
  describeAuditChange,
  describeAuditTrend,
  describeCategoryScores,
  describePoints,
  describeScore,
  findAnswerScore,
  formatShortScore,
} from "@/services/tools/five-s/auditText";
import { fiveSDefinition } from "@/services/tools/five-s/fiveSDefinition";
import type { RecordTree } from "@/types/records";
import { formatDate } from "@/utils/dates";
import { formatNumber, formatPercent } from "@/utils/numbers";
import { listDescendants, listPartChildren } from "@/utils/recordTree";

import { renderActionsSection } from "../actionExports";
import { type Content, html } from "../html";
import {
  renderColumns,
  renderMetricTiles,
  renderParagraph,
  renderPill,
  renderSection,
} from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import { prefixCaption } from "../prefixCaption";
import type { ExportContext } from "../types";

const CHART_WIDTH = PDF_CHART_WIDTHS.portrait / 2 - 10;

function renderTotals(
  { audit, assessment }: AssessedAudit,
  previous: AssessedAudit | undefined,
): Content {
  const change =
    previous && assessment.isComplete
      ? describeAuditChange(assessment, previous)
      : undefined;
  return renderMetricTiles([
    {
      label: assessment.isComplete ? "Total" : "So far",
      value: formatPercent(assessment.ratio, 0),
      detail: describePoints(assessment),
      tone: "info",
    },
    {
      label: "Last audit",
      value: formatPercent(previous?.assessment.ratio, 0),
      detail: change?.text,
    },
    {
      label: "Low scores",
      value: assessment.lowScoreCount,
      detail: "2 or less",
      tone: assessment.lowScoreCount > 0 ? "warning" : undefined,
    },
    {
      label: "Answered",
      value: `${assessment.answeredCount} of ${assessment.questionCount}`,
      detail: formatDate(audit.data.date),
    },
  ]);
}

function renderCharts(
  current: AssessedAudit,
  earlierAudits: AssessedAudit[],
): Content {
  const { assessment } = current;
  const trend = assessment.isComplete
    ? [...earlierAudits, current]
    : earlierAudits;
  const radar = buildRadarOverPrevious(
    assessment,
    earlierAudits.at(-1),
    CHART_WIDTH,
  );
  return renderColumns([
    renderSection(
      "Categories",
      renderDrawing(radar, describeCategoryScores(assessment)),
    ),
    renderSection(
      "Trend of this area",
      earlierAudits.length > 0
        ? renderDrawing(
            buildAreaTrend(trend, CHART_WIDTH),
            describeAuditTrend(trend),
          )
        : renderParagraph(null, "This is the first audit of the area."),
    ),
  ]);
}

function renderAnswers(
  { audit, assessment }: AssessedAudit,
  previous: AssessedAudit | undefined,
): Content {
  return assessment.categories
    .filter(({ questionCount }) => questionCount > 0)
    .map(({ category, average }) => {
      const rows = audit.data.scores
        .filter((answer) => answer.category === category)
        .map(({ id, question, note, score }) => [
          html`<p>${question}</p>
            <p class="muted">${note}</p>`,
          isLowAuditScore(score)
            ? renderPill(describeScore(score), "danger")
            : describeScore(score),
          formatShortScore(findAnswerScore(previous, id)),
        ]);
      const table = renderTable({
        columns: [
          { header: "Question" },
          { header: "Score", widthPercent: 17 },
          { header: "Last audit", align: "center", widthPercent: 12 },
        ],
        rows,
      });
      return renderSection(
        FIVE_S_CATEGORY_LABELS[category],
        table,
        average !== null && `Average ${formatNumber(average, 1)} of 5`,
      );
    });
}

async function loadAnswerPhotos(
  tree: RecordTree<"audit_5s">,
  context: ExportContext,
) {
  const { id: parentId, data } = tree.root;
  return context.loadAttachments(
    data.scores.flatMap(({ id: fieldKey, question }) =>
      listPartChildren(tree, "attachment", { parentId, fieldKey }).map(
        (photo) => prefixCaption(photo, question),
      ),
    ),
  );
}

export async function buildAuditPdf(
  tree: RecordTree<"audit_5s">,
  context: ExportContext,
): Promise<PdfDocument> {
  const current = toAssessedAudit(tree.root);
  const earlierAudits = await listEarlierAudits(context.records, tree.root);
  const previous = earlierAudits.at(-1);
  const actions = listDescendants(tree, "action");
  const photos = await loadAnswerPhotos(tree, context);

  return {
    title: fiveSDefinition.getTitle(tree),
    subtitle: `5S audit · ${formatDate(tree.root.data.date)}`,
    orientation: "portrait",
    body: [
      renderTotals(current, previous),
      renderCharts(current, earlierAudits),
      renderActionsSection(actions, context, ({ data }) =>
        fiveSDefinition.getPartLabel?.(tree, data.fieldKey ?? ""),
      ),
      renderAnswers(current, previous),
      html`<div class="unbroken">${renderPhotosSection(photos)}</div>`,
    ],
  };
}
