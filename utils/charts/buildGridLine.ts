import type { Shape } from "./drawing";

interface GridLine {
  y: number;
  startX: number;
  endX: number;
  label: string;
  /** The right edge of the label. */
  labelX: number;
  /** Draws a dashed line and a bold label. */
  isTarget?: boolean;
}

/** A horizontal line with its value on the axis. */
export function buildGridLine({
  y,
  startX,
  endX,
  label,
  labelX,
  isTarget = false,
}: GridLine): Shape[] {
  return [
    {
      kind: "line",
      x1: startX,
      y1: y,
      x2: endX,
      y2: y,
      ...(isTarget
        ? { stroke: "textPrimary", dash: [4, 3] }
        : { stroke: "border" }),
    },
    {
      kind: "text",
      text: label,
      x: labelX,
      y: y + 4,
      anchor: "end",
      ...(isTarget && { fill: "textPrimary", weight: "semibold" }),
    },
  ];
}
