import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, type IconButtonProps } from "./IconButton";
import { MAX_LABEL_SCALE, Text } from "./Text";

export function TopBarFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-top-bar" style={{ paddingTop: insets.top }}>
      <View className="min-h-[60px] flex-row items-center px-1">
        {children}
      </View>
    </View>
  );
}

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** At most two. */
  actions?: IconButtonProps[];
}

export function TopBar({ title, subtitle, actions = [] }: TopBarProps) {
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <TopBarFrame>
      {canGoBack && (
        <IconButton
          icon={ArrowLeft}
          label="Go back"
          color="onFill"
          onPress={navigation.goBack}
        />
      )}
      <View className={`flex-1 py-1 ${canGoBack ? "" : "pl-3"}`}>
        <Text
          role="heading"
          variant="title"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            weight="regular"
            color="onFillMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} color="onFill" {...action} />
      ))}
    </TopBarFrame>
  );
}
