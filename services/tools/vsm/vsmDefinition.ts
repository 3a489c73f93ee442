import { analyzeValueStream, type ValueStreamTotals } from "@taktwell/domain";

import { getSignedAttachments } from "../signedContent";
import type { ToolDefinition } from "../types";

export const vsmDefinition: ToolDefinition<"vsm", ValueStreamTotals> = {
  getTitle: ({ root }) => root.data.name.trim() || "Untitled map",

  summarize: ({ root: { data } }) => ({
    status: data.currentStateId ? "future_state" : "current_state",
    searchTexts: data.steps.map(({ name }) => name),
    detail: analyzeValueStream(data).totals,
  }),

  getLinkedIds: ({ data }) => [data.currentStateId],

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      name: data.name,
      dailyDemand: data.dailyDemand ?? null,
      workingSecPerDay: data.workingSecPerDay ?? null,
      // The order of the steps is content, so they are not sorted by id.
      steps: data.steps.map((step) => ({
        id: step.id,
        name: step.name,
        cycleSec: step.cycleSec,
        waitSec: step.waitSec,
        valueAdding: step.valueAdding,
        operators: step.operators,
        inventory: step.inventory,
      })),
      attachments: getSignedAttachments(tree, [id]),
    };
  },

  getSigningBlocker: ({ root }) =>
    root.data.steps.length === 0 ? "Add a step before signing." : null,
};
