import { DomainError } from "../records";

export type WriteRejectionCode =
  | "forbidden"
  | "signer_mismatch"
  | "not_approver"
  | "signed_record"
  | "lock_owner_mismatch"
  | "record_erased"
  | "invalid_record"
  | "limit_exceeded"
  | "immutable_field"
  | "hash_mismatch"
  | "record_immutable"
  | "lockout_active";

/** Refuses one write. The rest of its batch is unaffected. */
export class WriteRejection extends DomainError {
  constructor(
    readonly status: 403 | 410 | 422,
    code: WriteRejectionCode,
    message: string,
  ) {
    super(code, message);
    this.name = "WriteRejection";
  }
}
