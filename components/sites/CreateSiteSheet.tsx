import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useAppDispatch } from "@/hooks/useStore";
import { createLocalSite } from "@/store/sessionThunks";

const siteSchema = object({
  name: string().trim().required("Enter the site's name."),
  memberName: string().trim().required("Enter your name."),
  timezone: string().required(),
});

export function CreateSiteSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(siteSchema),
    defaultValues: {
      name: "",
      memberName: "",
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  return (
    <FormSheet
      title="New site"
      form={form}
      submitLabel="Create site"
      onClose={onClose}
      onSubmit={async (values) => {
        await dispatch(createLocalSite(values));
        return true;
      }}
    >
      <FormTextField control={form.control} name="name" label="Site name" />
      <FormTextField
        control={form.control}
        name="memberName"
        label="Your name"
      />
    </FormSheet>
  );
}
