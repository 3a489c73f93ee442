import {
  EIGHT_D_PROBLEM_KEYS,
  EIGHT_D_STEP_KEYS,
  type EightDStepKey,
  sumStockCounts,
} from "@taktwell/domain";

import {
  EIGHT_D_ANALYSES,
  EIGHT_D_STEPS,
  PROBLEM_PROMPTS,
  TEAM_ROLE_LABELS,
} from "@/config/tools/eightDLabels";
import { eightDDefinition } from "@/services/tools/eight-d/eightDDefinition";
import { listHeaderFields } from "@/services/tools/eight-d/listHeaderFields";
import { describeRcaMethod } from "@/services/tools/rca/rcaDefinition";
import type { RecordData, RecordTree } from "@/types/records";
import { formatDate } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";
import { findLinkedTree, listPartChildren } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { renderActions } from "../actionExports";
import { type Content, html } from "../html";
import {
  renderKeyValueGrid,
  renderParagraph,
  renderPill,
  renderSection,
} from "../pdf/parts";
import { renderPhotoGrid } from "../pdf/renderPhotoGrid";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import { renderAnalysis } from "../rca/renderAnalysis";
import type { ExportContext } from "../types";
import { renderFixProof, renderFmeaUpdates } from "./renderFixProof";

type EightDTree = RecordTree<"report_8d">;

function renderStock({ stock = [] }: RecordData<"report_8d">): Content {
  if (stock.length === 0) return null;
  const totals = sumStockCounts(stock);
  return renderTable({
    columns: [
      { header: "Stock location" },
      { header: "Checked", align: "right", widthPercent: 16 },
      { header: "Rejected", align: "right", widthPercent: 16 },
    ],
    rows: stock.map((row) => [
      row.location,
      formatNumber(row.checkedCount),
      formatNumber(row.rejectedCount),
    ]),
    totalRow: [
      "Total",
      formatNumber(totals.checkedCount),
      formatNumber(totals.rejectedCount),
    ],
  });
}

function renderAnalyses(
  tree: EightDTree,
  context: ExportContext,
): Promise<Content[]> {
  return Promise.all(
    EIGHT_D_ANALYSES.map(async ({ field, label }) => {
      const analysisTree = findLinkedTree(tree, "rca", tree.root.data[field]);
      if (!analysisTree) return null;
      const { id, data } = analysisTree.root;
      const photos = await context.loadAttachments(
        listPartChildren(analysisTree, "attachment", { parentId: id }),
      );
      return [
        html`<h3 class="block">
          ${label}: ${data.problem}
          <span class="muted">(${describeRcaMethod(data)})</span>
        </h3>`,
        renderAnalysis(data),
        renderPhotoGrid(photos),
      ];
    }),
  );
}

async function renderStepExtras(
  tree: EightDTree,
  stepKey: EightDStepKey,
  context: ExportContext,
): Promise<Content> {
  const { data } = tree.root;
  switch (stepKey) {
    case "D1": {
      const entries = (data.team ?? []).map(({ id, role }) => ({
        label: TEAM_ROLE_LABELS[role],
        value: context.getMemberName(id),
      }));
      return entries.length > 0 && renderKeyValueGrid(entries, 4);
    }
    case "D2": {
      const entries = EIGHT_D_PROBLEM_KEYS.map((key) => ({
        label: PROBLEM_PROMPTS[key].label,
        value: data.problem?.[key],
      }));
      return (
        entries.some(({ value }) => value) && renderKeyValueGrid(entries, 3)
      );
    }
    case "D3":
      return renderStock(data);
    case "D4": {
      const analyses = await renderAnalyses(tree, context);
      return analyses.some(Boolean) && analyses;
    }
    case "D6":
      return renderFixProof(tree, context);
    case "D7":
      return renderFmeaUpdates(tree, context);
    default:
      return null;
  }
}

async function renderStep(
  tree: EightDTree,
  stepKey: EightDStepKey,
  context: ExportContext,
): Promise<Content> {
  const { text, ownerId, due, done } = tree.root.data.steps[stepKey];
  const part = { parentId: tree.root.id, fieldKey: stepKey };
  const actions = listPartChildren(tree, "action", part);
  const photos = await context.loadAttachments(
    listPartChildren(tree, "attachment", part),
  );
  const parts = [
    text.trim() !== "" && renderParagraph(text),
    await renderStepExtras(tree, stepKey, context),
    actions.length > 0 && renderActions(actions, context),
    photos.length > 0 && renderPhotoGrid(photos),
  ];
  const responsibility = joinDetails(
    context.getMemberName(ownerId),
    due && `due ${formatDate(due)}`,
  );
  return renderSection(
    `${stepKey} ${EIGHT_D_STEPS[stepKey].reportTitle}`,
    parts.some(Boolean) ? parts : renderParagraph(null),
    html`${responsibility}
    ${done ? renderPill("Done", "success") : renderPill("Open", "neutral")}`,
  );
}

export async function buildEightDPdf(
  tree: EightDTree,
  context: ExportContext,
  stepKeys: readonly EightDStepKey[] = EIGHT_D_STEP_KEYS,
): Promise<PdfDocument> {
  const body: Content[] = [
    renderKeyValueGrid(
      listHeaderFields(tree.root.data, context.site.timezone),
      4,
    ),
  ];
  for (const stepKey of stepKeys)
    body.push(await renderStep(tree, stepKey, context));
  return {
    title: eightDDefinition.getTitle(tree),
    subtitle: "8D report",
    orientation: "portrait",
    body,
  };
}
