import { sumStockCounts } from "@taktwell/domain";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { AddRow } from "@/components/ui/AddRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import type { SiteRecord } from "@/types/records";
import { formatNumber } from "@/utils/numbers";

import { StockRowSheet } from "./StockRowSheet";

const COUNT_CLASS_NAME = "min-w-[76px] text-right";

/** "Rejected" in upper case fills its column at this font scale. */
const MAX_HEADER_SCALE = 1.2;

interface StockRowProps {
  location: string;
  checkedCount: number | null;
  rejectedCount: number | null;
  isTotal?: boolean;
  onPress?(): void;
}

function StockRow({
  location,
  checkedCount,
  rejectedCount,
  isTotal = false,
  onPress,
}: StockRowProps) {
  const weight = isTotal ? "semibold" : "regular";
  const label = `${location}, ${formatNumber(checkedCount)} checked, ${formatNumber(rejectedCount)} rejected`;
  const rowClassName = "min-h-12 flex-row items-center gap-1 px-4 py-2";
  const cells = (
    <>
      <Text
        weight={weight}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="flex-1"
      >
        {location}
      </Text>
      <Text
        weight={weight}
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className={COUNT_CLASS_NAME}
      >
        {formatNumber(checkedCount)}
      </Text>
      <Text
        weight="semibold"
        color={rejectedCount ? "danger" : "textPrimary"}
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className={COUNT_CLASS_NAME}
      >
        {formatNumber(rejectedCount)}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${rowClassName} active:bg-surface-muted`}
    >
      {cells}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} className={rowClassName}>
      {cells}
    </View>
  );
}

interface StockTableProps {
  report: SiteRecord<"report_8d">;
  isEditable: boolean;
}

export function StockTable({ report, isEditable }: StockTableProps) {
  const [editTarget, setEditTarget] = useState<{
    report: typeof report;
    rowId?: string;
  } | null>(null);
  const { stock = [] } = report.data;
  return (
    <>
      <RowGroup>
        {stock.length > 0 && (
          <View className="flex-row gap-1 px-4 py-3">
            <Text
              variant="overline"
              maxFontSizeMultiplier={MAX_HEADER_SCALE}
              className="flex-1"
            >
              Stock
            </Text>
            <Text
              variant="overline"
              maxFontSizeMultiplier={MAX_HEADER_SCALE}
              className={COUNT_CLASS_NAME}
            >
              Checked
            </Text>
            <Text
              variant="overline"
              maxFontSizeMultiplier={MAX_HEADER_SCALE}
              className={COUNT_CLASS_NAME}
            >
              Rejected
            </Text>
          </View>
        )}
        {stock.map(({ id, location, checkedCount, rejectedCount }) => (
          <StockRow
            key={id}
            location={location}
            checkedCount={checkedCount}
            rejectedCount={rejectedCount}
            onPress={
              isEditable
                ? () => setEditTarget({ report, rowId: id })
                : undefined
            }
          />
        ))}
        {stock.length > 1 && (
          <StockRow location="Total" isTotal {...sumStockCounts(stock)} />
        )}
        {isEditable && (
          <AddRow
            label="Add stock location"
            onPress={() => setEditTarget({ report })}
          />
        )}
      </RowGroup>
      {editTarget && (
        <StockRowSheet {...editTarget} onClose={() => setEditTarget(null)} />
      )}
    </>
  );
}
