import type { LockoutState } from "@taktwell/domain";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

function listStages(lockout: LockoutState) {
  const { state, steps, activeLocks, isReleasing } = lockout;
  const isPastVerification = isReleasing || state === "released";
  const getRatio = (ratio: number) => (isPastVerification ? 1 : ratio);
  const doneCount = steps.filter(({ evidence }) => evidence).length;
  const reversedCount = steps.filter(({ reversedAt }) => reversedAt).length;
  // Clearing the area comes before the steps, and the signature after them.
  const releaseRatio = isReleasing
    ? (reversedCount + 1) / (steps.length + 2)
    : 0;
  return [
    { label: "Isolate", ratio: getRatio(doneCount / steps.length) },
    { label: "Lock", ratio: getRatio(activeLocks.length > 0 ? 1 : 0) },
    { label: "Verify", ratio: getRatio(state === "verified" ? 1 : 0) },
    { label: "Release", ratio: state === "released" ? 1 : releaseRatio },
  ];
}

export function StageRail({ lockout }: { lockout: LockoutState }) {
  const stages = listStages(lockout);
  const current = stages.find(({ ratio }) => ratio < 1);
  return (
    <View
      accessible
      role="group"
      aria-label={current ? `Next stage: ${current.label}` : "All stages done"}
      className="flex-row gap-1.5"
    >
      {stages.map((stage) => (
        <View key={stage.label} className="flex-1 gap-1">
          <ProgressBar ratio={stage.ratio} />
          <Text
            variant="small"
            maxFontSizeMultiplier={1.3}
            weight={stage === current ? "semibold" : "regular"}
            color={stage === current ? "accent" : "textSecondary"}
          >
            {stage.label}
          </Text>
        </View>
      ))}
    </View>
  );
}
