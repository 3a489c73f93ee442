import type { DowntimeLoss } from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";

import { buildGridLine } from "./buildGridLine";
import { formatPercent } from "../numbers";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";
import { estimateTextWidth } from "./textLayout";
import { formatMinutes } from "../oee/formatOee";

const HEIGHT = 176;
const PLOT = { top: 10, bottom: HEIGHT - 36, rightMargin: 40 };
const MAX_BAR_WIDTH = 44;
const LABEL_LINE_HEIGHT = 14;

export function describeLosses(losses: DowntimeLoss[]): string {
  const parts = losses.map(
    ({ reason, durationMin }) =>
      `${getReasonLabel(reason)} ${formatMinutes(durationMin)}`,
  );
  return `Downtime by reason: ${parts.join(", ")}`;
}

/** Each reason's share of downtime as a bar, with the cumulative share as a line. */
export function buildLossPareto(
  losses: DowntimeLoss[],
  width: number,
): Drawing {
  const plotWidth = width - PLOT.rightMargin;
  const slotWidth = plotWidth / Math.max(1, losses.length);
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const getX = (index: number) => (index + 0.5) * slotWidth;
  const getY = createLinearScale([0, 1], [PLOT.bottom, PLOT.top]);
  const points = losses.map(({ cumulativeShare }, index) => ({
    x: getX(index),
    y: getY(cumulativeShare),
  }));

  const grid = [0, 0.5, 1].flatMap((ratio) =>
    buildGridLine({
      y: getY(ratio),
      startX: 0,
      endX: plotWidth,
      label: formatPercent(ratio, 0),
      labelX: width,
    }),
  );
  const bars = losses.map(({ share }, index): Shape => {
    const height = Math.max(1, PLOT.bottom - getY(share));
    return {
      kind: "rect",
      x: getX(index) - barWidth / 2,
      y: PLOT.bottom - height,
      width: barWidth,
      height,
      radius: 3,
      fill: "accent",
    };
  });
  // Labels that are wider than their slot alternate between two lines.
  const isStaggered = losses.some(
    ({ reason }) => estimateTextWidth(getReasonLabel(reason), 12) > slotWidth,
  );
  const labels = losses.map(({ reason }, index): Shape => {
    const text = getReasonLabel(reason);
    return {
      kind: "text",
      text,
      x: Math.max(getX(index), estimateTextWidth(text, 12) / 2),
      y: PLOT.bottom + 17 + (isStaggered ? index % 2 : 0) * LABEL_LINE_HEIGHT,
      anchor: "middle",
    };
  });

  return {
    width,
    height: HEIGHT,
    shapes: [
      ...grid,
      ...bars,
      { kind: "polyline", points, stroke: "textLabel", strokeWidth: 1.5 },
      ...points.map(({ x, y }): Shape => ({
        kind: "circle",
        cx: x,
        cy: y,
        r: 3.5,
        fill: "surface",
        stroke: "textLabel",
        strokeWidth: 1.5,
      })),
      ...labels,
    ],
  };
}
