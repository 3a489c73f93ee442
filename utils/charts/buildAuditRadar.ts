import {
  FIVE_S_CATEGORY_LABELS,
  type FiveSCategory,
  MAX_AUDIT_SCORE,
} from "@taktwell/domain";

import { formatNumber } from "../numbers";
import type { Drawing, Point, Shape } from "./drawing";

type CategoryScores = { category: FiveSCategory; average: number | null }[];

const MAX_RADIUS = 104;
const SIDE_LABEL_WIDTH = 76;
const LABEL_HEIGHT = 40;
const LEGEND_HEIGHT = 26;
const PREVIOUS_PAINT = { stroke: "textSecondary", strokeWidth: 1.5 } as const;
const CURRENT_PAINT = { stroke: "accent", strokeWidth: 2.5 } as const;
const DASH = [4, 3];

function buildLegend(
  previousLabel: string,
  centerX: number,
  y: number,
): Shape[] {
  const lineY = y - 4;
  return [
    {
      kind: "line",
      x1: centerX - 92,
      x2: centerX - 76,
      y1: lineY,
      y2: lineY,
      ...CURRENT_PAINT,
    },
    { kind: "text", x: centerX - 70, y, text: "This audit" },
    {
      kind: "line",
      x1: centerX + 12,
      x2: centerX + 30,
      y1: lineY,
      y2: lineY,
      dash: DASH,
      ...PREVIOUS_PAINT,
    },
    { kind: "text", x: centerX + 36, y, text: previousLabel },
  ];
}

/** Places a label outside the tip of its axis: above, beside or below the chart. */
function getLabelPoint(tip: Point, center: Point): Point {
  const side = Math.sign(Math.round(tip.x - center.x));
  if (side === 0) return { x: tip.x, y: tip.y - 26 };
  if (tip.y < center.y)
    return {
      x: tip.x + (side * SIDE_LABEL_WIDTH) / 2 + side * 2,
      y: tip.y - 6,
    };
  return { x: tip.x + side * 12, y: tip.y + 19 };
}

/** A category without a score has no vertex, so that it does not read as 0. */
export function buildAuditRadar(
  categories: CategoryScores,
  previous: { label: string; categories: CategoryScores } | undefined,
  width: number,
): Drawing {
  const radius = Math.min(MAX_RADIUS, width / 2 - SIDE_LABEL_WIDTH + 2);
  const center = { x: width / 2, y: LABEL_HEIGHT + radius };
  const chartBottom =
    center.y + radius * Math.cos(Math.PI / categories.length) + LABEL_HEIGHT;

  function getPoint(axisIndex: number, score: number): Point {
    const angle = (2 * Math.PI * axisIndex) / categories.length;
    const distance = (radius * score) / MAX_AUDIT_SCORE;
    return {
      x: center.x + distance * Math.sin(angle),
      y: center.y - distance * Math.cos(angle),
    };
  }
  const getVertices = (scores: CategoryScores) =>
    scores.flatMap(({ average }, index) =>
      average === null ? [] : getPoint(index, average),
    );

  const rings = Array.from(
    { length: MAX_AUDIT_SCORE },
    (_, ringIndex): Shape => ({
      kind: "polygon",
      points: categories.map((_scores, index) =>
        getPoint(index, ringIndex + 1),
      ),
      stroke: ringIndex + 1 === MAX_AUDIT_SCORE ? "borderStrong" : "border",
    }),
  );
  const axes = categories.flatMap(({ category, average }, index): Shape[] => {
    const tip = getPoint(index, MAX_AUDIT_SCORE);
    const { x, y } = getLabelPoint(tip, center);
    return [
      { kind: "polyline", points: [center, tip], stroke: "border" },
      {
        kind: "text",
        x,
        y,
        anchor: "middle",
        text: FIVE_S_CATEGORY_LABELS[category],
      },
      {
        kind: "text",
        x,
        y: y + 17,
        anchor: "middle",
        size: 15,
        weight: "bold",
        fill: "textPrimary",
        text: formatNumber(average, 1),
      },
    ];
  });
  const previousShapes: Shape[] = previous
    ? [
        {
          kind: "polygon",
          points: getVertices(previous.categories),
          dash: DASH,
          ...PREVIOUS_PAINT,
        },
        ...buildLegend(
          previous.label,
          center.x,
          chartBottom + LEGEND_HEIGHT - 6,
        ),
      ]
    : [];
  const vertices = getVertices(categories);

  return {
    width,
    height: Math.ceil(chartBottom) + (previous ? LEGEND_HEIGHT : 0),
    shapes: [
      ...rings,
      ...axes,
      { kind: "polygon", points: vertices, fill: "accent", opacity: 0.16 },
      ...previousShapes,
      { kind: "polygon", points: vertices, ...CURRENT_PAINT },
      ...vertices.map(({ x, y }): Shape => ({
        kind: "circle",
        cx: x,
        cy: y,
        r: 4,
        fill: "accent",
      })),
    ],
  };
}
