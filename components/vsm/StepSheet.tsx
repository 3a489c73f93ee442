import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH, type VsmStep } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";

import { CheckRow } from "@/components/ui/CheckRow";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import {
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";
import {
  stepSchema,
  type StepValues,
  toStepFields,
  toStepValues,
} from "@/utils/vsm/stepSchema";

import { DurationField } from "./DurationField";

const DURATION_FIELDS = [
  { name: "cycle", label: "Cycle time" },
  { name: "wait", label: "Wait before this step" },
] as const;

export interface StepEdit {
  /** The map as it was when the sheet opened. */
  map: SiteRecord<"vsm">;
  /** Omit it to add a step at the end. */
  step?: VsmStep;
}

export function StepSheet({
  map,
  step,
  onClose,
}: StepEdit & { onClose(): void }) {
  const { hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const form = useForm({
    resolver: yupResolver(stepSchema),
    defaultValues: toStepValues(step),
  });
  const { control } = form;
  const { steps } = map.data;

  function saveStep(values: StepValues) {
    const fields = toStepFields(values);
    return updateRecord(map, {
      steps: upsertItem(steps, {
        id: step?.id ?? hashing.createUuid(),
        ...fields,
      }),
    });
  }

  const deleteStep = () =>
    updateWithUndo(
      map,
      { steps: steps.filter(({ id }) => id !== step?.id) },
      "Step deleted",
    );

  return (
    <FormSheet
      title={step ? "Edit step" : "New step"}
      form={form}
      submitLabel="Save step"
      onSubmit={saveStep}
      onClose={onClose}
      onDelete={step && deleteStep}
    >
      <FormTextField
        control={control}
        name="name"
        label="Step name"
        maxLength={MAX_NAME_LENGTH}
      />
      {DURATION_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DurationField
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <FieldRow>
        <FormNumberField
          control={control}
          name="operators"
          label="Operators"
          isInteger
        />
        <FormNumberField
          control={control}
          name="inventory"
          label="Parts waiting"
          isInteger
        />
      </FieldRow>
      <RowGroup>
        <Controller
          control={control}
          name="valueAdding"
          render={({ field }) => (
            <CheckRow
              title="Adds value"
              subtitle="The customer would pay for this step."
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </FormSheet>
  );
}
