import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";

import type { VsmStep } from "../vsm";
import { VSM_FINDING_RULES } from "./vsmRules";

/** The takt is 60 seconds. */
function buildMap(changes: Partial<VsmStep> = {}) {
  const step = {
    id: "paint",
    name: "Paint",
    cycleSec: 60,
    waitSec: 540,
    valueAdding: true,
    operators: 1,
    inventory: 0,
    ...changes,
  };
  return { steps: [step], dailyDemand: 480, workingSecPerDay: 28_800 };
}

function buildStates(futureWaitSec: number) {
  return {
    states: {
      current: buildMap(),
      future: buildMap({ waitSec: futureWaitSec }),
    },
  };
}

describeRuleCases(VSM_FINDING_RULES, { ...BASE_SUBJECT, data: buildMap() }, [
  {
    kind: "suggestions",
    rule: "vsm_longest_wait",
    triggering: {},
    passing: { data: buildMap({ waitSec: 0 }) },
    expectedText: "9 min before “Paint”: 90% of a lead time of 10 min",
  },
  {
    kind: "suggestions",
    rule: "vsm_waste_step",
    triggering: { data: buildMap({ valueAdding: false }) },
    passing: {},
    expectedText: "60 s and adds no value",
  },
  {
    kind: "trend",
    rule: "vsm_future_faster",
    triggering: buildStates(240),
    passing: buildStates(540),
    expectedText: "10 min to 5 min, 50% shorter",
  },
  {
    kind: "trend",
    rule: "vsm_future_not_faster",
    triggering: buildStates(540),
    passing: buildStates(240),
    expectedText: "no shorter",
  },
  {
    kind: "trend",
    rule: "insufficient_data",
    triggering: {},
    passing: buildStates(240),
    expectedText: "A trend needs",
  },
  {
    kind: "risk",
    rule: "vsm_slower_than_takt",
    triggering: { data: buildMap({ cycleSec: 75 }) },
    passing: {},
    expectedText: "75 s against a takt of 60 s",
  },
  {
    kind: "risk",
    rule: "vsm_high_inventory",
    triggering: { data: buildMap({ inventory: 1440 }) },
    passing: { data: buildMap({ inventory: 960 }) },
    expectedText: "1,440 parts, or 3 days",
  },
  {
    kind: "risk",
    rule: "insufficient_data",
    triggering: { data: { ...buildMap(), dailyDemand: null } },
    passing: {},
    expectedText: "no takt",
  },
]);
