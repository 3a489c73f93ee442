import { sumValues } from "@taktwell/domain";

import type { Point, Shape } from "./drawing";
import { estimateTextWidth, wrapText } from "./textLayout";

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 15;
export const LABEL_HEIGHT = 22;
const CAUSE_PADDING = 8;
const TEXT_INSET = 6;
/** The lines that the causes of one category share. Each cause gets at least one. */
const LINE_BUDGET = 25;
const MAX_CAUSE_LINE_COUNT = 6;

export interface BoneContent {
  label: string;
  causes: { text: string; isRoot: boolean }[];
}

export interface Bone {
  label: string;
  causes: { lines: string[]; isRoot: boolean; height: number }[];
  /** The horizontal space for the causes. */
  width: number;
  /** The total height of the causes. */
  height: number;
}

export function measureBone(
  { label, causes }: BoneContent,
  width: number,
): Bone {
  const lineShare = Math.floor(LINE_BUDGET / Math.max(1, causes.length));
  const measuredCauses = causes.map(({ text, isRoot }) => {
    const lines = wrapText(isRoot ? `Root cause: ${text}` : text, {
      maxWidth: width - 2 * TEXT_INSET,
      // Semibold glyphs are wider than the estimate.
      fontSize: isRoot ? FONT_SIZE * 1.04 : FONT_SIZE,
      maxLineCount: isRoot
        ? MAX_CAUSE_LINE_COUNT
        : Math.min(MAX_CAUSE_LINE_COUNT, lineShare),
    });
    return {
      lines,
      isRoot,
      height: lines.length * LINE_HEIGHT + CAUSE_PADDING,
    };
  });
  return {
    label,
    causes: measuredCauses,
    width,
    height: sumValues(measuredCauses.map(({ height }) => height)),
  };
}

interface BonePosition {
  /** The end at the category label. */
  tip: Point;
  /** The end on the spine. */
  joint: Point;
  causesTop: number;
}

function drawLabel(
  label: string,
  { tip, joint }: BonePosition,
  direction: number,
): Shape[] {
  const width = estimateTextWidth(label, FONT_SIZE) + 24;
  const centerX = tip.x + direction * (width / 2 - 12);
  const y = tip.y < joint.y ? tip.y - LABEL_HEIGHT : tip.y;
  return [
    {
      kind: "rect",
      x: centerX - width / 2,
      y,
      width,
      height: LABEL_HEIGHT,
      radius: LABEL_HEIGHT / 2,
      fill: "infoSoft",
    },
    {
      kind: "text",
      x: centerX,
      y: y + 15,
      text: label,
      anchor: "middle",
      weight: "semibold",
      fill: "infoText",
    },
  ];
}

/** Draws the causes on the side of `tip` that is opposite to `joint`. */
export function drawBone(bone: Bone, position: BonePosition): Shape[] {
  const { tip, joint } = position;
  const direction = Math.sign(tip.x - joint.x);
  const outerX = tip.x + direction * bone.width;
  const shapes: Shape[] = [];
  let top = position.causesTop;

  for (const { lines, isRoot, height } of bone.causes) {
    const bottom = top + height;
    const boneX =
      tip.x + ((joint.x - tip.x) * (bottom - tip.y)) / (joint.y - tip.y);
    if (isRoot) {
      shapes.push({
        kind: "rect",
        x: Math.min(outerX, tip.x),
        y: top + 2,
        width: bone.width,
        height: height - 2,
        radius: 4,
        fill: "dangerSoft",
      });
    }
    shapes.push(
      {
        kind: "line",
        x1: outerX,
        y1: bottom,
        x2: boneX,
        y2: bottom,
        stroke: isRoot ? "danger" : "borderStrong",
        strokeWidth: isRoot ? 2 : 1,
      },
      ...lines.map((text, index): Shape => ({
        kind: "text",
        x: tip.x + direction * TEXT_INSET,
        y: top + (index + 1) * LINE_HEIGHT + 2,
        text,
        anchor: direction < 0 ? "end" : "start",
        weight: isRoot ? "semibold" : "regular",
        fill: isRoot ? "dangerText" : "textLabel",
      })),
    );
    top = bottom;
  }

  return [
    ...shapes,
    {
      kind: "line",
      x1: tip.x,
      y1: tip.y,
      x2: joint.x,
      y2: joint.y,
      stroke: "accent",
      strokeWidth: 2,
    },
    ...drawLabel(bone.label, position, direction),
  ];
}
