import type { SpcStatistic } from "@taktwell/domain";

import { buildViolationMark } from "./controlChartMarks";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";

const HEIGHT = 48;
const PADDING = 6;

export interface SparklinePoint extends SpcStatistic {
  isViolation: boolean;
}

/** The band shows the limits of the newest point. */
export function buildControlSparkline(
  points: SparklinePoint[],
  width: number,
): Drawing {
  const limits = points.at(-1)?.limits;
  const values = [
    ...points.map(({ value }) => value),
    ...(limits ? [limits.lcl, limits.ucl] : []),
  ];
  const getX = createLinearScale(
    [0, points.length - 1],
    [PADDING, width - PADDING],
  );
  const getY = createLinearScale(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - PADDING, PADDING],
  );
  const positions = points.map(({ value }, index) => ({
    x: getX(index),
    y: getY(value),
  }));
  const band: Shape[] = limits
    ? [
        {
          kind: "rect",
          x: 0,
          y: getY(limits.ucl),
          width,
          height: getY(limits.lcl) - getY(limits.ucl),
          radius: 4,
          fill: "tint",
        },
      ]
    : [];
  return {
    width,
    height: HEIGHT,
    shapes: [
      ...band,
      {
        kind: "polyline",
        points: positions,
        stroke: "accent",
        strokeWidth: 1.5,
      },
      ...positions.slice(-1).map(({ x, y }): Shape => ({
        kind: "circle",
        cx: x,
        cy: y,
        r: 2.5,
        fill: "accent",
      })),
      ...positions
        .filter((_, index) => points[index]?.isViolation)
        .map((position) => buildViolationMark(position, 5)),
    ],
  };
}
