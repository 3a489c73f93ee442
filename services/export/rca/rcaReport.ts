import {
  describeRcaMethod,
  rcaDefinition,
} from "@/services/tools/rca/rcaDefinition";
import { listDescendants, listPartChildren } from "@/utils/recordTree";

import { buildActionsSheet, renderActionsSection } from "../actionExports";
import { renderSection } from "../pdf/parts";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import type { ReportDefinition } from "../types";
import { buildAnalysisSheet } from "./analysisItems";
import { renderAnalysis } from "./renderAnalysis";

export const rcaReport: ReportDefinition<"rca"> = {
  async buildPdf(tree, context) {
    const { id, data } = tree.root;
    const actions = listDescendants(tree, "action");
    const photos = await context.loadAttachments(
      listPartChildren(tree, "attachment", { parentId: id }),
    );
    return {
      title: rcaDefinition.getTitle(tree),
      subtitle: "Root cause analysis",
      orientation: "portrait",
      body: [
        renderSection(
          "Analysis",
          renderAnalysis(data),
          describeRcaMethod(data),
        ),
        renderActionsSection(actions, context),
        renderPhotosSection(photos),
      ],
    };
  },

  buildSheets: (tree, context) => [
    buildAnalysisSheet("Analysis", tree.root.data),
    buildActionsSheet(listDescendants(tree, "action"), context),
  ],
};
