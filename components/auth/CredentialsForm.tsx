import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useWatch } from "react-hook-form";
import { type InferType, mixed, object, string } from "yup";

import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import {
  type NewSession,
  sendSignInCode,
  verifyCredentials,
} from "@/store/signInThunks";
import { emailSchema } from "@/utils/accountSchemas";

import { EMAIL_INPUT_PROPS } from "./inputProps";
import { PasswordField } from "./PasswordField";

type SignInMethod = "code" | "password";

const METHOD_OPTIONS = [
  { value: "code", label: "E-mail code" },
  { value: "password", label: "Password" },
] as const;

const credentialsSchema = object({
  method: mixed<SignInMethod>().defined(),
  email: emailSchema,
  password: string()
    .defined()
    .when("method", {
      is: "password",
      then: (schema) => schema.required("Enter your password."),
    }),
});

interface CredentialsFormProps {
  /** Empty when no address is built in or set. */
  serverUrl: string;
  defaultEmail: string;
  onServerMissing(): void;
  onCodeSent(email: string): void;
  onVerified(session: NewSession): Promise<void>;
}

export function CredentialsForm(props: CredentialsFormProps) {
  const { serverUrl } = props;
  const form = useForm<InferType<typeof credentialsSchema>>({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { method: "code", email: props.defaultEmail, password: "" },
  });
  const { control } = form;
  const method = useWatch({ control, name: "method" });
  const sendRequest = useFormRequest(form, { invalid_credentials: "password" });

  const submitForm = useSingleFlight(
    form.handleSubmit(({ email, password, method }) => {
      if (!serverUrl) return props.onServerMissing();
      return method === "code"
        ? sendRequest(sendSignInCode(serverUrl, email), () =>
            props.onCodeSent(email),
          )
        : sendRequest(
            verifyCredentials(serverUrl, { email, password }),
            props.onVerified,
          );
    }),
  );

  function selectMethod(nextMethod: SignInMethod) {
    form.clearErrors();
    form.setValue("method", nextMethod);
  }

  return (
    <>
      <SegmentedControl
        options={METHOD_OPTIONS}
        value={method}
        onChange={selectMethod}
      />
      <FormTextField
        control={control}
        name="email"
        label="Work e-mail"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        onSubmitEditing={
          method === "code" ? submitForm : () => form.setFocus("password")
        }
      />
      {method === "password" && (
        <PasswordField
          control={control}
          name="password"
          label="Your password"
          hint="Forgot it? Sign in with an e-mail code, then set a new one in Settings."
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      <FormError control={control} />
      <Button
        label={method === "code" ? "Send me a code" : "Sign in"}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
