import { findRootCause, type FishboneCategory } from "../rca";
import {
  formatQuantity,
  isSameText,
  quoteText,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

const MIN_WHY_COUNT = 3;
const MIN_RECURRING_CATEGORY_COUNT = 3;
const HUMAN_ERROR_PATTERN =
  /\b(operator|human|worker)(['’]s)?[\s-]+(error|mistake|fault)s?\b|\bcareless/i;

export type RcaData = Parameters<typeof findRootCause>[0] & {
  causes: { id: string; category: FishboneCategory }[];
};

export interface RcaSubject extends AssistantSubject {
  data: RcaData;
  earlierAnalyses: RcaData[];
}

/** Returns the root cause of a report's linked analysis, or else the report's own text. */
export function getReportCause(
  analysis: RcaData | undefined,
  reportText: string,
): string {
  return (analysis && findRootCause(analysis))?.text ?? reportText.trim();
}

/** Also applies to the root cause of an 8D or an A3. */
export function findHumanErrorCause(
  causeText: string,
  partId?: string,
): RuleResult {
  const phrase = HUMAN_ERROR_PATTERN.exec(causeText)?.[0];
  if (!phrase) return [];
  return {
    rule: "operator_blamed",
    severity: "high",
    text: `The root cause says ${quoteText(phrase)}. That names a person, and leaves the process as it was.`,
    nextStep:
      "Ask why the process allowed the error, and error-proof that step.",
    partId,
  };
}

function findShortChain({ data }: RcaSubject): RuleResult {
  const whyCount = data.whys.filter(({ text }) => text.trim() !== "").length;
  if (data.mode !== "five_whys" || whyCount >= MIN_WHY_COUNT) return [];
  return {
    rule: "rca_short_chain",
    severity: "medium",
    text: `The chain has ${formatQuantity(whyCount, "answer")}. With fewer than ${MIN_WHY_COUNT} it usually stops at a symptom.`,
    nextStep:
      "Keep asking why until the answer is something the team can change.",
  };
}

function findUnmarkedRootCause({ data }: RcaSubject): RuleResult {
  if (findRootCause(data)) return [];
  const items = data.mode === "five_whys" ? data.whys : data.causes;
  const causeCount = items.filter(({ text }) => text.trim() !== "").length;
  return {
    rule: "rca_no_root_cause",
    severity: "medium",
    text: `It lists ${formatQuantity(causeCount, "possible cause")}, and no root cause is marked.`,
    nextStep:
      "Test the likeliest cause on the floor, then mark the root cause.",
  };
}

function getRootCategory(data: RcaData): FishboneCategory | undefined {
  if (data.mode !== "fishbone") return undefined;
  const rootCauseId = findRootCause(data)?.id;
  const causes: { id: string; category: FishboneCategory }[] = data.causes;
  return causes.find(({ id }) => id === rootCauseId)?.category;
}

function findRecurringCause({ data, earlierAnalyses }: RcaSubject): RuleResult {
  const rootCause = findRootCause(data);
  const concludedAnalyses = [data, ...earlierAnalyses].filter(findRootCause);
  if (!rootCause || concludedAnalyses.length < 2) {
    return reportInsufficientData(
      "A trend needs a marked root cause here and in an earlier analysis.",
    );
  }
  const repeatCount = concludedAnalyses.filter((analysis) =>
    isSameText(findRootCause(analysis)?.text, rootCause.text),
  ).length;
  if (repeatCount > 1) {
    return {
      rule: "rca_recurring_cause",
      severity: "high",
      text: `${quoteText(rootCause.text)} is the root cause in ${repeatCount} of ${concludedAnalyses.length} analyses.`,
      nextStep: `Find out why the earlier fix for ${quoteText(rootCause.text)} did not hold.`,
    };
  }
  const category = getRootCategory(data);
  const categoryCount = concludedAnalyses.filter(
    (analysis) => getRootCategory(analysis) === category,
  ).length;
  if (!category || categoryCount < MIN_RECURRING_CATEGORY_COUNT) return [];
  return {
    rule: "rca_recurring_category",
    severity: "medium",
    text: `The root cause is under “${category}” in ${categoryCount} of ${concludedAnalyses.length} analyses.`,
    nextStep: `Review the analyses under “${category}” together for a common cause.`,
  };
}

function findUntreatedCause({ data, actions }: RcaSubject): RuleResult {
  const rootCause = findRootCause(data);
  if (!rootCause) {
    return reportInsufficientData(
      "No root cause is marked, so its risk cannot be judged.",
    );
  }
  if (actions.length > 0) return [];
  return {
    rule: "rca_no_action",
    severity: "medium",
    text: `The analysis has 0 actions against its root cause, ${quoteText(rootCause.text)}.`,
    nextStep: `Make sure that a countermeasure removes ${quoteText(rootCause.text)}.`,
  };
}

export const RCA_FINDING_RULES: FindingRules<RcaSubject> = {
  suggestions: [
    ({ data }) => findHumanErrorCause(findRootCause(data)?.text ?? ""),
    findShortChain,
    findUnmarkedRootCause,
  ],
  trend: [findRecurringCause],
  risk: [findUntreatedCause],
};
