import { yupResolver } from "@hookform/resolvers/yup";
import Server from "lucide-react-native/icons/server";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useFormRequest } from "@/hooks/useFormRequest";
import { normalizeServerUrl } from "@/services/session/normalizeServerUrl";
import { changeServer } from "@/store/signInThunks";

const serverSchema = object({
  address: string()
    .transform((text: string) => normalizeServerUrl(text) ?? "")
    .required("Enter an address like quality.company.com."),
});

interface ServerSheetProps {
  serverUrl: string;
  onClose(): void;
}

export function ServerSheet({ serverUrl, onClose }: ServerSheetProps) {
  const form = useForm({
    resolver: yupResolver(serverSchema),
    defaultValues: { address: serverUrl },
  });
  const sendRequest = useFormRequest(form);
  return (
    <FormSheet
      title="Your plant's server"
      form={form}
      submitLabel="Check and save"
      onSubmit={({ address }) => sendRequest(changeServer(address))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="address"
        label="Server address"
        hint="Your IT team has it. Start with http:// only if the server has no HTTPS."
        placeholder="quality.company.com"
        icon={Server}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormError control={form.control} />
    </FormSheet>
  );
}
