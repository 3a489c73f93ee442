import {
  clampValue,
  type Limits,
  type SpcChartName,
  type SpcPoint,
} from "@taktwell/domain";

import { buildLimitShapes } from "./controlChartLimits";
import { buildPointMarks } from "./controlChartMarks";
import type { Drawing, Point, Shape } from "./drawing";
import { createLinearScale } from "./scale";
import { estimateTextWidth } from "./textLayout";

const FONT_SIZE = 12;
const LABEL_GAP = 10;
const LABEL_HEIGHT = 14;
const VERTICAL_PADDING = 11;
const TIME_AXIS_HEIGHT = 18;
const MIN_SLOT_COUNT = 10;

export interface ControlChartOptions {
  points: SpcPoint[];
  chart: SpcChartName;
  width: number;
  plotHeight: number;
  formatValue(value: number): string;
  /** Adds a time axis. */
  formatTime?(instant: string): string;
  selectedId?: string | null;
  /** A labelled vertical line before `points[index]`. */
  marker?: { index: number; label: string };
}

function listLevels(limits: Limits | null | undefined): number[] {
  return limits ? [limits.cl, limits.ucl, limits.lcl] : [];
}

function listValues(points: SpcPoint[], chart: SpcChartName): number[] {
  return points.flatMap((point) => {
    const statistic = point[chart];
    return statistic ? [statistic.value, ...listLevels(statistic.limits)] : [];
  });
}

/** The labels of both charts set the gutter, so that their points line up. */
function getLayout({ points, width, formatValue }: ControlChartOptions) {
  const values = [
    ...listValues(points, "location"),
    ...listValues(points, "dispersion"),
  ];
  const labelWidths = [Math.min(0, ...values), Math.max(0, ...values)].map(
    (value) => estimateTextWidth(formatValue(value), FONT_SIZE),
  );
  const plotWidth = width - Math.max(...labelWidths) - LABEL_GAP;
  const slotWidth = plotWidth / Math.max(points.length, MIN_SLOT_COUNT);
  // Half a slot of padding would clip the marks of a dense chart.
  const inset = Math.max(0, 7 - slotWidth / 2);
  const pitch = slotWidth * (1 - (2 * inset) / plotWidth);
  return {
    plotWidth,
    pitch,
    getX: (index: number) => inset + (index + 0.5) * pitch,
  };
}

export function findNearestPoint(
  options: ControlChartOptions,
  x: number,
): SpcPoint | undefined {
  const { pitch, getX } = getLayout(options);
  const index = Math.round((x - getX(0)) / pitch);
  return options.points[clampValue(index, 0, options.points.length - 1)];
}

/** A label that would overlap an earlier one is left out. */
function buildValueLabels(
  { width, formatValue }: ControlChartOptions,
  levels: number[],
  getY: (value: number) => number,
): Shape[] {
  return levels
    .filter((level, index) =>
      levels
        .slice(0, index)
        .every(
          (earlier) => Math.abs(getY(earlier) - getY(level)) >= LABEL_HEIGHT,
        ),
    )
    .map((level) => ({
      kind: "text",
      x: width,
      y: getY(level) + 4,
      text: formatValue(level),
      anchor: "end",
    }));
}

function buildTimeLabels(
  { points, plotHeight, formatTime }: ControlChartOptions,
  endX: number,
): Shape[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!formatTime || !first || !last) return [];
  const y = plotHeight + TIME_AXIS_HEIGHT - 4;
  const firstText = formatTime(first.subgroup.data.takenAt);
  const lastText = formatTime(last.subgroup.data.takenAt);
  const firstLabel: Shape = { kind: "text", x: 0, y, text: firstText };
  return estimateTextWidth(firstText + lastText, FONT_SIZE) < endX
    ? [firstLabel, { kind: "text", x: endX, y, text: lastText, anchor: "end" }]
    : [firstLabel];
}

function buildMarker(
  { marker, chart, plotHeight }: ControlChartOptions,
  getX: (index: number) => number,
): Shape[] {
  if (!marker) return [];
  const x = getX(marker.index - 0.5);
  const line: Shape = {
    kind: "line",
    x1: x,
    y1: 0,
    x2: x,
    y2: plotHeight,
    stroke: "success",
    strokeWidth: 1.5,
  };
  return chart === "location"
    ? [line, { kind: "text", x: x + 4, y: FONT_SIZE - 2, text: marker.label }]
    : [line];
}

export function buildControlChart(options: ControlChartOptions): Drawing {
  const { points, chart, width, plotHeight, selectedId } = options;
  const { plotWidth, pitch, getX } = getLayout(options);
  const values = listValues(points, chart);
  const extent = [Math.min(...values), Math.max(...values)] as const;
  const getY = createLinearScale(extent, [
    plotHeight - VERTICAL_PADDING,
    VERTICAL_PADDING,
  ]);

  const slots = points.map((point, index) => {
    const limits = point[chart]?.limits;
    return {
      left: getX(index - 0.5),
      right: index === points.length - 1 ? plotWidth : getX(index + 0.5),
      phaseId: point.phaseId,
      limitsY: limits
        ? { lcl: getY(limits.lcl), cl: getY(limits.cl), ucl: getY(limits.ucl) }
        : null,
    };
  });
  const plottedPoints = points.flatMap((point, index) => {
    const statistic = point[chart];
    return statistic
      ? { point, position: { x: getX(index), y: getY(statistic.value) } }
      : [];
  });
  const positions: Point[] = plottedPoints.map(({ position }) => position);
  const latestLimits = plottedPoints
    .flatMap(({ point }) => point[chart]?.limits ?? [])
    .at(-1);
  const gridLevels = latestLimits || values.length === 0 ? [] : [...extent];
  const selectedIndex = points.findIndex(
    ({ subgroup }) => subgroup.id === selectedId,
  );
  const selectedX = getX(selectedIndex);
  const selection: Shape[] =
    selectedIndex < 0
      ? []
      : [
          {
            kind: "rect",
            x: selectedX - 6,
            y: 0,
            width: 12,
            height: plotHeight,
            radius: 6,
            fill: "accent",
            opacity: 0.18,
          },
        ];

  return {
    width,
    height: plotHeight + (options.formatTime ? TIME_AXIS_HEIGHT : 0),
    shapes: [
      ...gridLevels.map(getY).map((y): Shape => ({
        kind: "line",
        x1: 0,
        y1: y,
        x2: plotWidth,
        y2: y,
        stroke: "border",
      })),
      ...buildLimitShapes(slots, plotHeight),
      ...selection,
      ...buildMarker(options, getX),
      {
        kind: "polyline",
        points: positions,
        stroke: "accent",
        strokeWidth: 1.5,
      },
      ...plottedPoints.flatMap(({ point, position }) =>
        buildPointMarks(position, pitch < 8 ? 2 : 2.75, {
          ...point,
          isViolation: point.violations.some(
            (violation) => violation.chart === chart,
          ),
        }),
      ),
      ...buildValueLabels(
        options,
        [...listLevels(latestLimits), ...gridLevels],
        getY,
      ),
      ...buildTimeLabels(options, getX(points.length - 0.5)),
    ],
  };
}
