import { canManageSite, toCanonicalJson } from "../records";
import type { RecordChange, StoredRecord, WriteContext } from "./types";
import { WriteRejection } from "./WriteRejection";

export function checkSignatureWrite(
  { merged: { data } }: RecordChange,
  { member, hashText }: WriteContext,
): void {
  if (data.signerId !== member.id) {
    throw new WriteRejection(
      403,
      "signer_mismatch",
      `signerId must be the caller's member id: expected ${member.id}, received ${String(data.signerId)}`,
    );
  }
  const expectedHash = hashText(toCanonicalJson(data.signedContent));
  if (data.recordHash !== expectedHash) {
    throw new WriteRejection(
      422,
      "hash_mismatch",
      `recordHash must be the SHA-256 of signedContent: expected ${expectedHash}, received ${String(data.recordHash)}`,
    );
  }
}

export function checkApprovalWrite(
  { stored, merged: { data } }: RecordChange,
  { member }: WriteContext,
): void {
  if (stored && stored.data.approverId !== data.approverId) {
    throw new WriteRejection(
      422,
      "immutable_field",
      `approverId cannot change: expected ${String(stored.data.approverId)}, received ${String(data.approverId)}`,
    );
  }
  const isDecided = data.status === "signed" || data.status === "sent_back";
  const isDecisionChanged = ["status", "reason", "decidedAt"].some(
    (key) => data[key] !== stored?.data[key],
  );
  if (isDecided && isDecisionChanged && data.approverId !== member.id) {
    throw new WriteRejection(
      403,
      "not_approver",
      `status "${String(data.status)}" can be set only by member ${String(data.approverId)}`,
    );
  }
}

/** A void signature counts too; otherwise an editor could edit first and then delete. */
export function checkSignedDeletion(
  descendants: StoredRecord[],
  { member }: WriteContext,
): void {
  const isSigned = descendants.some(({ type }) => type === "signature");
  if (isSigned && !canManageSite(member.role)) {
    throw new WriteRejection(
      403,
      "signed_record",
      `deleting a signed record requires role owner, received ${member.role}`,
    );
  }
}
