import { LinearGradient } from "expo-linear-gradient";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { THEMES, WIDE_LAYOUT_MIN_WIDTH } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

/** Keeps the button below a focused field above the keyboard. */
const BUTTON_CLEARANCE = 96;
/** On a tablet the hero takes this share of the window height, which centres the form. */
const WIDE_HERO_HEIGHT_RATIO = 0.4;
const COLUMN_CLASS_NAME = "w-full max-w-[480px] self-center px-6";

/** The path of assets/mark.svg. */
function BrandMark() {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-2xl bg-paper">
      <Svg aria-hidden width={44} height={44} viewBox="0 0 1024 1024">
        <Path
          d="M176 556H296L396 364L540 708L848 316"
          fill="none"
          stroke={THEMES.light.primary}
          strokeWidth={84}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface SignInLayoutProps {
  onBack?(): void;
  children: ReactNode;
}

export function SignInLayout({ onBack, children }: SignInLayoutProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const heroMinHeight =
    width >= WIDE_LAYOUT_MIN_WIDTH ? height * WIDE_HERO_HEIGHT_RATIO : 0;
  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="justify-between pb-14"
          style={{ paddingTop: insets.top, minHeight: heroMinHeight }}
        >
          <LinearGradient
            colors={[colors.heroStart, colors.topBar, colors.heroEnd]}
            start={{ x: 0.2, y: 0 }}
            end={{ x: 0.8, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <View className="h-14 justify-center px-2">
            {onBack && (
              <IconButton
                icon={ArrowLeft}
                label="Go back"
                color="onFill"
                onPress={onBack}
              />
            )}
          </View>
          <View className={COLUMN_CLASS_NAME}>
            <BrandMark />
            <Text
              role="heading"
              variant="display"
              color="onFill"
              maxFontSizeMultiplier={1.3}
              className="mb-1 mt-4"
            >
              Taktwell
            </Text>
            <Text variant="input" color="onFillMuted">
              {"Quality, lean and safety.\nRight at the machine, even offline."}
            </Text>
          </View>
        </View>
        <View
          className="-mt-6 grow rounded-t-3xl bg-surface pt-6"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className={`grow gap-4 ${COLUMN_CLASS_NAME}`}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the light status bar readable when the sheet scrolls below it. */}
      <View
        className="absolute left-0 right-0 top-0"
        style={{ height: insets.top, backgroundColor: colors.heroStart }}
      />
    </View>
  );
}
