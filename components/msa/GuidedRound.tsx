import { listIndices } from "@taktwell/domain";
import { useRef } from "react";
import { type TextInput, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SegmentedProgress } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useFontScale } from "@/hooks/useFontScale";
import { getOperatorName } from "@/services/tools/msa/studyText";
import type { SiteRecord } from "@/types/records";

import { ReadingField } from "./ReadingField";

const LABEL_WIDTH = 56;

interface GuidedRoundProps {
  record: SiteRecord<"msa_study">;
  /** Every operator measures all parts once before the next trial begins. */
  roundIndex: number;
  onFinish(): void;
}

/** One operator's pass over the parts. Other readings stay hidden, so that they cannot bias it. */
export function GuidedRound({
  record,
  roundIndex,
  onFinish,
}: GuidedRoundProps) {
  const { parts, operators, trials, unit, readings } = record.data;
  const operatorIndex = roundIndex % operators;
  const trialIndex = Math.floor(roundIndex / operators);
  const isRoundEmpty = readings.every(
    (part) => part[operatorIndex]?.[trialIndex] === null,
  );
  const fontScale = useFontScale();
  const inputsRef = useRef<(TextInput | null)[]>([]);

  return (
    <Card>
      <SegmentedProgress
        segments={listIndices(operators * trials).map((index) => ({
          ratio: index <= roundIndex ? 1 : 0,
          color: index === roundIndex ? "accent" : "success",
        }))}
      />
      <View>
        <Text role="heading" variant="heading">
          {getOperatorName(record.data, operatorIndex)}, trial {trialIndex + 1}
        </Text>
        <Text variant="caption">
          Hand over the parts in any order. Earlier readings stay hidden.
        </Text>
      </View>
      {listIndices(parts).map((partIndex) => (
        <View
          key={`${roundIndex}-${partIndex}`}
          className="flex-row items-center gap-3"
        >
          <Text variant="label" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            Part {partIndex + 1}
          </Text>
          <ReadingField
            ref={(input) => {
              inputsRef.current[partIndex] = input;
            }}
            record={record}
            cell={{ partIndex, operatorIndex, trialIndex }}
            label={`Part ${partIndex + 1}`}
            isLabelHidden
            isLarge
            autoFocus={isRoundEmpty && partIndex === 0}
            canBeNegative
            unit={unit}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() =>
              partIndex + 1 < parts
                ? inputsRef.current[partIndex + 1]?.focus()
                : onFinish()
            }
            className="flex-1"
          />
        </View>
      ))}
    </Card>
  );
}
