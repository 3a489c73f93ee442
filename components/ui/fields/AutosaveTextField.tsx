import { useAutosave } from "@/hooks/useAutosave";

import { TextField, type TextFieldProps } from "./TextField";

interface AutosaveTextFieldProps extends Omit<
  TextFieldProps,
  "onChangeText" | "onBlur"
> {
  onSave(text: string): Promise<boolean>;
}

/** Give it a `key` when one position shows different values in turn, as in a stepper. */
export function AutosaveTextField({
  value,
  onSave,
  ...props
}: AutosaveTextFieldProps) {
  const { text, changeText, saveText } = useAutosave(value, onSave);
  return (
    <TextField
      {...props}
      value={text}
      onChangeText={changeText}
      onBlur={saveText}
    />
  );
}
