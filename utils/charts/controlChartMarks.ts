import type { Point, Shape } from "./drawing";

/** A red diamond, so that a violation differs in shape as well as colour. */
export function buildViolationMark({ x, y }: Point, radius: number): Shape {
  return {
    kind: "polygon",
    fill: "danger",
    points: [
      { x, y: y - radius },
      { x: x + radius, y },
      { x, y: y + radius },
      { x: x - radius, y },
    ],
  };
}

interface MarkState {
  isViolation: boolean;
  hasOpenAlert: boolean;
  isExcluded: boolean;
}

/** An open alert has a halo; an excluded point is boxed. */
export function buildPointMarks(
  position: Point,
  radius: number,
  state: MarkState,
): Shape[] {
  const { x, y } = position;
  const marks: Shape[] = [];
  if (state.isViolation && state.hasOpenAlert) {
    marks.push({
      kind: "circle",
      cx: x,
      cy: y,
      r: radius + 6,
      fill: "danger",
      opacity: 0.2,
    });
  }
  if (state.isExcluded) {
    const size = 2 * radius + 7;
    marks.push({
      kind: "rect",
      x: x - size / 2,
      y: y - size / 2,
      width: size,
      height: size,
      radius: 2,
      fill: "surface",
      stroke: "textSecondary",
    });
  }
  marks.push(
    state.isViolation
      ? buildViolationMark(position, radius + 2.5)
      : {
          kind: "circle",
          cx: x,
          cy: y,
          r: radius,
          fill: "surface",
          stroke: state.isExcluded ? "textSecondary" : "accent",
          strokeWidth: 1.5,
        },
  );
  return marks;
}
