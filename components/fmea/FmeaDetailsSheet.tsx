import { yupResolver } from "@hookform/resolvers/yup";
import { Controller, useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { MemberField } from "@/components/ui/fields/MemberField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

const detailsSchema = object({
  title: string().trim().required("Give this FMEA a title."),
  scope: string().trim().defined(),
  ownerId: string().nullable().defined(),
});

interface FmeaDetailsSheetProps {
  /** The FMEA as it was when the sheet opened. Omit it to create one and open it. */
  fmea?: SiteRecord<"fmea">;
  onClose(): void;
}

export function FmeaDetailsSheet({ fmea, onClose }: FmeaDetailsSheetProps) {
  const { site } = useSite();
  const openRecord = useOpenRecord();
  const { createRecord, updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: {
      title: fmea?.data.title ?? "",
      scope: fmea?.data.scope ?? "",
      ownerId: fmea ? (fmea.data.ownerId ?? null) : site.memberId,
    },
  });

  async function saveDetails(data: InferType<typeof detailsSchema>) {
    if (fmea) return updateRecord(fmea, data);
    const id = await createRecord({ type: "fmea", data });
    if (id) openRecord({ type: "fmea", id });
    return id !== null;
  }

  return (
    <FormSheet
      title={fmea ? "Title and scope" : "New FMEA"}
      form={form}
      submitLabel={fmea ? "Save" : "Create FMEA"}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="The product or process"
      />
      <FormTextField
        control={form.control}
        name="scope"
        label="Scope"
        placeholder="Where it starts and ends"
        multiline
      />
      <Controller
        control={form.control}
        name="ownerId"
        render={({ field }) => (
          <MemberField
            label="Owner"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
