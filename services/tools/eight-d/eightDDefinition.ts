import {
  applyRecurrence,
  assessEightD,
  EIGHT_D_PROBLEM_KEYS,
  EIGHT_D_STEP_KEYS,
  type EightDAssessment,
  getContainmentDeadline,
  isEightDStepKey,
  listCoveredStepKeys,
} from "@taktwell/domain";

import {
  EIGHT_D_SOURCE_LABELS,
  getStepLabel,
} from "@/config/tools/eightDLabels";
import { loadFixProof } from "@/services/proof/loadFixProof";
import type { RecordData, RecordTree } from "@/types/records";

import { getPartKey } from "../getPartKey";
import { getSignatureStatus } from "../getSignatureStatus";
import type { ToolDefinition } from "../types";
import { getEightDSignedContent } from "./getEightDSignedContent";

export interface EightDDetail extends EightDAssessment {
  sourceName: string;
  containmentDeadline: string | null;
}

/** Returns the customer's name, or "Internal". */
export function getSourceName({
  source = "internal",
  customer,
}: RecordData<"report_8d">): string {
  return (
    (source === "customer" && customer?.trim()) || EIGHT_D_SOURCE_LABELS[source]
  );
}

export function getEightDDetail(tree: RecordTree<"report_8d">): EightDDetail {
  const { data } = tree.root;
  const { validSignatures } = getSignatureStatus(tree, eightDDefinition);
  return {
    ...assessEightD(
      data,
      validSignatures.map((signature) => signature.data),
    ),
    sourceName: getSourceName(data),
    containmentDeadline: getContainmentDeadline(data),
  };
}

export const eightDDefinition: ToolDefinition<"report_8d", EightDDetail> = {
  getTitle: ({ root }) => root.data.title.trim() || "Untitled 8D",

  async summarize(tree, { records }) {
    const { complaintReference, part, lots, steps, problem } = tree.root.data;
    const detail = getEightDDetail(tree);
    // Only a closed report can recur, so no other reads the subgroups.
    const proof =
      detail.status === "closed" ? await loadFixProof(records, tree) : null;
    const texts = [
      detail.sourceName,
      complaintReference,
      part,
      lots,
      ...EIGHT_D_STEP_KEYS.map((key) => steps[key].text),
      ...EIGHT_D_PROBLEM_KEYS.map((key) => problem?.[key]),
    ];
    return {
      status: applyRecurrence(detail.status, proof?.status),
      searchTexts: texts.flatMap((text) => text ?? []),
      detail,
    };
  },

  getLinkedIds: ({ data }) => [
    data.linkedRcaId,
    data.escapeRcaId,
    data.proof?.characteristicId,
  ],

  getSignedContent: getEightDSignedContent,

  getSigningBlocker({ root }, sections) {
    const openStepKeys = listCoveredStepKeys(sections).filter(
      (key) => !root.data.steps[key].done,
    );
    return openStepKeys.length > 0
      ? `Finish ${openStepKeys.join(", ")} before signing.`
      : null;
  },

  getPartLabel(tree, partId) {
    const partKey = getPartKey(tree, partId);
    return isEightDStepKey(partKey) ? getStepLabel(partKey) : null;
  },
};
