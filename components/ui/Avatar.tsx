import { View } from "react-native";

import { getInitials } from "@/utils/text";

import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: "small" | "regular";
}

export function Avatar({ name, size = "small" }: AvatarProps) {
  const sizeClassName = size === "small" ? "h-7 w-7" : "h-11 w-11";
  return (
    <View
      role="img"
      aria-label={name}
      className={`items-center justify-center rounded-full bg-info-soft ${sizeClassName}`}
    >
      <Text
        variant={size === "small" ? "small" : "title"}
        weight="semibold"
        color="infoText"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
