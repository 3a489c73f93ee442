import { listIndices } from "@taktwell/domain";
import { Platform, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getOperatorName } from "@/services/tools/msa/studyText";
import type { SiteRecord } from "@/types/records";

import { ReadingField } from "./ReadingField";

// A cell is too narrow for a sign key, so it uses the keyboard that has a minus.
const SIGNED_KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface ReadingsGridProps {
  record: SiteRecord<"msa_study">;
  isEditable: boolean;
}

export function ReadingsGrid({ record, isEditable }: ReadingsGridProps) {
  const { parts, operators, trials, unit } = record.data;
  return listIndices(operators).map((operatorIndex) => {
    const name = getOperatorName(record.data, operatorIndex);
    return (
      <Card
        key={operatorIndex}
        title={name}
        accessory={!!unit && <Text variant="caption">{unit}</Text>}
      >
        <View className="gap-1.5">
          <View className="flex-row gap-1.5">
            <View className="w-6" />
            {listIndices(trials).map((trialIndex) => (
              <Text key={trialIndex} variant="overline" className="flex-1">
                Trial {trialIndex + 1}
              </Text>
            ))}
          </View>
          {listIndices(parts).map((partIndex) => (
            <View key={partIndex} className="flex-row items-center gap-1.5">
              <Text variant="label" maxFontSizeMultiplier={1.2} className="w-6">
                {partIndex + 1}
              </Text>
              {listIndices(trials).map((trialIndex) => (
                <ReadingField
                  key={trialIndex}
                  record={record}
                  cell={{ partIndex, operatorIndex, trialIndex }}
                  label={`${name}, part ${partIndex + 1}, trial ${trialIndex + 1}`}
                  isLabelHidden
                  isEditable={isEditable}
                  keyboardType={SIGNED_KEYBOARD}
                  maxFontSizeMultiplier={1.2}
                  className="flex-1"
                />
              ))}
            </View>
          ))}
        </View>
      </Card>
    );
  });
}
