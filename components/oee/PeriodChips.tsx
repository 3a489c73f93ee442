import { getTrailingPeriod, type OeePeriod } from "@taktwell/domain";
import { useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { useToday } from "@/hooks/useToday";

import { PeriodRangeSheet } from "./PeriodRangeSheet";

/** A count of days that ends today, or a fixed range. */
export type PeriodChoice = number | OeePeriod;

const PRESETS = [
  { dayCount: 1, label: "Today" },
  { dayCount: 7, label: "7 days" },
  { dayCount: 30, label: "30 days" },
];

export function usePeriod(choice: PeriodChoice): OeePeriod {
  const today = useToday();
  return typeof choice === "number" ? getTrailingPeriod(today, choice) : choice;
}

interface PeriodChipsProps {
  choice: PeriodChoice;
  onChange(choice: PeriodChoice): void;
}

export function PeriodChips({ choice, onChange }: PeriodChipsProps) {
  const period = usePeriod(choice);
  const [isPickingRange, setIsPickingRange] = useState(false);
  return (
    <>
      {PRESETS.map(({ dayCount, label }) => (
        <Chip
          key={dayCount}
          label={label}
          isSelected={choice === dayCount}
          onPress={() => onChange(dayCount)}
        />
      ))}
      <Chip
        label="Range"
        hasMenu
        isSelected={typeof choice !== "number"}
        onPress={() => setIsPickingRange(true)}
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
