import {
  BASE_SUBJECT,
  buildAssistantAction,
  describeRuleCases,
} from "@/testing/findingRuleCases";

import { FMEA_FINDING_RULES, type FmeaSubject } from "./fmeaRules";

function buildRows(changes: Partial<FmeaSubject["rows"][number]["data"]>) {
  const data = {
    failureMode: "Torque too low",
    severity: 8,
    occurrence: 5,
    detection: 3,
    ...changes,
  };
  return { rows: [{ id: "row", data }] };
}

function buildRevisedRows(revisedOccurrence: number) {
  return buildRows({
    revisedSeverity: 8,
    revisedOccurrence,
    revisedDetection: 3,
  });
}

describeRuleCases(FMEA_FINDING_RULES, { ...BASE_SUBJECT, ...buildRows({}) }, [
  {
    kind: "suggestions",
    rule: "fmea_no_action",
    triggering: {},
    passing: { actions: [buildAssistantAction({}, "row")] },
    expectedText: "RPN 120 (S 8 × O 5 × D 3) and has no action",
  },
  {
    kind: "suggestions",
    rule: "fmea_weak_detection",
    triggering: buildRows({ detection: 7 }),
    passing: buildRows({ detection: 6 }),
    expectedText: "detection rating of 7",
  },
  {
    kind: "suggestions",
    rule: "fmea_unrated",
    triggering: buildRows({ detection: null }),
    passing: {},
    expectedText: "1 of 1 failure mode",
  },
  {
    kind: "suggestions",
    rule: "insufficient_data",
    triggering: { rows: [] },
    passing: {},
    expectedText: "no failure modes",
  },
  {
    kind: "trend",
    rule: "fmea_risk_reduced",
    triggering: buildRevisedRows(2),
    passing: buildRevisedRows(5),
    expectedText: "fell from 120 to 48",
  },
  {
    kind: "trend",
    rule: "fmea_risk_not_reduced",
    triggering: buildRevisedRows(5),
    passing: buildRevisedRows(4),
    expectedText: "from 120 to 120",
  },
  {
    kind: "trend",
    rule: "insufficient_data",
    triggering: {},
    passing: buildRevisedRows(2),
    expectedText: "no trend yet",
  },
  {
    kind: "risk",
    rule: "fmea_flagged",
    triggering: {},
    passing: buildRows({ occurrence: 4 }),
    expectedText: "against a threshold of 100",
  },
  {
    kind: "risk",
    rule: "fmea_flagged",
    triggering: buildRows({ severity: 9, occurrence: null }),
    passing: buildRows({ occurrence: null }),
    expectedText: "severity 9 and is flagged for its severity",
  },
  {
    kind: "risk",
    rule: "overdue_actions",
    triggering: { actions: [buildAssistantAction({ due: "2026-02-27" })] },
    passing: { actions: [buildAssistantAction({ due: "2026-03-02" })] },
    expectedText: "1 action overdue, the oldest by 3 days",
  },
]);
