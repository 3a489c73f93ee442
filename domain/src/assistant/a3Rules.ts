import {
  A3_SECTION_KEYS,
  type A3SectionKey,
  listFilledA3Sections,
} from "../a3";
import { MS_PER_DAY } from "../records";
import {
  formatQuantity,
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

const STALLED_DAY_COUNT = 21;

export interface A3Subject extends AssistantSubject {
  data: { status: string; sections: Record<A3SectionKey, string> };
  causeAnalysis?: RcaData;
}

function getCauseText({ data, causeAnalysis }: A3Subject): string {
  return getReportCause(causeAnalysis, data.sections.rootCause);
}

function findEmptySections({ data }: A3Subject): RuleResult {
  const filledKeys = listFilledA3Sections(data.sections);
  const emptyKey = A3_SECTION_KEYS.find((key) => !filledKeys.includes(key));
  if (!emptyKey) return [];
  return {
    rule: "a3_empty_sections",
    severity: "info",
    text: `It has ${filledKeys.length} of ${A3_SECTION_KEYS.length} sections filled in.`,
    nextStep: "Fill in the empty sections of the A3, from the top.",
    partId: emptyKey,
  };
}

function findUnmeasurableGoal({ data }: A3Subject): RuleResult {
  const goal = data.sections.goal.trim();
  if (goal === "" || /\d/.test(goal)) return [];
  return {
    rule: "a3_unmeasurable_goal",
    severity: "medium",
    text: `The goal, ${quoteText(goal)}, has no number to check the result against.`,
    nextStep: "Restate the goal with a value and a date.",
    partId: "goal",
  };
}

function assessPlanProgress(
  { actions }: A3Subject,
  { nowMs }: FindingContext,
): RuleResult {
  if (actions.length === 0) {
    return reportInsufficientData(
      "It has no actions, so there is no progress to follow yet.",
    );
  }
  const doneCount = actions.filter(({ data }) => data.status === "done").length;
  const latestMs = actions.reduce(
    (latest, { createdAt, data }) =>
      Math.max(latest, Date.parse(data.doneAt ?? createdAt)),
    0,
  );
  const idleDayCount = Math.floor((nowMs - latestMs) / MS_PER_DAY);
  const progress = `It has ${doneCount} of ${formatQuantity(actions.length, "action")} done`;
  if (doneCount === actions.length || idleDayCount < STALLED_DAY_COUNT) {
    return {
      rule: "a3_plan_progress",
      severity: "info",
      text: `${progress}.`,
      partId: "plan",
    };
  }
  return {
    rule: "a3_plan_stalled",
    severity: "medium",
    text: `${progress}, and none was added or finished for ${idleDayCount} days.`,
    nextStep:
      "Go through the open actions with their owners and clear what blocks them.",
    partId: "plan",
  };
}

function findPrematureCountermeasures(subject: A3Subject): RuleResult {
  const { countermeasures } = subject.data.sections;
  if (countermeasures.trim() === "" || getCauseText(subject) !== "") return [];
  return {
    rule: "a3_no_root_cause",
    severity: "high",
    text: "It has countermeasures and no root cause, so they may treat only a symptom.",
    nextStep: "Confirm the root cause before spending on the countermeasures.",
    partId: "rootCause",
  };
}

function findPrematureClosure({ data, actions }: A3Subject): RuleResult {
  const openCount = actions.filter(
    (action) => action.data.status === "open",
  ).length;
  if (data.status !== "closed" || openCount === 0) return [];
  return {
    rule: "a3_closed_with_open_actions",
    severity: "medium",
    text: `It is closed with ${formatQuantity(openCount, "action")} still open.`,
    nextStep: "Finish the open actions, or reopen the A3.",
    partId: "plan",
  };
}

export const A3_FINDING_RULES: FindingRules<A3Subject> = {
  suggestions: [
    (subject) => findHumanErrorCause(getCauseText(subject), "rootCause"),
    findUnmeasurableGoal,
    findEmptySections,
  ],
  trend: [assessPlanProgress],
  risk: [findPrematureCountermeasures, findPrematureClosure],
};
