import Plus from "lucide-react-native/icons/plus";
import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** The last row of a `RowGroup`. */
export function AddRow({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <Icon icon={Plus} color="accent" size={24} />
      <Text weight="semibold" color="accent" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
