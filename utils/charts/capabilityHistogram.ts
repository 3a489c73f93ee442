import { formatNumber, formatNumberInput } from "../numbers";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale, getNiceAxis } from "./scale";

const HEIGHT = 132;
const PLOT_TOP = 22;
const BASELINE_Y = HEIGHT - 20;
const CURVE_SEGMENT_COUNT = 80;
const MAX_BIN_COUNT = 14;

interface HistogramOptions {
  values: number[];
  mean: number;
  /** Of the normal curve. 0 leaves the curve out. */
  sigma: number;
  lsl?: number | null;
  usl?: number | null;
  width: number;
}

/**
 * A bin is a whole number of gauge steps wide, with its edges between steps;
 * otherwise bins would hold unequal numbers of possible readings.
 */
export function listHistogramBins(values: number[]) {
  const levels = [...new Set(values)].sort((left, right) => left - right);
  const min = levels[0] ?? 0;
  const spread = (levels.at(-1) ?? 0) - min;
  const gaps = levels
    .slice(1)
    .map((level, index) => level - (levels[index] ?? level));
  const step = spread > 0 ? Math.min(...gaps) : Math.abs(min) / 1000 || 1;
  const targetCount = Math.min(
    MAX_BIN_COUNT,
    Math.ceil(Math.sqrt(values.length)),
  );
  const binWidth =
    step * Math.ceil(Math.round(spread / step + 1) / targetCount);
  const start = min - step / 2;
  const indices = values.map((value) => Math.floor((value - start) / binWidth));
  return Array.from({ length: Math.max(0, ...indices) + 1 }, (_, binIndex) => ({
    start: start + binIndex * binWidth,
    end: start + (binIndex + 1) * binWidth,
    count: indices.filter((index) => index === binIndex).length,
  }));
}

function buildSpecificationLine(
  label: string,
  x: number,
  anchor: "start" | "end",
): Shape[] {
  return [
    {
      kind: "line",
      x1: x,
      y1: PLOT_TOP - 4,
      x2: x,
      y2: BASELINE_Y,
      stroke: "danger",
      strokeWidth: 1.5,
    },
    {
      kind: "text",
      x,
      y: 12,
      text: label,
      anchor,
      fill: "textLabel",
      weight: "medium",
    },
  ];
}

export function buildCapabilityHistogram(options: HistogramOptions): Drawing {
  const { values, mean, sigma, lsl = null, usl = null, width } = options;
  const bins = listHistogramBins(values);
  const levels = [
    ...bins.flatMap(({ start, end }) => [start, end]),
    mean - 3 * sigma,
    mean + 3 * sigma,
    lsl ?? mean,
    usl ?? mean,
  ];
  const [min, max] = [Math.min(...levels), Math.max(...levels)];
  const getX = createLinearScale([min, max], [8, width - 8]);

  const binWidth = bins[0] ? bins[0].end - bins[0].start : 0;
  const peakCount =
    sigma > 0
      ? (values.length * binWidth) / (sigma * Math.sqrt(2 * Math.PI))
      : 0;
  const getY = createLinearScale(
    [0, Math.max(peakCount, ...bins.map(({ count }) => count))],
    [BASELINE_Y, PLOT_TOP],
  );
  const curve = Array.from(
    { length: sigma > 0 ? CURVE_SEGMENT_COUNT + 1 : 0 },
    (_, index) => {
      const z = (6 * index) / CURVE_SEGMENT_COUNT - 3;
      return {
        x: getX(mean + z * sigma),
        y: getY(peakCount * Math.exp(-(z ** 2) / 2)),
      };
    },
  );
  const axis = getNiceAxis([min, max], 3);
  const ticks = axis.ticks.filter(
    (tick) => getX(tick) > 24 && getX(tick) < width - 24,
  );
  const getAnchor = (value: number) =>
    getX(value) < width / 2 ? "start" : "end";
  const canShowValues =
    lsl === null || usl === null || getX(usl) - getX(lsl) > 180;
  const buildLimit = (name: string, value: number | null) =>
    value === null
      ? []
      : buildSpecificationLine(
          canShowValues ? `${name} ${formatNumberInput(value)}` : name,
          getX(value),
          getAnchor(value),
        );

  return {
    width,
    height: HEIGHT,
    shapes: [
      ...bins.map(({ start, end, count }): Shape => ({
        kind: "rect",
        x: getX(start) + 0.5,
        y: getY(count),
        width: Math.max(1, getX(end) - getX(start) - 1),
        height: BASELINE_Y - getY(count),
        radius: 1.5,
        fill: "accent",
        opacity: 0.55,
      })),
      { kind: "polyline", points: curve, stroke: "accent", strokeWidth: 1.5 },
      {
        kind: "line",
        x1: 0,
        y1: BASELINE_Y,
        x2: width,
        y2: BASELINE_Y,
        stroke: "borderStrong",
      },
      ...buildLimit("LSL", lsl),
      ...buildLimit("USL", usl),
      ...ticks.map((tick): Shape => ({
        kind: "text",
        x: getX(tick),
        y: HEIGHT - 4,
        text: formatNumber(tick, axis.decimalCount),
        anchor: "middle",
      })),
    ],
  };
}
