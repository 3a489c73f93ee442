import { DOWNTIME_REASONS, type DowntimeReason } from "@taktwell/domain";
import { Pressable, View } from "react-native";

import { FieldFrame } from "@/components/ui/fields/FieldFrame";
import { Text } from "@/components/ui/Text";
import { getReasonLabel } from "@/config/tools/oee";

interface ReasonPickerProps {
  label: string;
  value: DowntimeReason | null | undefined;
  onChange(reason: DowntimeReason): void;
  error?: string;
}

/** Every reason at once, so that naming a stop takes one tap. */
export function ReasonPicker({
  label,
  value,
  onChange,
  error,
}: ReasonPickerProps) {
  return (
    <FieldFrame label={label} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {DOWNTIME_REASONS.map((reason) => {
          const isSelected = reason === value;
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-label={getReasonLabel(reason)}
              aria-checked={isSelected}
              onPress={() => onChange(reason)}
              className={`min-h-14 min-w-[30%] grow items-center justify-center rounded-xl border px-2 active:opacity-70 ${isSelected ? "border-primary bg-primary" : "border-border-strong bg-surface"}`}
            >
              <Text
                weight="semibold"
                color={isSelected ? "onFill" : "textLabel"}
              >
                {getReasonLabel(reason)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
