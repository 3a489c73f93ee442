import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { FlatList, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent, useContentStyle } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import type { ImportPlan } from "@/services/import/planImport";
import type {
  ImportProblem,
  ImportSettings,
  SourceFile,
} from "@/services/import/types";
import { useListImportsQuery } from "@/store/importApi";
import { formatDateTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { ImportQuestion } from "./ImportQuestion";

function ProblemCard({
  problem: { rowNumber, column, message, isRowSkipped },
}: {
  problem: ImportProblem;
}) {
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" numberOfLines={2} className="flex-1">
            {joinDetails(`Row ${rowNumber}`, column && `column ${column}`)}
          </Text>
          <Pill
            label={isRowSkipped ? "Left out" : "Check"}
            tone={isRowSkipped ? "danger" : "warning"}
          />
        </View>
        <Text variant="caption">{message}</Text>
      </View>
    </Card>
  );
}

function RepeatedFileWarning({ file }: { file: SourceFile }) {
  const { site, getMemberName } = useSite();
  const [batch] =
    useListImportsQuery({ contentHash: file.contentHash }).data ?? [];
  if (!batch) return null;
  return (
    <Banner
      tone="warning"
      icon={Copy}
      title="This file was imported before"
      message={`${getMemberName(batch.createdBy)} imported it on ${formatDateTime(batch.createdAt, site.timezone)}. Importing the same sheet again makes a second copy.`}
    />
  );
}

function PlanSummary({
  plan,
}: {
  plan: Extract<ImportPlan, { status: "ready" }>;
}) {
  const skippedCount = plan.problems.filter(
    ({ isRowSkipped }) => isRowSkipped,
  ).length;
  return (
    <>
      <Card>
        <Text variant="heading">{plan.countText}</Text>
        <MetricRow>
          <Metric
            label="Rows left out"
            value={formatNumber(skippedCount)}
            color={skippedCount > 0 ? "danger" : undefined}
          />
          <Metric
            label="Cells to check"
            value={formatNumber(plan.problems.length - skippedCount)}
          />
        </MetricRow>
      </Card>
      <SectionLabel>How it begins</SectionLabel>
      <RowGroup>
        {plan.samples.map(({ title, detail }, index) => (
          <ListRow key={index} title={title} subtitle={detail} />
        ))}
      </RowGroup>
    </>
  );
}

interface ImportPreviewProps {
  file: SourceFile;
  plan: ImportPlan;
  onAnswer(answer: Partial<ImportSettings>): void;
}

export function ImportPreview({ file, plan, onAnswer }: ImportPreviewProps) {
  const contentStyle = useContentStyle();
  if (plan.status === "ambiguous") {
    return (
      <ScrollContent>
        <ImportQuestion
          setting={plan.setting}
          example={plan.example}
          onAnswer={onAnswer}
        />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      data={plan.problems}
      renderItem={({ item }) => <ProblemCard problem={item} />}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View className="gap-3">
          <RepeatedFileWarning file={file} />
          {plan.status === "ready" ? (
            <PlanSummary plan={plan} />
          ) : (
            <Banner
              tone="danger"
              icon={TriangleAlert}
              title="This cannot be imported yet"
              message={plan.message}
            />
          )}
          {plan.problems.length > 0 && <SectionLabel>Problems</SectionLabel>}
        </View>
      }
    />
  );
}
