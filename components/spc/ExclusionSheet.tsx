import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { Subgroup } from "@/services/tools/spc/types";

const exclusionSchema = object({
  exclusionReason: string()
    .trim()
    .required("Say why it does not show the normal process."),
});

export function ExclusionSheet({
  subgroup,
  onClose,
}: {
  subgroup: Subgroup;
  onClose(): void;
}) {
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(exclusionSchema),
    defaultValues: { exclusionReason: "" },
  });
  return (
    <FormSheet
      title="Exclude from limits"
      form={form}
      submitLabel="Exclude"
      onSubmit={(values) => updateRecord(subgroup, values)}
      onClose={onClose}
    >
      <Text color="textLabel">
        The point stays on the chart but no longer counts toward new limits or
        capability. Limits that are already frozen do not change.
      </Text>
      <FormTextField
        control={form.control}
        name="exclusionReason"
        label="Reason"
        multiline
      />
    </FormSheet>
  );
}
