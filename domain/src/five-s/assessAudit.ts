import { sumValues } from "../records";
import { FIVE_S_CATEGORIES, type FiveSCategory } from "./checklist";

export const MAX_AUDIT_SCORE = 5;
const MIN_PASSING_SCORE = 3;

/** Null is unanswered. One field holds all three states, so that a merge cannot combine them. */
export type AuditScore = number | "not_applicable" | null;

interface ScoredQuestion {
  category: FiveSCategory;
  score: AuditScore;
}

export interface AuditTotals {
  questionCount: number;
  /** Includes questions that do not apply. */
  answeredCount: number;
  lowScoreCount: number;
  points: number;
  /** Counts scored questions only. */
  maxPoints: number;
  /** From 0 to 5; null without a scored question. */
  average: number | null;
  /** `points / maxPoints`; null without a scored question. */
  ratio: number | null;
}

export interface AuditAssessment extends AuditTotals {
  isComplete: boolean;
  categories: (AuditTotals & { category: FiveSCategory })[];
}

export function isLowAuditScore(score: AuditScore): boolean {
  return typeof score === "number" && score < MIN_PASSING_SCORE;
}

function sumAnswers(answers: readonly ScoredQuestion[]): AuditTotals {
  const scores = answers
    .map(({ score }) => score)
    .filter((score) => typeof score === "number");
  const points = sumValues(scores);
  const maxPoints = scores.length * MAX_AUDIT_SCORE;
  return {
    questionCount: answers.length,
    answeredCount: answers.filter(({ score }) => score !== null).length,
    lowScoreCount: scores.filter(isLowAuditScore).length,
    points,
    maxPoints,
    average: scores.length > 0 ? points / scores.length : null,
    ratio: scores.length > 0 ? points / maxPoints : null,
  };
}

export function assessAudit(
  answers: readonly ScoredQuestion[],
): AuditAssessment {
  const totals = sumAnswers(answers);
  return {
    ...totals,
    isComplete:
      totals.answeredCount === totals.questionCount && totals.ratio !== null,
    categories: FIVE_S_CATEGORIES.map((category) => ({
      category,
      ...sumAnswers(answers.filter((answer) => answer.category === category)),
    })),
  };
}

export function getAuditStatus(
  { isComplete }: Pick<AuditAssessment, "isComplete">,
  isSigned: boolean,
): "in_progress" | "unsigned" | "signed" {
  if (!isComplete) return "in_progress";
  return isSigned ? "signed" : "unsigned";
}

/** Searches forward from `currentId` and wraps around. It never returns `currentId`. */
export function findNextUnanswered<
  Answer extends { id: string; score: AuditScore },
>(answers: readonly Answer[], currentId?: string): Answer | undefined {
  const startIndex = answers.findIndex(({ id }) => id === currentId) + 1;
  return [...answers.slice(startIndex), ...answers.slice(0, startIndex)].find(
    ({ id, score }) => score === null && id !== currentId,
  );
}
