import {
  evaluateGageStudy,
  GAGE_VERDICT_BOUNDS_PERCENT,
  MIN_DISTINCT_CATEGORY_COUNT,
} from "../msa";
import {
  formatDecimal,
  formatQuantity,
  isSameText,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

/** Studies of this size differ by about this much through sampling alone. */
const MIN_GRR_CHANGE_PERCENT = 5;

type GageStudy = Parameters<typeof evaluateGageStudy>[0] & {
  gauge: string;
  feature?: string;
};

export interface MsaSubject extends AssistantSubject {
  data: GageStudy;
  /** Newest first. */
  earlierStudies: GageStudy[];
}

/** Returns null for a study without a verdict. */
function getStudyResult(study: GageStudy) {
  const state = evaluateGageStudy(study);
  if (state.status === "incomplete") return null;
  const { percentGrr } = state.averageAndRange;
  return percentGrr === null ? null : { ...state, percentGrr };
}

function findMissingVerdict({ data }: MsaSubject): RuleResult {
  const state = evaluateGageStudy(data);
  if (state.status === "incomplete") {
    return reportInsufficientData(
      `The study lacks ${formatQuantity(state.missingCells.length, "reading")}.`,
    );
  }
  if (state.status !== "low_resolution") return [];
  return {
    rule: "msa_low_resolution",
    severity: "medium",
    text: "The gauge variation is 0, so the gauge is probably too coarse to be judged.",
    nextStep: "Repeat the study with a gauge that reads one more decimal.",
  };
}

function findLargerSource({ data }: MsaSubject): RuleResult {
  const result = getStudyResult(data);
  if (!result || result.status === "acceptable") return [];
  const { percentEv, percentAv } = result.averageAndRange;
  const text = `Repeatability is ${formatDecimal(percentEv ?? 0)}% and reproducibility ${formatDecimal(percentAv ?? 0)}%`;
  return result.largerSource === "repeatability"
    ? {
        rule: "msa_repeatability",
        severity: "medium",
        text: `${text}, so the gauge itself varies most.`,
        nextStep: "Service the gauge and check how the part is held.",
      }
    : {
        rule: "msa_reproducibility",
        severity: "medium",
        text: `${text}, so the operators differ most.`,
        nextStep: "Agree one measuring method and train every operator in it.",
      };
}

/** Percentages compare only for one gauge, feature and tolerance. */
function isComparable(left: GageStudy, right: GageStudy): boolean {
  return (
    isSameText(left.gauge, right.gauge) &&
    (isSameText(left.feature, right.feature) ||
      (!left.feature && !right.feature)) &&
    (left.tolerance ?? null) === (right.tolerance ?? null)
  );
}

function compareWithPreviousStudy({
  data,
  earlierStudies,
}: MsaSubject): RuleResult {
  const result = getStudyResult(data);
  const [previous] = earlierStudies
    .filter((study) => isComparable(study, data))
    .flatMap((study) => getStudyResult(study) ?? []);
  if (!result || !previous) {
    return reportInsufficientData(
      "A trend needs 2 finished studies of the same gauge, feature and tolerance.",
    );
  }
  const text = `Gage R&R went from ${formatDecimal(previous.percentGrr)}% in the previous study to ${formatDecimal(result.percentGrr)}%.`;
  return result.percentGrr - previous.percentGrr < MIN_GRR_CHANGE_PERCENT
    ? { rule: "msa_not_worse", severity: "info", text }
    : {
        rule: "msa_worse",
        severity: "medium",
        text,
        nextStep: "Check the gauge for wear and calibrate it.",
      };
}

function findFailingGauge({ data }: MsaSubject): RuleResult {
  const result = getStudyResult(data);
  if (!result || result.status === "acceptable") return [];
  const { acceptable, conditional } = GAGE_VERDICT_BOUNDS_PERCENT;
  const text = `Gage R&R is ${formatDecimal(result.percentGrr)}%`;
  return result.status === "unacceptable"
    ? {
        rule: "msa_unacceptable",
        severity: "high",
        text: `${text}, above the ${conditional}% limit. The gauge can pass bad parts and reject good ones.`,
        nextStep: "Use another gauge to accept parts until a new study passes.",
      }
    : {
        rule: "msa_conditional",
        severity: "medium",
        text: `${text}, in the conditional band of ${acceptable}% to ${conditional}%.`,
        nextStep:
          "Measure parts near a limit a second time, with a better gauge.",
      };
}

function findTooFewCategories({ data }: MsaSubject): RuleResult {
  const result = getStudyResult(data);
  if (!result?.hasTooFewCategories) return [];
  return {
    rule: "msa_few_categories",
    severity: "medium",
    text: `The number of distinct categories is ${result.averageAndRange.ndc}, and a control chart needs ${MIN_DISTINCT_CATEGORY_COUNT}.`,
    nextStep: "Repeat the study with parts that span the whole process spread.",
  };
}

export const MSA_FINDING_RULES: FindingRules<MsaSubject> = {
  suggestions: [findLargerSource, findMissingVerdict],
  trend: [compareWithPreviousStudy],
  risk: [findFailingGauge, findTooFewCategories, findMissingVerdict],
};
