import { useState } from "react";

import { Chip } from "./Chip";
import { type Option, OptionSheet } from "./OptionSheet";

interface SelectChipProps<Value> {
  title: string;
  /** The first option is the unfiltered one; any other highlights the chip. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectChip<Value>({
  title,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        hasMenu
        isSelected={value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
