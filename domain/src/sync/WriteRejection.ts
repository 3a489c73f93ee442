import { DomainError } from "../records";

/** Refuses one write. The rest of its batch is unaffected. */
export class WriteRejection extends DomainError {
  constructor(
    readonly status: 403 | 410 | 422,
    code: string,
    message: string,
  ) {
    super(code, message);
    this.name = "WriteRejection";
  }
}
