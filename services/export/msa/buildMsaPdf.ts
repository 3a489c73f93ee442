import {
  evaluateGageStudy,
  type GageStudyResult,
  listIndices,
} from "@taktwell/domain";

import { getStatusConfig } from "@/config/tools";
import { msaDefinition } from "@/services/tools/msa/msaDefinition";
import {
  describeAnovaWarning,
  describeReference,
  describeStudySize,
  describeVerdict,
  formatGagePercent,
  formatSigma,
  getOperatorName,
  listStudyWarnings,
  type Study,
} from "@/services/tools/msa/studyText";
import type { RecordTree } from "@/types/records";
import { buildOperatorChart } from "@/utils/charts/buildOperatorChart";
import {
  countDecimals,
  formatCount,
  formatNumber,
  formatNumberInput,
  joinUnit,
} from "@/utils/numbers";
import { listDescendants, listPartChildren } from "@/utils/recordTree";

import { renderActionsSection } from "../actionExports";
import type { Content } from "../html";
import {
  renderCallout,
  renderKeyValueGrid,
  renderMetricTiles,
  renderSection,
  renderUnbroken,
} from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext } from "../types";
import { RESULT_SOURCES } from "./resultSources";

function renderVerdict(study: Study, result: GageStudyResult): Content {
  const { averageAndRange, anova, status } = result;
  const verdict = getStatusConfig("msa_study", status);
  const anovaWarning = describeAnovaWarning(result);
  return [
    renderMetricTiles([
      {
        label: "Gage R&R",
        value: formatGagePercent(averageAndRange.percentGrr),
        detail: `of ${describeReference(study)}`,
        tone: verdict.tone,
      },
      {
        label: "Verdict",
        value: verdict.label,
        detail: "by average and range",
      },
      {
        label: "Distinct categories",
        value: formatNumber(averageAndRange.ndc),
      },
      {
        label: "By ANOVA",
        value: formatGagePercent(anova.percentGrr),
        detail: anova.verdict ?? "",
      },
    ]),
    renderCallout(describeVerdict(result), verdict.tone),
    anovaWarning && renderCallout(anovaWarning, "danger"),
    listStudyWarnings(study, result).map((warning) =>
      renderCallout(warning, "warning"),
    ),
  ];
}

function renderAnalysis(
  study: Study,
  { averageAndRange, anova }: GageStudyResult,
): Content {
  const operatorNames = listIndices(study.operators).map((index) =>
    getOperatorName(study, index),
  );
  const pooling = anova.isInteractionPooled ? "pooled" : "not pooled";
  return [
    renderSection(
      "Variation",
      renderTable({
        columns: [
          { header: "Source", widthPercent: 28 },
          ...["σ, average and range", "Share", "σ, ANOVA", "Share"].map(
            (header) => ({ header, align: "right" as const }),
          ),
        ],
        rows: RESULT_SOURCES.map(({ label, sigma, percent }) => [
          label,
          ...[averageAndRange, anova].flatMap((method) => [
            formatSigma(method[sigma]),
            formatGagePercent(method[percent]),
          ]),
        ]),
        totalRow: [
          "Total variation (TV)",
          formatSigma(averageAndRange.tv),
          null,
          formatSigma(anova.tv),
          null,
        ],
      }),
      `6σ as a share of ${describeReference(study)}. Interaction p = ${formatNumber(anova.interactionPValue, 3)}, ${pooling}.`,
    ),
    renderSection(
      "Each operator's average, by part",
      renderDrawing(
        buildOperatorChart(
          { cellMeans: averageAndRange.cellMeans, operatorNames },
          PDF_CHART_WIDTHS.portrait,
        ),
      ),
    ),
  ];
}

function renderReadings(study: Study): Content {
  const decimalCount = countDecimals(
    study.readings.flat(2).filter((reading) => reading !== null),
  );
  return renderTable({
    columns: [
      { header: "Operator", widthPercent: 16 },
      { header: "Trial", align: "center", widthPercent: 6 },
      ...listIndices(study.parts).map((index) => ({
        header: `Part ${index + 1}`,
        align: "right" as const,
      })),
    ],
    rows: listIndices(study.operators).flatMap((operatorIndex) =>
      listIndices(study.trials).map((trialIndex) => [
        getOperatorName(study, operatorIndex),
        trialIndex + 1,
        ...study.readings.map((part) =>
          formatNumber(part[operatorIndex]?.[trialIndex], decimalCount),
        ),
      ]),
    ),
  });
}

export async function buildMsaPdf(
  tree: RecordTree<"msa_study">,
  context: ExportContext,
): Promise<PdfDocument> {
  const study = tree.root.data;
  const state = evaluateGageStudy(study);
  const actions = listDescendants(tree, "action");
  const photos = await context.loadAttachments(
    listPartChildren(tree, "attachment", { parentId: tree.root.id }),
  );
  return {
    title: msaDefinition.getTitle(tree),
    subtitle: "Gage R&R study",
    orientation: "portrait",
    body: [
      renderKeyValueGrid(
        [
          { label: "What is measured", value: study.feature },
          {
            label: "Tolerance",
            value:
              study.tolerance &&
              joinUnit(formatNumberInput(study.tolerance), study.unit),
          },
          { label: "Study size", value: describeStudySize(study) },
        ],
        3,
      ),
      state.status === "incomplete"
        ? renderCallout(
            `No result yet: ${formatCount(state.missingCells.length, "reading")} missing.`,
            "warning",
          )
        : [renderVerdict(study, state), renderAnalysis(study, state)],
      renderUnbroken(
        renderSection("Readings", renderReadings(study), study.unit),
      ),
      renderActionsSection(actions, context),
      renderPhotosSection(photos),
    ],
  };
}
