import type { LucideIcon } from "lucide-react-native";

import type { ColorName } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = "textSecondary",
  size = 20,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
}
