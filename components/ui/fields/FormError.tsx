import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { View } from "react-native";

import { Banner } from "../Banner";

/** Shows a failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  if (!message) return null;
  return (
    <View role="alert">
      <Banner tone="danger" icon={CircleAlert} message={message} />
    </View>
  );
}
