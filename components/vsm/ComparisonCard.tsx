import { compareValueStreams, type ValueStream } from "@taktwell/domain";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import {
  describeLeadTimeChange,
  listComparisonRows,
  listStepChanges,
} from "@/services/tools/vsm/vsmText";

const VALUE_CLASS_NAME = "w-[28%] text-right";

interface ComparisonCardProps {
  currentState: ValueStream;
  futureState: ValueStream;
}

export function ComparisonCard({
  currentState,
  futureState,
}: ComparisonCardProps) {
  const comparison = compareValueStreams(currentState, futureState);
  const change = describeLeadTimeChange(comparison);
  return (
    <Card
      title="Compared"
      accessory={change && <Pill label={change.text} tone={change.tone} />}
    >
      <View>
        <View aria-hidden className="flex-row justify-end pb-2">
          <Text variant="overline" className={VALUE_CLASS_NAME}>
            Current
          </Text>
          <Text variant="overline" className={VALUE_CLASS_NAME}>
            Future
          </Text>
        </View>
        {listComparisonRows(comparison).map(
          ({ label, currentText, futureText }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: current ${currentText}, future ${futureText}`}
              className="flex-row items-center border-t border-border py-2"
            >
              <Text variant="label" className="flex-1">
                {label}
              </Text>
              <Text
                color="textSecondary"
                isTabular
                className={VALUE_CLASS_NAME}
              >
                {currentText}
              </Text>
              <Text weight="semibold" isTabular className={VALUE_CLASS_NAME}>
                {futureText}
              </Text>
            </View>
          ),
        )}
      </View>
      {listStepChanges(comparison).map((text) => (
        <Text key={text} variant="caption">
          {text}
        </Text>
      ))}
    </Card>
  );
}
