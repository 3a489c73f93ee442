import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";

import { NumberField, type NumberFieldProps } from "./NumberField";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
}

type BoundProps = "value" | "onChangeText" | "error" | "ref";

function useFieldBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ""),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<TextFieldProps, BoundProps>) {
  return <TextField {...useFieldBinding({ control, name })} {...props} />;
}

/** The form holds the typed text: validate it with `createNumberSchema`, read it with `parseDecimal`. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<NumberFieldProps, BoundProps>) {
  return <NumberField {...useFieldBinding({ control, name })} {...props} />;
}
