import type { RecordData } from "./records";

export type SignatureType = RecordData<"signature">["signatureType"];

/** What the signer enters on the pad. */
export type SignatureInput = Pick<
  RecordData<"signature">,
  "name" | "role" | "imageUrl"
>;
