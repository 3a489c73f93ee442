import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";

const kaizenSchema = object({
  title: string().trim().required("Give this Kaizen a title."),
  problem: string().trim().defined(),
});

export function NewKaizenSheet({ onClose }: { onClose(): void }) {
  const createRoot = useCreateRoot();
  const form = useForm({
    resolver: yupResolver(kaizenSchema),
    defaultValues: { title: "", problem: "" },
  });

  async function createKaizen(values: InferType<typeof kaizenSchema>) {
    return createRoot({
      type: "kaizen",
      data: buildKaizen(values),
    });
  }

  return (
    <FormSheet
      title="New Kaizen"
      form={form}
      submitLabel="Create Kaizen"
      onSubmit={createKaizen}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="The improvement in a few words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="problem"
        label="Problem"
        placeholder="What goes wrong today, and where"
        multiline
      />
    </FormSheet>
  );
}
