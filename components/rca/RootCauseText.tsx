import Target from "lucide-react-native/icons/target";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

/** The root cause, as an inset in a card. */
export function RootCauseText({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-surface-muted px-3 py-2">
      <Icon icon={Target} color="danger" size={18} />
      <Text variant="label" numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
