import {
  BASE_SUBJECT,
  buildAssistantAction,
  describeRuleCases,
} from "@/testing/findingRuleCases";

import { FIVE_S_FINDING_RULES, type FiveSSubject } from "./fiveSRules";

function buildAudit(
  shineScore: number | null,
  area = "Line 1",
): FiveSSubject["data"] {
  return {
    area,
    scores: [
      { id: "tools", category: "sort", question: "Tools?", score: 5 },
      {
        id: "floor",
        category: "shine",
        question: "Floor clean?",
        score: shineScore,
      },
    ],
  };
}

const FALLING = { earlierAudits: [buildAudit(3), buildAudit(4)] };

describeRuleCases(
  FIVE_S_FINDING_RULES,
  { ...BASE_SUBJECT, data: buildAudit(2), earlierAudits: [] },
  [
    {
      kind: "suggestions",
      rule: "five_s_no_action",
      triggering: {},
      passing: { actions: [buildAssistantAction({ fieldKey: "floor" })] },
      expectedText: "scored 2 out of 5",
    },
    {
      kind: "suggestions",
      rule: "five_s_weakest_category",
      triggering: {},
      passing: { data: buildAudit(5) },
      expectedText:
        "Shine is the weakest category, at 2 against an average of 3.5",
    },
    {
      kind: "suggestions",
      rule: "insufficient_data",
      triggering: { data: buildAudit(null) },
      passing: {},
      expectedText: "1 of 2 questions",
    },
    {
      kind: "trend",
      rule: "five_s_falling_category",
      triggering: FALLING,
      passing: { earlierAudits: [buildAudit(3), buildAudit(3)] },
      expectedText: "Shine is falling over 3 audits running: 4 → 3 → 2",
    },
    {
      kind: "trend",
      rule: "five_s_overall_trend",
      triggering: FALLING,
      passing: {},
      expectedText: "90% → 80% → 70%",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: { earlierAudits: [buildAudit(3), buildAudit(4, "Line 2")] },
      passing: FALLING,
      expectedText: "it has 2",
    },
    {
      kind: "risk",
      rule: "five_s_failing_category",
      triggering: {},
      passing: { data: buildAudit(3) },
      expectedText: "Shine averages 2",
    },
    {
      kind: "risk",
      rule: "five_s_repeated_low_score",
      triggering: { earlierAudits: [buildAudit(1)] },
      passing: FALLING,
      expectedText: "1, then 2",
    },
  ],
);
