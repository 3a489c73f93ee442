import type { JsonObject } from "@taktwell/domain";

import type { RecordTree } from "@/types/records";
import { findLinkedTree } from "@/utils/recordTree";

import { getSignedAttachments, sortById } from "../signedContent";

/** Returns the signed form of an analysis that `reportTree` links, or null without one. */
export function getSignedAnalysis(
  reportTree: RecordTree,
  rcaId: string | null | undefined,
): JsonObject | null {
  const tree = findLinkedTree(reportTree, "rca", rcaId);
  if (!tree) return null;
  const { id, data } = tree.root;
  return {
    id,
    mode: data.mode,
    problem: data.problem,
    // The order of the whys is content, so they are not sorted.
    whys: data.whys.map((why) => ({ id: why.id, text: why.text })),
    causes: sortById(data.causes).map((cause) => ({
      id: cause.id,
      category: cause.category,
      text: cause.text,
    })),
    rootWhyId: data.rootWhyId ?? null,
    rootCauseId: data.rootCauseId ?? null,
    attachments: getSignedAttachments(tree, [id]),
  };
}
