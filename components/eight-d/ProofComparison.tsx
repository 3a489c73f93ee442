import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import type { ReportProof } from "@/services/proof/loadFixProof";
import {
  compareProofSides,
  explainProofCapability,
} from "@/services/proof/proofText";

const VALUE_CLASS_NAME = "min-w-20 text-right";

export function ProofComparison({ proof }: { proof: ReportProof }) {
  const note = explainProofCapability(proof);
  return (
    <Card title="Before and after">
      <View aria-hidden className="flex-row gap-2">
        <View className="flex-1" />
        <Text
          variant="overline"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className={VALUE_CLASS_NAME}
        >
          Before
        </Text>
        <Text
          variant="overline"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className={VALUE_CLASS_NAME}
        >
          After
        </Text>
      </View>
      {compareProofSides(proof).map(({ label, before, after }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: before ${before}, after ${after}`}
          className="flex-row items-baseline gap-2"
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className="flex-1"
          >
            {label}
          </Text>
          <Text
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className={VALUE_CLASS_NAME}
          >
            {before}
          </Text>
          <Text
            weight="semibold"
            isTabular
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className={VALUE_CLASS_NAME}
          >
            {after}
          </Text>
        </View>
      ))}
      {!!note && <Text variant="caption">{note}</Text>}
    </Card>
  );
}
