import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";
import { buildDoneSteps } from "@/testing/problemSolvingBuilders";

import { EIGHT_D_STEP_KEYS } from "../eight-d";
import { EIGHT_D_FINDING_RULES, type EightDSubject } from "./eightDRules";

function buildReport(
  doneStepCount: number,
  fields: Partial<EightDSubject["data"]> = {},
) {
  const steps = buildDoneSteps(EIGHT_D_STEP_KEYS.slice(0, doneStepCount));
  return {
    data: { status: "in_progress" as const, steps, part: "Housing", ...fields },
  };
}

function buildAnalysis(text: string): EightDSubject["causeAnalysis"] {
  return {
    mode: "five_whys",
    whys: [{ id: "why", text }],
    causes: [],
    rootWhyId: "why",
  };
}

const COMPLAINT = {
  source: "customer",
  receivedAt: "2026-03-01T02:00:00Z",
} as const;
const SORTED_STOCK = { stock: [{ checkedCount: 200, rejectedCount: 5 }] };

describeRuleCases(
  EIGHT_D_FINDING_RULES,
  { ...BASE_SUBJECT, ...buildReport(5), earlierReports: [] },
  [
    {
      kind: "suggestions",
      rule: "operator_blamed",
      triggering: { causeAnalysis: buildAnalysis("It was operator error") },
      passing: { causeAnalysis: buildAnalysis("Worn reamer") },
      expectedText: "“operator error”",
    },
    {
      kind: "suggestions",
      rule: "eight_d_no_escape_cause",
      triggering: {},
      passing: { escapeAnalysis: buildAnalysis("Sample too small") },
      expectedText: "no escape cause",
    },
    {
      kind: "suggestions",
      rule: "eight_d_open_step",
      triggering: {},
      passing: buildReport(9),
      expectedText: "5 of 9 steps done, and D5 is next",
    },
    {
      kind: "trend",
      rule: "eight_d_repeated_part",
      triggering: { earlierReports: [{ part: "housing" }, { part: "Shaft" }] },
      passing: { earlierReports: [{ part: "Shaft" }] },
      expectedText: "1 of 2 earlier 8Ds",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: {},
      passing: { earlierReports: [{}] },
      expectedText: "A trend needs",
    },
    {
      kind: "risk",
      rule: "eight_d_containment_open",
      triggering: buildReport(3, COMPLAINT),
      passing: buildReport(4, COMPLAINT),
      expectedText: "6 hours overdue",
    },
    {
      kind: "risk",
      rule: "eight_d_uncorrected_rejects",
      triggering: buildReport(6, SORTED_STOCK),
      passing: buildReport(7, SORTED_STOCK),
      expectedText: "5 of 200 parts (2.5%)",
    },
  ],
);
