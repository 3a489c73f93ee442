import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { buildA3 } from "@/services/tools/a3/buildA3";
import type { SiteRecord } from "@/types/records";

const titleSchema = object({
  title: string().trim().required("Give this A3 a title."),
});

interface A3TitleSheetProps {
  /** The report as it was when the sheet opened. Omit it to create one and open it. */
  report?: SiteRecord<"report_a3">;
  onClose(): void;
}

export function A3TitleSheet({ report, onClose }: A3TitleSheetProps) {
  const { site } = useSite();
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(titleSchema),
    defaultValues: { title: report?.data.title ?? "" },
  });

  async function saveTitle({ title }: InferType<typeof titleSchema>) {
    if (report) return updateRecord(report, { title });
    return createRoot({
      type: "report_a3",
      data: buildA3({ title, ownerId: site.memberId }),
    });
  }

  return (
    <FormSheet
      title={report ? "Rename" : "New A3"}
      form={form}
      submitLabel={report ? "Save" : "Create A3"}
      onSubmit={saveTitle}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="The problem, in a few words"
      />
    </FormSheet>
  );
}
