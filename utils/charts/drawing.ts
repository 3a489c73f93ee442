import type { ColorName, FONT_FAMILIES, ThemeColors } from "@/config/theme";

export interface Point {
  x: number;
  y: number;
}

/** A shape has no fill and no stroke unless it names one. */
interface Paint {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  opacity?: number;
  /** Alternating lengths of dash and gap. */
  dash?: number[];
}

/** One line of text; `y` is its baseline. Use `wrapText` for several lines. */
export interface TextShape extends Point {
  kind: "text";
  text: string;
  fill?: ColorName;
  opacity?: number;
  size?: number;
  weight?: keyof typeof FONT_FAMILIES;
  anchor?: "start" | "middle" | "end";
  /** Clockwise, about (x, y). */
  rotationDeg?: number;
}

export type Shape =
  | (Paint & { kind: "line"; x1: number; y1: number; x2: number; y2: number })
  | (Paint & { kind: "polyline" | "polygon"; points: Point[] })
  | (Paint &
      Point & { kind: "rect"; width: number; height: number; radius?: number })
  | (Paint & { kind: "circle"; cx: number; cy: number; r: number })
  | (Paint & { kind: "path"; d: string })
  | TextShape;

/** A chart's geometry, painted in order. The screen and the PDF both render it. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

function hasFiniteNumbers(value: unknown): boolean {
  if (typeof value === "number") return Number.isFinite(value);
  if (typeof value !== "object" || value === null) return true;
  return Object.values(value).every(hasFiniteNumbers);
}

function toFiniteLength(length: number): number {
  return Number.isFinite(length) ? Math.max(0, length) : 0;
}

/** Android's SVG parser crashes the app on a coordinate such as NaN. */
export function removeNonFiniteShapes(drawing: Drawing): Drawing {
  const shapes = drawing.shapes
    .map((shape) =>
      "points" in shape
        ? { ...shape, points: shape.points.filter(hasFiniteNumbers) }
        : shape,
    )
    .filter(hasFiniteNumbers)
    .filter((shape) => !("points" in shape) || shape.points.length > 0)
    .filter(
      (shape) =>
        shape.kind !== "path" || !/NaN|Infinity|undefined|null/.test(shape.d),
    );
  return {
    width: toFiniteLength(drawing.width),
    height: toFiniteLength(drawing.height),
    shapes,
  };
}

export function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(" ");
}

export function resolvePaint(paint: Paint, colors: ThemeColors) {
  return {
    fill: paint.fill ? colors[paint.fill] : "none",
    stroke: paint.stroke ? colors[paint.stroke] : "none",
    strokeWidth: paint.strokeWidth ?? 1,
    strokeDasharray: paint.dash?.join(" "),
    opacity: paint.opacity ?? 1,
  };
}

export function resolveTextStyle(shape: TextShape, colors: ThemeColors) {
  return {
    fill: colors[shape.fill ?? "textSecondary"],
    opacity: shape.opacity ?? 1,
    fontSize: shape.size ?? 12,
    textAnchor: shape.anchor ?? "start",
    transform: shape.rotationDeg
      ? `rotate(${shape.rotationDeg} ${shape.x} ${shape.y})`
      : undefined,
  };
}
