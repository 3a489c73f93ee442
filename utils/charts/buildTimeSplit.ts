import type { OeeResult } from "@taktwell/domain";

import type { ColorName } from "@/config/theme";

import type { Drawing, Shape } from "./drawing";

const HEIGHT = 22;
const SEGMENT_GAP = 2;

interface TimeShare {
  label: string;
  durationMin: number;
  share: number;
  color: ColorName;
}

/** Returns the four parts that planned time divides into. */
export function listTimeShares(result: OeeResult): TimeShare[] {
  const parts = [
    { label: "Good parts", durationMin: result.productiveMin, color: "accent" },
    { label: "Stops", durationMin: result.downtimeMin, color: "danger" },
    { label: "Speed", durationMin: result.speedLossMin, color: "warning" },
    {
      label: "Scrap",
      durationMin: result.scrapLossMin,
      color: "textSecondary",
    },
  ] as const;
  return parts.map((part) => ({
    ...part,
    share: result.plannedMin > 0 ? part.durationMin / result.plannedMin : 0,
  }));
}

export function buildTimeSplit(result: OeeResult, width: number): Drawing {
  const shares = listTimeShares(result).filter(({ share }) => share > 0);
  const barWidth = width - SEGMENT_GAP * (shares.length - 1);
  const shapes: Shape[] = [];
  let x = 0;
  for (const { share, color } of shares) {
    shapes.push({
      kind: "rect",
      x,
      y: 0,
      width: share * barWidth,
      height: HEIGHT,
      radius: 4,
      fill: color,
    });
    x += share * barWidth + SEGMENT_GAP;
  }
  return { width, height: HEIGHT, shapes };
}
