import {
  assessEightD,
  EIGHT_D_STEP_KEYS,
  getContainmentDeadline,
  getContainmentRemainingMs,
  sumStockCounts,
} from "../eight-d";
import { findRootCause } from "../rca";
import { MS_PER_HOUR } from "../records";
import {
  formatDecimal,
  formatQuantity,
  formatRatio,
  isSameText,
  quoteText,
  reportInsufficientData,
} from "./findingText";
import { findHumanErrorCause, getReportCause, type RcaData } from "./rcaRules";
import type {
  AssistantSubject,
  FindingContext,
  FindingRules,
  RuleResult,
} from "./types";

export interface EightDSubject extends AssistantSubject {
  data: Parameters<typeof assessEightD>[0] &
    Parameters<typeof getContainmentDeadline>[0] & {
      part?: string;
      stock?: Parameters<typeof sumStockCounts>[0];
    };
  causeAnalysis?: RcaData;
  escapeAnalysis?: RcaData;
  earlierReports: { part?: string }[];
}

/** No rule depends on a signature, so none is passed. */
function assessSteps({ data }: EightDSubject) {
  return assessEightD(data, []);
}

function getCauseText({ data, causeAnalysis }: EightDSubject): string {
  return getReportCause(causeAnalysis, data.steps.D4.text);
}

function findMissingEscapeCause(subject: EightDSubject): RuleResult {
  const { data, escapeAnalysis } = subject;
  const hasReachedD4 = data.steps.D4.done || getCauseText(subject) !== "";
  if (!hasReachedD4 || (escapeAnalysis && findRootCause(escapeAnalysis)))
    return [];
  return {
    rule: "eight_d_no_escape_cause",
    severity: "high",
    text: "D4 has no escape cause: no linked analysis says why the defect was not detected.",
    nextStep:
      "Analyse why the checks missed the defect, and link that analysis in D4.",
    partId: "D4",
  };
}

function findOpenStep(subject: EightDSubject): RuleResult {
  const { openStepKeys } = assessSteps(subject);
  const [stepKey] = openStepKeys;
  if (!stepKey) return [];
  const stepCount = EIGHT_D_STEP_KEYS.length;
  return {
    rule: "eight_d_open_step",
    severity: "info",
    text: `It has ${stepCount - openStepKeys.length} of ${stepCount} steps done, and ${stepKey} is next.`,
    nextStep: `Finish ${stepKey} with the team.`,
    partId: stepKey,
  };
}

function findRepeatedPart({
  data: { part = "" },
  earlierReports,
}: EightDSubject): RuleResult {
  if (part.trim() === "" || earlierReports.length === 0) {
    return reportInsufficientData(
      "A trend needs a part named in this 8D, and an earlier 8D to compare it with.",
    );
  }
  const repeatCount = earlierReports.filter((report) =>
    isSameText(report.part, part),
  ).length;
  if (repeatCount === 0) return [];
  return {
    rule: "eight_d_repeated_part",
    severity: "high",
    text: `${quoteText(part)} is also the part in ${repeatCount} of ${formatQuantity(earlierReports.length, "earlier 8D")}.`,
    nextStep: `Check whether the earlier D7 actions for ${quoteText(part)} are still in place.`,
    partId: "D7",
  };
}

function findLateContainment(
  subject: EightDSubject,
  { nowMs }: FindingContext,
): RuleResult {
  const remainingMs = getContainmentRemainingMs(
    getContainmentDeadline(subject.data),
    assessSteps(subject),
    nowMs,
  );
  if (remainingMs === null || subject.data.steps.D3.done) return [];
  const hours = formatQuantity(Math.abs(remainingMs) / MS_PER_HOUR, "hour");
  return {
    rule: "eight_d_containment_open",
    severity: remainingMs < 0 ? "high" : "medium",
    text: `Containment is not done, and is ${remainingMs < 0 ? `${hours} overdue` : `due in ${hours}`}.`,
    nextStep:
      "Contain the suspect stock and send the customer the interim report.",
    partId: "D3",
  };
}

function findUncorrectedRejects({ data }: EightDSubject): RuleResult {
  const { checkedCount, rejectedCount } = sumStockCounts(data.stock ?? []);
  if (!checkedCount || !rejectedCount || data.steps.D6.done) return [];
  return {
    rule: "eight_d_uncorrected_rejects",
    severity: "high",
    text: `Sorting rejected ${formatDecimal(rejectedCount)} of ${formatQuantity(checkedCount, "part")} (${formatRatio(rejectedCount / checkedCount)}), and the correction is not validated yet.`,
    nextStep: "Keep the extra inspection in place until D6 is done.",
    partId: "D3",
  };
}

export const EIGHT_D_FINDING_RULES: FindingRules<EightDSubject> = {
  suggestions: [
    (subject) => findHumanErrorCause(getCauseText(subject), "D4"),
    findMissingEscapeCause,
    findOpenStep,
  ],
  trend: [findRepeatedPart],
  risk: [findLateContainment, findUncorrectedRejects],
};
