import Server from "lucide-react-native/icons/server";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

interface ServerLineProps {
  serverUrl: string;
  /** Omitted while an account ties the phone to its server. */
  onChange?(): void;
}

export function ServerLine({ serverUrl, onChange }: ServerLineProps) {
  return (
    <View className="mt-auto min-h-12 flex-row items-center justify-center">
      <Icon icon={Server} size={16} />
      <Text variant="caption" numberOfLines={1} className="ml-2 shrink">
        {serverUrl.replace(/^https:\/\//, "") || "No server set"}
      </Text>
      {onChange && (
        <Button
          label="Change"
          accessibilityLabel="Change server"
          variant="link"
          size="compact"
          onPress={onChange}
        />
      )}
    </View>
  );
}
