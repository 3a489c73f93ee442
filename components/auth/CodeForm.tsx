import { yupResolver } from "@hookform/resolvers/yup";
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from "@taktwell/domain";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { object, string } from "yup";

import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/fields/FormError";
import { TextField } from "@/components/ui/fields/TextField";
import { Text } from "@/components/ui/Text";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { useToast } from "@/hooks/useToast";
import {
  type NewSession,
  sendSignInCode,
  verifyCredentials,
} from "@/store/signInThunks";

const codeSchema = object({
  code: string()
    .defined()
    .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits.`),
});

interface CodeFormProps {
  serverUrl: string;
  email: string;
  onChangeEmail(): void;
  onVerified(session: NewSession): Promise<void>;
}

export function CodeForm(props: CodeFormProps) {
  const { serverUrl, email } = props;
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(codeSchema),
    reValidateMode: "onSubmit",
    defaultValues: { code: "" },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "code",
  });
  const sendRequest = useFormRequest(form, { invalid_code: "code" });

  const submitForm = useSingleFlight(
    form.handleSubmit(({ code }) =>
      sendRequest(
        verifyCredentials(serverUrl, { email, code }),
        props.onVerified,
      ),
    ),
  );

  function changeCode(text: string) {
    const code = normalizeSignInCode(text);
    form.clearErrors();
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
  }

  const resendCode = () =>
    sendRequest(sendSignInCode(serverUrl, email), () => {
      form.reset();
      showToast({ message: "A new code is on its way." });
    });

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Check your e-mail
        </Text>
        <Text color="textSecondary">
          We sent a code to <Text weight="semibold">{email}</Text>. It works for{" "}
          {SIGN_IN_CODE_LIFETIME_MIN} minutes.
        </Text>
      </View>
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={field.value}
        onChangeText={changeCode}
        error={fieldState.error?.message}
        isLarge
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormError control={form.control} />
      <Button
        label="Sign in"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          label="Send a new code"
          variant="link"
          size="compact"
          onPress={resendCode}
        />
        <Button
          label="Change e-mail"
          variant="link"
          size="compact"
          onPress={props.onChangeEmail}
        />
      </View>
    </>
  );
}
