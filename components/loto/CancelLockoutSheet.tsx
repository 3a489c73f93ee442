import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { Text } from "@/components/ui/Text";
import type { RunTree } from "@/services/tools/loto/getLockoutState";

import { useEventWriter } from "./useEventWriter";

const cancellationSchema = object({
  reason: string().trim().required("Say why the lockout is cancelled."),
});

export function CancelLockoutSheet(props: { tree: RunTree; onClose(): void }) {
  const { addEvent } = useEventWriter(props.tree);
  const form = useForm({
    resolver: yupResolver(cancellationSchema),
    defaultValues: { reason: "" },
  });
  return (
    <FormSheet
      title="Cancel this lockout"
      form={form}
      submitLabel="Confirm cancellation"
      onSubmit={({ reason }) => addEvent({ kind: "cancelled", reason })}
      onClose={props.onClose}
    >
      <Text color="textSecondary">
        Check that everyone is clear, and undo the steps that were done.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
      />
    </FormSheet>
  );
}
