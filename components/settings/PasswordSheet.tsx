import { yupResolver } from "@hookform/resolvers/yup";
import { MIN_PASSWORD_LENGTH } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { PasswordField } from "@/components/auth/PasswordField";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/fields/FormError";
import { FormSheet } from "@/components/ui/FormSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useToast } from "@/hooks/useToast";
import { changePassword } from "@/store/accountThunks";

const passwordSchema = object({
  currentPassword: string().defined(),
  password: string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`),
});

interface PasswordSheetProps {
  hasPassword: boolean;
  onClose(): void;
}

export function PasswordSheet({ hasPassword, onClose }: PasswordSheetProps) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(passwordSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
  const sendRequest = useFormRequest(
    form,
    hasPassword ? { wrong_password: "currentPassword" } : {},
  );

  function openSignIn() {
    onClose();
    navigation.navigate("SignIn");
  }

  return (
    <FormSheet
      title={hasPassword ? "Change password" : "Set a password"}
      form={form}
      submitLabel="Save password"
      onSubmit={({ password, currentPassword }) =>
        sendRequest(
          changePassword({
            password,
            currentPassword: currentPassword || undefined,
          }),
          () => showToast({ message: "Password saved" }),
        )
      }
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Leave it empty if you just signed in with an e-mail code."
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={`${MIN_PASSWORD_LENGTH} characters or more. Your other phones have to sign in again.`}
        autoComplete="new-password"
      />
      {hasPassword && (
        <Button
          label="Forgot it? Sign in with a code"
          variant="link"
          size="compact"
          onPress={openSignIn}
        />
      )}
      <FormError control={form.control} />
    </FormSheet>
  );
}
