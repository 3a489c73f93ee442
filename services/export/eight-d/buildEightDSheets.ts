import {
  EIGHT_D_PROBLEM_KEYS,
  EIGHT_D_STEP_KEYS,
  type EightDStepKey,
  getContainmentDeadline,
} from "@taktwell/domain";

import { getRecordNumber, getStatusConfig } from "@/config/tools";
import {
  EIGHT_D_ANALYSES,
  EIGHT_D_STEPS,
  PROBLEM_PROMPTS,
  TEAM_ROLE_LABELS,
} from "@/config/tools/eightDLabels";
import {
  eightDDefinition,
  getEightDDetail,
} from "@/services/tools/eight-d/eightDDefinition";
import type { RecordData, RecordTree } from "@/types/records";
import { findLinkedTree, listPartChildren } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import { buildFieldSheet } from "../excel/buildFieldSheet";
import type { Sheet } from "../excel/types";
import { buildAnalysisSheet } from "../rca/analysisItems";
import type { ExportContext } from "../types";
import { buildProofSheets } from "./buildProofSheets";

type EightDTree = RecordTree<"report_8d">;

function buildReportSheet(tree: EightDTree, context: ExportContext): Sheet {
  const { data } = tree.root;
  const { status, sourceName } = getEightDDetail(tree);
  return buildFieldSheet("Report", [
    ["Number", getRecordNumber(tree.root)],
    ["Title", data.title],
    ["Status", getStatusConfig("report_8d", status).label],
    ["Raised by", sourceName],
    ["Complaint reference", data.complaintReference],
    ["Part", data.part],
    ["Lots", data.lots],
    ["Quantity", { type: "number", value: data.quantity }],
    ["Received", { type: "datetime", value: data.receivedAt }],
    [
      "Containment due",
      { type: "datetime", value: getContainmentDeadline(data) },
    ],
    ...(data.team ?? []).map(({ id, role }) => [
      TEAM_ROLE_LABELS[role],
      context.getMemberName(id),
    ]),
    ...EIGHT_D_PROBLEM_KEYS.map((key) => [
      PROBLEM_PROMPTS[key].label,
      data.problem?.[key],
    ]),
  ]);
}

function buildStepsSheet(
  { steps }: RecordData<"report_8d">,
  stepKeys: readonly EightDStepKey[],
  context: ExportContext,
): Sheet {
  return {
    name: "Steps",
    columns: [
      { header: "Step", width: 6, type: "text" },
      { header: "Name", width: 30, type: "text" },
      { header: "Text", width: 70, type: "text" },
      { header: "Owner", width: 20, type: "text" },
      { header: "Due", width: 12, type: "date" },
      { header: "Done", width: 8, type: "text" },
    ],
    rows: stepKeys.map((key) => {
      const { text, ownerId, due, done } = steps[key];
      return [
        key,
        EIGHT_D_STEPS[key].reportTitle,
        text,
        context.getMemberName(ownerId),
        due,
        done ? "Yes" : "No",
      ];
    }),
  };
}

function buildStockSheet({ stock = [] }: RecordData<"report_8d">): Sheet {
  return {
    name: "Stock",
    columns: [
      { header: "Location", width: 30, type: "text" },
      { header: "Checked", width: 10, type: "number" },
      { header: "Rejected", width: 10, type: "number" },
    ],
    rows: stock.map((row) => [
      row.location,
      row.checkedCount,
      row.rejectedCount,
    ]),
  };
}

export async function buildEightDSheets(
  tree: EightDTree,
  context: ExportContext,
  stepKeys: readonly EightDStepKey[] = EIGHT_D_STEP_KEYS,
): Promise<Sheet[]> {
  const { id, data } = tree.root;
  const analysisSheets = EIGHT_D_ANALYSES.flatMap(({ field, label }) => {
    const analysisTree = findLinkedTree(tree, "rca", data[field]);
    return analysisTree
      ? buildAnalysisSheet(label, analysisTree.root.data)
      : [];
  });
  const actions = stepKeys.flatMap((fieldKey) =>
    listPartChildren(tree, "action", { parentId: id, fieldKey }),
  );
  return [
    buildReportSheet(tree, context),
    buildStepsSheet(data, stepKeys, context),
    buildStockSheet(data),
    ...(stepKeys.includes("D4") ? analysisSheets : []),
    ...(stepKeys.includes("D6") ? await buildProofSheets(tree, context) : []),
    buildActionsSheet(actions, context, (action) =>
      eightDDefinition.getPartLabel?.(tree, action.id),
    ),
  ];
}
