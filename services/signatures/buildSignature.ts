import {
  type JsonObject,
  toCanonicalJson,
  toStorableJson,
} from "@taktwell/domain";

import type { RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import type { Services } from "@/services/types";
import type { NewRecord, RecordTree } from "@/types/records";
import type { SignatureInput, SignatureType } from "@/types/signatures";
import { getCurrentInstant } from "@/utils/dates";

interface SignatureOptions extends SignatureInput {
  /** The member whose account is in use. */
  signerId: string;
  signatureType: SignatureType;
  /** Null signs the whole record. */
  sections: string[] | null;
}

/** Returns a signature over `tree`, to store with `{ kind: "create", record }`. */
export async function buildSignature(
  { hashing, clock }: Pick<Services, "hashing" | "clock">,
  tree: RecordTree<RootType>,
  { sections, ...fields }: SignatureOptions,
): Promise<NewRecord<"signature"> & { id: string }> {
  const definition = getToolDefinition(tree.root.type);
  if (!definition.getSignedContent) {
    throw new Error(`type ${tree.root.type} has no getSignedContent`);
  }
  // The server checks the hash against the content as stored, which is sanitized.
  const signedContent: JsonObject = JSON.parse(
    toStorableJson(definition.getSignedContent(tree, sections)),
  );
  return {
    type: "signature",
    id: hashing.createUuid(),
    parentId: tree.root.id,
    data: {
      ...fields,
      signedSections: sections,
      revision: getSignatureStatus(tree, definition).revision,
      signedAt: getCurrentInstant(clock),
      recordHash: await hashing.hashText(toCanonicalJson(signedContent)),
      signedContent,
    },
  };
}
