import type { GageStudyResult } from "@taktwell/domain";
import { View } from "react-native";

import { StatusPill } from "@/components/records/StatusPill";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import {
  describeAnovaWarning,
  describeReference,
  describeVerdict,
  formatGagePercent,
  type Study,
} from "@/services/tools/msa/studyText";

import { VerdictScale } from "./VerdictScale";

export function VerdictCard({
  study,
  result,
}: {
  study: Study;
  result: GageStudyResult;
}) {
  const { percentGrr } = result.averageAndRange;
  const anovaWarning = describeAnovaWarning(result);
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-start justify-between gap-2">
          <Text variant="display">{formatGagePercent(percentGrr)}</Text>
          <StatusPill type="msa_study" status={result.status} />
        </View>
        <Text variant="caption">
          Gage R&R, as a share of {describeReference(study)}
        </Text>
      </View>
      {percentGrr !== null && <VerdictScale percentGrr={percentGrr} />}
      <Text>{describeVerdict(result)}</Text>
      {anovaWarning !== null && (
        <Text weight="semibold" color="dangerText">
          {anovaWarning}
        </Text>
      )}
    </Card>
  );
}
