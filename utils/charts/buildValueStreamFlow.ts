import { type AnalyzedVsmStep, splitIntoChunks } from "@taktwell/domain";

import { wrapText } from "./textLayout";
import { formatCount, formatNumber } from "../numbers";
import type { Drawing, Point, Shape } from "./drawing";
import { formatInventoryDays, formatSeconds } from "../vsm/durations";

const BOX_WIDTH = 104;
const QUEUE_WIDTH = 66;
const BOX_TOP = 2;
const HEADER_BOTTOM = BOX_TOP + 38;
const BOX_BOTTOM = HEADER_BOTTOM + 68;
const BOX_RADIUS = 10;
const PADDING = 9;
const LADDER_HIGH = BOX_BOTTOM + 28;
const LADDER_LOW = LADDER_HIGH + 20;

/** The width that one step and its queue take. */
export const FLOW_STEP_WIDTH = QUEUE_WIDTH + BOX_WIDTH;

function buildBox(step: AnalyzedVsmStep, x: number): Shape[] {
  const frame = {
    kind: "rect",
    x,
    y: BOX_TOP,
    width: BOX_WIDTH,
    height: BOX_BOTTOM - BOX_TOP,
    radius: BOX_RADIUS,
  } as const;
  const headerFill = step.valueAdding ? "infoSoft" : "warningSoft";
  const textX = x + PADDING;
  const nameLines = wrapText(step.name, {
    maxWidth: BOX_WIDTH - 2 * PADDING,
    fontSize: 13,
    maxLineCount: 2,
  });
  const nameY = BOX_TOP + (nameLines.length > 1 ? 16 : 24);
  const valueText = step.valueAdding ? "Adds value" : "No value";
  return [
    { ...frame, fill: "surface" },
    { ...frame, height: HEADER_BOTTOM - BOX_TOP, fill: headerFill },
    {
      kind: "rect",
      x,
      y: HEADER_BOTTOM - BOX_RADIUS,
      width: BOX_WIDTH,
      height: BOX_RADIUS,
      fill: headerFill,
    },
    { ...frame, stroke: step.valueAdding ? "borderStrong" : "warning" },
    ...nameLines.map((text, index): Shape => ({
      kind: "text",
      x: textX,
      y: nameY + index * 15,
      text,
      size: 13,
      weight: "semibold",
      fill: step.valueAdding ? "infoText" : "warningText",
    })),
    {
      kind: "text",
      x: textX,
      y: HEADER_BOTTOM + 21,
      text: formatSeconds(step.cycleSec),
      size: 15,
      weight: "bold",
      fill: step.isSlowerThanTakt ? "danger" : "textPrimary",
    },
    {
      kind: "text",
      x: textX,
      y: HEADER_BOTTOM + 40,
      text: formatCount(step.operators, "operator"),
    },
    step.isSlowerThanTakt
      ? {
          kind: "text",
          x: textX,
          y: HEADER_BOTTOM + 57,
          text: "Over takt",
          weight: "semibold",
          fill: "danger",
        }
      : { kind: "text", x: textX, y: HEADER_BOTTOM + 57, text: valueText },
  ];
}

