import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { type ColorName, FONT_FAMILIES } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

type FontWeight = keyof typeof FONT_FAMILIES;

interface Variant {
  weight: FontWeight;
  color: ColorName;
  style: TextStyle;
}

function defineVariant(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  color: ColorName,
  extraStyle?: TextStyle,
): Variant {
  return { weight, color, style: { fontSize, lineHeight, ...extraStyle } };
}

const VARIANTS = {
  display: defineVariant(40, 46, "bold", "textPrimary", { letterSpacing: -1 }),
  metric: defineVariant(26, 32, "bold", "textPrimary", { letterSpacing: -0.5 }),
  heading: defineVariant(20, 26, "bold", "textPrimary", {
    letterSpacing: -0.2,
  }),
  title: defineVariant(16, 22, "semibold", "textPrimary"),
  input: defineVariant(16, 22, "regular", "textPrimary"),
  body: defineVariant(15, 21, "regular", "textPrimary"),
  label: defineVariant(14, 20, "medium", "textLabel"),
  caption: defineVariant(13, 18, "regular", "textSecondary"),
  small: defineVariant(12, 16, "medium", "textSecondary"),
  overline: defineVariant(12, 16, "semibold", "textSecondary", {
    letterSpacing: 0.6,
    textTransform: "uppercase",
  }),
};

/** Large type grows less than body text, as it does in the system's own styles. */
function getMaxFontScale({ fontSize = 0 }: TextStyle): number {
  return fontSize >= 20 ? 1.6 : 2;
}

/** The `maxFontSizeMultiplier` of labels in controls and columns, whose width is fixed. */
export const MAX_LABEL_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  /** Fixed-width digits, for timers and columns. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color,
  weight,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors();
  const defaults = VARIANTS[variant];
  const textStyle: TextStyle = {
    ...defaults.style,
    fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
    color: colors[color ?? defaults.color],
    ...(isTabular && { fontVariant: ["tabular-nums"] }),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(defaults.style)}
      style={[textStyle, style]}
      {...props}
    />
  );
}
