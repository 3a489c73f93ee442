import { selectionAsync } from "expo-haptics";

/** Confirms a score, Run, Stop or a signature to a gloved hand. */
export function playHapticTick(): void {
  selectionAsync().catch((error: unknown) => {
    console.warn("selectionAsync failed", error);
  });
}
