import type { AnalyzedVsmStep } from "@taktwell/domain";
import { Pressable, View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useIsStackedLayout } from "@/hooks/useFontScale";
import { joinDetails } from "@/utils/text";
import { formatSeconds } from "@/utils/vsm/durations";

const ROW_CLASS_NAME = "min-h-16 flex-row items-center gap-2 px-4 py-3";

interface StepRowProps {
  step: AnalyzedVsmStep;
  onPress?(): void;
}

export function StepRow({ step, onPress }: StepRowProps) {
  const isStacked = useIsStackedLayout();
  const pill = step.valueAdding ? (
    <Pill label="Adds value" tone="info" />
  ) : (
    <Pill label="No value" tone="warning" />
  );
  const content = (
    <>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{step.name}</Text>
        <Text variant="caption">
          {joinDetails(
            formatSeconds(step.cycleSec),
            step.waitSec > 0
              ? `waits ${formatSeconds(step.waitSec)}`
              : "no wait",
          )}
          {step.isSlowerThanTakt && (
            <Text variant="caption" weight="semibold" color="danger">
              {" · over takt"}
            </Text>
          )}
        </Text>
        {isStacked && <View className="flex-row">{pill}</View>}
      </View>
      {!isStacked && pill}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
