import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";

export function OfflineOption({ onPress }: { onPress(): unknown }) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption">or</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label="Continue offline"
        variant="secondary"
        icon={CloudOff}
        onPress={onPress}
      />
      <Text variant="caption" className="text-center">
        Your work stays on this phone until you share it.
      </Text>
    </>
  );
}
