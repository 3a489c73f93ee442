import { ACTION_PRIORITIES } from "@/config/tools/fmea";
import {
  getFailureModeTitle,
  listFmeaEntries,
} from "@/services/tools/fmea/listFmeaEntries";
import type { RecordTree } from "@/types/records";

import { buildActionsSheet } from "../actionExports";
import { buildFieldSheet } from "../excel/buildFieldSheet";
import type { Sheet, SheetColumn } from "../excel/types";
import type { ExportContext } from "../types";

const COLUMNS: SheetColumn[] = [
  { header: "Item or function", width: 26, type: "text" },
  { header: "Failure mode", width: 28, type: "text" },
  { header: "Effect", width: 32, type: "text" },
  { header: "Severity", width: 8, type: "number" },
  { header: "Cause", width: 32, type: "text" },
  { header: "Occurrence", width: 8, type: "number" },
  { header: "Current control", width: 32, type: "text" },
  { header: "Detection", width: 8, type: "number" },
  { header: "RPN", width: 8, type: "number" },
  { header: "Action priority", width: 10, type: "text" },
  { header: "Flagged", width: 8, type: "text" },
  { header: "Actions", width: 40, type: "text" },
  { header: "Revised severity", width: 8, type: "number" },
  { header: "Revised occurrence", width: 8, type: "number" },
  { header: "Revised detection", width: 8, type: "number" },
  { header: "Revised RPN", width: 8, type: "number" },
];

export function buildFmeaSheets(
  tree: RecordTree<"fmea">,
  context: ExportContext,
): Sheet[] {
  const entries = listFmeaEntries(tree, context.site);
  const titlesByRowId = new Map(
    entries.map(({ row }) => [row.id, getFailureModeTitle(row)]),
  );
  const rows = entries.map(({ row: { data }, ...entry }) => [
    data.item,
    data.failureMode,
    data.effect,
    data.severity,
    data.cause,
    data.occurrence,
    data.control,
    data.detection,
    entry.rpn,
    entry.actionPriority && ACTION_PRIORITIES[entry.actionPriority].label,
    entry.flagReason ? "Yes" : "No",
    entry.actions.map((action) => action.data.text).join("\n"),
    data.revisedSeverity,
    data.revisedOccurrence,
    data.revisedDetection,
    entry.revisedRpn,
  ]);
  return [
    { name: "FMEA", columns: COLUMNS, rows },
    buildActionsSheet(
      entries.flatMap(({ actions }) => actions),
      context,
      ({ parentId }) => titlesByRowId.get(parentId ?? ""),
    ),
    buildFieldSheet("Summary", [
      ["Title", tree.root.data.title],
      ["Scope", tree.root.data.scope],
      ["RPN threshold", context.site.rpnThreshold],
    ]),
  ];
}
