import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { Tone } from "@/config/theme";

import { Icon } from "./Icon";
import { TONE_STYLES } from "./toneStyles";

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: "small" | "regular";
}

export function IconTile({ icon, tone, size = "regular" }: IconTileProps) {
  const { className, text } = TONE_STYLES[tone];
  const sizeClassName = size === "small" ? "h-10 w-10" : "h-11 w-11";
  return (
    <View
      className={`items-center justify-center rounded-xl ${sizeClassName} ${className}`}
    >
      <Icon icon={icon} color={text} size={size === "small" ? 20 : 22} />
    </View>
  );
}
