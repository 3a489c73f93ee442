import { assessFmea, isJsonEqual } from "@taktwell/domain";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { memo, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordSections } from "@/components/records/RecordSections";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Metric, MetricRow } from "@/components/ui/Metric";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { WIDE_LAYOUT_MIN_WIDTH } from "@/config/theme";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useSite } from "@/hooks/useSite";
import {
  listFmeaEntries,
  sortByRpn,
} from "@/services/tools/fmea/listFmeaEntries";
import type { RecordTree } from "@/types/records";
import { formatNumber } from "@/utils/numbers";

import { FmeaRowCard, type FmeaRowProps } from "./FmeaRowCard";
import { FmeaTableHeader, FmeaTableRow } from "./FmeaTable";

const TABLE_MAX_WIDTH = 1280;

function hasSameProps(previous: FmeaRowProps, next: FmeaRowProps): boolean {
  return (
    previous.onOpen === next.onOpen && isJsonEqual(previous.entry, next.entry)
  );
}

// The list stays mounted below the row editor, and each autosave reloads the tree.
const MemoizedRowCard = memo(FmeaRowCard, hasSameProps);
const MemoizedTableRow = memo(FmeaTableRow, hasSameProps);

interface FmeaRowListProps {
  tree: RecordTree<"fmea">;
  onOpenRow(rowId: string): void;
}

/** Cards on a phone, a table on a wide screen. */
export function FmeaRowList({ tree, onOpenRow }: FmeaRowListProps) {
  const { site } = useSite();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_LAYOUT_MIN_WIDTH;
  const contentStyle = useContentStyle(TABLE_MAX_WIDTH);
  const [isSortedByRpn, setIsSortedByRpn] = useState(true);
  const [isNeedsActionOnly, setIsNeedsActionOnly] = useState(false);

  const entries = listFmeaEntries(tree, site);
  const { flaggedCount, highestRpn, needsActionCount } = assessFmea(entries);
  const shownEntries = (isSortedByRpn ? sortByRpn(entries) : entries).filter(
    ({ needsAction }) => needsAction || !isNeedsActionOnly,
  );
  const Row = isWide ? MemoizedTableRow : MemoizedRowCard;

  const header = (
    <View className="gap-3">
      <RecordNotices tree={tree} />
      <Card>
        <MetricRow>
          <Metric label="Flagged" value={flaggedCount} />
          <Metric label="Highest RPN" value={formatNumber(highestRpn)} />
          <Metric label="Threshold" value={site.rpnThreshold} />
        </MetricRow>
        {tree.root.data.scope !== "" && (
          <Text variant="caption">{tree.root.data.scope}</Text>
        )}
      </Card>
      {entries.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          <Chip
            label="All"
            isSelected={!isNeedsActionOnly}
            onPress={() => setIsNeedsActionOnly(false)}
          />
          <Chip
            label={`Needs action · ${needsActionCount}`}
            isSelected={isNeedsActionOnly}
            onPress={() => setIsNeedsActionOnly(true)}
          />
          <View className="grow items-end">
            <Chip
              icon={ArrowDownUp}
              label={isSortedByRpn ? "RPN" : "Entered"}
              accessibilityLabel={
                isSortedByRpn ? "Sorted by RPN" : "Sorted as entered"
              }
              onPress={() => setIsSortedByRpn(!isSortedByRpn)}
            />
          </View>
        </View>
      )}
      {isWide && shownEntries.length > 0 && <FmeaTableHeader />}
    </View>
  );

  return (
    <FlatList
      data={shownEntries}
      keyExtractor={({ row }) => row.id}
      renderItem={({ item }) => <Row entry={item} onOpen={onOpenRow} />}
      contentContainerStyle={[contentStyle, isWide && { gap: 0 }]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={TOOL_ICONS.fmea}
          title={
            entries.length > 0 ? "Nothing needs action" : "No failure modes yet"
          }
          message={
            entries.length > 0
              ? "Every flagged failure mode has an action."
              : "Go through the process step by step and ask what could go wrong."
          }
        />
      }
      ListFooterComponent={
        <View className={`gap-3 ${isWide ? "pt-3" : ""}`}>
          <RecordSections tree={tree} />
        </View>
      }
    />
  );
}
