import type { ComponentProps } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useFormState,
} from "react-hook-form";

import { DateField } from "./DateField";
import { MemberField } from "./MemberField";
import { NumberField, type NumberFieldProps } from "./NumberField";
import { SelectField } from "./SelectField";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps = "value" | "onChangeText" | "error" | "ref";

/** A change also revalidates every field in error, since an error may concern two fields. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
}: {
  control: Control<Values, unknown, Output>;
  name: Name;
}) {
  const { errors } = useFormState({ control });
  const deps = Object.keys(errors).filter(
    (key): key is FieldPath<Values> => key !== "root" && key !== name,
  );
  return useController({ control, name, rules: { deps } });
}

function useFieldBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { field, fieldState } = useFormField(binding);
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

type PickedProps = "value" | "onChange" | "error";

function usePickerBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { field, fieldState } = useFormField(binding);
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

export function FormMemberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> &
  Omit<ComponentProps<typeof MemberField>, PickedProps>) {
  return <MemberField {...usePickerBinding({ control, name })} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: Binding<Values, Output> &
  Omit<ComponentProps<typeof DateField>, PickedProps | "onClear"> & {
    isClearable?: boolean;
  }) {
  const binding = usePickerBinding({ control, name });
  const onClear = isClearable ? () => binding.onChange(null) : undefined;
  return <DateField {...binding} onClear={onClear} {...props} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> &
  Omit<ComponentProps<typeof SelectField>, PickedProps>) {
  return <SelectField {...usePickerBinding({ control, name })} {...props} />;
}
