import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { ACTION_PRIORITIES } from "@/config/tools/fmea";
import {
  type FmeaEntry,
  getFailureModeTitle,
} from "@/services/tools/fmea/listFmeaEntries";
import { joinDetails } from "@/utils/text";

import { FollowUpPill } from "./RiskPills";

export interface FmeaRowProps {
  entry: FmeaEntry;
  onOpen(rowId: string): void;
}

function RatingBadge({
  letter,
  rating,
}: {
  letter: string;
  rating: number | null;
}) {
  return (
    <View className="flex-row gap-1 rounded-lg bg-surface-muted px-2 py-1.5">
      <Text variant="caption" color="textLabel">
        {letter}
      </Text>
      <Text variant="caption" weight="bold" color="textPrimary">
        {rating ?? "–"}
      </Text>
    </View>
  );
}

export function FmeaRowCard({ entry, onOpen }: FmeaRowProps) {
  const { row, rpn, flagReason, actionPriority } = entry;
  return (
    <Card onPress={() => onOpen(row.id)} className="overflow-hidden">
      {flagReason && (
        <View className="absolute inset-y-0 left-0 w-1 bg-danger" />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          {row.data.item !== "" && (
            <Text variant="caption" numberOfLines={2}>
              {row.data.item}
            </Text>
          )}
          <Text variant="title" numberOfLines={3}>
            {getFailureModeTitle(row)}
          </Text>
        </View>
        <View className="-mt-1 items-end">
          <Text variant="metric" color={flagReason ? "danger" : "textPrimary"}>
            {rpn ?? "—"}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {joinDetails(
              "RPN",
              actionPriority && `AP ${ACTION_PRIORITIES[actionPriority].label}`,
            )}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <RatingBadge letter="S" rating={row.data.severity} />
        <RatingBadge letter="O" rating={row.data.occurrence} />
        <RatingBadge letter="D" rating={row.data.detection} />
        <View className="grow items-end">
          <FollowUpPill entry={entry} />
        </View>
      </View>
    </Card>
  );
}
