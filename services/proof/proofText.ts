import {
  BASELINE_SUBGROUP_COUNT,
  type CapabilityStudy,
  type FixProofStatus,
  getSpcChartType,
} from "@taktwell/domain";

import type { Tone } from "@/config/theme";
import { listCapabilityIndices } from "@/services/tools/spc/capabilityText";
import {
  describeViolations,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type { SubgroupPoint } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { formatCount, formatNumber } from "@/utils/numbers";

import type { ReportProof } from "./loadFixProof";

const MAX_CHARTED_AFTER_COUNT = 40;

export const MISSING_CHARACTERISTIC_TEXT =
  "The characteristic was deleted or has not synced yet.";

export const PROOF_STATUSES: Record<
  FixProofStatus,
  { label: string; tone: Tone }
> = {
  pending: { label: "Pending", tone: "info" },
  proved: { label: "Proved", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  recurred: { label: "Recurred", tone: "danger" },
};

/** "24 of 25 clean subgroups" */
export function describeProofProgress({
  cleanCount,
  plan,
  characteristic,
}: ReportProof): string {
  const noun = `clean ${getChartConfig(characteristic.data).entryNoun}`;
  return `${formatNumber(cleanCount)} of ${formatCount(plan.targetCount, noun)}`;
}

export function explainProof(proof: ReportProof, timeZone: string): string {
  const { characteristic, provingPoint, violatingPoint, plan, cleanCount } =
    proof;
  const formatTime = ({ subgroup }: SubgroupPoint) =>
    formatDateTime(subgroup.data.takenAt, timeZone);
  if (violatingPoint) {
    const rules = describeViolations(
      getSpcChartType(characteristic.data),
      violatingPoint.violations,
    );
    return `Out of control again on ${formatTime(violatingPoint)}. ${rules}`;
  }
  if (provingPoint)
    return `The target was reached on ${formatTime(provingPoint)}.`;
  return proof.isAwaitingLimits
    ? "Counting starts once the chart has control limits."
    : `${formatNumber(plan.targetCount - cleanCount)} more without an alert will prove the fix.`;
}

/** The points to plot. Those after the fix end with the first violation, or else with the newest. */
export function selectProofChart({
  beforePoints,
  afterPoints,
  violatingPoint,
}: ReportProof) {
  const endIndex = violatingPoint
    ? afterPoints.findIndex(
        ({ subgroup }) => subgroup.id === violatingPoint.subgroup.id,
      ) + 1
    : afterPoints.length;
  const omittedCount = Math.max(0, endIndex - MAX_CHARTED_AFTER_COUNT);
  return {
    points: [...beforePoints, ...afterPoints.slice(omittedCount, endIndex)],
    marker: { index: beforePoints.length, label: "Fix" },
    note:
      omittedCount > 0
        ? `The chart leaves out the first ${formatCount(omittedCount, "point")} after the fix.`
        : null,
  };
}

function describeSide(
  points: SubgroupPoint[],
  study: CapabilityStudy | null,
): Map<string, string> {
  const violationCount = points.filter(
    ({ violations }) => violations.length > 0,
  ).length;
  const indices = study ? listCapabilityIndices(study) : [];
  return new Map([
    [
      "Out of control",
      `${formatNumber(violationCount)} of ${formatNumber(points.length)}`,
    ],
    ...indices.map(({ label, value }) => [label, value] as const),
  ]);
}

export function compareProofSides(
  proof: ReportProof,
): { label: string; before: string; after: string }[] {
  const before = describeSide(proof.beforePoints, proof.beforeCapability);
  const after = describeSide(proof.afterPoints, proof.afterCapability);
  return [...new Set([...before.keys(), ...after.keys()])].map((label) => ({
    label,
    before: before.get(label) ?? formatNumber(null),
    after: after.get(label) ?? formatNumber(null),
  }));
}

/** Says why an index is missing or unreliable. */
export function explainProofCapability({
  characteristic,
  beforeCapability,
  afterCapability,
}: ReportProof): string | null {
  const { dispersion, entryNoun } = getChartConfig(characteristic.data);
  if (!dispersion) return null;
  if (!beforeCapability || !afterCapability) {
    return `Capability needs ${formatCount(BASELINE_SUBGROUP_COUNT, entryNoun)} on its side of the fix.`;
  }
  return beforeCapability.isStable && afterCapability.isStable
    ? null
    : "Capability is only a guide for a period that was out of control.";
}