function buildQueue(
  { inventory, inventoryDays }: AnalyzedVsmStep,
  left: number,
): Shape[] {
  const x = left + QUEUE_WIDTH / 2;
  const arrowY = (BOX_TOP + HEADER_BOTTOM) / 2;
  const tip = { x: x + 14, y: arrowY };
  const arrowPaint = { stroke: "textSecondary", strokeWidth: 1.5 } as const;
  const arrow: Shape[] = [
    {
      kind: "polyline",
      points: [{ x: x - 14, y: arrowY }, tip],
      ...arrowPaint,
    },
    {
      kind: "polyline",
      points: [{ x: x + 8, y: arrowY - 5 }, tip, { x: x + 8, y: arrowY + 5 }],
      ...arrowPaint,
    },
  ];
  if (inventory === 0) return arrow;
  const baseY = HEADER_BOTTOM + 22;
  const triangle = [
    { x, y: baseY - 20 },
    { x: x + 12, y: baseY },
    { x: x - 12, y: baseY },
  ];
  return [
    ...arrow,
    {
      kind: "polygon",
      points: triangle,
      fill: "warningSoft",
      stroke: "warning",
      strokeWidth: 1.5,
    },
    {
      kind: "text",
      x,
      y: baseY + 18,
      anchor: "middle",
      weight: "semibold",
      fill: "textLabel",
      text: formatNumber(inventory),
    },
    {
      kind: "text",
      x,
      y: baseY + 35,
      anchor: "middle",
      text: inventoryDays === null ? "" : formatInventoryDays(inventoryDays),
    },
  ];
}

interface Rung {
  left: number;
  right: number;
  durationSec: number;
  isValueAdding: boolean;
}

/** Value-adding time runs along the bottom of the ladder, and all other time along the top. */
function buildLadder(rungs: Rung[], exitPoints: Point[]): Shape[] {
  const getY = (rung: Rung) => (rung.isValueAdding ? LADDER_LOW : LADDER_HIGH);
  const getEnds = (rung: Rung): Point[] => [
    { x: rung.left, y: getY(rung) },
    { x: rung.right, y: getY(rung) },
  ];
  return [
    {
      kind: "polyline",
      points: [...rungs.flatMap(getEnds), ...exitPoints],
      stroke: "warning",
      strokeWidth: 2,
    },
    ...rungs
      .filter((rung) => rung.isValueAdding)
      .map((rung): Shape => ({
        kind: "polyline",
        points: getEnds(rung),
        stroke: "accent",
        strokeWidth: 3.5,
      })),
    ...rungs.map((rung): Shape => ({
      kind: "text",
      x: (rung.left + rung.right) / 2,
      y: rung.isValueAdding ? LADDER_LOW + 18 : LADDER_HIGH - 8,
      anchor: "middle",
      fill: "textLabel",
      text: formatSeconds(rung.durationSec),
    })),
  ];
}

/** A section ends with a box; its ladder rises to meet the next section's queue. */
function buildSection(
  steps: AnalyzedVsmStep[],
  isFirst: boolean,
  isLast: boolean,
): Drawing {
  const shapes: Shape[] = [];
  const rungs: Rung[] = [];
  let x = isFirst ? 1 : 0;
  for (const [index, step] of steps.entries()) {
    if (!isFirst || index > 0 || step.waitSec > 0 || step.inventory > 0) {
      shapes.push(...buildQueue(step, x));
      rungs.push({
        left: x,
        right: x + QUEUE_WIDTH,
        durationSec: step.waitSec,
        isValueAdding: false,
      });
      x += QUEUE_WIDTH;
    }
    shapes.push(...buildBox(step, x));
    rungs.push({
      left: x,
      right: x + BOX_WIDTH,
      durationSec: step.cycleSec,
      isValueAdding: step.valueAdding,
    });
    x += BOX_WIDTH;
  }
  const exitPoints = isLast
    ? []
    : [
        { x, y: LADDER_HIGH },
        { x: x + 1, y: LADDER_HIGH },
      ];
  return {
    width: x + 1,
    height: LADDER_LOW + 24,
    shapes: [...shapes, ...buildLadder(rungs, exitPoints)],
  };
}

/** Returns the flow in sections that join up when placed side by side. Each is as wide as its steps need. */
export function buildValueStreamFlow(
  allSteps: AnalyzedVsmStep[],
  stepsPerSection: number,
): { steps: AnalyzedVsmStep[]; drawing: Drawing }[] {
  const sections = splitIntoChunks(allSteps, stepsPerSection);
  return sections.map((steps, index) => ({
    steps,
    drawing: buildSection(steps, index === 0, index === sections.length - 1),
  }));
}
