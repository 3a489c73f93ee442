import { MS_PER_HOUR, sumValues } from "../records";
import type { EightDAssessment } from "./assessEightD";

export const DEFAULT_CONTAINMENT_HOURS = 24;
export const MAX_CONTAINMENT_HOURS = 720;

interface ComplaintFields {
  source?: "customer" | "internal";
  receivedAt?: string | null;
  containmentHours?: number;
}

/** Returns a UTC instant, or null for an internal problem or an unknown `receivedAt`. */
export function getContainmentDeadline({
  source,
  receivedAt,
  containmentHours = DEFAULT_CONTAINMENT_HOURS,
}: ComplaintFields): string | null {
  if (source !== "customer" || !receivedAt) return null;
  return new Date(
    Date.parse(receivedAt) + containmentHours * MS_PER_HOUR,
  ).toISOString();
}

/**
 * Returns the time until `deadline`, negative when overdue, or null once nothing
 * is due: D0 to D3 are signed, or D3 is done and the deadline has passed.
 */
export function getContainmentRemainingMs(
  deadline: string | null,
  {
    openStepKeys,
    isContainmentSigned,
  }: Pick<EightDAssessment, "openStepKeys" | "isContainmentSigned">,
  nowMs: number,
): number | null {
  if (deadline === null) return null;
  const remainingMs = Date.parse(deadline) - nowMs;
  const isContained = !openStepKeys.includes("D3");
  return isContained && (isContainmentSigned || remainingMs < 0)
    ? null
    : remainingMs;
}

interface StockCounts {
  checkedCount: number | null;
  rejectedCount: number | null;
}

export function isStockRowConsistent({
  checkedCount,
  rejectedCount,
}: StockCounts): boolean {
  return (rejectedCount ?? 0) <= (checkedCount ?? 0);
}

/** A total is null while no row has that count. */
export function sumStockCounts(rows: StockCounts[]): StockCounts {
  function sumCounts(key: keyof StockCounts): number | null {
    const counts = rows.flatMap((row) => row[key] ?? []);
    return counts.length === 0 ? null : sumValues(counts);
  }
  return {
    checkedCount: sumCounts("checkedCount"),
    rejectedCount: sumCounts("rejectedCount"),
  };
}
