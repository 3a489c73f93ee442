import { yupResolver } from "@hookform/resolvers/yup";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { boolean, object, string } from "yup";

import { NAME_INPUT_PROPS } from "@/components/auth/inputProps";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { SelectField } from "@/components/ui/fields/SelectField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectAccount } from "@/store/sessionSlice";
import { createLocalSite } from "@/store/sessionThunks";
import { createSharedSite } from "@/store/siteThunks";
import { ownNameSchema, siteNameSchema } from "@/utils/accountSchemas";
import { listTimeZoneOptions } from "@/utils/timeZones";

const siteSchema = object({
  name: siteNameSchema,
  memberName: ownNameSchema,
  timezone: string().required(),
  isShared: boolean().required(),
});

const STORAGE_OPTIONS = [
  {
    value: true,
    label: "Shared with my team",
    description: "Backed up on the server. You can invite people.",
  },
  {
    value: false,
    label: "Only on this phone",
    description: "Needs no connection. You can share it later.",
  },
];

export function CreateSiteSheet({ onClose }: { onClose(): void }) {
  const { hashing } = useServices();
  const account = useAppSelector(selectAccount);
  const [id] = useState(() => hashing.createUuid());
  const form = useForm({
    resolver: yupResolver(siteSchema),
    defaultValues: {
      name: "",
      memberName: account?.user.name ?? "",
      timezone: getCalendars()[0].timeZone ?? "UTC",
      isShared: account !== null,
    },
  });
  const { control } = form;
  const [timezone, isShared] = useWatch({
    control,
    name: ["timezone", "isShared"],
  });
  const sendRequest = useFormRequest(form);

  return (
    <FormSheet
      title="New site"
      form={form}
      submitLabel="Create site"
      onClose={onClose}
      onSubmit={(values) =>
        sendRequest(
          values.isShared
            ? createSharedSite({ id, name: values.name, timezone })
            : createLocalSite(values),
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Site name"
        placeholder="Riverside plant"
        {...NAME_INPUT_PROPS}
      />
      {!account && (
        <FormTextField
          control={control}
          name="memberName"
          label="Your name"
          hint="It appears on your actions and reports."
          autoComplete="name"
          {...NAME_INPUT_PROPS}
        />
      )}
      <SelectField
        label="Time zone"
        hint="Shifts and due dates follow it."
        options={listTimeZoneOptions(timezone)}
        value={timezone}
        onChange={(value) => form.setValue("timezone", value)}
      />
      {account && (
        <SelectField
          label="Who can use it"
          options={STORAGE_OPTIONS}
          value={isShared}
          onChange={(value) => form.setValue("isShared", value)}
        />
      )}
      <FormError control={control} />
    </FormSheet>
  );
}
