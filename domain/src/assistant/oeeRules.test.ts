import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";

import { measureShift } from "../oee";
import { OEE_FINDING_RULES } from "./oeeRules";

/** 400 planned minutes at one part a minute, with `breakdownCount` stops of 20 minutes. */
function buildShift(partCount: number, breakdownCount = 0) {
  const getInstant = (minute: number) =>
    new Date(minute * 60_000).toISOString();
  const stops = Array.from({ length: breakdownCount }, (_, index) => ({
    id: `stop-${index}`,
    start: getInstant(index * 60),
    end: getInstant(index * 60 + 20),
    reason: "breakdown" as const,
    note: "",
  }));
  return measureShift(
    {
      id: "shift",
      machineId: "press",
      product: "",
      start: getInstant(0),
      end: getInstant(480),
      plannedMin: 400,
      idealCycleSec: 60,
      totalCount: partCount,
      goodCount: partCount,
      isClosed: true,
      stops,
    },
    0,
  );
}

function buildTrend(...partCounts: number[]) {
  return { trendShifts: partCounts.map((count) => buildShift(count)) };
}

const FALLING = buildTrend(320, 320, 320, 280, 280, 280);
const STEADY = buildTrend(320, 320, 320, 316, 316, 316);

describeRuleCases(
  OEE_FINDING_RULES,
  { ...BASE_SUBJECT, target: 0.85, shifts: [buildShift(400)], trendShifts: [] },
  [
    {
      kind: "suggestions",
      rule: "oee_largest_loss",
      triggering: { shifts: [buildShift(288, 4)] },
      passing: {},
      expectedText:
        "breakdowns: 80 min in 1 shift. Halving it would add 9 points to an OEE of 72%",
    },
    {
      kind: "suggestions",
      rule: "oee_largest_loss",
      triggering: { shifts: [buildShift(280, 1)] },
      passing: { shifts: [buildShift(0, 1)] },
      expectedText:
        "slow running: 100 min in 1 shift. Halving it would add 12.5 points",
    },
    {
      kind: "suggestions",
      rule: "insufficient_data",
      triggering: { shifts: [] },
      passing: {},
      expectedText: "no OEE",
    },
    {
      kind: "suggestions",
      rule: "insufficient_data",
      triggering: { shifts: [buildShift(0)] },
      passing: {},
      expectedText: "No good parts",
    },
    {
      kind: "trend",
      rule: "oee_falling",
      triggering: FALLING,
      passing: STEADY,
      expectedText: "80% over 3 shifts, then 70%",
    },
    {
      kind: "trend",
      rule: "oee_rising",
      triggering: buildTrend(280, 280, 280, 320, 320, 320),
      passing: STEADY,
      expectedText: "70% over 3 shifts, then 80%",
    },
    {
      kind: "trend",
      rule: "oee_steady",
      triggering: STEADY,
      passing: FALLING,
      expectedText: "then 79%",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: buildTrend(400, 300, 200, 100, 50),
      passing: FALLING,
      expectedText: "has 5 closed shifts",
    },
    {
      kind: "risk",
      rule: "oee_below_target",
      triggering: { shifts: [buildShift(320)] },
      passing: { shifts: [buildShift(340)] },
      expectedText: "80% over 1 shift, against a target of 85%",
    },
    {
      kind: "risk",
      rule: "oee_repeated_breakdowns",
      triggering: { shifts: [buildShift(300, 3)] },
      passing: { shifts: [buildShift(300, 2)] },
      expectedText: "3 breakdowns cost 60 min",
    },
    {
      kind: "risk",
      rule: "oee_performance_capped",
      triggering: { shifts: [buildShift(440)] },
      passing: {},
      expectedText: "110% performance",
    },
  ],
);
