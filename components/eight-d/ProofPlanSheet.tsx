import { yupResolver } from "@hookform/resolvers/yup";
import {
  DEFAULT_PROOF_TARGET_COUNT,
  MAX_PROOF_TARGET_COUNT,
} from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormDateField,
  FormNumberField,
  FormSelectField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import { useListSummariesQuery } from "@/store/recordsApi";
import type { SiteRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";
import { createNumberSchema } from "@/utils/formSchemas";

const planSchema = object({
  characteristicId: string().required(
    "Pick the characteristic that shows the problem.",
  ),
  fixedAt: string().required(),
  targetCount: createNumberSchema({
    isInteger: true,
    min: 1,
    max: MAX_PROOF_TARGET_COUNT,
  }).required("Say how many clean subgroups prove the fix."),
});

interface ProofPlanSheetProps {
  /** The report as it was when the sheet opened. */
  report: SiteRecord<"report_8d">;
  suggestedCharacteristicId?: string;
  onClose(): void;
}

export function ProofPlanSheet({
  report,
  suggestedCharacteristicId = "",
  onClose,
}: ProofPlanSheetProps) {
  const { clock } = useServices();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const { data: characteristics } = useListSummariesQuery({
    types: ["characteristic"],
  });
  const plan = report.data.proof;
  const form = useForm({
    resolver: yupResolver(planSchema),
    defaultValues: {
      characteristicId: plan?.characteristicId ?? suggestedCharacteristicId,
      fixedAt: plan?.fixedAt ?? getCurrentInstant(clock),
      targetCount: String(plan?.targetCount ?? DEFAULT_PROOF_TARGET_COUNT),
    },
  });

  const savePlan = ({ targetCount, ...values }: InferType<typeof planSchema>) =>
    updateRecord(report, {
      proof: { ...plan, ...values, targetCount: Number(targetCount) },
    });

  const removePlan = () =>
    updateWithUndo(report, { proof: null }, "Proof removed");

  return (
    <FormSheet
      title="Prove the fix"
      form={form}
      submitLabel={plan ? "Save" : "Start counting"}
      onSubmit={savePlan}
      onClose={onClose}
      onDelete={plan ? removePlan : undefined}
      deleteLabel="Remove"
    >
      <FormSelectField
        control={form.control}
        name="characteristicId"
        label="Characteristic"
        hint={
          characteristics?.length === 0
            ? "Add a characteristic under SPC first."
            : undefined
        }
        options={(characteristics ?? []).map(({ id, title, number }) => ({
          value: id,
          label: title,
          description: number,
        }))}
      />
      <FormDateField
        control={form.control}
        name="fixedAt"
        mode="datetime"
        label="Time of the fix"
      />
      <FormNumberField
        control={form.control}
        name="targetCount"
        label="Clean subgroups needed"
        isInteger
      />
    </FormSheet>
  );
}
