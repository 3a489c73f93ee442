import {
  assessFmeaRow,
  type Ratings,
  type RevisedRatings,
  type RowAssessment,
} from "../fmea";
import { groupByParentId } from "../records";
import {
  formatQuantity,
  quoteText,
  reportInsufficientData,
} from "./findingText";
import type {
  AssistantSubject,
  FindingContext,
  FindingRules,
  RuleResult,
} from "./types";

const WEAK_DETECTION_RATING = 7;

export interface FmeaSubject extends AssistantSubject {
  rows: {
    id: string;
    data: Ratings & RevisedRatings & { failureMode: string };
  }[];
}

type AssessedRow = RowAssessment & Ratings & { id: string; name: string };

/** Highest RPN first. */
function assessRows(
  { rows, actions }: FmeaSubject,
  context: FindingContext,
): AssessedRow[] {
  const actionsByRowId = groupByParentId(actions);
  return rows
    .map(({ id, data }) => ({
      ...data,
      ...assessFmeaRow(
        data,
        (actionsByRowId.get(id) ?? []).map((action) => action.data),
        context,
      ),
      id,
      name: quoteText(data.failureMode),
    }))
    .sort((left, right) => (right.rpn ?? 0) - (left.rpn ?? 0));
}

function describeRisk(row: AssessedRow): string {
  return row.rpn === null
    ? `severity ${row.severity}`
    : `RPN ${row.rpn} (S ${row.severity} × O ${row.occurrence} × D ${row.detection})`;
}

function findRowsWithoutAction(
  subject: FmeaSubject,
  context: FindingContext,
): RuleResult {
  return assessRows(subject, context)
    .filter(({ needsAction }) => needsAction)
    .map((row) => ({
      rule: "fmea_no_action",
      severity: "high",
      text: `${row.name} is flagged at ${describeRisk(row)} and has no action.`,
      nextStep: `Remove the cause of ${row.name}, or error-proof the step.`,
      partId: row.id,
    }));
}

function findWeakDetection(
  subject: FmeaSubject,
  context: FindingContext,
): RuleResult {
  return assessRows(subject, context)
    .filter(
      (row) =>
        row.revisedRpn === null &&
        (row.detection ?? 0) >= WEAK_DETECTION_RATING,
    )
    .map((row) => ({
      rule: "fmea_weak_detection",
      severity: "medium",
      text: `${row.name} has a detection rating of ${row.detection} out of 10, so it is likely to slip through.`,
      nextStep: `Add a check that catches ${row.name} where it arises.`,
      partId: row.id,
    }));
}

function findUnratedRows(
  subject: FmeaSubject,
  context: FindingContext,
): RuleResult {
  const rows = assessRows(subject, context);
  const unratedRows = rows.filter(({ rpn }) => rpn === null);
  if (rows.length === 0)
    return reportInsufficientData("It has no failure modes yet.");
  if (!unratedRows[0]) return [];
  return {
    rule: "fmea_unrated",
    severity: "medium",
    text: `The RPN is missing for ${unratedRows.length} of ${formatQuantity(rows.length, "failure mode")}.`,
    nextStep: "Rate severity, occurrence and detection for every failure mode.",
    partId: unratedRows[0].id,
  };
}

function compareRevisedRatings(
  subject: FmeaSubject,
  context: FindingContext,
): RuleResult {
  const rows = assessRows(subject, context).filter(
    ({ rpn, revisedRpn }) => rpn !== null && revisedRpn !== null,
  );
  if (rows.length === 0) {
    return reportInsufficientData(
      "No failure mode has been rated again after an action, so there is no trend yet.",
    );
  }
  return rows.map(({ id, name, rpn, revisedRpn }) =>
    (revisedRpn ?? 0) < (rpn ?? 0)
      ? {
          rule: "fmea_risk_reduced",
          severity: "info",
          text: `The RPN of ${name} fell from ${rpn} to ${revisedRpn}.`,
          partId: id,
        }
      : {
          rule: "fmea_risk_not_reduced",
          severity: "high",
          text: `The RPN of ${name} went from ${rpn} to ${revisedRpn}, so the risk has not fallen.`,
          nextStep: `Try a different countermeasure for ${name}.`,
          partId: id,
        },
  );
}

function findFlaggedRows(
  subject: FmeaSubject,
  context: FindingContext,
): RuleResult {
  const rows = assessRows(subject, context);
  if (rows.every(({ rpn, flagReason }) => rpn === null && !flagReason)) {
    return reportInsufficientData("No failure mode is rated yet.");
  }
  return rows
    .filter(({ flagReason }) => flagReason !== null)
    .map((row) => {
      const reason =
        row.flagReason === "threshold"
          ? `against a threshold of ${context.rpnThreshold}`
          : "and is flagged for its severity";
      const revision =
        row.revisedRpn === null ? "" : ` Its revised RPN is ${row.revisedRpn}.`;
      const progress = row.needsAction
        ? "It has no action."
        : `It has ${formatQuantity(row.openActionCount, "open action")}.`;
      return {
        rule: "fmea_flagged",
        severity: row.needsAction ? "high" : "medium",
        text: `${row.name} has ${describeRisk(row)} ${reason}. ${progress}${revision}`,
        nextStep: row.needsAction
          ? `Agree a countermeasure for ${row.name}.`
          : `Check on the floor that the actions against ${row.name} work.`,
        partId: row.id,
      };
    });
}

export const FMEA_FINDING_RULES: FindingRules<FmeaSubject> = {
  suggestions: [findRowsWithoutAction, findWeakDetection, findUnratedRows],
  trend: [compareRevisedRatings],
  risk: [findFlaggedRows],
};
