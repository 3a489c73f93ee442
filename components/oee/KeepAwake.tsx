import { useKeepAwake } from "expo-keep-awake";

/** Keeps the display on while it is mounted. */
export function KeepAwake() {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
