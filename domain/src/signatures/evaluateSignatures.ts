import { isJsonEqual, type JsonObject } from "../records";

interface SignatureFields {
  id: string;
  data: {
    revision: number;
    signedSections: string[] | null;
    signedContent: JsonObject;
  };
}

export interface SignatureEvaluation<Signature> {
  validSignatures: Signature[];
  voidSignatures: Signature[];
  /** One more than the highest revision of a void signature. */
  revision: number;
}

/**
 * A signature is void once a void record names it, or while the content differs
 * from what was signed. Comparing canonical JSON is equivalent to comparing
 * `recordHash`, which is the SHA-256 of that JSON.
 */
export function evaluateSignatures<Signature extends SignatureFields>(
  signatures: Signature[],
  voidedSignatureIds: string[],
  getCurrentContent: (sections: string[] | null) => JsonObject,
): SignatureEvaluation<Signature> {
  const validSignatures = signatures.filter(
    ({ id, data }) =>
      !voidedSignatureIds.includes(id) &&
      isJsonEqual(data.signedContent, getCurrentContent(data.signedSections)),
  );
  const voidSignatures = signatures.filter(
    (signature) => !validSignatures.includes(signature),
  );
  const voidRevisions = voidSignatures.map(({ data }) => data.revision);
  return {
    validSignatures,
    voidSignatures,
    revision: Math.max(0, ...voidRevisions) + 1,
  };
}

/** Without `section`, asks about the fields that every signature covers. */
export function isSectionCovered(
  signature: SignatureFields,
  section?: string,
): boolean {
  const { signedSections } = signature.data;
  return (
    section === undefined ||
    signedSections === null ||
    signedSections.includes(section)
  );
}
