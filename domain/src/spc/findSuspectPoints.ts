import type { SpcPoint } from "./evaluatePhase";
import { RULE_POINT_COUNTS } from "./rules";

/**
 * Returns the points from the last in-control one, exclusive, to the end of the
 * out-of-control stretch that contains `points[alertIndex]`. The points that
 * build up a run or a trend are not in control, although only the last is flagged.
 */
export function findSuspectPoints<Point extends SpcPoint>(
  points: Point[],
  alertIndex: number,
) {
  const hasViolation = (index: number) =>
    Boolean(points[index]?.violations.length);
  let endIndex = alertIndex;
  while (hasViolation(endIndex + 1)) endIndex += 1;

  let startIndex = alertIndex;
  for (let index = endIndex; index >= startIndex - 1; index -= 1) {
    for (const { rule } of points[index]?.violations ?? []) {
      startIndex = Math.min(startIndex, index + 1 - RULE_POINT_COUNTS[rule]);
    }
  }
  return {
    lastInControlPoint: points[startIndex - 1] ?? null,
    suspectPoints: points.slice(startIndex, endIndex + 1),
  };
}
