import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import type { SiteRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";

const sendBackSchema = object({
  reason: string().trim().required("Say what needs to change."),
});

interface SendBackSheetProps {
  approval: SiteRecord<"approval">;
  onClose(): void;
}

export function SendBackSheet({ approval, onClose }: SendBackSheetProps) {
  const { clock } = useServices();
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(sendBackSchema),
    defaultValues: { reason: "" },
  });
  return (
    <FormSheet
      title="Send back"
      form={form}
      submitLabel="Send back with reason"
      onSubmit={({ reason }) =>
        updateRecord(approval, {
          status: "sent_back",
          reason,
          decidedAt: getCurrentInstant(clock),
        })
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What needs to change before you sign?"
        multiline
      />
    </FormSheet>
  );
}
