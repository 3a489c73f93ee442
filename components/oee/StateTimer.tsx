import {
  getElapsedInterval,
  getShiftState,
  getStateStartMs,
  type OeeShift,
} from "@taktwell/domain";

import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { formatElapsedTime } from "@/utils/oee/formatOee";

/** The time since the last Run or Stop, derived from stored instants. */
export function StateTimer({ shift }: { shift: OeeShift }) {
  const { endMs } = getElapsedInterval(shift, useNow(1000));
  return (
    <Text
      role="timer"
      variant="display"
      color={getShiftState(shift) === "stopped" ? "danger" : "textPrimary"}
      isTabular
      maxFontSizeMultiplier={1.4}
    >
      {formatElapsedTime(endMs - getStateStartMs(shift))}
    </Text>
  );
}
