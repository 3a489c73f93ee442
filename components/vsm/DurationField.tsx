import Square from "lucide-react-native/icons/square";
import Timer from "lucide-react-native/icons/timer";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FieldFrame } from "@/components/ui/fields/FieldFrame";
import { NumberField } from "@/components/ui/fields/NumberField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { formatNumber, formatNumberInput } from "@/utils/numbers";
import { playHapticTick } from "@/utils/playHapticTick";
import { DURATION_UNITS, getElapsedSec } from "@/utils/vsm/durations";
import type { TimedDurationInput } from "@/utils/vsm/stepSchema";

const TICK_INTERVAL_MS = 100;
const UNIT_OPTIONS = DURATION_UNITS.map((unit) => ({
  value: unit,
  label: unit,
}));

function ElapsedTime({ startedAtMs }: { startedAtMs: number }) {
  const nowMs = useNow(TICK_INTERVAL_MS);
  return (
    <View
      role="timer"
      className="min-h-[50px] flex-1 justify-center rounded-xl bg-tint px-3"
    >
      <Text variant="metric" color="infoText" isTabular>
        {`${formatNumber(getElapsedSec(startedAtMs, nowMs), 1)} s`}
      </Text>
    </View>
  );
}

interface DurationFieldProps {
  label: string;
  value: TimedDurationInput;
  error: string | undefined;
  onChange(value: TimedDurationInput): void;
}

/** An amount with its unit and a stopwatch. The stopwatch stores its start instant, so it survives a screen lock. */
export function DurationField({
  label,
  value,
  error,
  onChange,
}: DurationFieldProps) {
  const { clock } = useServices();
  const { startedAtMs } = value;
  const isRunning = startedAtMs !== undefined;

  function toggleStopwatch() {
    playHapticTick();
    const nowMs = clock.getTimeMs();
    onChange(
      isRunning
        ? {
            amount: formatNumberInput(getElapsedSec(startedAtMs, nowMs)),
            unit: "s",
          }
        : { ...value, startedAtMs: nowMs },
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      <View className="flex-row gap-2">
        {isRunning ? (
          <ElapsedTime startedAtMs={startedAtMs} />
        ) : (
          <NumberField
            label={label}
            isLabelHidden
            value={value.amount}
            onChangeText={(amount) => onChange({ ...value, amount })}
            className="flex-1"
          />
        )}
        <Button
          label={isRunning ? "Stop" : "Time it"}
          accessibilityLabel={`${isRunning ? "Stop" : "Time it"}: ${label}`}
          icon={isRunning ? Square : Timer}
          variant={isRunning ? "danger" : "secondary"}
          size="compact"
          onPress={toggleStopwatch}
          className="min-w-28"
        />
      </View>
      <View role="group" aria-label={`${label} unit`}>
        <SegmentedControl
          options={UNIT_OPTIONS}
          value={isRunning ? "s" : value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
        />
      </View>
    </FieldFrame>
  );
}
