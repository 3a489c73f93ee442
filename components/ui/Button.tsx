import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";

import type { ColorName } from "@/config/theme";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { useThemeColors } from "@/hooks/useThemeColors";

import { Icon } from "./Icon";
import { MAX_LABEL_SCALE, Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "onFill" },
  secondary: {
    className: "border border-border-strong bg-surface",
    color: "textLabel",
  },
  danger: { className: "bg-danger-fill", color: "onFill" },
  success: { className: "bg-success-fill", color: "onFill" },
  link: { className: "", color: "accent" },
  dangerLink: { className: "", color: "danger" },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED = { className: "bg-border", color: "neutralText" } as const;

const HEIGHTS = {
  compact: "min-h-12 px-3",
  regular: "min-h-[52px] px-4",
  large: "min-h-16 px-5",
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores touches without looking disabled; see `useDoubleTapGuard`. */
  isPressBlocked?: boolean;
  accessibilityLabel?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isLoading = false,
  isPressBlocked = false,
  accessibilityLabel,
  className = "",
}: ButtonProps) {
  const colors = useThemeColors();
  const handlePress = useSingleFlight(onPress);
  const variantStyle = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={{ pointerEvents: isPressBlocked ? "none" : undefined }}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${HEIGHTS[size]} ${variantStyle.className} ${className}`}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[variantStyle.color]} />
      )}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          color={variantStyle.color}
          size={size === "large" ? 24 : 18}
        />
      )}
      <Text
        variant={
          size === "large" ? "heading" : size === "compact" ? "body" : "title"
        }
        weight="semibold"
        color={variantStyle.color}
        className="shrink text-center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
