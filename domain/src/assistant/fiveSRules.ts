import {
  assessAudit,
  type AuditScore,
  FIVE_S_CATEGORIES,
  FIVE_S_CATEGORY_LABELS,
  type FiveSCategory,
  getAreaKey,
  isLowAuditScore,
  MAX_AUDIT_SCORE,
} from "../five-s";
import {
  formatDecimal,
  formatQuantity,
  formatRatio,
  quoteText,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

const TREND_AUDIT_COUNT = 3;

interface Audit {
  area: string;
  scores: {
    id: string;
    category: FiveSCategory;
    question: string;
    score: AuditScore;
  }[];
}

export interface FiveSSubject extends AssistantSubject {
  data: Audit;
  /** Newest first, of any area. */
  earlierAudits: Audit[];
}

/** The area's finished audits up to this one, oldest first. */
function listAreaAudits({ data, earlierAudits }: FiveSSubject): Audit[] {
  return [data, ...earlierAudits]
    .filter(({ area }) => getAreaKey(area) === getAreaKey(data.area))
    .filter(({ scores }) => assessAudit(scores).isComplete)
    .reverse();
}

function findUnfinishedAudit({ data }: FiveSSubject): RuleResult {
  const { isComplete, answeredCount, questionCount } = assessAudit(data.scores);
  if (isComplete) return [];
  return reportInsufficientData(
    `The audit has no result yet, with ${answeredCount} of ${formatQuantity(questionCount, "question")} answered.`,
  );
}

function findLowScoresWithoutAction({
  data,
  actions,
}: FiveSSubject): RuleResult {
  return data.scores
    .filter(({ score }) => isLowAuditScore(score))
    .filter(({ id }) => !actions.some((action) => action.data.fieldKey === id))
    .map(({ id, question, score }) => ({
      rule: "five_s_no_action",
      severity: "medium",
      text: `${quoteText(question)} scored ${score} out of ${MAX_AUDIT_SCORE} and has no action.`,
      nextStep: `Put right what was found for ${quoteText(question)}`,
      partId: id,
    }));
}

function findWeakestCategory({ data }: FiveSSubject): RuleResult {
  const { isComplete, categories, average } = assessAudit(data.scores);
  const [weakest] = categories
    .flatMap(({ category, average }) =>
      average === null ? [] : { category, average },
    )
    .sort((left, right) => left.average - right.average);
  if (!isComplete || !weakest || average === null || weakest.average >= average)
    return [];
  const label = FIVE_S_CATEGORY_LABELS[weakest.category];
  return {
    rule: "five_s_weakest_category",
    severity: "info",
    text: `${label} is the weakest category, at ${formatDecimal(weakest.average)} against an average of ${formatDecimal(average)}.`,
    nextStep: `Make ${label} the theme of the area’s next 5S session.`,
  };
}

function assessAreaTrend(subject: FiveSSubject): RuleResult {
  const audits = listAreaAudits(subject)
    .slice(-TREND_AUDIT_COUNT)
    .map(({ scores }) => assessAudit(scores));
  if (audits.length < TREND_AUDIT_COUNT) {
    return reportInsufficientData(
      `A trend needs ${TREND_AUDIT_COUNT} finished audits of the area, and it has ${audits.length}.`,
    );
  }
  const fallingCategories = FIVE_S_CATEGORIES.flatMap(
    (category, categoryIndex) => {
      const averages = audits.flatMap(
        ({ categories }) => categories[categoryIndex]?.average ?? [],
      );
      const isFalling =
        averages.length === TREND_AUDIT_COUNT &&
        averages.every(
          (average, index) => average < (averages[index - 1] ?? Infinity),
        );
      const label = FIVE_S_CATEGORY_LABELS[category];
      return isFalling ? { label, averages } : [];
    },
  );
  return [
    ...fallingCategories.map(({ label, averages }) => ({
      rule: "five_s_falling_category",
      severity: "high" as const,
      text: `${label} is falling over ${TREND_AUDIT_COUNT} audits running: ${averages.map((average) => formatDecimal(average)).join(" → ")}.`,
      nextStep: `Walk the area with its team and find out why ${label} is slipping.`,
    })),
    {
      rule: "five_s_overall_trend",
      severity: "info",
      text: `The area’s last ${TREND_AUDIT_COUNT} audits scored ${audits.map(({ ratio }) => formatRatio(ratio ?? 0)).join(" → ")}.`,
    },
  ];
}

function findFailingCategories({ data }: FiveSSubject): RuleResult {
  return assessAudit(data.scores)
    .categories.filter(({ average }) => isLowAuditScore(average))
    .map(({ category, average }) => ({
      rule: "five_s_failing_category",
      severity: "high",
      text: `${FIVE_S_CATEGORY_LABELS[category]} averages ${formatDecimal(average ?? 0, 2)} out of ${MAX_AUDIT_SCORE}, below the pass mark.`,
      nextStep: `Restore ${FIVE_S_CATEGORY_LABELS[category]} in the area, then audit it again.`,
    }));
}

function findRepeatedLowScores(subject: FiveSSubject): RuleResult {
  const { data } = subject;
  const previous = listAreaAudits(subject)
    .filter((audit) => audit !== data)
    .at(-1);
  return data.scores.flatMap(({ id, question, score }) => {
    const previousScore =
      previous?.scores.find((answer) => answer.id === id)?.score ?? null;
    if (!isLowAuditScore(score) || !isLowAuditScore(previousScore)) return [];
    return {
      rule: "five_s_repeated_low_score",
      severity: "medium" as const,
      text: `${quoteText(question)} scored low twice running: ${previousScore}, then ${score}.`,
      nextStep: `Find out why the fix does not last for ${quoteText(question)}`,
      partId: id,
    };
  });
}

export const FIVE_S_FINDING_RULES: FindingRules<FiveSSubject> = {
  suggestions: [
    findLowScoresWithoutAction,
    findWeakestCategory,
    findUnfinishedAudit,
  ],
  trend: [assessAreaTrend],
  risk: [findFailingCategories, findRepeatedLowScores, findUnfinishedAudit],
};
