export const MIN_RATING = 1;
export const MAX_RATING = 10;
const CRITICAL_SEVERITY = 9;

/** A null rating has not been chosen yet; draft rows are valid records. */
export interface Ratings {
  severity: number | null;
  occurrence: number | null;
  detection: number | null;
}

export interface RevisedRatings {
  revisedSeverity?: number | null;
  revisedOccurrence?: number | null;
  revisedDetection?: number | null;
}

export type FlagReason = "threshold" | "severity";

/** Returns S × O × D, or null until all three ratings exist. */
export function calculateRpn(ratings: Ratings): number | null {
  const { severity, occurrence, detection } = ratings;
  if (severity === null || occurrence === null || detection === null) {
    return null;
  }
  return severity * occurrence * detection;
}

export function getRevisedRatings(row: RevisedRatings): Ratings {
  return {
    severity: row.revisedSeverity ?? null,
    occurrence: row.revisedOccurrence ?? null,
    detection: row.revisedDetection ?? null,
  };
}

export function calculateRevisedRpn(row: RevisedRatings): number | null {
  return calculateRpn(getRevisedRatings(row));
}

/** The flag depends on the original ratings; a revision does not remove it. */
export function getFlagReason(
  ratings: Ratings,
  site: { rpnThreshold: number },
): FlagReason | null {
  const rpn = calculateRpn(ratings);
  if (rpn !== null && rpn >= site.rpnThreshold) return "threshold";
  if (ratings.severity !== null && ratings.severity >= CRITICAL_SEVERITY) {
    return "severity";
  }
  return null;
}
