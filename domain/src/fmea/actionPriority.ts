import type { Ratings } from "./risk";

export type ActionPriority = "high" | "medium" | "low";

/** Applies where severity and occurrence are at least the first two values. */
type PriorityBand = [
  minSeverity: number,
  minOccurrence: number,
  minDetectionForHigh: number,
  minDetectionForMedium: number,
];

const NEVER = Infinity;

// AIAG & VDA FMEA Handbook (2019), design and process FMEA. The first matching
// band applies; ratings outside every band are low.
const PRIORITY_BANDS: PriorityBand[] = [
  [9, 6, 1, 1],
  [9, 4, 2, 1],
  [9, 2, 7, 5],
  [7, 8, 1, 1],
  [7, 6, 2, 1],
  [7, 4, 7, 1],
  [7, 2, NEVER, 5],
  [4, 8, 5, 1],
  [4, 6, NEVER, 2],
  [4, 4, NEVER, 7],
  [2, 8, NEVER, 5],
];

/** Returns the AIAG-VDA Action Priority, or null until all three ratings exist. */
export function getActionPriority(ratings: Ratings): ActionPriority | null {
  const { severity, occurrence, detection } = ratings;
  if (severity === null || occurrence === null || detection === null) {
    return null;
  }
  const band = PRIORITY_BANDS.find(
    ([minSeverity, minOccurrence]) =>
      severity >= minSeverity && occurrence >= minOccurrence,
  );
  if (!band) return "low";
  const [, , minDetectionForHigh, minDetectionForMedium] = band;
  if (detection >= minDetectionForHigh) return "high";
  return detection >= minDetectionForMedium ? "medium" : "low";
}
