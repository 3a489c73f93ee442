/** A violated rule. Screens map `code` to the user's words; `message` is for logs. */
export class DomainError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = "DomainError";
  }
}
