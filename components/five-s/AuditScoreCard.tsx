import type { AuditAssessment } from "@taktwell/domain";
import Equal from "lucide-react-native/icons/equal";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { buildRadarOverPrevious } from "@/services/tools/five-s/auditCharts";
import type { AssessedAudit } from "@/services/tools/five-s/auditHistory";
import {
  describeAuditChange,
  describeCategoryScores,
  describePoints,
} from "@/services/tools/five-s/auditText";
import { formatPercent } from "@/utils/numbers";

/** The side labels take a fixed width, so a narrower drawing leaves too little for the radar. */
const MIN_RADAR_WIDTH = 270;

const CHANGE_ICONS = {
  success: TrendingUp,
  danger: TrendingDown,
  neutral: Equal,
};

interface AuditScoreCardProps {
  assessment: AuditAssessment;
  previous: AssessedAudit | undefined;
}

function ChangePill({ assessment, previous }: AuditScoreCardProps) {
  const { isComplete, answeredCount, questionCount } = assessment;
  if (!isComplete)
    return (
      <Pill
        label={`${answeredCount} of ${questionCount} answered`}
        tone="info"
      />
    );
  if (!previous) return null;
  const { text, tone } = describeAuditChange(assessment, previous);
  return <Pill label={text} tone={tone} icon={CHANGE_ICONS[tone]} />;
}

export function AuditScoreCard({ assessment, previous }: AuditScoreCardProps) {
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View>
          <Text variant="display">{formatPercent(assessment.ratio, 0)}</Text>
          <Text variant="caption">
            {assessment.ratio === null
              ? "Nothing scored yet"
              : `${describePoints(assessment)}${assessment.isComplete ? "" : " so far"}`}
          </Text>
        </View>
        <ChangePill assessment={assessment} previous={previous} />
      </View>
      <ResponsiveChart
        minDrawingWidth={MIN_RADAR_WIDTH}
        buildDrawing={(width) =>
          buildRadarOverPrevious(assessment, previous, width)
        }
        accessibilityLabel={describeCategoryScores(assessment)}
      />
    </Card>
  );
}
