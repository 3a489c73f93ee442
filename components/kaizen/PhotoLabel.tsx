import { View } from "react-native";

import { Text } from "@/components/ui/Text";

export const PHOTO_FRAME_CLASS_NAME =
  "aspect-[4/3] w-full overflow-hidden rounded-2xl bg-surface-muted";

export function PhotoLabel({
  text,
  side,
}: {
  text: string;
  side: "left" | "right";
}) {
  return (
    <View
      className={`absolute top-3 rounded-full bg-scrim/75 px-3 py-1 ${side === "left" ? "left-3" : "right-3"}`}
    >
      <Text variant="small" weight="semibold" color="onFill">
        {text}
      </Text>
    </View>
  );
}
