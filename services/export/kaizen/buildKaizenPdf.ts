import { assessKaizen, DEFAULT_KAIZEN_DIRECTION } from "@taktwell/domain";

import {
  describeLossResult,
  type KaizenLoss,
  loadLossResult,
} from "@/services/proof/loadLossResult";
import { kaizenDefinition } from "@/services/tools/kaizen/kaizenDefinition";
import {
  describeKaizenChange,
  describeKaizenValues,
  DIRECTION_LABELS,
  formatMetricValue,
  KAIZEN_PHASES,
  OUTCOME_TONES,
} from "@/services/tools/kaizen/kaizenText";
import type { RecordData, RecordTree } from "@/types/records";
import { buildKaizenBars } from "@/utils/charts/buildKaizenBars";
import { formatDateTime } from "@/utils/dates";
import { formatCount, formatNumber } from "@/utils/numbers";
import { listDescendants, listPartChildren } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { renderActionsSection } from "../actionExports";
import type { Content } from "../html";
import {
  renderCallout,
  renderColumns,
  renderKeyValueGrid,
  renderMetricTiles,
  renderParagraph,
  renderSection,
} from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderPhotoGrid } from "../pdf/renderPhotoGrid";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext } from "../types";

function renderResult(data: RecordData<"kaizen">): Content {
  const { change, isTargetMet } = assessKaizen(data);
  const { unit, betterDirection = DEFAULT_KAIZEN_DIRECTION } = data;
  const targetDetail = isTargetMet ? "Met" : "Not met";
  const content = [
    change &&
      renderCallout(
        describeKaizenChange(change, unit),
        OUTCOME_TONES[change.outcome],
      ),
    renderMetricTiles([
      { label: "Before", value: formatMetricValue(data.beforeValue, unit) },
      {
        label: "After",
        value: formatMetricValue(data.afterValue, unit),
        tone: "info",
      },
      {
        label: "Target",
        value: formatMetricValue(data.targetValue, unit),
        detail: isTargetMet === null ? undefined : targetDetail,
      },
      { label: "Yearly saving", value: formatNumber(data.yearlySaving, 0) },
    ]),
    renderDrawing(
      buildKaizenBars(data, PDF_CHART_WIDTHS.portrait),
      describeKaizenValues(data),
    ),
  ];
  return renderSection(
    "Result",
    content,
    joinDetails(data.metricName, DIRECTION_LABELS[betterDirection]),
  );
}

async function renderLossResult(
  loss: KaizenLoss,
  { records, site }: ExportContext,
): Promise<Content> {
  const entries = [
    {
      label: "Before value from",
      value: formatCount(loss.beforeShiftCount, "shift"),
    },
    {
      label: "Change made",
      value: formatDateTime(loss.changedAt, site.timezone),
    },
    {
      label: "Later shifts",
      value: describeLossResult(await loadLossResult(records, loss)),
    },
  ];
  return renderSection("From the shift logs", renderKeyValueGrid(entries, 3));
}

async function renderPhotos(
  tree: RecordTree<"kaizen">,
  context: ExportContext,
): Promise<Content> {
  const columns: Content[] = [];
  for (const { fieldKey, label } of KAIZEN_PHASES) {
    const photos = await context.loadAttachments(
      listPartChildren(tree, "attachment", {
        parentId: tree.root.id,
        fieldKey,
      }),
    );
    const content =
      photos.length > 0
        ? renderPhotoGrid(photos, photos.length > 2 ? 2 : 1)
        : renderParagraph(null, "No photo");
    columns.push(renderSection(label, content));
  }
  return renderColumns(columns);
}

export async function buildKaizenPdf(
  tree: RecordTree<"kaizen">,
  context: ExportContext,
): Promise<PdfDocument> {
  const { data, createdBy } = tree.root;
  const actions = listDescendants(tree, "action");
  const ownerName = context.getMemberName(data.ownerId ?? createdBy);
  return {
    title: kaizenDefinition.getTitle(tree),
    subtitle: "Kaizen",
    orientation: "portrait",
    body: [
      renderSection(
        "Problem",
        renderParagraph(data.problem),
        ownerName && `Owner: ${ownerName}`,
      ),
      await renderPhotos(tree, context),
      renderResult(data),
      data.loss && (await renderLossResult(data.loss, context)),
      renderActionsSection(actions, context),
    ],
  };
}
