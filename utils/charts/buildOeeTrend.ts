import {
  calculateOee,
  clampValue,
  type OeeAnalysis,
  type OeeResult,
} from "@taktwell/domain";

import { buildGridLine } from "./buildGridLine";
import { formatShortDate, formatTime } from "../dates";
import { formatNumber, formatPercent } from "../numbers";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";
import { estimateTextWidth } from "./textLayout";

export interface TrendPoint {
  label: string;
  result: OeeResult;
}

const HEIGHT = 168;
const PLOT = { top: 10, bottom: HEIGHT - 24, rightMargin: 40 };
const MAX_BAR_WIDTH = 44;
const MIN_LABEL_GAP = 14;
const MIN_LABELLED_BAR_HEIGHT = 24;

/** One point per day; for a single day, one per shift start time. */
export function listTrendPoints(
  analysis: OeeAnalysis,
  timeZone: string,
): TrendPoint[] {
  if (analysis.days.length > 1) {
    return analysis.days.map(({ date, result }) => ({
      label: formatShortDate(date),
      result,
    }));
  }
  const labels = analysis.shifts.map(({ shift }) =>
    formatTime(shift.start, timeZone),
  );
  return [...new Set(labels)].map((label) => ({
    label,
    result: calculateOee(
      analysis.shifts.filter((_, index) => labels[index] === label),
    ),
  }));
}

export function describeTrend(points: TrendPoint[]): string {
  const values = points.flatMap(({ result }) => result.oee ?? []);
  return values.length === 0
    ? "OEE trend without values"
    : `OEE trend between ${formatPercent(Math.min(...values))} and ${formatPercent(Math.max(...values))}, latest ${formatPercent(values.at(-1))}`;
}

function getSlotWidth(pointCount: number, width: number): number {
  return (width - PLOT.rightMargin) / Math.max(1, pointCount);
}

export function findTrendIndex(
  x: number,
  pointCount: number,
  width: number,
): number {
  const index = Math.floor(x / getSlotWidth(pointCount, width));
  return clampValue(index, 0, pointCount - 1);
}

function buildDateLabels(points: TrendPoint[], slotWidth: number): Shape[] {
  const lastIndex = points.length - 1;
  const isCentered = slotWidth >= 60;
  const indices = isCentered
    ? [...points.keys()]
    : [0, Math.floor(lastIndex / 2), lastIndex];
  return indices.map((index) => {
    const label = {
      kind: "text",
      text: points[index]?.label ?? "",
      y: HEIGHT - 6,
    } as const;
    if (!isCentered && index === 0) return { ...label, x: 0 };
    return !isCentered && index === lastIndex
      ? { ...label, x: points.length * slotWidth, anchor: "end" }
      : { ...label, x: (index + 0.5) * slotWidth, anchor: "middle" };
  });
}

/** Bars from 0 to 100% under a dashed target line, each with its value where that fits. */
export function buildOeeTrend(
  points: TrendPoint[],
  { target, selectedIndex }: { target: number | null; selectedIndex?: number },
  width: number,
): Drawing {
  const getY = createLinearScale([0, 1], [PLOT.bottom, PLOT.top]);
  const slotWidth = getSlotWidth(points.length, width);
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.8);

  function buildLevel(ratio: number): Shape[] {
    return buildGridLine({
      y: getY(ratio),
      startX: 0,
      endX: width - PLOT.rightMargin,
      label: formatPercent(ratio, 0),
      labelX: width,
      isTarget: ratio === target,
    });
  }

  const gridRatios = [0, 0.5, 1].filter(
    (ratio) =>
      target === null || Math.abs(getY(ratio) - getY(target)) >= MIN_LABEL_GAP,
  );
  const bars = points.flatMap(({ result: { oee } }, index): Shape[] => {
    if (oee === null) return [];
    const height = Math.max(1, PLOT.bottom - getY(oee));
    const isDimmed = selectedIndex !== undefined && index !== selectedIndex;
    const centerX = (index + 0.5) * slotWidth;
    const text = formatNumber(oee * 100, 1);
    const hasLabel =
      !isDimmed &&
      height >= MIN_LABELLED_BAR_HEIGHT &&
      estimateTextWidth(text, 12) + 4 <= barWidth;
    const label: Shape = {
      kind: "text",
      text,
      x: centerX,
      y: PLOT.bottom - 8,
      anchor: "middle",
      weight: "semibold",
      fill: "surface",
    };
    return [
      {
        kind: "rect",
        x: centerX - barWidth / 2,
        y: PLOT.bottom - height,
        width: barWidth,
        height,
        radius: Math.min(4, barWidth / 3),
        fill: "accent",
        opacity: isDimmed ? 0.35 : 1,
      },
      ...(hasLabel ? [label] : []),
    ];
  });

  return {
    width,
    height: HEIGHT,
    shapes: [
      ...gridRatios.flatMap(buildLevel),
      ...bars,
      ...(target === null ? [] : buildLevel(target)),
      ...buildDateLabels(points, slotWidth),
    ],
  };
}
