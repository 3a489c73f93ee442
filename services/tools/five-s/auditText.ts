import {
  type AuditAssessment,
  type AuditScore,
  type AuditTotals,
  FIVE_S_CATEGORY_LABELS,
} from "@taktwell/domain";

import type { Tone } from "@/config/theme";
import { formatShortDate } from "@/utils/dates";
import { formatNumber, formatPercent } from "@/utils/numbers";

import type { AssessedAudit } from "./auditHistory";

/** Indexed by score. */
export const SCORE_LABELS = [
  "None",
  "Poor",
  "Partly",
  "Mostly",
  "Good",
  "Excellent",
];

export function describeScore(score: AuditScore): string {
  if (score === null) return "Not answered";
  if (score === "not_applicable") return "Does not apply";
  return `${score} ${SCORE_LABELS[score]}`;
}

export function formatShortScore(score: AuditScore): string {
  return score === "not_applicable" ? "N/A" : formatNumber(score);
}

export function describePoints({ points, maxPoints }: AuditTotals): string {
  return `${points} of ${maxPoints} points`;
}

export function findAnswerScore(
  assessed: AssessedAudit | undefined,
  questionId: string,
): AuditScore {
  return (
    assessed?.audit.data.scores.find(({ id }) => id === questionId)?.score ??
    null
  );
}

/** Subtracts the rounded percentages, so that the text agrees with the figures beside it. */
export function describeAuditChange(
  { ratio }: AuditTotals,
  previous: AssessedAudit,
): { text: string; tone: Extract<Tone, "success" | "danger" | "neutral"> } {
  const previousRatio = previous.assessment.ratio;
  const change =
    Math.round((ratio ?? 0) * 100) - Math.round((previousRatio ?? 0) * 100);
  const date = formatShortDate(previous.audit.data.date);
  if (change === 0) return { text: `Same as on ${date}`, tone: "neutral" };
  return {
    text: `${change > 0 ? "Up" : "Down"} ${Math.abs(change)} from ${formatPercent(previousRatio, 0)} on ${date}`,
    tone: change > 0 ? "success" : "danger",
  };
}

export function describeCategoryScores({
  categories,
}: AuditAssessment): string {
  const parts = categories.map(
    ({ category, average }) =>
      `${FIVE_S_CATEGORY_LABELS[category]} ${average === null ? "not scored" : formatNumber(average, 1)}`,
  );
  return `Scores out of 5: ${parts.join(", ")}`;
}

export function describeAuditTrend(audits: AssessedAudit[]): string {
  const parts = audits.map(
    ({ audit, assessment }) =>
      `${formatPercent(assessment.ratio, 0)} on ${formatShortDate(audit.data.date)}`,
  );
  return `Trend: ${parts.join(", ")}`;
}

export function getChecklistTitle({ name }: { name: string }): string {
  return name.trim() || "Unnamed checklist";
}
