import {
  type AnalyzedVsmStep,
  analyzeValueStream,
  compareValueStreams,
  type ValueStream,
  type ValueStreamAnalysis,
  type ValueStreamTotals,
} from "@taktwell/domain";

import { vsmDefinition } from "@/services/tools/vsm/vsmDefinition";
import {
  describeFlow,
  describeLeadTimeChange,
  listComparisonRows,
  listStepChanges,
} from "@/services/tools/vsm/vsmText";
import type { RecordTree } from "@/types/records";
import {
  buildValueStreamFlow,
  FLOW_STEP_WIDTH,
} from "@/utils/charts/buildValueStreamFlow";
import { formatNumber, formatPercent } from "@/utils/numbers";
import { findLinkedTree, listDescendants } from "@/utils/recordTree";
import { formatInventoryDays, formatSeconds } from "@/utils/vsm/durations";

import { renderActionsSection } from "../actionExports";
import type { Content } from "../html";
import {
  renderMetricTiles,
  renderParagraph,
  renderPill,
  renderSection,
  renderUnbroken,
} from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext } from "../types";

const STEPS_PER_ROW = Math.floor(PDF_CHART_WIDTHS.landscape / FLOW_STEP_WIDTH);

function renderTotals(totals: ValueStreamTotals): Content {
  return renderMetricTiles([
    {
      label: "Lead time",
      value: formatSeconds(totals.leadTimeSec),
      detail: "Cycle and wait times",
    },
    { label: "Adds value", value: formatSeconds(totals.valueAddingSec) },
    {
      label: "Efficiency",
      value: formatPercent(totals.efficiency),
      tone: "info",
    },
    { label: "Takt time", value: formatSeconds(totals.taktSec) },
    {
      label: "Inventory",
      value: formatInventoryDays(totals.inventoryDays),
      detail: "Not part of the lead time",
    },
  ]);
}

/** A long flow continues on further rows instead of shrinking. */
function renderFlow(steps: AnalyzedVsmStep[]): Content {
  if (steps.length === 0) return renderParagraph(null, "No steps yet");
  return buildValueStreamFlow(steps, STEPS_PER_ROW).map((row) =>
    renderDrawing(
      { ...row.drawing, width: PDF_CHART_WIDTHS.landscape },
      describeFlow(row.steps),
    ),
  );
}

function renderSteps({ steps, totals }: ValueStreamAnalysis): Content {
  return renderTable({
    columns: [
      { header: "Step", widthPercent: 26 },
      { header: "Value", widthPercent: 20 },
      ...["Wait before", "Cycle time", "Operators", "Inventory", "In days"].map(
        (header) => ({ header, align: "right" as const }),
      ),
    ],
    rows: steps.map((step) => [
      step.name,
      [
        step.valueAdding
          ? renderPill("Adds value", "info")
          : renderPill("No value", "warning"),
        step.isSlowerThanTakt && [" ", renderPill("Over takt", "danger")],
      ],
      formatSeconds(step.waitSec),
      formatSeconds(step.cycleSec),
      formatNumber(step.operators),
      formatNumber(step.inventory),
      formatInventoryDays(step.inventoryDays),
    ]),
    totalRow: [
      "Total",
      null,
      null,
      null,
      formatNumber(totals.operatorCount),
      formatNumber(totals.inventoryCount),
      formatInventoryDays(totals.inventoryDays),
    ],
  });
}

function renderComparison(
  currentState: ValueStream,
  futureState: ValueStream,
): Content {
  const comparison = compareValueStreams(currentState, futureState);
  const change = describeLeadTimeChange(comparison);
  const figures = listComparisonRows(comparison);
  const table = renderTable({
    columns: [
      { header: "State" },
      ...figures.map(({ label }) => ({
        header: label,
        align: "right" as const,
      })),
    ],
    rows: [
      ["Current", ...figures.map(({ currentText }) => currentText)],
      ["Future", ...figures.map(({ futureText }) => futureText)],
    ],
  });
  return renderSection(
    "Against the current state",
    [table, listStepChanges(comparison).map((text) => renderParagraph(text))],
    change && renderPill(change.text, change.tone),
  );
}

export async function buildVsmPdf(
  tree: RecordTree<"vsm">,
  context: ExportContext,
): Promise<PdfDocument> {
  const { data } = tree.root;
  const analysis = analyzeValueStream(data);
  const currentState = findLinkedTree(tree, "vsm", data.currentStateId);
  const actions = listDescendants(tree, "action");
  const photos = await context.loadAttachments(
    listDescendants(tree, "attachment"),
  );

  return {
    title: vsmDefinition.getTitle(tree),
    subtitle: "Value stream map",
    orientation: "landscape",
    body: [
      renderTotals(analysis.totals),
      renderSection(
        "Flow",
        renderFlow(analysis.steps),
        "Triangles are inventory. The lower line is time that adds value.",
      ),
      currentState && renderComparison(currentState.root.data, data),
      renderUnbroken(renderSection("Steps", renderSteps(analysis))),
      currentState &&
        renderSection(
          "Flow of the current state",
          renderFlow(analyzeValueStream(currentState.root.data).steps),
        ),
      renderActionsSection(actions, context),
      renderPhotosSection(photos, 4),
    ],
  };
}
