import type { KaizenChange, KaizenMeasure } from "@taktwell/domain";

import { formatNumber, formatPercent, joinUnit } from "@/utils/numbers";

export const KAIZEN_PHASES = [
  { fieldKey: "before", label: "Before" },
  { fieldKey: "after", label: "After" },
] as const;

export const DIRECTION_LABELS = {
  lower: "Lower is better",
  higher: "Higher is better",
};

export const OUTCOME_TONES = {
  better: "success",
  worse: "danger",
  unchanged: "neutral",
} as const;

export function formatMetricValue(
  value: number | null | undefined,
  unit: string | undefined,
): string {
  return joinUnit(formatNumber(value), typeof value === "number" ? unit : null);
}

/** "Better: down 30 min (75%)". A change from 0 has no percentage. */
export function describeKaizenChange(
  { outcome, difference, ratio }: KaizenChange,
  unit: string | undefined,
): string {
  if (outcome === "unchanged") return "No change";
  const verdict = outcome === "better" ? "Better" : "Worse";
  const direction = difference > 0 ? "up" : "down";
  const amount = formatMetricValue(
    Math.abs(difference),
    unit?.trim() === "%" ? "points" : unit,
  );
  const percent =
    ratio === null
      ? ""
      : ` (${formatPercent(Math.abs(ratio), Math.abs(ratio) < 0.1 ? 1 : 0)})`;
  return `${verdict}: ${direction} ${amount}${percent}`;
}

export function describeKaizenValues({
  beforeValue,
  afterValue,
  targetValue,
  unit,
}: KaizenMeasure & { unit?: string }): string {
  return Object.entries({
    Before: beforeValue,
    After: afterValue,
    Target: targetValue,
  })
    .filter(([, value]) => typeof value === "number")
    .map(([label, value]) => `${label} ${formatMetricValue(value, unit)}`)
    .join(", ");
}
