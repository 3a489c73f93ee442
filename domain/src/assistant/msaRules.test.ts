import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";

import { MSA_FINDING_RULES, type MsaSubject } from "./msaRules";

/** With a tolerance of 6, each percentage is 100 × its sigma; repeatability is 0.8862 × `trialRange`. */
function buildStudy(trialRange: number, operatorBias = 0): MsaSubject["data"] {
  const readings = [10, 11].map((part) =>
    [0, operatorBias].map((bias) => [part + bias, part + bias + trialRange]),
  );
  return {
    gauge: "Caliper",
    tolerance: 6,
    parts: 2,
    operators: 2,
    trials: 2,
    readings,
  };
}

describeRuleCases(
  MSA_FINDING_RULES,
  { ...BASE_SUBJECT, data: buildStudy(0.05), earlierStudies: [] },
  [
    {
      kind: "suggestions",
      rule: "msa_repeatability",
      triggering: { data: buildStudy(0.5) },
      passing: {},
      expectedText: "Repeatability is 44.3%",
    },
    {
      kind: "suggestions",
      rule: "msa_reproducibility",
      triggering: { data: buildStudy(0, 0.5) },
      passing: { data: buildStudy(0.5) },
      expectedText: "reproducibility 35.4%",
    },
    {
      kind: "suggestions",
      rule: "msa_low_resolution",
      triggering: { data: buildStudy(0) },
      passing: {},
      expectedText: "variation is 0",
    },
    {
      kind: "suggestions",
      rule: "insufficient_data",
      triggering: { data: { ...buildStudy(0), readings: [] } },
      passing: {},
      expectedText: "lacks 8 readings",
    },
    {
      kind: "trend",
      rule: "msa_worse",
      triggering: { data: buildStudy(0.5), earlierStudies: [buildStudy(0.05)] },
      passing: { earlierStudies: [buildStudy(0.5)] },
      expectedText: "from 4.4% in the previous study to 44.3%",
    },
    {
      kind: "trend",
      rule: "msa_not_worse",
      triggering: { earlierStudies: [buildStudy(0.5)] },
      passing: {},
      expectedText: "to 4.4%",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: {
        earlierStudies: [{ ...buildStudy(0.5), gauge: "Micrometer" }],
      },
      passing: { earlierStudies: [buildStudy(0.5)] },
      expectedText: "2 finished studies",
    },
    {
      kind: "risk",
      rule: "msa_unacceptable",
      triggering: { data: buildStudy(0.5) },
      passing: { data: buildStudy(0.2) },
      expectedText: "44.3%, above the 30% limit",
    },
    {
      kind: "risk",
      rule: "msa_conditional",
      triggering: { data: buildStudy(0.2) },
      passing: {},
      expectedText: "17.7%",
    },
    {
      kind: "risk",
      rule: "msa_few_categories",
      triggering: { data: buildStudy(0.5) },
      passing: {},
      expectedText: "categories is 2",
    },
  ],
);
