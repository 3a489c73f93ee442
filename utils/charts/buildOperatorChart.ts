import type { ColorName } from "@/config/theme";

import { buildGridLine } from "./buildGridLine";
import { estimateTextWidth, wrapText } from "./textLayout";
import { formatNumber } from "../numbers";
import type { Drawing, Point, Shape } from "./drawing";
import { createLinearScale, getNiceAxis } from "./scale";

const HEIGHT = 208;
const PLOT = { top: 12, bottom: 152, left: 12 };
const FONT_SIZE = 12;

/** Series differ in dash as well as colour. */
const SERIES_STYLES: { stroke: ColorName; dash?: number[] }[] = [
  { stroke: "accent" },
  { stroke: "warning", dash: [6, 3] },
  { stroke: "textLabel", dash: [2, 3] },
];

interface OperatorChartInput {
  /** Indexed `[part][operator]`. */
  cellMeans: number[][];
  operatorNames: string[];
  selectedPartIndex?: number | null;
}

function getLayout(cellMeans: number[][], width: number) {
  const axis = getNiceAxis(cellMeans.flat());
  const ticks = axis.ticks.map((value) => ({
    value,
    text: formatNumber(value, axis.decimalCount),
  }));
  const right =
    width -
    20 -
    Math.max(...ticks.map(({ text }) => estimateTextWidth(text, FONT_SIZE)));
  return {
    ticks,
    right,
    getX: createLinearScale([0, cellMeans.length - 1], [PLOT.left, right]),
    getY: createLinearScale(axis.domain, [PLOT.bottom, PLOT.top]),
  };
}

export function findNearestPartIndex(
  cellMeans: number[][],
  point: Point,
  width: number,
): number {
  const { getX } = getLayout(cellMeans, width);
  const distances = cellMeans.map((_, partIndex) =>
    Math.abs(getX(partIndex) - point.x),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Each operator's mean of each part. Lines that are not parallel show an interaction. */
export function buildOperatorChart(
  { cellMeans, operatorNames, selectedPartIndex = null }: OperatorChartInput,
  width: number,
): Drawing {
  const { ticks, right, getX, getY } = getLayout(cellMeans, width);

  const grid = ticks.flatMap(({ value, text }) =>
    buildGridLine({
      y: getY(value),
      startX: 0,
      endX: right + 10,
      label: text,
      labelX: width,
    }),
  );
  const partLabels = cellMeans.map((_, partIndex): Shape => ({
    kind: "text",
    text: String(partIndex + 1),
    x: getX(partIndex),
    y: PLOT.bottom + 20,
    anchor: "middle",
  }));
  const selection: Shape[] =
    selectedPartIndex === null
      ? []
      : [
          {
            kind: "rect",
            x: getX(selectedPartIndex) - 11,
            y: 0,
            width: 22,
            height: PLOT.bottom + 26,
            radius: 6,
            fill: "tint",
          },
        ];

  const legendWidth = width / operatorNames.length;
  const series = operatorNames.flatMap((name, operatorIndex): Shape[] => {
    const style = { ...SERIES_STYLES[operatorIndex], strokeWidth: 2 };
    const points = cellMeans.map((means, partIndex) => ({
      x: getX(partIndex),
      y: getY(means[operatorIndex] ?? NaN),
    }));
    const legend = { x: operatorIndex * legendWidth, y: HEIGHT - 10 };
    const [legendText = ""] = wrapText(name, {
      maxWidth: legendWidth - 28,
      fontSize: FONT_SIZE,
      maxLineCount: 1,
    });
    return [
      { kind: "polyline", points, ...style },
      ...points.map(({ x, y }): Shape => ({
        kind: "circle",
        cx: x,
        cy: y,
        r: 2.5,
        fill: style.stroke,
      })),
      {
        kind: "line",
        x1: legend.x,
        x2: legend.x + 17,
        y1: legend.y,
        y2: legend.y,
        ...style,
      },
      { kind: "text", text: legendText, x: legend.x + 22, y: legend.y + 4 },
    ];
  });

  return {
    width,
    height: HEIGHT,
    shapes: [...selection, ...grid, ...partLabels, ...series],
  };
}
