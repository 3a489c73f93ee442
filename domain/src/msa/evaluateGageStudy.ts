import { type AverageAndRangeResult, calculateGageRr } from "./calculateGageRr";
import { type AnovaResult, calculateGageRrAnova } from "./calculateGageRrAnova";
import { type GageVerdict, MIN_DISTINCT_CATEGORY_COUNT } from "./gageResult";
import {
  type GageCell,
  type GageGrid,
  type GageStudySize,
  listMissingGageCells,
  resizeGageGrid,
} from "./gageStudy";

const VERDICTS_BEST_FIRST: (GageVerdict | null)[] = [
  null,
  "acceptable",
  "conditional",
  "unacceptable",
];

export interface GageStudyResult {
  /** `low_resolution`: the readings show no gauge variation, so there is no verdict. */
  status: GageVerdict | "low_resolution";
  averageAndRange: AverageAndRangeResult;
  anova: AnovaResult;
  isAnovaWorse: boolean;
  hasTooFewCategories: boolean;
  largerSource: "repeatability" | "reproducibility";
}

export type GageStudyState =
  { status: "incomplete"; missingCells: GageCell[] } | GageStudyResult;

export function evaluateGageStudy(
  study: GageStudySize & { readings: GageGrid; tolerance?: number | null },
): GageStudyState {
  const missingCells = listMissingGageCells(study);
  if (missingCells.length > 0) return { status: "incomplete", missingCells };

  const readings = resizeGageGrid(study.readings, study).map((part) =>
    part.map((cell) => cell.filter((reading) => reading !== null)),
  );
  const averageAndRange = calculateGageRr({
    readings,
    tolerance: study.tolerance,
  });
  const anova = calculateGageRrAnova({ readings, tolerance: study.tolerance });
  const { verdict, ndc, ev, av } = averageAndRange;
  return {
    status: verdict ?? "low_resolution",
    averageAndRange,
    anova,
    isAnovaWorse:
      VERDICTS_BEST_FIRST.indexOf(anova.verdict) >
      VERDICTS_BEST_FIRST.indexOf(verdict),
    hasTooFewCategories: ndc !== null && ndc < MIN_DISTINCT_CATEGORY_COUNT,
    largerSource: av > ev ? "reproducibility" : "repeatability",
  };
}
