import {
  BASE_SUBJECT,
  buildAssistantAction,
  describeRuleCases,
} from "@/testing/findingRuleCases";

import { RCA_FINDING_RULES, type RcaSubject } from "./rcaRules";

/** The last why is the root cause. */
function buildChain(...texts: string[]): RcaSubject["data"] {
  const whys = texts.map((text) => ({ id: text, text }));
  return { mode: "five_whys", whys, causes: [], rootWhyId: texts.at(-1) };
}

function buildFishbone(
  text: string,
  category: "machine" | "method" = "machine",
): RcaSubject["data"] {
  return {
    mode: "fishbone",
    whys: [],
    causes: [{ id: text, text, category }],
    rootCauseId: text,
  };
}

const CHAIN = buildChain("Oversize", "Worn reamer", "No tool life limit");

describeRuleCases(
  RCA_FINDING_RULES,
  { ...BASE_SUBJECT, data: CHAIN, earlierAnalyses: [] },
  [
    {
      kind: "suggestions",
      rule: "operator_blamed",
      triggering: { data: buildChain("Operator error") },
      passing: { data: buildChain("Operator error", "No fixture") },
      expectedText: "“Operator error”",
    },
    {
      kind: "suggestions",
      rule: "rca_short_chain",
      triggering: { data: buildChain("Oversize", "Worn reamer") },
      passing: {},
      expectedText: "2 answers",
    },
    {
      kind: "suggestions",
      rule: "rca_no_root_cause",
      triggering: { data: { ...CHAIN, rootWhyId: null } },
      passing: {},
      expectedText: "3 possible causes",
    },
    {
      kind: "trend",
      rule: "rca_recurring_cause",
      triggering: { earlierAnalyses: [buildChain("no tool  life limit")] },
      passing: { earlierAnalyses: [buildChain("Wrong coolant")] },
      expectedText: "in 2 of 2 analyses",
    },
    {
      kind: "trend",
      rule: "rca_recurring_category",
      triggering: {
        data: buildFishbone("Play"),
        earlierAnalyses: [buildFishbone("Wear"), buildFishbone("Leak")],
      },
      passing: {
        data: buildFishbone("Play"),
        earlierAnalyses: [
          buildFishbone("Wear"),
          buildFishbone("Feed", "method"),
        ],
      },
      expectedText: "“machine” in 3 of 3",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: {},
      passing: { earlierAnalyses: [CHAIN] },
      expectedText: "A trend needs",
    },
    {
      kind: "risk",
      rule: "rca_no_action",
      triggering: {},
      passing: { actions: [buildAssistantAction()] },
      expectedText: "0 actions",
    },
  ],
);
