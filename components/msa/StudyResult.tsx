import type { GageStudyResult } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { StatusPill } from "@/components/records/StatusPill";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { LabelledBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import {
  describeReference,
  formatGagePercent,
  listStudyWarnings,
  type Study,
} from "@/services/tools/msa/studyText";
import { formatNumber } from "@/utils/numbers";

import { OperatorChartCard } from "./OperatorChartCard";
import { VerdictCard } from "./VerdictCard";

function ShareBar({
  label,
  percent,
}: {
  label: string;
  percent: number | null;
}) {
  return (
    <LabelledBar
      label={label}
      valueText={formatGagePercent(percent)}
      ratio={(percent ?? 0) / 100}
    />
  );
}

export function StudyResult({
  study,
  result,
}: {
  study: Study;
  result: GageStudyResult;
}) {
  const { averageAndRange, anova } = result;
  return (
    <>
      <VerdictCard study={study} result={result} />
      {listStudyWarnings(study, result).map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          icon={TriangleAlert}
          message={warning}
        />
      ))}
      {averageAndRange.verdict !== null && (
        <Card title="Where the variation comes from">
          <ShareBar
            label="Repeatability (gauge)"
            percent={averageAndRange.percentEv}
          />
          <ShareBar
            label="Reproducibility (operators)"
            percent={averageAndRange.percentAv}
          />
          <ShareBar label="Part to part" percent={averageAndRange.percentPv} />
          <MetricRow>
            <Metric
              label="Distinct categories"
              value={formatNumber(averageAndRange.ndc)}
            />
            <Metric
              label="Of total variation"
              value={formatGagePercent(
                averageAndRange.percentGrrOfTotalVariation,
              )}
            />
          </MetricRow>
          <Text variant="caption">
            Average and range, 6σ as a share of {describeReference(study)}. The
            shares do not add up to 100%.
          </Text>
        </Card>
      )}
      {anova.verdict !== null && (
        <Card
          title="Checked by ANOVA"
          accessory={<StatusPill type="msa_study" status={anova.verdict} />}
        >
          <MetricRow>
            <Metric
              label="Gage R&R"
              value={formatGagePercent(anova.percentGrr)}
            />
            <Metric label="Categories" value={formatNumber(anova.ndc)} />
            <Metric
              label="Interaction p"
              value={formatNumber(anova.interactionPValue, 3)}
            />
          </MetricRow>
        </Card>
      )}
      <OperatorChartCard study={study} cellMeans={averageAndRange.cellMeans} />
    </>
  );
}
