import { getDueState } from "../actions";
import { countDaysBetween, getSiteDate } from "../records";
import { formatQuantity } from "./findingText";
import {
  type AssistantKind,
  type AssistantSubject,
  type Finding,
  type FindingContext,
  type FindingRules,
  FINDING_SEVERITIES,
  INSUFFICIENT_DATA_RULE,
  OVERDUE_ACTIONS_RULE,
  type RuleResult,
} from "./types";

function findOverdueActions(
  { actions }: AssistantSubject,
  { nowMs, timeZone }: FindingContext,
): RuleResult {
  const today = getSiteDate(nowMs, timeZone);
  const dueDates = actions
    .filter(({ data }) => getDueState(data, today) === "overdue")
    .flatMap(({ data }) => data.due ?? [])
    .sort();
  if (!dueDates[0]) return [];
  return {
    rule: OVERDUE_ACTIONS_RULE,
    severity: "medium",
    text: `${formatQuantity(dueDates.length, "action")} overdue, the oldest by ${formatQuantity(countDaysBetween(dueDates[0], today), "day")}.`,
    nextStep: "Finish each overdue action, or agree a new date with its owner.",
  };
}

export function hasSufficientData({ rule }: Finding): boolean {
  return rule !== INSUFFICIENT_DATA_RULE;
}

/** Most severe first. Statements of insufficient data come last. */
export function sortFindings(findings: Finding[]): Finding[] {
  const getRank = (finding: Finding) =>
    hasSufficientData(finding)
      ? FINDING_SEVERITIES.indexOf(finding.severity)
      : FINDING_SEVERITIES.length;
  return [...findings].sort((left, right) => getRank(left) - getRank(right));
}

/** Applies one tool's rules of one kind. Overdue actions are a risk in every tool. */
export function calculateFindings<Subject extends AssistantSubject>(
  rules: FindingRules<Subject>,
  kind: AssistantKind,
  subjects: Subject[],
  context: FindingContext,
): Finding[] {
  const appliedRules =
    kind === "risk" ? [...rules.risk, findOverdueActions] : rules[kind];
  return sortFindings(
    subjects.flatMap((subject) =>
      appliedRules
        .flatMap((applyRule) => applyRule(subject, context))
        .map((observation) => ({ ...observation, record: subject.record })),
    ),
  );
}
