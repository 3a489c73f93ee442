import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useIsStackedLayout } from "@/hooks/useFontScale";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import type { RecordSummary } from "@/types/records";
import { formatRelativeDate, getInstantDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { StatusPill } from "../StatusPill";

interface SummaryCardProps {
  summary: RecordSummary;
  /** Follows the report number, such as the customer. */
  context?: string;
  /** Precedes the date of the last update. */
  footnote?: string;
  /** Below the title: a progress bar, a sparkline or figures. Not a control. */
  children?: ReactNode;
}

export function SummaryCard({
  summary,
  context,
  footnote,
  children,
}: SummaryCardProps) {
  const openRecord = useOpenRecord();
  const { site, getMemberName } = useSite();
  const isStacked = useIsStackedLayout();
  const today = useToday();
  const updatedDate = formatRelativeDate(
    getInstantDate(summary.updatedAt, site.timezone),
    today,
  );
  return (
    <Card onPress={() => openRecord(summary)}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className="min-w-28 flex-1"
          >
            {joinDetails(summary.number, context)}
          </Text>
          <StatusPill type={summary.type} status={summary.status} />
        </View>
        <Text variant="title" numberOfLines={isStacked ? 4 : 2}>
          {summary.title}
        </Text>
      </View>
      {children}
      <View className="-my-1 flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {joinDetails(footnote, updatedDate)}
        </Text>
        <Avatar name={getMemberName(summary.ownerId)} />
      </View>
    </Card>
  );
}
