import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? "border-primary bg-primary" : "border-border-strong"}`}
    >
      {isChecked && <Icon icon={Check} color="onFill" size={15} />}
    </View>
  );
}

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  /** Omit it for a read-only row. */
  onChange?(isChecked: boolean): void;
}

/** A checkbox row for a `RowGroup`. */
export function CheckRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: CheckRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      disabled={!onChange}
      onPress={() => onChange?.(!isChecked)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <CheckMark isChecked={isChecked} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
    </Pressable>
  );
}
