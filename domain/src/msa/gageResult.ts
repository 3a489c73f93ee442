export type GageVerdict = "acceptable" | "conditional" | "unacceptable";

export const GAGE_VERDICT_BOUNDS_PERCENT = { acceptable: 10, conditional: 30 };
export const MIN_DISTINCT_CATEGORY_COUNT = 5;
/** The spread, in standard deviations, that is compared with the tolerance. */
const GAGE_SPREAD_SIGMA_COUNT = 6;
const NDC_FACTOR = 1.41;

export interface GageRrInput {
  /** Indexed `[part][operator][trial]`. */
  readings: number[][][];
  /** The full width, USL − LSL. */
  tolerance?: number | null;
}

/** Standard deviations: repeatability, reproducibility and part to part. */
export interface GageComponents {
  ev: number;
  av: number;
  pv: number;
}

/** The nullable fields are null when `grr` is 0, which means too coarse a gauge. */
export interface GageRrResult extends GageComponents {
  grr: number;
  tv: number;
  /** Percentages of the tolerance when there is one, otherwise of `tv`. */
  percentGrr: number | null;
  percentEv: number | null;
  percentAv: number | null;
  percentPv: number | null;
  percentGrrOfTotalVariation: number | null;
  ndc: number | null;
  verdict: GageVerdict | null;
}

/** 100 × 6 × 0.035 / 0.7 evaluates to 30.000000000000007, and must count as 30. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(10));
}

export function getGageVerdict(percentGrr: number): GageVerdict {
  const percent = removeRoundingError(percentGrr);
  if (percent < GAGE_VERDICT_BOUNDS_PERCENT.acceptable) return "acceptable";
  return percent <= GAGE_VERDICT_BOUNDS_PERCENT.conditional
    ? "conditional"
    : "unacceptable";
}

export function buildGageResult(
  { ev, av, pv }: GageComponents,
  tolerance: number | null = null,
): GageRrResult {
  const grr = Math.hypot(ev, av);
  const tv = Math.hypot(grr, pv);
  const referenceSigma =
    tolerance === null ? tv : tolerance / GAGE_SPREAD_SIGMA_COUNT;
  const toPercent = (sigma: number, reference = referenceSigma) =>
    grr === 0 ? null : (100 * sigma) / reference;
  const percentGrr = toPercent(grr);
  return {
    ev,
    av,
    pv,
    grr,
    tv,
    percentGrr,
    percentEv: toPercent(ev),
    percentAv: toPercent(av),
    percentPv: toPercent(pv),
    percentGrrOfTotalVariation: toPercent(grr, tv),
    ndc:
      grr === 0
        ? null
        : Math.max(1, Math.floor(removeRoundingError((NDC_FACTOR * pv) / grr))),
    verdict: percentGrr === null ? null : getGageVerdict(percentGrr),
  };
}
