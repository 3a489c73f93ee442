import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";

import type { ColorName } from "@/config/theme";

import { Icon } from "./Icon";

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "textSecondary",
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
