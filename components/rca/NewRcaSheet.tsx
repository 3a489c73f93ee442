import { yupResolver } from "@hookform/resolvers/yup";
import { RCA_MODES } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { RecordEdit } from "@/services/database/applyEdit";
import { buildRca } from "@/services/tools/rca/buildRca";

import { RcaModeControl } from "./RcaModeControl";

const analysisSchema = object({
  problem: string().trim().required("Describe the problem."),
  mode: string().oneOf(RCA_MODES).required(),
});

interface NewRcaSheetProps {
  initialProblem?: string;
  /** Returns the edit that links the new analysis, stored in the same transaction. */
  buildLinkEdit?(rcaId: string): RecordEdit;
  onClose(): void;
}

/** Creates an analysis and opens it. */
export function NewRcaSheet({
  initialProblem = "",
  buildLinkEdit,
  onClose,
}: NewRcaSheetProps) {
  const { site } = useSite();
  const { hashing } = useServices();
  const openRecord = useOpenRecord();
  const { writeEdits } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(analysisSchema),
    defaultValues: { problem: initialProblem, mode: "five_whys" as const },
  });

  async function createAnalysis(values: InferType<typeof analysisSchema>) {
    const record = {
      type: "rca" as const,
      id: hashing.createUuid(),
      data: buildRca({ ...values, ownerId: site.memberId }),
    };
    const isSaved = await writeEdits([
      { kind: "create", record },
      ...(buildLinkEdit ? [buildLinkEdit(record.id)] : []),
    ]);
    if (isSaved) openRecord(record);
    return isSaved;
  }

  return (
    <FormSheet
      title="New analysis"
      form={form}
      submitLabel="Create analysis"
      onSubmit={createAnalysis}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="problem"
        label="Problem"
        autoFocus={initialProblem === ""}
        placeholder="What went wrong"
        multiline
      />
      <Controller
        control={form.control}
        name="mode"
        render={({ field }) => (
          <RcaModeControl value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
