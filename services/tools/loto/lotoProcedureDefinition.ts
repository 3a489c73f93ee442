import { getProcedureReviewDate } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { getSignatureStatus } from "../getSignatureStatus";
import { getSignedAttachments } from "../signedContent";
import type { ToolDefinition } from "../types";
import { type EnergySource, getStepLabel } from "./procedureText";

export type ProcedureTree = RecordTree<"loto_procedure">;

export interface ProcedureDetail {
  energySources: EnergySource[];
  stepCount: number;
  revision: number;
  /** YYYY-MM-DD in the site's time zone. */
  reviewDate: string;
}

/** Says what a procedure lacks before it can be signed or used; null when it is complete. */
export function getProcedureBlocker({ root }: ProcedureTree): string | null {
  if (root.data.energySources.length === 0) return "Add an energy source first";
  return root.data.steps.length === 0 ? "Add a step first" : null;
}

export function getProcedureApproval(tree: ProcedureTree) {
  const { validSignatures, revision } = getSignatureStatus(
    tree,
    lotoProcedureDefinition,
  );
  const approval = validSignatures
    .filter(({ data }) => data.signatureType === "approved")
    .at(-1);
  return { revision, approvedBy: approval?.data.name ?? null };
}

export function getReviewDate(tree: ProcedureTree, timeZone: string): string {
  const signatures = listDescendants(tree, "signature");
  return getProcedureReviewDate(tree.root, signatures, timeZone);
}

export const lotoProcedureDefinition: ToolDefinition<
  "loto_procedure",
  ProcedureDetail
> = {
  getTitle: ({ root }) => root.data.equipment.trim() || "Unnamed equipment",

  summarize(tree, { site }) {
    const { energySources, steps } = tree.root.data;
    const { revision, approvedBy } = getProcedureApproval(tree);
    return {
      status: approvedBy === null ? "draft" : "approved",
      searchTexts: [
        ...energySources.map(({ isolationPoint }) => isolationPoint),
        ...steps.map(({ text }) => text),
      ],
      detail: {
        energySources,
        stepCount: steps.length,
        revision,
        reviewDate: getReviewDate(tree, site.timezone),
      },
    };
  },

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      equipment: data.equipment,
      machineId: data.machineId ?? null,
      energySources: data.energySources,
      // The order of the steps is content, so they are not sorted by id.
      steps: data.steps,
      attachments: getSignedAttachments(tree, [id]),
    };
  },

  getSigningBlocker: getProcedureBlocker,
  getPartLabel: ({ root }, partId) => getStepLabel(root.data, partId),
};
