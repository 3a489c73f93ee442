import { Pressable, View } from "react-native";

import { useThemeColors } from "@/hooks/useThemeColors";

import { MAX_LABEL_SCALE, Text } from "./Text";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useThemeColors();
  return (
    <View role="tablist" className="flex-row rounded-xl bg-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className="grow items-center justify-center rounded-[9px] px-1"
              style={isSelected && { backgroundColor: colors.surfaceRaised }}
            >
              <Text
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "textPrimary" : "neutralText"}
                className="text-center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
