import { GAGE_VERDICT_BOUNDS_PERCENT } from "@taktwell/domain";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

const SCALE_END_PERCENT = 40;
const { acceptable, conditional } = GAGE_VERDICT_BOUNDS_PERCENT;

function getOffset(percent: number) {
  return {
    left: `${(Math.min(percent, SCALE_END_PERCENT) / SCALE_END_PERCENT) * 100}%` as const,
  };
}

/** Decorative: the verdict also appears as text. */
export function VerdictScale({ percentGrr }: { percentGrr: number }) {
  return (
    <View aria-hidden className="mx-2 h-11">
      <View className="-mx-2 mt-1.5 h-2.5 flex-row gap-0.5">
        <View
          className="rounded-full bg-success"
          style={{ flex: acceptable }}
        />
        <View
          className="rounded-full bg-warning"
          style={{ flex: conditional - acceptable }}
        />
        <View
          className="rounded-full bg-danger"
          style={{ flex: SCALE_END_PERCENT - conditional }}
        />
      </View>
      <View
        className="absolute -ml-[11px] h-[22px] w-[22px] rounded-full border-[3px] border-text-primary bg-surface"
        style={getOffset(percentGrr)}
      />
      {[acceptable, conditional].map((bound) => (
        <Text
          key={bound}
          variant="small"
          maxFontSizeMultiplier={1.2}
          className="absolute bottom-0 -ml-6 w-12 text-center"
          style={getOffset(bound)}
        >
          {bound}%
        </Text>
      ))}
    </View>
  );
}
