import {
  clampValue,
  type GageCell,
  type GageStudyResult,
  type GageStudySize,
  getGageVerdict,
  MIN_DISTINCT_CATEGORY_COUNT,
} from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import { formatNumber, formatPercent } from "@/utils/numbers";

// The wording that the screen and the reports share.

export type Study = RecordData<"msa_study">;

const MAX_PERCENT_DECIMAL_COUNT = 4;

export function getOperatorName(
  study: Pick<Study, "operatorNames">,
  operatorIndex: number,
): string {
  return (
    study.operatorNames?.[operatorIndex]?.trim() ||
    `Operator ${"ABC".charAt(operatorIndex)}`
  );
}

export function describeStudySize({
  parts,
  operators,
  trials,
}: GageStudySize): string {
  return `${parts} parts · ${operators} operators · ${trials} trials`;
}

export function describeReference(study: Study): string {
  return study.tolerance ? "tolerance" : "total variation";
}

/** Adds decimals until the figure agrees with its verdict: 9.96 is not shown as 10.0. */
export function formatGagePercent(percent: number | null): string {
  if (percent === null) return formatPercent(null);
  let decimalCount = 1;
  while (
    decimalCount < MAX_PERCENT_DECIMAL_COUNT &&
    getGageVerdict(Number(percent.toFixed(decimalCount))) !==
      getGageVerdict(percent)
  ) {
    decimalCount += 1;
  }
  return formatPercent(percent / 100, decimalCount);
}

export function formatSigma(sigma: number): string {
  const decimalCount = sigma > 0 ? 3 - Math.floor(Math.log10(sigma)) : 0;
  return formatNumber(sigma, clampValue(decimalCount, 0, 12));
}

const ADVICE_BY_SOURCE = {
  repeatability:
    "The gauge varies more than the operators do, so check its condition and how the part is held.",
  reproducibility:
    "Operators differ more than the gauge does, so start with the measuring method.",
};

export function describeVerdict({
  status,
  largerSource,
}: GageStudyResult): string {
  switch (status) {
    case "acceptable":
      return "The gauge is fit for this job.";
    case "conditional":
      return `Usable for some jobs. ${ADVICE_BY_SOURCE[largerSource]}`;
    case "unacceptable":
      return `Do not rely on it yet. ${ADVICE_BY_SOURCE[largerSource]}`;
    case "low_resolution":
      return "Repeated readings never differ, so the gauge is too coarse to judge. Use one that reads ten times finer.";
  }
}

export function describeAnovaWarning({
  isAnovaWorse,
  anova,
}: GageStudyResult): string | null {
  if (!isAnovaWorse) return null;
  const finding = `ANOVA gives ${formatGagePercent(anova.percentGrr)}, which is ${anova.verdict}.`;
  const cause = anova.isInteractionPooled
    ? "It is the more exact method, and average and range cannot see an operator-by-part interaction."
    : "Operators disagree on some parts more than on others, which average and range cannot see.";
  return `${finding} ${cause}`;
}

export function listStudyWarnings(
  study: Study,
  { averageAndRange, hasTooFewCategories }: GageStudyResult,
): string[] {
  const rangeWarnings = averageAndRange.cellsBeyondRangeLimit.map(
    ({ partIndex, operatorIndex }) =>
      `Measure part ${partIndex + 1} again: the trials by ${getOperatorName(study, operatorIndex)} differ by more than the limit of ${formatSigma(averageAndRange.rangeUcl)}.`,
  );
  const categoryWarning = `The gauge tells too few sizes of part apart: ${averageAndRange.ndc}, where ${MIN_DISTINCT_CATEGORY_COUNT} are expected.`;
  return hasTooFewCategories
    ? [categoryWarning, ...rangeWarnings]
    : rangeWarnings;
}

/** Returns one entry per operator and trial that lacks readings. */
export function describeMissingCells(study: Study, missingCells: GageCell[]) {
  const partNumbersByRound = new Map<string, number[]>();
  for (const { partIndex, operatorIndex, trialIndex } of missingCells) {
    const round = `${getOperatorName(study, operatorIndex)}, trial ${trialIndex + 1}`;
    partNumbersByRound.set(round, [
      ...(partNumbersByRound.get(round) ?? []),
      partIndex + 1,
    ]);
  }
  return [...partNumbersByRound].map(([round, partNumbers]) => ({
    round,
    partsText:
      partNumbers.length === study.parts
        ? "All parts"
        : `${partNumbers.length === 1 ? "Part" : "Parts"} ${partNumbers.join(", ")}`,
  }));
}
