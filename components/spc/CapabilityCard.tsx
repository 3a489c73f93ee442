import type { CapabilityStudy } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import {
  describeHistogram,
  explainMissingIndices,
  listCapabilityIndices,
  UNSTABLE_PROCESS_WARNING,
} from "@/services/tools/spc/capabilityText";
import {
  describeSpan,
  describeSpecification,
} from "@/services/tools/spc/spcText";
import type { Characteristic } from "@/services/tools/spc/types";
import { buildCapabilityHistogram } from "@/utils/charts/capabilityHistogram";
import { formatCount } from "@/utils/numbers";

interface CapabilityCardProps {
  characteristic: Characteristic;
  study: CapabilityStudy;
}

export function CapabilityCard({
  characteristic: { data },
  study,
}: CapabilityCardProps) {
  const { timezone } = useSite().site;
  const indices = listCapabilityIndices(study);
  const { outOfSpecificationCount } = study;
  return (
    <Card
      title="Capability"
      accessory={<Text variant="caption">{describeSpecification(data)}</Text>}
    >
      {indices.length > 0 ? (
        <MetricRow>
          {indices.map(({ label, value }) => (
            <Metric key={label} label={label} value={value} />
          ))}
        </MetricRow>
      ) : (
        <Text color="textLabel">{explainMissingIndices(study)}</Text>
      )}
      {indices.length > 0 && !study.isStable && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={UNSTABLE_PROCESS_WARNING}
        />
      )}
      <ResponsiveChart
        buildDrawing={(width) =>
          buildCapabilityHistogram({
            ...study,
            lsl: data.lsl,
            usl: data.usl,
            width,
          })
        }
        accessibilityLabel={describeHistogram(study)}
      />
      <Text variant="caption">
        {`Based on ${describeSpan(data, study.span, timezone)}.`}
        {outOfSpecificationCount > 0 &&
          ` ${formatCount(outOfSpecificationCount, "reading")} outside specification.`}
      </Text>
    </Card>
  );
}
