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

// "1,0", typed on the way to "1,05", comes back as "1" and must not be replaced by it.
function toStoredText(text: string): string {
  return formatNumberInput(parseDecimal(text));
}

export function AutosaveNumberField({
  value,
  onSave,
  min,
  max,
  isPositive,
  ...props
}: AutosaveNumberFieldProps) {
  const rules = { min, max, isPositive, isInteger: props.isInteger };
  const { text, changeText, saveText } = useAutosave(
    formatNumberInput(value),
    async (typedText) =>
      !getNumberError(typedText, rules) && onSave(parseDecimal(typedText)),
    toStoredText,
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
