import {
  assessCapability,
  BASELINE_SUBGROUP_COUNT,
  getSpcChartType,
  isAttributeChart,
  type SpcCharacteristic,
  type SpcPoint,
} from "../spc";
import {
  formatMeasurement,
  formatQuantity,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

const MIN_CAPABLE_INDEX = 1.33;
/** An older drift is history, and is not reported as current. */
const DRIFT_WINDOW_POINT_COUNT = 25;

export interface SpcSubject extends AssistantSubject {
  data: SpcCharacteristic & { unit: string };
  /** Oldest first. */
  points: SpcPoint[];
}

function hasControlLimits({ points }: SpcSubject): boolean {
  return Boolean(points.at(-1)?.location.limits);
}

function findMissingBaseline(subject: SpcSubject): RuleResult {
  if (hasControlLimits(subject)) return [];
  return reportInsufficientData(
    subject.points.length === 0
      ? "It has no subgroups to analyse."
      : `It has no control limits yet. They need a baseline of ${BASELINE_SUBGROUP_COUNT} subgroups.`,
  );
}

function findLowCapability({ data, points }: SpcSubject): RuleResult {
  const study = assessCapability(data, points);
  if (!study) return [];
  const { cp, cpk, cpl, cpu } = study.indices;
  const index = cpk ?? cpl ?? cpu;
  if (index === null || index >= MIN_CAPABLE_INDEX) return [];
  const oneSidedName = cpl === null ? "Cpu" : "Cpl";
  const isOffCentre = cp !== null && cp >= MIN_CAPABLE_INDEX;
  const sentences = [
    `${cpk === null ? oneSidedName : "Cpk"} is ${index.toFixed(2)} over ${study.span.subgroupCount} subgroups, below ${MIN_CAPABLE_INDEX}.`,
    isOffCentre &&
      `Cp is ${cp.toFixed(2)}, so the mean of ${formatMeasurement(study.mean, data.unit)} is off centre.`,
    !study.isStable &&
      "The process was not stable, so the figure is only a guide.",
  ];
  return {
    rule: isOffCentre ? "spc_off_centre" : "spc_low_capability",
    severity: index < 1 ? "high" : "medium",
    text: sentences.filter(Boolean).join(" "),
    nextStep: isOffCentre
      ? "Move the process mean to the middle of the tolerance."
      : "Reduce the spread: check the gauge first, then tooling and material.",
  };
}

function findUnfrozenLimits(subject: SpcSubject): RuleResult {
  const { data, points } = subject;
  const phaseId = points.at(-1)?.phaseId;
  const phasePoints = points.filter((point) => point.phaseId === phaseId);
  const isFrozen = data.frozenLimits?.some(
    ({ id, frozen }) => id === phaseId && frozen,
  );
  const isStable = phasePoints.every(
    ({ violations }) => violations.length === 0,
  );
  if (!hasControlLimits(subject) || isFrozen || !isStable) return [];
  return {
    rule: "spc_trial_limits",
    severity: "info",
    text: `The chart is stable over ${formatQuantity(phasePoints.length, "subgroup")} and still has trial limits.`,
    nextStep: "Freeze the control limits.",
  };
}

function assessDrift(subject: SpcSubject): RuleResult {
  if (!hasControlLimits(subject)) return [];
  const { data } = subject;
  const points = subject.points.slice(-DRIFT_WINDOW_POINT_COUNT);
  const drift = points
    .flatMap((point) =>
      point.violations
        .filter(
          ({ chart, rule }) => chart === "location" && rule !== "beyond_limits",
        )
        .map((violation) => ({ ...point, violation })),
    )
    .at(-1);
  if (!drift?.location.limits) {
    return {
      rule: "spc_no_drift",
      severity: "info",
      text: `No run or steady rise or fall shows in the last ${formatQuantity(points.length, "subgroup")}.`,
    };
  }
  const { rule, isHigh } = drift.violation;
  const unit = isAttributeChart(getSpcChartType(data)) ? "" : data.unit;
  const pattern =
    rule === "run_of_8"
      ? `8 or more subgroups in a row lay ${isHigh ? "above" : "below"} the centre line`
      : `6 or more subgroups in a row ${isHigh ? "rose" : "fell"}`;
  return {
    rule: "spc_drift",
    severity: "high",
    text: `The mean has drifted ${isHigh ? "up" : "down"}: ${pattern}, reaching ${formatMeasurement(drift.location.value, unit)} against a centre of ${formatMeasurement(drift.location.limits.cl, unit)}.`,
    nextStep:
      "Find what changed when the drift began: tool wear, a setting or a new lot.",
    partId: drift.subgroup.id,
  };
}

function findOpenAlerts({ points }: SpcSubject): RuleResult {
  const alerts = points.filter(({ hasOpenAlert }) => hasOpenAlert);
  if (alerts.length === 0) return [];
  return {
    rule: "spc_open_alerts",
    severity: "high",
    text: `An alert is open on ${alerts.length} of the last ${formatQuantity(points.length, "subgroup")}.`,
    nextStep: "Find the cause of each alert and record it.",
    partId: alerts.at(-1)?.subgroup.id,
  };
}

function findOutOfSpecification({ points }: SpcSubject): RuleResult {
  const breaches = points.filter(
    (point) => point.isOutOfSpecification && !point.isExcluded,
  );
  if (breaches.length === 0) return [];
  return {
    rule: "spc_out_of_specification",
    severity: "high",
    text: `A reading is out of specification in ${breaches.length} of the last ${formatQuantity(points.length, "subgroup")}.`,
    nextStep:
      "Hold and sort the parts made around the readings that are out of specification.",
    partId: breaches.at(-1)?.subgroup.id,
  };
}

export const SPC_FINDING_RULES: FindingRules<SpcSubject> = {
  suggestions: [findLowCapability, findUnfrozenLimits, findMissingBaseline],
  trend: [assessDrift, findMissingBaseline],
  risk: [
    findOutOfSpecification,
    findOpenAlerts,
    findLowCapability,
    findMissingBaseline,
  ],
};
