import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { object } from "yup";

import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { Text } from "@/components/ui/Text";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { nameNewAccount, type NewSession } from "@/store/signInThunks";
import { ownNameSchema } from "@/utils/accountSchemas";

import { NAME_INPUT_PROPS } from "./inputProps";

const nameSchema = object({ name: ownNameSchema });

interface NameFormProps {
  session: NewSession;
  defaultName: string;
  onNamed(session: NewSession): Promise<void>;
}

export function NameForm({ session, defaultName, onNamed }: NameFormProps) {
  const form = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { name: defaultName },
  });
  const sendRequest = useFormRequest(form);
  const submitForm = useSingleFlight(
    form.handleSubmit(({ name }) =>
      sendRequest(nameNewAccount(session, name), onNamed),
    ),
  );
  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Welcome. What is your name?
        </Text>
        <Text color="textSecondary">
          Your colleagues see it on actions, signatures and reports.
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        {...NAME_INPUT_PROPS}
        autoComplete="name"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label="Continue"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
