import { ActivityIndicator, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useThemeColors } from "@/hooks/useThemeColors";
import { formatPercent } from "@/utils/numbers";

export function ImportProgressCard({
  label,
  ratio,
}: {
  label: string;
  ratio: number | null;
}) {
  const colors = useThemeColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      className="grow justify-center gap-4 px-8"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="title" isTabular className="text-center">
        {ratio === null ? `${label}…` : `${label} · ${formatPercent(ratio, 0)}`}
      </Text>
      {ratio !== null && <ProgressBar ratio={ratio} />}
    </View>
  );
}
