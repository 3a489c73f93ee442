import {
  BASE_SUBJECT,
  buildAssistantAction,
  describeRuleCases,
} from "@/testing/findingRuleCases";

import { A3_FINDING_RULES, type A3Subject } from "./a3Rules";

function buildReport(
  changes: Partial<A3Subject["data"]["sections"]>,
  status = "in_progress",
) {
  const sections = {
    background: "Late orders",
    currentState: "48 min",
    goal: "25 min by May",
    rootCause: "No tool cart",
    countermeasures: "Add a cart",
    plan: "Build it",
    followUp: "Weekly",
    ...changes,
  };
  return { data: { status, sections } };
}

const RECENT_ACTION = buildAssistantAction({
  status: "done",
  doneAt: "2026-03-01T08:00:00Z",
});

describeRuleCases(A3_FINDING_RULES, { ...BASE_SUBJECT, ...buildReport({}) }, [
  {
    kind: "suggestions",
    rule: "operator_blamed",
    triggering: buildReport({ rootCause: "Human error" }),
    passing: {},
    expectedText: "“Human error”",
  },
  {
    kind: "suggestions",
    rule: "a3_unmeasurable_goal",
    triggering: buildReport({ goal: "Faster" }),
    passing: {},
    expectedText: "has no number",
  },
  {
    kind: "suggestions",
    rule: "a3_empty_sections",
    triggering: buildReport({ plan: " " }),
    passing: {},
    expectedText: "6 of 7 sections",
  },
  {
    kind: "trend",
    rule: "a3_plan_stalled",
    triggering: { actions: [buildAssistantAction()] },
    passing: { actions: [buildAssistantAction(), RECENT_ACTION] },
    expectedText: "for 29 days",
  },
  {
    kind: "trend",
    rule: "a3_plan_progress",
    triggering: { actions: [buildAssistantAction(), RECENT_ACTION] },
    passing: { actions: [buildAssistantAction()] },
    expectedText: "1 of 2 actions done",
  },
  {
    kind: "trend",
    rule: "insufficient_data",
    triggering: {},
    passing: { actions: [buildAssistantAction()] },
    expectedText: "no actions",
  },
  {
    kind: "risk",
    rule: "a3_no_root_cause",
    triggering: buildReport({ rootCause: "" }),
    passing: {},
    expectedText: "no root cause",
  },
  {
    kind: "risk",
    rule: "a3_closed_with_open_actions",
    triggering: {
      ...buildReport({}, "closed"),
      actions: [buildAssistantAction()],
    },
    passing: { actions: [buildAssistantAction()] },
    expectedText: "1 action still open",
  },
]);
