import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";

import { IconTile } from "./IconTile";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** False entries are skipped, so that a caller can write `canEdit && item`. */
  items: (MenuItem | false)[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ label, icon, onPress, isDestructive }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              onPress={() => {
                onClose();
                onPress();
              }}
              className="min-h-14 flex-row items-center gap-3 active:opacity-60"
            >
              <IconTile
                icon={icon}
                tone={isDestructive ? "danger" : "neutral"}
                size="small"
              />
              <Text
                variant="title"
                weight="medium"
                color={isDestructive ? "danger" : "textPrimary"}
                className="flex-1"
              >
                {label}
              </Text>
            </Pressable>
          ))}
      </View>
    </Sheet>
  );
}
