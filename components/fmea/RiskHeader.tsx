import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import type { FmeaEntry } from "@/services/tools/fmea/listFmeaEntries";

import { FollowUpPill, PriorityPill } from "./RiskPills";

function describeFlag(
  { flagReason, rpn, row }: FmeaEntry,
  rpnThreshold: number,
): string {
  if (flagReason === "threshold")
    return `Flagged: RPN is ${rpnThreshold} or more`;
  if (flagReason === "severity")
    return `Flagged: severity ${row.data.severity}`;
  return rpn === null
    ? "Rate severity, occurrence and detection"
    : `Below the threshold of ${rpnThreshold}`;
}

/** Keeps the result in view while the ratings scroll. */
export function RiskHeader({ entry }: { entry: FmeaEntry }) {
  const { site } = useSite();
  return (
    <View className="border-b border-border bg-surface">
      <View className="min-h-[72px] w-full max-w-[720px] flex-row items-center gap-4 self-center px-4 py-2">
        <View
          accessible
          role="group"
          aria-label={`RPN ${entry.rpn ?? "not rated"}`}
          className="min-w-14"
        >
          <Text
            variant="metric"
            color={entry.flagReason ? "danger" : "textPrimary"}
          >
            {entry.rpn ?? "—"}
          </Text>
          <Text variant="overline">RPN</Text>
        </View>
        <View className="flex-1 gap-1">
          <Text variant="caption">
            {describeFlag(entry, site.rpnThreshold)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <PriorityPill entry={entry} />
            <FollowUpPill entry={entry} />
          </View>
        </View>
      </View>
    </View>
  );
}
