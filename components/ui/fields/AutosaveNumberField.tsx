import { useState } from "react";

import { useAutosave } from "@/hooks/useAutosave";
import {
  formatNumberInput,
  getNumberError,
  type NumberRules,
  parseDecimal,
} from "@/utils/numbers";

import { NumberField, type NumberFieldProps } from "./NumberField";

interface AutosaveNumberFieldProps
  extends
    Omit<NumberFieldProps, "value" | "onChangeText" | "onBlur">,
    NumberRules {
  value: number | null | undefined;
  /** Called with null for an empty field, and never with a number that breaks the rules. */
  onSave(value: number | null): Promise<boolean>;
}

export function AutosaveNumberField({
  value = null,
  onSave,
  min,
  max,
  ...props
}: AutosaveNumberFieldProps) {
  const rules = { min, max, isInteger: props.isInteger };
  // While "1,0" is typed on the way to "1,05", the stored 1 must not replace it.
  const [savedText, setSavedText] = useState("");
  const storedText =
    parseDecimal(savedText) === value ? savedText : formatNumberInput(value);

  const { text, changeText, saveText } = useAutosave(
    storedText,
    async (typedText) => {
      if (getNumberError(typedText, rules)) return false;
      const isSaved = await onSave(parseDecimal(typedText));
      if (isSaved) setSavedText(typedText);
      return isSaved;
    },
  );

  return (
    <NumberField
      {...props}
      value={text}
      error={
        text === "-" ? undefined : (getNumberError(text, rules) ?? props.error)
      }
      onChangeText={changeText}
      onBlur={saveText}
    />
  );
}
