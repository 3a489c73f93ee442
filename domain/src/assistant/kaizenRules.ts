import { assessKaizen, type KaizenMeasure, type KaizenStatus } from "../kaizen";
import {
  formatDecimal,
  formatMeasurement,
  formatRatio,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

export interface KaizenSubject extends AssistantSubject {
  data: KaizenMeasure & {
    status: KaizenStatus;
    unit?: string;
    yearlySaving?: number | null;
  };
}

function findMissingMeasure({ data }: KaizenSubject): RuleResult {
  const { status, beforeValue, targetValue = null, unit } = data;
  if (status === "done") return [];
  if (beforeValue === null) {
    return {
      rule: "kaizen_no_baseline",
      severity: "medium",
      text: "It has no before value, so no gain can be shown later.",
      nextStep: "Measure the current state before changing anything.",
    };
  }
  if (targetValue !== null) return [];
  return {
    rule: "kaizen_no_target",
    severity: "info",
    text: `It starts from ${formatMeasurement(beforeValue, unit)} and has no target.`,
    nextStep: "Agree a target value with the team.",
  };
}

function assessTarget({ data }: KaizenSubject): RuleResult {
  const { afterValue = null, targetValue = null, unit } = data;
  if (afterValue === null || targetValue === null) return [];
  const text = `It reached ${formatMeasurement(afterValue, unit)} against a target of ${formatMeasurement(targetValue, unit)}`;
  return assessKaizen(data).isTargetMet
    ? {
        rule: "kaizen_target_met",
        severity: "info",
        text: `${text}, so the target is met.`,
        nextStep:
          "Write the change into the standard work and share it with similar areas.",
      }
    : {
        rule: "kaizen_target_missed",
        severity: "medium",
        text: `${text}, so a gap remains.`,
        nextStep: "Plan another improvement cycle for the remaining gap.",
      };
}

function assessChange({ data }: KaizenSubject): RuleResult {
  const { change } = assessKaizen(data);
  if (!change)
    return reportInsufficientData("A trend needs a before and an after value.");
  const size = change.ratio
    ? `, ${formatRatio(Math.abs(change.ratio))} ${change.outcome}`
    : "";
  const text = `The measure went from ${formatMeasurement(data.beforeValue ?? 0, data.unit)} to ${formatMeasurement(data.afterValue ?? 0, data.unit)}${size}.`;
  return change.outcome === "better"
    ? { rule: "kaizen_improved", severity: "info", text }
    : {
        rule: "kaizen_not_improved",
        severity: "medium",
        text,
        nextStep: "Check the cause again before keeping the change.",
      };
}

function findUnprovenResult({ data }: KaizenSubject): RuleResult {
  if (data.status !== "done" || assessKaizen(data).change?.outcome === "better")
    return [];
  const saving = data.yearlySaving
    ? `, yet counts a yearly saving of ${formatDecimal(data.yearlySaving, 0)}`
    : "";
  return {
    rule: "kaizen_unproven",
    severity: "high",
    text: `It is marked done without a measured improvement${saving}.`,
    nextStep: "Measure the result, and reopen the project if it is no better.",
  };
}

function findMissingActions({ data, actions }: KaizenSubject): RuleResult {
  const hasOpenAction = actions.some((action) => action.data.status === "open");
  if (data.status !== "in_progress" || hasOpenAction) return [];
  return {
    rule: "kaizen_no_open_action",
    severity: "medium",
    text: "It is in progress with 0 open actions, so it may stall.",
    nextStep: "Agree the project’s next step, its owner and its date.",
  };
}

export const KAIZEN_FINDING_RULES: FindingRules<KaizenSubject> = {
  suggestions: [findMissingMeasure, assessTarget],
  trend: [assessChange],
  risk: [findUnprovenResult, findMissingActions],
};
