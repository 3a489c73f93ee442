export const KAIZEN_DIRECTIONS = ["lower", "higher"] as const;
export type KaizenDirection = (typeof KAIZEN_DIRECTIONS)[number];
export const DEFAULT_KAIZEN_DIRECTION: KaizenDirection = "lower";

export interface KaizenMeasure {
  betterDirection?: KaizenDirection;
  beforeValue: number | null;
  targetValue?: number | null;
  afterValue?: number | null;
}

export interface KaizenChange {
  outcome: "better" | "worse" | "unchanged";
  /** After minus before. */
  difference: number;
  /** `difference` over the magnitude of before; null when before is 0. */
  ratio: number | null;
}

export interface KaizenAssessment {
  /** Null until both values exist. */
  change: KaizenChange | null;
  /** Null until the target and the after value exist. */
  isTargetMet: boolean | null;
}

function calculateChange(
  before: number,
  after: number,
  sign: number,
): KaizenChange {
  const difference = after - before;
  const ratio = before === 0 ? null : difference / Math.abs(before);
  if (difference === 0) return { outcome: "unchanged", difference, ratio };
  return {
    outcome: difference * sign > 0 ? "better" : "worse",
    difference,
    ratio,
  };
}

export function assessKaizen({
  betterDirection = DEFAULT_KAIZEN_DIRECTION,
  beforeValue,
  targetValue = null,
  afterValue = null,
}: KaizenMeasure): KaizenAssessment {
  if (afterValue === null) return { change: null, isTargetMet: null };
  const sign = betterDirection === "higher" ? 1 : -1;
  return {
    change:
      beforeValue === null
        ? null
        : calculateChange(beforeValue, afterValue, sign),
    isTargetMet:
      targetValue === null ? null : (afterValue - targetValue) * sign >= 0,
  };
}
