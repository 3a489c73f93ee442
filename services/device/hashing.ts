import {
  CryptoDigestAlgorithm,
  digest,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";

import type { Hashing } from "@/services/types";

export const hashing: Hashing = {
  createUuid: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async hashBytes(bytes) {
    const hash = await digest(
      CryptoDigestAlgorithm.SHA256,
      new Uint8Array(bytes),
    );
    return Array.from(new Uint8Array(hash), (byte) =>
      byte.toString(16).padStart(2, "0"),
    ).join("");
  },
};
