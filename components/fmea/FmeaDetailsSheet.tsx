import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormMemberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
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
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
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
    return createRoot({ type: "fmea", data });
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
        autoFocus={!fmea}
        placeholder="The product or process"
      />
      <FormTextField
        control={form.control}
        name="scope"
        label="Scope"
        placeholder="Where it starts and ends"
        multiline
      />
      <FormMemberField control={form.control} name="ownerId" label="Owner" />
    </FormSheet>
  );
}
