import { formatCount } from "@/utils/numbers";

export const INTERVAL_OPTIONS = [
  { value: null, label: "Does not repeat" },
  { value: 1, label: "Every day" },
  { value: 7, label: "Every week" },
  { value: 14, label: "Every 2 weeks" },
  { value: 28, label: "Every 4 weeks" },
  { value: 91, label: "Every 13 weeks" },
];

export function formatInterval(intervalDays: number | null): string {
  return (
    INTERVAL_OPTIONS.find(({ value }) => value === intervalDays)?.label ??
    `Every ${formatCount(intervalDays ?? 0, "day")}`
  );
}
