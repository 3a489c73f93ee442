import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { ACTION_PRIORITIES } from "@/config/tools/fmea";
import {
  type FmeaEntry,
  getFailureModeTitle,
} from "@/services/tools/fmea/listFmeaEntries";

import type { FmeaRowProps } from "./FmeaRowCard";
import { FollowUpPill } from "./RiskPills";

interface Column {
  title: string;
  className: string;
  getValue(entry: FmeaEntry): string | number | null;
}

const TEXT_CELL = "flex-1";
const RATING_CELL = "w-6 text-center";
const FOLLOW_UP_CELL = "w-32";

const COLUMNS: Column[] = [
  { title: "Item", className: TEXT_CELL, getValue: ({ row }) => row.data.item },
  {
    title: "Failure",
    className: TEXT_CELL,
    getValue: ({ row }) => getFailureModeTitle(row),
  },
  {
    title: "Effect",
    className: TEXT_CELL,
    getValue: ({ row }) => row.data.effect,
  },
  {
    title: "S",
    className: RATING_CELL,
    getValue: ({ row }) => row.data.severity,
  },
  {
    title: "Cause",
    className: TEXT_CELL,
    getValue: ({ row }) => row.data.cause,
  },
  {
    title: "O",
    className: RATING_CELL,
    getValue: ({ row }) => row.data.occurrence,
  },
  {
    title: "Control",
    className: TEXT_CELL,
    getValue: ({ row }) => row.data.control,
  },
  {
    title: "D",
    className: RATING_CELL,
    getValue: ({ row }) => row.data.detection,
  },
];

export function FmeaTableHeader() {
  return (
    <View className="flex-row gap-2 rounded-t-2xl border border-border bg-surface-muted p-3">
      {COLUMNS.map(({ title, className }) => (
        <Text key={title} variant="overline" className={className}>
          {title}
        </Text>
      ))}
      <Text variant="overline" className="w-16 text-right">
        RPN · AP
      </Text>
      <Text variant="overline" className={`${FOLLOW_UP_CELL} text-right`}>
        Follow-up
      </Text>
    </View>
  );
}

export function FmeaTableRow({ entry, onOpen }: FmeaRowProps) {
  const { row, rpn, flagReason, actionPriority } = entry;
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(row.id)}
      className="min-h-14 flex-row gap-2 border-x border-b border-border bg-surface p-3 active:bg-surface-muted"
    >
      {flagReason && (
        <View className="absolute inset-y-0 left-0 w-1 bg-danger" />
      )}
      {COLUMNS.map(({ title, className, getValue }) => (
        <Text
          key={title}
          variant="caption"
          color="textPrimary"
          numberOfLines={5}
          className={className}
        >
          {getValue(entry) ?? "–"}
        </Text>
      ))}
      <View className="w-16 items-end">
        <Text
          variant="title"
          isTabular
          color={flagReason ? "danger" : "textPrimary"}
        >
          {rpn ?? "—"}
        </Text>
        {actionPriority && (
          <Text variant="small">{ACTION_PRIORITIES[actionPriority].label}</Text>
        )}
      </View>
      <View className={`${FOLLOW_UP_CELL} items-end`}>
        <FollowUpPill entry={entry} />
      </View>
    </Pressable>
  );
}
