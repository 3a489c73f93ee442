import { assessKaizen, type KaizenMeasure } from "@taktwell/domain";

import type { ColorName } from "@/config/theme";

import { estimateTextWidth } from "./textLayout";
import { formatNumber } from "../numbers";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";

const ROW_HEIGHT = 28;
const BAR_HEIGHT = 16;
const LABEL_WIDTH = 54;
const MIN_BAR_WIDTH = 2;

/** One horizontal bar from 0 for each value that exists. The target is an outline. */
export function buildKaizenBars(
  measure: KaizenMeasure,
  width: number,
): Drawing {
  const isWorse = assessKaizen(measure).change?.outcome === "worse";
  const candidates: {
    label: string;
    value?: number | null;
    fill?: ColorName;
  }[] = [
    { label: "Before", value: measure.beforeValue, fill: "borderStrong" },
    {
      label: "After",
      value: measure.afterValue,
      fill: isWorse ? "danger" : "accent",
    },
    { label: "Target", value: measure.targetValue },
  ];
  const bars = candidates.flatMap(({ value, ...bar }) =>
    typeof value === "number" ? { ...bar, value } : [],
  );
  const values = bars.map(({ value }) => value);
  const valueWidth =
    Math.max(
      0,
      ...values.map((value) => estimateTextWidth(formatNumber(value), 14)),
    ) + 12;
  const toX = createLinearScale(
    [Math.min(0, ...values), Math.max(0, ...values)],
    [LABEL_WIDTH, width - valueWidth],
  );

  const shapes = bars.flatMap(({ label, value, fill }, index): Shape[] => {
    const y = index * ROW_HEIGHT + (ROW_HEIGHT - BAR_HEIGHT) / 2;
    const textY = y + BAR_HEIGHT - 3;
    return [
      { kind: "text", x: 0, y: textY, size: 13, text: label },
      {
        kind: "rect",
        x: Math.min(toX(0), toX(value)),
        y,
        width: Math.max(MIN_BAR_WIDTH, Math.abs(toX(value) - toX(0))),
        height: BAR_HEIGHT,
        radius: 4,
        ...(fill ? { fill } : { stroke: "textSecondary", dash: [4, 3] }),
      },
      {
        kind: "text",
        x: width,
        y: textY,
        anchor: "end",
        size: 13,
        weight: "semibold",
        fill: "textPrimary",
        text: formatNumber(value),
      },
    ];
  });
  return { width, height: bars.length * ROW_HEIGHT, shapes };
}
