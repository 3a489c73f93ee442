import {
  getElapsedInterval,
  type MeasuredShift,
  type TimeInterval,
  toTimeInterval,
} from "@taktwell/domain";

import { formatTime } from "../dates";
import type { Drawing, Shape } from "./drawing";
import { createLinearScale } from "./scale";

const BAR_HEIGHT = 26;
/** A stop stands taller than run time, so that colour is not its only mark. */
const RUN_INSET = 3;
const MIN_SEGMENT_WIDTH = 3;
const TICKS = [
  { ratio: 0, anchor: "start" },
  { ratio: 0.5, anchor: "middle" },
  { ratio: 1, anchor: "end" },
] as const;

/** The shift from start to end: run time, stops, and what has not passed yet. */
export function buildShiftTimeline(
  { shift, stops }: MeasuredShift,
  { timeZone, nowMs }: { timeZone: string; nowMs: number },
  width: number,
): Drawing {
  const { startMs, endMs } = toTimeInterval(shift);
  const getX = createLinearScale(
    [startMs, Math.max(endMs, startMs + 1)],
    [0, width],
  );

  function getExtent(interval: TimeInterval) {
    const x = Math.min(getX(interval.startMs), width - MIN_SEGMENT_WIDTH);
    return { x, width: Math.max(MIN_SEGMENT_WIDTH, getX(interval.endMs) - x) };
  }

  const runBar = {
    kind: "rect",
    y: RUN_INSET,
    height: BAR_HEIGHT - 2 * RUN_INSET,
    radius: 5,
  } as const;
  const stopExtents = stops
    .flatMap(({ intervals }) => intervals)
    .map(getExtent);
  return {
    width,
    height: BAR_HEIGHT + 20,
    shapes: [
      { ...runBar, x: 0, width, fill: "border" },
      {
        ...runBar,
        ...getExtent(getElapsedInterval(shift, nowMs)),
        fill: "success",
      },
      ...stopExtents.map((extent): Shape => ({
        kind: "rect",
        x: extent.x - 1.5,
        width: extent.width + 3,
        y: 0,
        height: BAR_HEIGHT,
        fill: "surface",
      })),
      ...stopExtents.map((extent): Shape => ({
        kind: "rect",
        ...extent,
        y: 0,
        height: BAR_HEIGHT,
        radius: 1.5,
        fill: "danger",
      })),
      ...TICKS.map(({ ratio, anchor }): Shape => {
        const instant = new Date(
          startMs + ratio * (endMs - startMs),
        ).toISOString();
        return {
          kind: "text",
          text: formatTime(instant, timeZone),
          x: ratio * width,
          y: BAR_HEIGHT + 16,
          anchor,
        };
      }),
    ],
  };
}
