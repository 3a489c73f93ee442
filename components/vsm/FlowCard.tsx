import type { AnalyzedVsmStep } from "@taktwell/domain";
import { ScrollView } from "react-native";

import { DrawingView } from "@/components/charts/DrawingView";
import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { useFontScale } from "@/hooks/useFontScale";
import { describeFlow } from "@/services/tools/vsm/vsmText";
import { buildValueStreamFlow } from "@/utils/charts/buildValueStreamFlow";
import { formatCount } from "@/utils/numbers";

/** Android draws an SVG into one bitmap, so a long flow is split into drawings of this many steps at scale 1. */
const STEPS_PER_DRAWING = 6;

export function FlowCard({ steps }: { steps: AnalyzedVsmStep[] }) {
  const scale = useFontScale(MAX_LABEL_SCALE);
  return (
    <Card
      title="Flow"
      accessory={
        <Text variant="caption">{formatCount(steps.length, "step")}</Text>
      }
    >
      <ScrollView horizontal className="-mx-4" contentContainerClassName="px-4">
        {buildValueStreamFlow(steps, Math.floor(STEPS_PER_DRAWING / scale)).map(
          (section, index) => (
            <DrawingView
              key={index}
              drawing={section.drawing}
              scale={scale}
              accessibilityLabel={describeFlow(section.steps)}
            />
          ),
        )}
      </ScrollView>
      <Text variant="caption">
        Triangles are inventory. The lower line is time that adds value.
      </Text>
    </Card>
  );
}
