import { yupResolver } from "@hookform/resolvers/yup";
import { INVITE_LIFETIME_DAYS, ROLES } from "@taktwell/domain";
import { useForm, useWatch } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { EMAIL_INPUT_PROPS } from "@/components/auth/inputProps";
import { FieldFrame } from "@/components/ui/fields/FieldFrame";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ROLE_CONFIGS } from "@/config/roles";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useSite } from "@/hooks/useSite";
import { sendInvite } from "@/store/memberThunks";
import { emailSchema } from "@/utils/accountSchemas";

const inviteSchema = object({
  email: emailSchema,
  role: string().oneOf(ROLES).required(),
});

const ROLE_OPTIONS = ROLES.map((value) => ({
  value,
  label: ROLE_CONFIGS[value].label,
}));

interface InviteSheetProps {
  onSent(): void;
  onClose(): void;
}

export function InviteSheet({ onSent, onClose }: InviteSheetProps) {
  const { site } = useSite();
  const form = useForm<InferType<typeof inviteSchema>>({
    resolver: yupResolver(inviteSchema),
    defaultValues: { email: "", role: "editor" },
  });
  const role = useWatch({ control: form.control, name: "role" });
  const sendRequest = useFormRequest(form, { already_member: "email" });
  return (
    <FormSheet
      title="Invite a colleague"
      form={form}
      submitLabel="Send invite"
      onSubmit={(values) => sendRequest(sendInvite(site.id, values), onSent)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Their e-mail"
        hint={`They get a link and a code that work for ${INVITE_LIFETIME_DAYS} days.`}
        autoFocus
        {...EMAIL_INPUT_PROPS}
      />
      <FieldFrame label="Role" hint={ROLE_CONFIGS[role].description}>
        <SegmentedControl
          options={ROLE_OPTIONS}
          value={role}
          onChange={(value) => form.setValue("role", value)}
        />
      </FieldFrame>
      <FormError control={form.control} />
    </FormSheet>
  );
}
