import {
  evaluateGageStudy,
  type GageRrResult,
  type GageStudyResult,
  listIndices,
} from "@taktwell/domain";

import { getStatusConfig } from "@/config/tools";
import {
  describeAnovaWarning,
  describeReference,
  getOperatorName,
  type Study,
} from "@/services/tools/msa/studyText";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import type { Sheet, SheetCell } from "../excel/types";
import type { ExportContext } from "../types";
import { RESULT_SOURCES } from "./resultSources";

function buildReadingsSheet(study: Study): Sheet {
  return {
    name: "Readings",
    columns: [
      { header: "Operator", width: 20, type: "text" },
      { header: "Part", width: 8, type: "number" },
      ...listIndices(study.trials).map((index) => ({
        header: `Trial ${index + 1}`,
        width: 12,
        type: "number" as const,
      })),
    ],
    rows: listIndices(study.operators).flatMap((operatorIndex) =>
      study.readings.map((part, partIndex) => [
        getOperatorName(study, operatorIndex),
        partIndex + 1,
        ...(part[operatorIndex] ?? []),
      ]),
    ),
  };
}

function listResultRows(study: Study, result: GageStudyResult): SheetCell[][] {
  const buildRow = (
    label: string,
    getCell: (method: GageRrResult) => SheetCell,
  ) => [label, getCell(result.averageAndRange), getCell(result.anova)];
  const toPercentCell = (percent: number | null): SheetCell => ({
    type: "percent",
    value: percent && percent / 100,
  });
  return [
    ...RESULT_SOURCES.flatMap(({ label, sigma, percent }) => [
      buildRow(`${label}, σ`, (method) => method[sigma]),
      buildRow(
        `${label}, 6σ as a share of ${describeReference(study)}`,
        (method) => toPercentCell(method[percent]),
      ),
    ]),
    buildRow("Total variation (TV), σ", ({ tv }) => tv),
    buildRow("Distinct categories (ndc)", ({ ndc }) => ndc),
    buildRow(
      "Verdict",
      ({ verdict }) =>
        getStatusConfig("msa_study", verdict ?? "low_resolution").label,
    ),
    ["Interaction p-value", null, result.anova.interactionPValue],
    [describeAnovaWarning(result)],
  ];
}

export function buildMsaSheets(
  tree: RecordTree<"msa_study">,
  context: ExportContext,
): Sheet[] {
  const study = tree.root.data;
  const state = evaluateGageStudy(study);
  const resultSheet: Sheet = {
    name: "Result",
    columns: [
      { header: "Item", width: 52, type: "text" },
      { header: "Average and range", width: 22, type: "number" },
      { header: "ANOVA", width: 16, type: "number" },
    ],
    rows: [
      ["Gauge", study.gauge],
      ["What is measured", study.feature],
      ["Unit", study.unit],
      ["Tolerance", study.tolerance],
      ...(state.status === "incomplete"
        ? [["Missing readings", state.missingCells.length]]
        : listResultRows(study, state)),
    ],
  };
  return [
    buildReadingsSheet(study),
    resultSheet,
    buildActionsSheet(listDescendants(tree, "action"), context),
  ];
}
