import type { AnalyzedVsmStep } from "@taktwell/domain";
import { ScrollView } from "react-native";

import { DrawingView } from "@/components/charts/DrawingView";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { describeFlow } from "@/services/tools/vsm/vsmText";
import { buildValueStreamFlow } from "@/utils/charts/buildValueStreamFlow";
import { formatCount } from "@/utils/numbers";

/** Android draws an SVG into one bitmap, so a long flow is split into drawings of this many steps. */
const STEPS_PER_DRAWING = 6;

export function FlowCard({ steps }: { steps: AnalyzedVsmStep[] }) {
  return (
    <Card
      title="Flow"
      accessory={
        <Text variant="caption">{formatCount(steps.length, "step")}</Text>
      }
    >
      <ScrollView horizontal className="-mx-4" contentContainerClassName="px-4">
        {buildValueStreamFlow(steps, STEPS_PER_DRAWING).map(
          (section, index) => (
            <DrawingView
              key={index}
              drawing={section.drawing}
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
