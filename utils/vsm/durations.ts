import { SEC_PER_DAY, SEC_PER_HOUR, SEC_PER_MINUTE } from "@taktwell/domain";

import {
  formatCount,
  formatNumber,
  formatNumberInput,
  parseDecimal,
} from "../numbers";

export const SEC_PER_UNIT = {
  s: 1,
  min: SEC_PER_MINUTE,
  h: SEC_PER_HOUR,
  days: SEC_PER_DAY,
};
type DurationUnit = keyof typeof SEC_PER_UNIT;
export const DURATION_UNITS = ["s", "min", "h", "days"] as const;

/** A duration as it is typed. */
export interface DurationInput {
  amount: string;
  unit: DurationUnit;
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** "45 s", "7.5 h", "2 days". A unit is used from twice its size, so that 90 s stays "90 s". */
export function formatSeconds(durationSec: number | null): string {
  if (durationSec === null) return formatNumber(null);
  const unit =
    DURATION_UNITS.findLast(
      (name) =>
        durationSec >= 2 * SEC_PER_UNIT[name] ||
        durationSec === SEC_PER_UNIT[name],
    ) ?? "s";
  const amount = roundTo(
    durationSec / SEC_PER_UNIT[unit],
    durationSec < 1 ? 3 : 1,
  );
  return unit === "days"
    ? formatCount(amount, "day")
    : `${formatNumber(amount)} ${unit}`;
}

export function formatInventoryDays(dayCount: number | null): string {
  if (dayCount === null) return formatNumber(null);
  return formatCount(roundTo(dayCount, dayCount < 1 ? 2 : 1), "day");
}

/** A blank amount is 0. */
export function parseDurationInput({ amount, unit }: DurationInput): number {
  return roundTo((parseDecimal(amount) ?? 0) * SEC_PER_UNIT[unit], 3);
}

/** Uses the largest unit that holds the value exactly, so that saving an untouched field changes nothing. */
export function toDurationInput(durationSec: number): DurationInput {
  const getAmount = (unit: DurationUnit) => durationSec / SEC_PER_UNIT[unit];
  const unit =
    DURATION_UNITS.findLast(
      (name) =>
        getAmount(name) >= 1 && roundTo(getAmount(name), 2) === getAmount(name),
    ) ?? "s";
  return { amount: formatNumberInput(getAmount(unit)), unit };
}

/** To a tenth of a second, and never negative if the clock is set back. */
export function getElapsedSec(startedAtMs: number, nowMs: number): number {
  return roundTo(Math.max(0, nowMs - startedAtMs) / 1000, 1);
}
