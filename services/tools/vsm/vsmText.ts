import type {
  AnalyzedVsmStep,
  ValueStreamComparison,
  ValueStreamTotals,
} from "@taktwell/domain";

import { formatNumber, formatPercent } from "@/utils/numbers";
import { formatInventoryDays, formatSeconds } from "@/utils/vsm/durations";

const COMPARED_FIGURES: {
  label: string;
  formatValue(totals: ValueStreamTotals): string;
}[] = [
  {
    label: "Lead time",
    formatValue: (totals) => formatSeconds(totals.leadTimeSec),
  },
  {
    label: "Adds value",
    formatValue: (totals) => formatSeconds(totals.valueAddingSec),
  },
  {
    label: "Efficiency",
    formatValue: (totals) => formatPercent(totals.efficiency),
  },
  { label: "Steps", formatValue: (totals) => formatNumber(totals.stepCount) },
  {
    label: "Operators",
    formatValue: (totals) => formatNumber(totals.operatorCount),
  },
  {
    label: "Inventory",
    formatValue: (totals) => formatNumber(totals.inventoryCount),
  },
  {
    label: "Inventory in days",
    formatValue: (totals) => formatInventoryDays(totals.inventoryDays),
  },
];

export function listComparisonRows({ current, future }: ValueStreamComparison) {
  return COMPARED_FIGURES.map(({ label, formatValue }) => ({
    label,
    currentText: formatValue(current),
    futureText: formatValue(future),
  }));
}

export function describeLeadTimeChange({
  leadTimeChangeRatio: ratio,
}: ValueStreamComparison) {
  if (ratio === null) return null;
  if (ratio === 0) return { text: "Same lead time", tone: "neutral" } as const;
  const percent = formatPercent(Math.abs(ratio));
  return ratio < 0
    ? ({ text: `Lead time ${percent} shorter`, tone: "success" } as const)
    : ({ text: `Lead time ${percent} longer`, tone: "danger" } as const);
}

export function listStepChanges({
  removedSteps,
  addedSteps,
}: ValueStreamComparison): string[] {
  return Object.entries({ Removed: removedSteps, Added: addedSteps })
    .filter(([, steps]) => steps.length > 0)
    .map(
      ([label, steps]) =>
        `${label}: ${steps.map(({ name }) => name).join(", ")}`,
    );
}

export function describeFlow(steps: AnalyzedVsmStep[]): string {
  const parts = steps.map((step) =>
    [
      step.name,
      `waits ${formatSeconds(step.waitSec)}`,
      `takes ${formatSeconds(step.cycleSec)}`,
      step.valueAdding ? "adds value" : "adds no value",
      ...(step.isSlowerThanTakt ? ["slower than takt"] : []),
    ].join(", "),
  );
  return `Flow: ${parts.join("; ")}`;
}
