import {
  findExcessDowntimeMin,
  getMaxPlannedMin,
  isGoodCountValid,
  isShiftLengthValid,
  MAX_SHIFT_HOURS,
  type OeeShift,
  SEC_PER_HOUR,
  type ShiftSchedule,
  type ShiftStop,
} from "@taktwell/domain";
import { type InferType, object, string, type TestContext } from "yup";

import {
  createNumberSchema,
  partCountSchema,
  toTestResult,
} from "@/utils/formSchemas";

import { formatNumber, formatNumberInput, parseDecimal } from "../numbers";

const MIN_IDEAL_CYCLE_SEC = 0.001;
const MAX_IDEAL_CYCLE_SEC = MAX_SHIFT_HOURS * SEC_PER_HOUR;

/** Reads a number field whose text is valid; a blank is 0. */
export function readNumber(text: string): number {
  return parseDecimal(text) ?? 0;
}

export const idealCycleSchema = createNumberSchema({
  min: MIN_IDEAL_CYCLE_SEC,
  max: MAX_IDEAL_CYCLE_SEC,
}).required("Enter the seconds for one part.");

const requiredCountSchema = partCountSchema.required("Enter a count, or 0.");

export const countsSchema = object({
  totalCount: requiredCountSchema,
  goodCount: requiredCountSchema.test(
    "good-within-total",
    "Good count cannot be more than the total.",
    (text, { parent }: TestContext) =>
      isGoodCountValid({
        goodCount: readNumber(text),
        totalCount: parseDecimal(parent.totalCount) ?? Infinity,
      }),
  ),
});

export type CountsValues = InferType<typeof countsSchema>;

export function toCountsValues(counts: {
  totalCount: number;
  goodCount: number;
}): CountsValues {
  return {
    totalCount: formatNumberInput(counts.totalCount),
    goodCount: formatNumberInput(counts.goodCount),
  };
}

export function readCounts(values: CountsValues) {
  return {
    totalCount: readNumber(values.totalCount),
    goodCount: readNumber(values.goodCount),
  };
}

export const productSchema = object({
  product: string().trim().defined(),
  idealCycleSec: idealCycleSchema,
});

export function getExcessDowntimeError(
  schedule: ShiftSchedule,
  stops: readonly ShiftStop[],
): string | undefined {
  const downtimeMin = findExcessDowntimeMin(schedule, stops);
  if (downtimeMin === null) return undefined;
  return `Downtime of ${formatNumber(downtimeMin, 0)} min is more than the ${formatNumber(schedule.plannedMin)} min planned.`;
}

function getEndError(times: { start: string; end: string }) {
  if (Date.parse(times.end) <= Date.parse(times.start)) {
    return "The end must be after the start.";
  }
  return isShiftLengthValid(times)
    ? undefined
    : `A shift lasts at most ${MAX_SHIFT_HOURS} hours.`;
}

function getPlannedError(schedule: ShiftSchedule, stops: readonly ShiftStop[]) {
  if (getEndError(schedule)) return undefined;
  if (schedule.plannedMin === 0) return "Enter more than 0.";
  const maxPlannedMin = getMaxPlannedMin(schedule);
  return schedule.plannedMin > maxPlannedMin
    ? `The shift lasts only ${formatNumber(maxPlannedMin)} min.`
    : getExcessDowntimeError(schedule, stops);
}

export function createShiftSchema(stops: readonly ShiftStop[]) {
  return object({
    start: string().required(),
    end: string()
      .required()
      .test("length", (end, test) =>
        toTestResult(getEndError({ start: test.parent.start, end }), test),
      ),
    plannedMin: createNumberSchema({ min: 0 })
      .required("Enter the planned minutes.")
      .test("planned", (text, test) => {
        const plannedMin = parseDecimal(text);
        if (plannedMin === null || plannedMin < 0) return true;
        const { start, end } = test.parent;
        return toTestResult(
          getPlannedError({ start, end, plannedMin }, stops),
          test,
        );
      }),
  })
    .concat(productSchema)
    .concat(countsSchema);
}

export type ShiftValues = InferType<ReturnType<typeof createShiftSchema>>;

export type ShiftFields = Omit<
  OeeShift,
  "id" | "machineId" | "isClosed" | "stops"
>;

export function toShiftValues(fields: ShiftFields): ShiftValues {
  return {
    start: fields.start,
    end: fields.end,
    plannedMin: formatNumberInput(fields.plannedMin),
    product: fields.product,
    idealCycleSec: formatNumberInput(fields.idealCycleSec),
    ...toCountsValues(fields),
  };
}

export function readShiftValues(values: ShiftValues): ShiftFields {
  return {
    start: values.start,
    end: values.end,
    plannedMin: readNumber(values.plannedMin),
    product: values.product,
    idealCycleSec: readNumber(values.idealCycleSec),
    ...readCounts(values),
  };
}
