/** Stops an import. `userMessage` names the cause and the remedy in the user's words. */
export class ImportRefusal extends Error {
  constructor(
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(`Import refused: ${userMessage}`, options);
    this.name = "ImportRefusal";
  }
}
