import type { LucideIcon } from "lucide-react-native";

import { type Option, OptionSheet } from "@/components/ui/OptionSheet";
import type { Tone } from "@/config/theme";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import type { AppThunk } from "@/store/types";

import { SheetRow } from "./SheetRow";

interface ChoiceRowProps<Value> {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  isEditable?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  saveValue(value: Value): AppThunk;
}

export function ChoiceRow<Value>({
  options,
  value,
  saveValue,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const runThunk = useThunkRunner();
  return (
    <SheetRow
      {...rowProps}
      subtitle={options.find((option) => option.value === value)?.label}
      renderSheet={(onClose) => (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={(nextValue) => void runThunk(saveValue(nextValue))}
          onClose={onClose}
        />
      )}
    />
  );
}
