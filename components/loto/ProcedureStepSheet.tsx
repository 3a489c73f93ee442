import { yupResolver } from "@hookform/resolvers/yup";
import { Controller, useForm } from "react-hook-form";
import { boolean, type InferType, number, object, string } from "yup";

import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { CheckRow } from "@/components/ui/CheckRow";
import {
  FormSelectField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { formatEnergySource } from "@/services/tools/loto/procedureText";

import type { ProcedureItemSheetProps } from "./EnergySourceSheet";

const MAX_STEP_TEXT_LENGTH = 1000;

const stepSchema = object({
  text: string().trim().required("Say what to do."),
  energySourceId: string().nullable().defined(),
  requiresPhoto: boolean().required(),
  index: number().required(),
});

export function ProcedureStepSheet(props: ProcedureItemSheetProps) {
  const { procedure, itemId, onClose } = props;
  const requestConfirmation = useConfirmation();
  const { updateRecord } = useRecordWriter();
  const { steps, energySources } = procedure.data;
  const step = steps.find(({ id }) => id === itemId);
  const otherSteps = steps.filter(({ id }) => id !== itemId);
  const form = useForm({
    resolver: yupResolver(stepSchema),
    defaultValues: {
      text: step?.text ?? "",
      energySourceId: step?.energySourceId ?? null,
      requiresPhoto: step?.requiresPhoto ?? true,
      index: step ? steps.indexOf(step) : steps.length,
    },
  });
  const sourceOptions = [
    { value: null, label: "No energy source" },
    ...energySources.map((source) => ({
      value: source.id,
      label: formatEnergySource(source),
    })),
  ];
  const positionOptions = [null, ...otherSteps].map((previous, index) => ({
    value: index,
    label: `Step ${index + 1}`,
    description: previous ? `After: ${previous.text}` : "First",
  }));

  function saveStep({ index, ...fields }: InferType<typeof stepSchema>) {
    const editedSteps = [...otherSteps];
    editedSteps.splice(index, 0, { ...step, id: itemId, ...fields });
    return updateRecord(procedure, { steps: editedSteps });
  }

  async function removeStep() {
    const shouldRemove = await requestConfirmation({
      title: "Remove this step?",
      message: "Lockouts that have already started keep it.",
      confirmLabel: "Remove step",
      isDestructive: true,
    });
    return shouldRemove && updateRecord(procedure, { steps: otherSteps });
  }

  return (
    <FormSheet
      title={step ? "Step" : "New step"}
      form={form}
      submitLabel="Save"
      onSubmit={saveStep}
      onClose={onClose}
      onDelete={step && removeStep}
      deleteLabel="Remove"
    >
      <FormTextField
        control={form.control}
        name="text"
        label="What to do"
        autoFocus={!step}
        placeholder="Open and lock isolator Q1"
        maxLength={MAX_STEP_TEXT_LENGTH}
        multiline
      />
      <FormSelectField
        control={form.control}
        name="energySourceId"
        label="Isolates"
        options={sourceOptions}
      />
      <FormSelectField
        control={form.control}
        name="index"
        label="Position"
        options={positionOptions}
      />
      <Controller
        control={form.control}
        name="requiresPhoto"
        render={({ field }) => (
          <RowGroup>
            <CheckRow
              title="Photo required"
              subtitle="Only a photo from the camera completes the step"
              isChecked={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
      {step ? (
        <AttachmentStrip
          label="Reference picture"
          parentId={procedure.id}
          fieldKey={itemId}
          isEditable
        />
      ) : (
        <Text variant="caption">
          Save the step, then open it to add a reference picture.
        </Text>
      )}
    </FormSheet>
  );
}
