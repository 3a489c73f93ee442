import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { View } from "react-native";

import { AuditDetailsSheet } from "@/components/five-s/AuditDetailsSheet";
import { CategoryProgress } from "@/components/five-s/CategoryProgress";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { AuditDetail } from "@/services/tools/five-s/fiveSDefinition";
import type { ScreenProps } from "@/types/navigation";
import type { RecordSummary } from "@/types/records";
import { formatShortDate } from "@/utils/dates";
import { formatCount, formatPercent } from "@/utils/numbers";

function AuditCard({ summary }: { summary: RecordSummary<AuditDetail> }) {
  const { detail } = summary;
  const context = formatShortDate(detail.date);
  if (!detail.isComplete) {
    return (
      <SummaryCard
        summary={summary}
        context={context}
        footnote={`${detail.answeredCount} of ${detail.questionCount} answered`}
      >
        <CategoryProgress assessment={detail} />
      </SummaryCard>
    );
  }
  return (
    <SummaryCard
      summary={summary}
      context={context}
      footnote={
        detail.lowScoreCount > 0
          ? formatCount(detail.lowScoreCount, "low score")
          : "No low scores"
      }
    >
      <View className="flex-row items-center gap-3">
        <Text variant="heading" isTabular>
          {formatPercent(detail.ratio, 0)}
        </Text>
        <View className="flex-1">
          <ProgressBar ratio={detail.ratio} />
        </View>
      </View>
    </SummaryCard>
  );
}

export function FiveSListScreen({
  route,
  navigation,
}: ScreenProps<"FiveSList">) {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ToolListScreen<AuditDetail>
      type="audit_5s"
      initialStatus={route.params?.status}
      action={{
        icon: ListChecks,
        label: "Checklists",
        onPress: () => navigation.navigate("FiveSChecklistList"),
      }}
      renderCard={(summary) => <AuditCard summary={summary} />}
      onCreate={() => setIsCreating(true)}
    >
      {isCreating && <AuditDetailsSheet onClose={() => setIsCreating(false)} />}
    </ToolListScreen>
  );
}
