import { getTrailingPeriod, type OeePeriod } from "@taktwell/domain";
import { useState } from "react";

import { PeriodRangeSheet } from "@/components/oee/PeriodRangeSheet";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { SelectField } from "@/components/ui/fields/SelectField";
import { type RootType, TILE_TYPES, TOOLS } from "@/config/tools";
import { useToday } from "@/hooks/useToday";

import { formatDateRange } from "./formatDateRange";
import { RequestPanel } from "./RequestPanel";

const DEFAULT_DAY_COUNT = 30;

const TOOL_OPTIONS = TILE_TYPES.map((value) => ({
  value,
  label: TOOLS[value].label,
}));

const PRESET_OPTIONS = [7, 30, 90, 365].map((value) => ({
  value,
  label: `Last ${value} days`,
}));

interface ToolRequestProps {
  tool: RootType;
  isBlocked: boolean;
  onChangeTool(tool: RootType): void;
}

export function ToolRequest({
  tool,
  isBlocked,
  onChangeTool,
}: ToolRequestProps) {
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<number | OeePeriod>(
    DEFAULT_DAY_COUNT,
  );
  const [isPickingRange, setIsPickingRange] = useState(false);
  const isPreset = typeof selectedPeriod === "number";
  const period = isPreset
    ? getTrailingPeriod(today, selectedPeriod)
    : selectedPeriod;
  const range = { from: period.fromDate, to: period.toDate };
  return (
    <>
      <FieldRow minWidths={[144, 144]}>
        <SelectField
          label="Tool"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={onChangeTool}
        />
        <SelectField<number | "range">
          label="Period"
          options={[
            ...PRESET_OPTIONS,
            {
              value: "range",
              label: isPreset ? "Choose dates" : formatDateRange(range),
            },
          ]}
          value={isPreset ? selectedPeriod : "range"}
          onChange={(value) =>
            value === "range"
              ? setIsPickingRange(true)
              : setSelectedPeriod(value)
          }
        />
      </FieldRow>
      <RequestPanel
        key={`${tool} ${range.from} ${range.to}`}
        target={{ recordType: tool, range }}
        isBlocked={isBlocked}
      />
      {isPickingRange && (
        <PeriodRangeSheet
          period={period}
          onChange={setSelectedPeriod}
          onClose={() => setIsPickingRange(false)}
        />
      )}
    </>
  );
}
