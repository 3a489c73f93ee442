import { yupResolver } from "@hookform/resolvers/yup";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useToast } from "@/hooks/useToast";
import type { AppThunk } from "@/store/types";

const confirmationSchema = object({
  word: string()
    .trim()
    .defined()
    .matches(/^delete$/i, "Type the word DELETE."),
});

interface ErasureSheetProps {
  title: string;
  /** One paragraph each. */
  consequences: string[];
  request: AppThunk;
  successMessage: string;
  onClose(): void;
}

/** Confirms a deletion that does not go through the trash. */
export function ErasureSheet(props: ErasureSheetProps) {
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { word: "" },
  });
  const sendRequest = useFormRequest(form);
  const submitForm = form.handleSubmit(() =>
    sendRequest(props.request, () =>
      showToast({ message: props.successMessage }),
    ),
  );
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <Button
          label="Delete for good"
          variant="danger"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title="This cannot be undone"
      />
      {props.consequences.map((text) => (
        <Text key={text} color="textLabel">
          {text}
        </Text>
      ))}
      <FormTextField
        control={form.control}
        name="word"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
