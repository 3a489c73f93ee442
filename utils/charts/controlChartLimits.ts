import type { Limits } from "@taktwell/domain";

import type { Point, Shape } from "./drawing";

/** The horizontal extent of one point and the y coordinates of its limits. */
interface LimitSlot {
  left: number;
  right: number;
  phaseId: string;
  limitsY: Limits | null;
}

function traceSteps(slots: LimitSlot[], key: keyof Limits): Point[] {
  const corners = slots.flatMap(({ left, right, limitsY }) =>
    limitsY ? [left, right].map((x) => ({ x, y: limitsY[key] })) : [],
  );
  return corners.filter(
    ({ y }, index) =>
      corners[index - 1]?.y !== y || corners[index + 1]?.y !== y,
  );
}

function buildPhaseLimits(slots: LimitSlot[]): Shape[] {
  const upper = traceSteps(slots, "ucl");
  const lower = traceSteps(slots, "lcl");
  if (upper.length === 0) return [];
  return [
    {
      kind: "polygon",
      points: [...upper, ...[...lower].reverse()],
      fill: "tint",
    },
    { kind: "polyline", points: upper, stroke: "danger", dash: [4, 3] },
    { kind: "polyline", points: lower, stroke: "danger", dash: [4, 3] },
    {
      kind: "polyline",
      points: traceSteps(slots, "cl"),
      stroke: "textSecondary",
    },
  ];
}

/** The band and limits of each phase, as steps, with a divider where a phase starts. */
export function buildLimitShapes(
  slots: LimitSlot[],
  plotHeight: number,
): Shape[] {
  const phaseIds = [...new Set(slots.map(({ phaseId }) => phaseId))];
  const dividers = slots
    .filter(
      ({ phaseId }, index) =>
        index > 0 && slots[index - 1]?.phaseId !== phaseId,
    )
    .map(({ left }): Shape => ({
      kind: "line",
      x1: left,
      y1: 0,
      x2: left,
      y2: plotHeight,
      stroke: "textSecondary",
      dash: [2, 3],
    }));
  return [
    ...phaseIds.flatMap((id) =>
      buildPhaseLimits(slots.filter(({ phaseId }) => phaseId === id)),
    ),
    ...dividers,
  ];
}
