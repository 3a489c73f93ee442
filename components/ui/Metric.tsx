import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/config/theme";

import { Text } from "./Text";

interface MetricProps {
  label: string;
  value: string | number;
  color?: ColorName;
}

export function Metric({ label, value, color }: MetricProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="min-w-12 grow"
    >
      <Text variant="caption">{label}</Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
