import { useState } from "react";

import { type Option, OptionSheet } from "../OptionSheet";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selectedOption?.label ?? ""}
        leading={selectedOption?.leading}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
