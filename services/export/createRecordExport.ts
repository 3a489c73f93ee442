import { getRecordNumber, type RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";

import { getReportDefinition } from "./reports";
import type { Exportable } from "./types";

export function createRecordExport(tree: RecordTree<RootType>): Exportable {
  const { root } = tree;
  const report = getReportDefinition(root.type);
  return {
    fileNameParts: [
      getRecordNumber(root),
      getToolDefinition(root.type).getTitle(tree),
    ],
    tree,
    buildPdf: (context) => report.buildPdf(tree, context),
    buildSheets: (context) => report.buildSheets(tree, context),
  };
}
