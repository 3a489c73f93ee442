import { A3_SECTION_KEYS } from "@taktwell/domain";

import { getRecordNumber, getStatusConfig } from "@/config/tools";
import { A3_SECTIONS } from "@/config/tools/a3Labels";
import type { RecordTree } from "@/types/records";
import { findLinkedTree, listDescendants } from "@/utils/recordTree";

import { buildActionsSheet } from "../actionExports";
import type { Sheet } from "../excel/types";
import { buildAnalysisSheet } from "../rca/analysisItems";
import type { ExportContext, ReportDefinition } from "../types";
import { buildA3Pdf } from "./buildA3Pdf";

function buildA3Sheets(
  tree: RecordTree<"report_a3">,
  context: ExportContext,
): Sheet[] {
  const { data } = tree.root;
  const analysisTree = findLinkedTree(tree, "rca", data.linkedRcaId);
  return [
    {
      name: "A3",
      columns: [
        { header: "Section", width: 20, type: "text" },
        { header: "Text", width: 90, type: "text" },
      ],
      rows: [
        ["Number", getRecordNumber(tree.root)],
        ["Title", data.title],
        ["Status", getStatusConfig("report_a3", data.status).label],
        ...A3_SECTION_KEYS.map((key) => [
          A3_SECTIONS[key].label,
          data.sections[key],
        ]),
      ],
    },
    ...(analysisTree
      ? [buildAnalysisSheet("Root cause analysis", analysisTree.root.data)]
      : []),
    buildActionsSheet(listDescendants(tree, "action"), context),
  ];
}

export const a3Report: ReportDefinition<"report_a3"> = {
  buildPdf: buildA3Pdf,
  buildSheets: buildA3Sheets,
};
