import { FIVE_S_CATEGORY_LABELS } from "@taktwell/domain";

import {
  type AssessedAudit,
  listEarlierAudits,
  toAssessedAudit,
} from "@/services/tools/five-s/auditHistory";
import { findAnswerScore } from "@/services/tools/five-s/auditText";
import { fiveSDefinition } from "@/services/tools/five-s/fiveSDefinition";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import type { Sheet, SheetColumn } from "../excel/types";
import type { ExportContext } from "../types";

function buildAnswersSheet(
  { audit }: AssessedAudit,
  previous: AssessedAudit | undefined,
): Sheet {
  return {
    name: "Answers",
    columns: [
      { header: "Category", width: 14, type: "text" },
      { header: "Question", width: 56, type: "text" },
      { header: "Score", width: 8, type: "number" },
      { header: "Applies", width: 9, type: "text" },
      { header: "Last audit", width: 10, type: "number" },
      { header: "Note", width: 44, type: "text" },
    ],
    rows: audit.data.scores.map(({ id, category, question, score, note }) => {
      const previousScore = findAnswerScore(previous, id);
      return [
        FIVE_S_CATEGORY_LABELS[category],
        question,
        typeof score === "number" ? score : null,
        score === "not_applicable" ? "No" : "Yes",
        typeof previousScore === "number" ? previousScore : null,
        note,
      ];
    }),
  };
}

/** One row per audit of the area, this one first. */
function buildResultsSheet(audits: AssessedAudit[]): Sheet {
  const categoryColumns = Object.values(FIVE_S_CATEGORY_LABELS).map(
    (header): SheetColumn => ({
      header,
      width: 12,
      type: "number",
      format: "0.0",
    }),
  );
  return {
    name: "Results",
    columns: [
      { header: "Area", width: 24, type: "text" },
      { header: "Date", width: 12, type: "date" },
      { header: "Total", width: 9, type: "percent" },
      { header: "Points", width: 9, type: "number" },
      { header: "Maximum", width: 10, type: "number" },
      ...categoryColumns,
    ],
    rows: audits.map(({ audit, assessment }) => [
      audit.data.area,
      audit.data.date,
      assessment.ratio,
      assessment.points,
      assessment.maxPoints,
      ...assessment.categories.map(({ average }) => average),
    ]),
  };
}

export async function buildAuditSheets(
  tree: RecordTree<"audit_5s">,
  context: ExportContext,
): Promise<Sheet[]> {
  const current = toAssessedAudit(tree.root);
  const earlierAudits = await listEarlierAudits(context.records, tree.root);
  return [
    buildAnswersSheet(current, earlierAudits.at(-1)),
    buildResultsSheet([...earlierAudits, current].reverse()),
    buildActionsSheet(listDescendants(tree, "action"), context, ({ data }) =>
      fiveSDefinition.getPartLabel?.(tree, data.fieldKey ?? ""),
    ),
  ];
}
