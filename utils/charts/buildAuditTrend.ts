import { buildGridLine } from "./buildGridLine";
import { formatShortDate } from "../dates";
import { formatPercent } from "../numbers";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";

const PLOT_TOP = 22;
const PLOT_BOTTOM = 142;
const AXIS_WIDTH = 38;
const POINT_INSET = 24;
const MIN_LABEL_SPACING = 48;
const GRID_RATIOS = [0, 0.5, 1];

/** `audits` are oldest first and evenly spaced. The last one is emphasised. */
export function buildAuditTrend(
  audits: { date: string; ratio: number }[],
  width: number,
): Drawing {
  const lastIndex = audits.length - 1;
  const toX = createLinearScale(
    [0, lastIndex],
    [AXIS_WIDTH + POINT_INSET, width - POINT_INSET],
  );
  const toY = createLinearScale([0, 1], [PLOT_BOTTOM, PLOT_TOP]);
  const labelStep = Math.ceil(MIN_LABEL_SPACING / Math.max(1, toX(1) - toX(0)));

  const grid = GRID_RATIOS.flatMap((ratio) =>
    buildGridLine({
      y: toY(ratio),
      startX: AXIS_WIDTH,
      endX: width,
      label: formatPercent(ratio, 0),
      labelX: AXIS_WIDTH - 5,
    }),
  );
  const marks = audits.flatMap(({ date, ratio }, index): Shape[] => {
    const [x, y] = [toX(index), toY(ratio)];
    const isLast = index === lastIndex;
    const dot: Shape = {
      kind: "circle",
      cx: x,
      cy: y,
      r: isLast ? 5 : 3.5,
      fill: isLast ? "accent" : "surface",
      stroke: "accent",
      strokeWidth: 2,
    };
    if ((lastIndex - index) % labelStep !== 0) return [dot];
    return [
      dot,
      {
        kind: "text",
        x,
        y: y - 10,
        anchor: "middle",
        weight: isLast ? "bold" : "medium",
        fill: isLast ? "textPrimary" : "textLabel",
        text: formatPercent(ratio, 0),
      },
      {
        kind: "text",
        x,
        y: PLOT_BOTTOM + 18,
        anchor: "middle",
        text: formatShortDate(date),
      },
    ];
  });
  const points = audits.map(({ ratio }, index) => ({
    x: toX(index),
    y: toY(ratio),
  }));

  return {
    width,
    height: PLOT_BOTTOM + 24,
    shapes: [
      ...grid,
      { kind: "polyline", points, stroke: "accent", strokeWidth: 2 },
      ...marks,
    ],
  };
}
