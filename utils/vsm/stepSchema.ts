import {
  MAX_NAME_LENGTH,
  MAX_VSM_DURATION_SEC,
  MAX_VSM_QUANTITY,
  type VsmStep,
} from "@taktwell/domain";
import { boolean, type InferType, mixed, object, string } from "yup";

import { toTestResult, createNumberSchema } from "@/utils/formSchemas";

import { getNumberError, parseDecimal } from "../numbers";
import {
  type DurationInput,
  formatSeconds,
  parseDurationInput,
  toDurationInput,
} from "./durations";

export interface TimedDurationInput extends DurationInput {
  /** Set while the stopwatch runs. */
  startedAtMs?: number;
}

function getDurationError(
  input: TimedDurationInput,
  isRequired: boolean,
): string | undefined {
  if (input.startedAtMs !== undefined) return "Stop the stopwatch first.";
  if (isRequired && input.amount.trim() === "")
    return "Enter a time or use the stopwatch.";
  if (parseDurationInput(input) > MAX_VSM_DURATION_SEC) {
    return `Enter ${formatSeconds(MAX_VSM_DURATION_SEC)} or less.`;
  }
  return getNumberError(input.amount, { min: 0 });
}

function createDurationSchema({ isRequired }: { isRequired: boolean }) {
  return mixed<TimedDurationInput>()
    .defined()
    .test("duration", (input, context) =>
      toTestResult(getDurationError(input, isRequired), context),
    );
}

const quantitySchema = createNumberSchema({
  min: 0,
  max: MAX_VSM_QUANTITY,
  isInteger: true,
});

export const stepSchema = object({
  name: string().trim().required("Give this step a name.").max(MAX_NAME_LENGTH),
  cycle: createDurationSchema({ isRequired: true }),
  wait: createDurationSchema({ isRequired: false }),
  valueAdding: boolean().defined(),
  operators: quantitySchema,
  inventory: quantitySchema,
});

export type StepValues = InferType<typeof stepSchema>;

export function toStepValues(step: VsmStep | undefined): StepValues {
  return {
    name: step?.name ?? "",
    cycle: step ? toDurationInput(step.cycleSec) : { amount: "", unit: "s" },
    wait: step?.waitSec
      ? toDurationInput(step.waitSec)
      : { amount: "", unit: "min" },
    valueAdding: step?.valueAdding ?? true,
    operators: String(step?.operators ?? 1),
    inventory: step?.inventory ? String(step.inventory) : "",
  };
}

export function toStepFields(values: StepValues): Omit<VsmStep, "id"> {
  return {
    name: values.name,
    cycleSec: parseDurationInput(values.cycle),
    waitSec: parseDurationInput(values.wait),
    valueAdding: values.valueAdding,
    operators: parseDecimal(values.operators) ?? 0,
    inventory: parseDecimal(values.inventory) ?? 0,
  };
}
