import { assessKaizen, DEFAULT_KAIZEN_DIRECTION } from "@taktwell/domain";

import { KAIZEN_STATUS_CONFIGS } from "@/config/tools/kaizen";
import {
  type KaizenLoss,
  loadLossResult,
  LOSS_UNIT,
} from "@/services/proof/loadLossResult";
import {
  describeKaizenChange,
  DIRECTION_LABELS,
} from "@/services/tools/kaizen/kaizenText";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import { buildFieldSheet } from "../excel/buildFieldSheet";
import type { Sheet, SheetColumn } from "../excel/types";
import type { ExportContext } from "../types";

const COLUMNS: SheetColumn[] = [
  { header: "Title", width: 32, type: "text" },
  { header: "Problem", width: 48, type: "text" },
  { header: "Owner", width: 20, type: "text" },
  { header: "Status", width: 12, type: "text" },
  { header: "Metric", width: 24, type: "text" },
  { header: "Unit", width: 10, type: "text" },
  { header: "Direction", width: 16, type: "text" },
  { header: "Before", width: 10, type: "number" },
  { header: "Target", width: 10, type: "number" },
  { header: "After", width: 10, type: "number" },
  { header: "Change", width: 10, type: "number" },
  { header: "Change (%)", width: 11, type: "percent" },
  { header: "Result", width: 28, type: "text" },
  { header: "Yearly saving", width: 13, type: "number" },
];

async function buildLossSheet(
  loss: KaizenLoss,
  { records }: ExportContext,
): Promise<Sheet> {
  const result = await loadLossResult(records, loss);
  return buildFieldSheet("From the shift logs", [
    ["Shifts before the change", loss.beforeShiftCount],
    ["Change made", { type: "datetime", value: loss.changedAt }],
    ["Shifts since the change", result?.shiftCount ?? 0],
    [`Loss since (${LOSS_UNIT})`, result?.minPerShift],
  ]);
}

export async function buildKaizenSheets(
  tree: RecordTree<"kaizen">,
  context: ExportContext,
): Promise<Sheet[]> {
  const { data, createdBy } = tree.root;
  const { change } = assessKaizen(data);
  const row = [
    data.title,
    data.problem,
    context.getMemberName(data.ownerId ?? createdBy),
    KAIZEN_STATUS_CONFIGS[data.status].label,
    data.metricName,
    data.unit,
    DIRECTION_LABELS[data.betterDirection ?? DEFAULT_KAIZEN_DIRECTION],
    data.beforeValue,
    data.targetValue,
    data.afterValue,
    change?.difference,
    change?.ratio,
    change && describeKaizenChange(change, data.unit),
    data.yearlySaving,
  ];
  return [
    { name: "Kaizen", columns: COLUMNS, rows: [row] },
    ...(data.loss ? [await buildLossSheet(data.loss, context)] : []),
    buildActionsSheet(listDescendants(tree, "action"), context),
  ];
}
