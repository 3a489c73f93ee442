import { getTrailingPeriod, type OeePeriod } from "@taktwell/domain";
import { useState } from "react";

import { SelectChip } from "@/components/ui/SelectChip";
import { useToday } from "@/hooks/useToday";

import { PeriodRangeSheet } from "./PeriodRangeSheet";

/** A count of days that ends today, or a fixed range. */
export type PeriodChoice = number | OeePeriod;

const PERIOD_OPTIONS = [
  { value: 7, label: "Last 7 days" },
  { value: 1, label: "Today" },
  { value: 30, label: "Last 30 days" },
  { value: "range", label: "Chosen dates" },
] as const;

export function usePeriod(choice: PeriodChoice): OeePeriod {
  const today = useToday();
  return typeof choice === "number" ? getTrailingPeriod(today, choice) : choice;
}

interface PeriodChipProps {
  choice: PeriodChoice;
  onChange(choice: PeriodChoice): void;
}

export function PeriodChip({ choice, onChange }: PeriodChipProps) {
  const period = usePeriod(choice);
  const [isPickingRange, setIsPickingRange] = useState(false);
  return (
    <>
      <SelectChip<number | "range">
        title="Period"
        options={PERIOD_OPTIONS}
        value={typeof choice === "number" ? choice : "range"}
        onChange={(value) =>
          value === "range" ? setIsPickingRange(true) : onChange(value)
        }
      />
      {isPickingRange && (
        <PeriodRangeSheet
          period={period}
          onChange={onChange}
          onClose={() => setIsPickingRange(false)}
        />
      )}
    </>
  );
}
