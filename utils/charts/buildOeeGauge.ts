import { formatPercent } from "../numbers";
import type { Drawing, Point, Shape } from "./drawing";
import { formatTarget } from "../oee/formatOee";

const START_ANGLE_DEG = 135;
const SWEEP_ANGLE_DEG = 270;
const TRACK_WIDTH = 11;
const TARGET_RADIUS = 4.5;
const MARGIN = 3;

/** A 270° arc from 0 to 100%, with a ring at `target`. */
export function buildOeeGauge(
  oee: number | null,
  target: number | null,
  width: number,
): Drawing {
  const center = width / 2;
  const radius = center - TRACK_WIDTH / 2 - MARGIN;

  function getPoint(ratio: number, distance = radius): Point {
    const angle = ((START_ANGLE_DEG + ratio * SWEEP_ANGLE_DEG) * Math.PI) / 180;
    return {
      x: center + distance * Math.cos(angle),
      y: center + distance * Math.sin(angle),
    };
  }

  function buildArc(ratio: number, color: "border" | "accent"): Shape[] {
    const [start, end] = [getPoint(0), getPoint(ratio)];
    const largeArcFlag = ratio * SWEEP_ANGLE_DEG > 180 ? 1 : 0;
    const buildCap = ({ x, y }: Point): Shape => ({
      kind: "circle",
      cx: x,
      cy: y,
      r: TRACK_WIDTH / 2,
      fill: color,
    });
    return [
      {
        kind: "path",
        d: `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`,
        stroke: color,
        strokeWidth: TRACK_WIDTH,
      },
      buildCap(start),
      buildCap(end),
    ];
  }

  function buildTargetMarker(ratio: number): Shape {
    const { x, y } = getPoint(ratio);
    return {
      kind: "circle",
      cx: x,
      cy: y,
      r: TARGET_RADIUS,
      fill: "surface",
      stroke: "textPrimary",
      strokeWidth: 2,
    };
  }

  return {
    width,
    height: Math.ceil(getPoint(0).y + TRACK_WIDTH),
    shapes: [
      ...buildArc(1, "border"),
      ...(oee ? buildArc(oee, "accent") : []),
      ...(target === null ? [] : [buildTargetMarker(target)]),
      {
        kind: "text",
        text: formatPercent(oee),
        x: center,
        y: center + 6,
        anchor: "middle",
        size: Math.round(width * 0.18),
        weight: "bold",
        fill: "textPrimary",
      },
      {
        kind: "text",
        text: target === null ? "OEE" : formatTarget(target),
        x: center,
        y: center + 25,
        anchor: "middle",
      },
    ],
  };
}
