import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";

import { evaluateSpcSeries } from "../spc";
import { SPC_FINDING_RULES, type SpcSubject } from "./spcRules";

/** Each subgroup has a range of 2, so sigma is 2 / 2.326 = 0.86. */
function buildSeries(
  means: number[],
  changes: Partial<SpcSubject["data"]> = {},
) {
  const data = { unit: "mm", subgroupSize: 5, lsl: 6, usl: 14, ...changes };
  const subgroups = means.map((mean, index) => ({
    id: `subgroup-${index}`,
    data: {
      takenAt: new Date(index * 1000).toISOString(),
      values: [mean - 1, mean, mean, mean, mean + 1],
    },
  }));
  return { data, points: evaluateSpcSeries(data, subgroups).points };
}

const BASELINE = Array<number>(20).fill(10);
const buildRun = (count: number) =>
  buildSeries([...BASELINE, ...Array<number>(count).fill(10.5)]);

describeRuleCases(
  SPC_FINDING_RULES,
  { ...BASE_SUBJECT, ...buildSeries(BASELINE) },
  [
    {
      kind: "suggestions",
      rule: "spc_low_capability",
      triggering: buildSeries(BASELINE, { lsl: 7, usl: 13 }),
      passing: {},
      expectedText: "Cpk is 1.16 over 20 subgroups",
    },
    {
      kind: "suggestions",
      rule: "spc_off_centre",
      triggering: buildSeries(BASELINE, { lsl: 8, usl: 16 }),
      passing: {},
      expectedText: "Cp is 1.55, so the mean of 10 mm is off centre",
    },
    {
      kind: "suggestions",
      rule: "spc_trial_limits",
      triggering: {},
      passing: buildRun(8),
      expectedText: "stable over 20 subgroups",
    },
    {
      kind: "trend",
      rule: "spc_drift",
      triggering: buildRun(8),
      passing: buildRun(7),
      expectedText: "10.5 mm against a centre of 10 mm",
    },
    {
      kind: "trend",
      rule: "spc_no_drift",
      triggering: buildRun(7),
      passing: buildSeries([10, 10.1, 10.2, 10.3, 10.4, 10.5]),
      expectedText: "last 25 subgroups",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: buildSeries(BASELINE.slice(1)),
      passing: {},
      expectedText: "baseline of 20 subgroups",
    },
    {
      kind: "risk",
      rule: "spc_open_alerts",
      triggering: buildSeries([...BASELINE, 12]),
      passing: {},
      expectedText: "1 of the last 21 subgroups",
    },
    {
      kind: "risk",
      rule: "spc_out_of_specification",
      triggering: buildSeries([...BASELINE, 13.5]),
      passing: buildSeries([...BASELINE, 13]),
      expectedText: "1 of the last 21 subgroups",
    },
    {
      kind: "risk",
      rule: "spc_low_capability",
      triggering: buildSeries(BASELINE, { lsl: null, usl: 12 }),
      passing: buildSeries(BASELINE, { lsl: null }),
      expectedText: "Cpu is 0.78",
    },
  ],
);
