import {
  BASE_SUBJECT,
  buildAssistantAction,
  describeRuleCases,
} from "@/testing/findingRuleCases";

import { KAIZEN_FINDING_RULES, type KaizenSubject } from "./kaizenRules";

function buildProject(
  changes: Partial<KaizenSubject["data"]>,
): Pick<KaizenSubject, "data"> {
  return {
    data: {
      status: "in_progress",
      unit: "min",
      beforeValue: 40,
      targetValue: 20,
      ...changes,
    },
  };
}

const buildResult = (afterValue: number) =>
  buildProject({ status: "done", afterValue, yearlySaving: 5000 });

describeRuleCases(
  KAIZEN_FINDING_RULES,
  { ...BASE_SUBJECT, ...buildProject({}) },
  [
    {
      kind: "suggestions",
      rule: "kaizen_no_baseline",
      triggering: buildProject({ beforeValue: null }),
      passing: {},
      expectedText: "no before value",
    },
    {
      kind: "suggestions",
      rule: "kaizen_no_target",
      triggering: buildProject({ targetValue: null }),
      passing: {},
      expectedText: "40 min and has no target",
    },
    {
      kind: "suggestions",
      rule: "kaizen_target_met",
      triggering: buildResult(20),
      passing: buildResult(21),
      expectedText: "20 min against a target of 20 min",
    },
    {
      kind: "suggestions",
      rule: "kaizen_target_missed",
      triggering: buildResult(21),
      passing: buildResult(20),
      expectedText: "21 min against a target of 20 min",
    },
    {
      kind: "trend",
      rule: "kaizen_improved",
      triggering: buildResult(30),
      passing: buildResult(40),
      expectedText: "40 min to 30 min, 25% better",
    },
    {
      kind: "trend",
      rule: "kaizen_not_improved",
      triggering: buildResult(44),
      passing: buildResult(30),
      expectedText: "10% worse",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: {},
      passing: buildResult(30),
      expectedText: "A trend needs",
    },
    {
      kind: "risk",
      rule: "kaizen_unproven",
      triggering: buildResult(40),
      passing: buildResult(30),
      expectedText: "saving of 5,000",
    },
    {
      kind: "risk",
      rule: "kaizen_no_open_action",
      triggering: {},
      passing: { actions: [buildAssistantAction()] },
      expectedText: "0 open actions",
    },
  ],
);
