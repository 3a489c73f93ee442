import { evaluateSpcSeries } from "@taktwell/domain";

import {
  buildCapabilityHistogram,
  listHistogramBins,
} from "./capabilityHistogram";
import {
  buildControlChart,
  type ControlChartOptions,
  findNearestPoint,
} from "./controlChart";
import { removeNonFiniteShapes } from "./drawing";

function buildOptions(readings: number[]): ControlChartOptions {
  const subgroups = readings.map((reading, index) => ({
    id: String(index),
    data: { takenAt: new Date(index).toISOString(), values: [reading] },
  }));
  const { points } = evaluateSpcSeries(
    { chartType: "individuals", subgroupSize: 1 },
    subgroups,
  );
  return {
    points,
    chart: "location",
    width: 320,
    plotHeight: 150,
    formatValue: (value) => value.toFixed(1),
  };
}

const BASELINE = Array.from({ length: 20 }, (_, index) => 9 + 2 * (index % 2));

it("draws a violation as a red diamond and the other points as circles", () => {
  const { shapes } = buildControlChart(buildOptions([...BASELINE, 30]));

  expect(
    shapes.filter(({ kind, fill }) => kind === "polygon" && fill === "danger"),
  ).toHaveLength(1);
  expect(
    shapes.filter(({ kind, fill }) => kind === "circle" && fill === "surface"),
  ).toHaveLength(20);
});

it("labels the centre line and both limits", () => {
  const { shapes } = buildControlChart(buildOptions(BASELINE));

  expect(
    shapes.flatMap((shape) => (shape.kind === "text" ? shape.text : [])),
  ).toEqual(["10.0", "15.3", "4.7"]);
});

it.each([
  ["no points", []],
  ["one point", [5]],
  ["equal points", BASELINE.map(() => 5)],
])("has finite coordinates for %s", (_name, readings) => {
  const drawing = buildControlChart(buildOptions(readings));

  expect(JSON.stringify(drawing)).not.toContain("null");
});

it("selects the newest point for a press on the value labels", () => {
  expect(findNearestPoint(buildOptions(BASELINE), 315)?.subgroup.id).toBe("19");
});

it("puts the same number of gauge steps in each histogram bin", () => {
  const values = Array.from({ length: 16 }, (_, index) => 42 + index / 1000);

  expect(listHistogramBins(values).map(({ count }) => count)).toEqual([
    4, 4, 4, 4,
  ]);
});

it("draws a histogram of equal readings as one bar", () => {
  const drawing = buildCapabilityHistogram({
    values: [5, 5, 5],
    mean: 5,
    sigma: 0,
    lsl: 4,
    usl: 6,
    width: 320,
  });

  expect(
    removeNonFiniteShapes(drawing).shapes.filter(({ kind }) => kind === "rect"),
  ).toHaveLength(1);
});
