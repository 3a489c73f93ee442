import {
  addMinutesToInstant,
  countMinutesBetween,
  DOWNTIME_REASONS,
  isStopWithinShift,
  MAX_SHIFT_HOURS,
  type ShiftSchedule,
  type ShiftStop,
} from "@taktwell/domain";
import { type InferType, object, string } from "yup";

import { toTestResult, createNumberSchema } from "@/utils/formSchemas";

import { formatNumberInput, getNumberError, parseDecimal } from "../numbers";
import { getExcessDowntimeError } from "./shiftSchemas";

export type StopData = Omit<ShiftStop, "id">;

const DURATION_RULES = { min: 0.01, max: MAX_SHIFT_HOURS * 60 };

const reasonSchema = string()
  .oneOf(DOWNTIME_REASONS)
  .required("Choose a reason.");

export function formatStopDuration({ start, end }: StopData): string {
  if (end === null) return "";
  const durationMin = Math.round(countMinutesBetween(start, end) * 100) / 100;
  return formatNumberInput(Math.max(durationMin, DURATION_RULES.min));
}

function getStopEnd(start: string, durationText: string): string | null {
  const durationMin = parseDecimal(durationText);
  return durationMin === null ? null : addMinutesToInstant(start, durationMin);
}

interface StopRules {
  schedule: ShiftSchedule;
  otherStops: ShiftStop[];
  /** True for the stop in progress, whose duration may stay blank. */
  canStayOpen: boolean;
  /** Returns the current time for a live shift, in which no stop lies ahead. */
  getLatestEnd(): string;
}

function getDurationError(
  times: Pick<ShiftStop, "start" | "end">,
  { schedule, otherStops, canStayOpen, getLatestEnd }: StopRules,
): string | undefined {
  if (times.end === null) {
    return canStayOpen ? undefined : "Enter how long it lasted.";
  }
  if (!isStopWithinShift({ ...times, start: schedule.start }, schedule)) {
    return "This would end after the shift does.";
  }
  const elapsedTimes = { start: times.start, end: getLatestEnd() };
  if (!isStopWithinShift(times, elapsedTimes)) {
    return "This would end in the future.";
  }
  const stop = { ...times, id: "", reason: null, note: "" };
  return getExcessDowntimeError(schedule, [...otherStops, stop]);
}

export function createStopSchema(rules: StopRules) {
  return object({
    start: string()
      .required()
      .test("within-shift", "Pick a time within the shift so far.", (start) =>
        isStopWithinShift(
          { start, end: null },
          { start: rules.schedule.start, end: rules.getLatestEnd() },
        ),
      ),
    durationMin: createNumberSchema(DURATION_RULES).test(
      "within-shift",
      (text, test) => {
        if (getNumberError(text, DURATION_RULES)) return true;
        const { start } = test.parent;
        const times = { start, end: getStopEnd(start, text) };
        return toTestResult(getDurationError(times, rules), test);
      },
    ),
    reason: reasonSchema,
    note: string().trim().defined(),
  });
}

export type StopValues = InferType<ReturnType<typeof createStopSchema>>;

/** Keeps the exact end of `original` unless its start or duration was edited. */
export function readStopValues(
  { durationMin, ...values }: StopValues,
  original?: StopData,
): StopData {
  const hasSameTimes =
    original?.start === values.start &&
    formatStopDuration(original) === durationMin;
  const end = hasSameTimes
    ? original.end
    : getStopEnd(values.start, durationMin);
  return { ...values, end };
}

export function createSplitSchema(stopMin: number) {
  return object({
    firstPartMin: createNumberSchema(DURATION_RULES)
      .required("Enter the minutes of the first part.")
      .test(
        "within-stop",
        "The first part must be shorter than the whole stop.",
        (text) => (parseDecimal(text) ?? 0) < stopMin,
      ),
    reason: reasonSchema,
  });
}
