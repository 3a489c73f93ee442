import { BASE_SUBJECT, describeRuleCases } from "@/testing/findingRuleCases";

import { LOTO_FINDING_RULES, type LockoutSummary } from "./lotoRules";

function buildProcedure(step = {}, createdAt = "2025-03-02T08:00:00Z") {
  const steps = [{ requiresPhoto: true, energySourceId: "electric", ...step }];
  return {
    procedure: {
      createdAt,
      data: { energySources: [{ id: "electric" }], steps },
    },
  };
}

const RUN: LockoutSummary = {
  startedAt: "2026-03-01T02:00:00Z",
  state: { state: "released", lockConflict: null },
  forcedRemovalCount: 0,
  wasApproved: true,
};
const FORCED_RUN = { ...RUN, forcedRemovalCount: 1 };
const EVENT = {
  id: "event",
  createdAt: RUN.startedAt,
  data: { kind: "lock_added" as const, memberId: "member", seenIds: [] },
};
const OLD_PROCEDURE = buildProcedure({}, "2025-02-20T08:00:00Z");
const APPROVAL = {
  data: { signatureType: "approved", signedAt: "2025-09-01T08:00:00Z" },
};

describeRuleCases(
  LOTO_FINDING_RULES,
  {
    ...BASE_SUBJECT,
    ...buildProcedure(),
    signatures: [],
    runs: [RUN],
    trendRuns: [],
  },
  [
    {
      kind: "suggestions",
      rule: "loto_unlinked_sources",
      triggering: buildProcedure({ energySourceId: null }),
      passing: {},
      expectedText: "1 of 1 energy source",
    },
    {
      kind: "suggestions",
      rule: "loto_no_photo",
      triggering: buildProcedure({ requiresPhoto: false }),
      passing: {},
      expectedText: "1 of 1 step",
    },
    {
      kind: "trend",
      rule: "loto_irregular_history",
      triggering: { trendRuns: [RUN, FORCED_RUN, FORCED_RUN] },
      passing: { trendRuns: [RUN, RUN, FORCED_RUN] },
      expectedText: "2 of 3 lockouts",
    },
    {
      kind: "trend",
      rule: "loto_regular_history",
      triggering: { trendRuns: [RUN, RUN, RUN] },
      passing: { trendRuns: [RUN, RUN] },
      expectedText: "0 of 3 lockouts",
    },
    {
      kind: "trend",
      rule: "insufficient_data",
      triggering: { trendRuns: [RUN, RUN] },
      passing: { trendRuns: [RUN, RUN, RUN] },
      expectedText: "has 2 lockouts",
    },
    {
      kind: "risk",
      rule: "loto_review_overdue",
      triggering: OLD_PROCEDURE,
      passing: { ...OLD_PROCEDURE, signatures: [APPROVAL] },
      expectedText: "10 days overdue",
    },
    {
      kind: "risk",
      rule: "loto_lock_conflict",
      triggering: {
        runs: [
          {
            ...RUN,
            state: {
              state: "locked",
              lockConflict: { restoration: EVENT, locks: [EVENT] },
            },
          },
        ],
      },
      passing: {},
      expectedText: "1 personal lock",
    },
    {
      kind: "risk",
      rule: "loto_long_lockout",
      triggering: {
        runs: [{ ...RUN, state: { state: "verified", lockConflict: null } }],
      },
      passing: {},
      expectedText: "30 hours",
    },
    {
      kind: "risk",
      rule: "loto_unapproved_use",
      triggering: { runs: [RUN, { ...RUN, wasApproved: false }] },
      passing: {},
      expectedText: "1 of 2 lockouts",
    },
  ],
);
