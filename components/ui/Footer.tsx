import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_LABEL_SCALE, Text } from "./Text";

interface FooterProps {
  /** Says what a disabled button is missing. */
  hint?: string | null;
  /** Buttons in a row; give the main one `flex-1`. */
  children: ReactNode;
}

/** Holds a screen's main action, above the keyboard and the home indicator. */
export function Footer({ hint, children }: FooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <View className="w-full max-w-[688px] gap-2 self-center">
          {!!hint && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="text-center"
            >
              {hint}
            </Text>
          )}
          <View className="flex-row gap-2">{children}</View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
