import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";

const DEFAULT_MIN_WIDTH = 116;

interface FieldRowProps {
  /** Each field's minimum width at font scale 1. Spare width is shared in the same proportion. */
  minWidths?: number[];
  children: ReactNode;
}

/** Fields side by side, which wrap on a narrow screen or at a large system font. */
export function FieldRow({ minWidths = [], children }: FieldRowProps) {
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field, index) => {
        const minWidth = minWidths[index] ?? DEFAULT_MIN_WIDTH;
        return (
          <View
            style={{
              flexBasis: minWidth * fontScale,
              flexGrow: minWidth,
              flexShrink: 1,
            }}
          >
            {field}
          </View>
        );
      })}
    </View>
  );
}
