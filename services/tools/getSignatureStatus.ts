import { evaluateSignatures, type SignatureEvaluation } from "@taktwell/domain";

import type { RecordTree, RecordType, SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import type { ToolDefinition } from "./types";

export type SignatureStatus = SignatureEvaluation<SiteRecord<"signature">>;

export function getSignatureStatus<Type extends RecordType>(
  tree: RecordTree<Type>,
  definition: Pick<ToolDefinition<Type>, "getSignedContent">,
): SignatureStatus {
  return evaluateSignatures(
    listDescendants(tree, "signature"),
    listDescendants(tree, "signature_void").map(({ data }) => data.signatureId),
    (sections) => definition.getSignedContent?.(tree, sections) ?? {},
  );
}
